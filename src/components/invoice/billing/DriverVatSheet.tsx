import { getFirstName, type BillingSettings, type DriverInvoice } from '@/domain';
import { BottomSheet, FormSheet, QueryBoundary } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { queryBillingSettings } from '@/src/store/queries/invoiceQueries';
import { VatFields } from './billingFields';
import { useBillingForm } from './useBillingForm';

const TITLE = 'Driver’s VAT';

interface DriverVatSheetProps {
  draft: DriverInvoice;
  onClose: () => void;
}

function DriverVatForm({
  draft,
  settings,
  onClose,
}: DriverVatSheetProps & { settings?: BillingSettings }) {
  const form = useBillingForm({
    partyKind: 'driver',
    partyId: draft.driverId,
    settings,
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={TITLE}
      subtitle={`For this and all of ${getFirstName(draft.driver.name)}’s next invoices`}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <VatFields
        form={form}
        rateHint="Leave empty if this driver charges no VAT. Expenses never get any."
      />
    </FormSheet>
  );
}

export function DriverVatSheet({ draft, onClose }: DriverVatSheetProps) {
  const result = useDocuments(queryBillingSettings(draft.logisticsOrgId, draft.driverId));
  if (result.data)
    return <DriverVatForm draft={draft} settings={result.data[0]} onClose={onClose} />;
  return (
    <BottomSheet title={TITLE} onClose={onClose}>
      <QueryBoundary result={result} subject="this driver’s VAT">
        {() => null}
      </QueryBoundary>
    </BottomSheet>
  );
}
