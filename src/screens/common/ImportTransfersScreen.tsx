import { useState } from 'react';
import {
  formatCount,
  formatMoney,
  getQuote,
  type ImportedTransfer,
  type TransferDefaults,
} from '@/domain';
import { FixRowSheet, type RowFix } from '@/src/components/fleet/import/FixRowSheet';
import { ImportLayout } from '@/src/components/fleet/import/ImportLayout';
import { INITIAL_OPTIONS, useImportFile } from '@/src/components/fleet/import/useImportFile';
import { ClientPicker } from '@/src/components/request/ClientPicker';
import { ImportDefaults, ImportPlaceSheet } from '@/src/components/request/ImportDefaults';
import { useAction } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

function useTotalPriceText(clientOrgId: string, transfers: readonly ImportedTransfer[]) {
  const rates = useCallableQuery('getClientRates', { clientOrgId }).data?.rates;
  if (!rates || transfers.length === 0) return undefined;
  const totalCents = transfers.reduce((sum, { trip }) => sum + getQuote(rates, trip).priceCents, 0);
  return `${formatMoney(totalCents, rates.currency)} before VAT, from estimated distances`;
}

/** The user is the default contact, since they can reach whoever the file leaves out. */
function useInitialDefaults(): TransferDefaults {
  const { fullName, phone: ownPhone, organizationId } = useActiveRole().membership;
  const organization = useDocument(queryOrganization(organizationId)).data;
  const phone = ownPhone ?? organization?.phone ?? null;
  const contact =
    phone === null ? null : { contactName: fullName, contactPhone: phone, contactEmail: null };
  return { pickup: null, drop: null, pickupDate: null, contact };
}

function FixAddressSheet({ fix, organizationId }: { fix: RowFix; organizationId: string }) {
  const correction = useAction(fix.onSubmit);
  return (
    <ImportPlaceSheet
      title={`${fix.title}: ${fix.problem.text || 'address'}`}
      organizationId={organizationId}
      onSelect={correction.run}
      onClose={fix.onClose}
    />
  );
}

function TransferImport({ organizationId }: { organizationId: string }) {
  const previewTransferImport = useCallable('previewTransferImport');
  const importTransfers = useCallable('importTransfers');
  const importFile = useImportFile(
    { ...INITIAL_OPTIONS, defaults: useInitialDefaults() },
    (input) => previewTransferImport({ ...input, organizationId }),
  );
  const { state } = importFile;
  const optionChange = useAction(importFile.changeOptions);
  const totalPriceText = useTotalPriceText(organizationId, state?.preview.items ?? []);

  return (
    <ImportLayout
      kind="transfer"
      organizationId={organizationId}
      importFile={importFile}
      summaryCaption={totalPriceText}
      renderFixSheet={(fix) =>
        fix.field === 'pickupAddress' || fix.field === 'dropAddress' ? (
          <FixAddressSheet fix={fix} organizationId={organizationId} />
        ) : (
          <FixRowSheet {...fix} />
        )
      }
      onImport={async (transfers, target) => {
        const { importedCount } = await importTransfers({ ...target, transfers });
        return importedCount > 0
          ? `${formatCount(importedCount, 'transfer')} requested`
          : 'These transfers are already requested';
      }}
    >
      {state && (
        <ImportDefaults
          organizationId={organizationId}
          preview={state.preview}
          defaults={state.options.defaults}
          onChange={(defaults) => optionChange.run({ defaults })}
        />
      )}
    </ImportLayout>
  );
}

export function ImportTransfersScreen() {
  const { appRole, membership } = useActiveRole();
  const [clientOrgId, setClientOrgId] = useState<string>();
  if (appRole === 'dispatcher' && !clientOrgId) {
    return <ClientPicker title="Import transfers" onSelect={({ id }) => setClientOrgId(id)} />;
  }
  return <TransferImport organizationId={clientOrgId ?? membership.organizationId} />;
}
