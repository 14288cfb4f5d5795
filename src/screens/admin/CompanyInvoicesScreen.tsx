import { getCounterparty } from '@/domain';
import { COUNTERPARTY_LABELS } from '@/src/components/invoice/CounterpartySheet';
import { InvoiceFilters, type InvoiceSelection } from '@/src/components/invoice/InvoiceFilters';
import { useToday } from '@/src/components/invoice/invoiceHooks';
import { describeInvoicePeriod, InvoiceRow } from '@/src/components/invoice/InvoiceRow';
import { IssueDraftsButton } from '@/src/components/invoice/IssueDraftsButton';
import { FailedEmails } from '@/src/components/organization/FailedEmails';
import {
  ActionBar,
  Avatar,
  Button,
  EmptyState,
  IconButton,
  NavHeader,
  QueryList,
  Screen,
} from '@/src/components/ui';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryInvoices } from '@/src/store/queries/invoiceQueries';

const EMPTY_MESSAGES = {
  driver: 'Generate them from your drivers’ completed missions and expenses.',
  client: 'Generate them from finished transfers that have a price, and from rebilled expenses.',
};

/** An invoice's email belongs to no mission and no invite. */
const INVOICE_EMAIL_FILTER = { missionId: null, inviteId: null };

export function CompanyInvoicesScreen({ route, navigation }: ScreenProps<'CompanyInvoices'>) {
  const { kind, status = null, counterparty } = route.params;
  const { logisticsOrgId } = useActiveRole().membership;
  const filter = { kind, status, counterpartyId: counterparty?.id ?? null };
  const result = usePagedDocuments(queryInvoices(logisticsOrgId, filter, useToday()));

  function setSelection(selection: InvoiceSelection) {
    navigation.setParams({ ...selection, counterparty: selection.counterparty ?? undefined });
  }

  function clearFilters() {
    setSelection({ status: null, counterparty: null });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavHeader
          title={`${COUNTERPARTY_LABELS[kind].title} invoices`}
          trailing={
            <>
              {kind === 'client' && (
                <IconButton
                  icon="settings-outline"
                  label="Billing details"
                  onPress={() =>
                    navigation.navigate('BillingSettings', { organizationId: logisticsOrgId })
                  }
                />
              )}
              <IconButton
                icon="download-outline"
                label="Export as CSV"
                onPress={() => navigation.navigate('ExportInvoices', { kind, counterparty })}
              />
            </>
          }
        />
      }
      footer={
        <ActionBar>
          {status === 'draft' && result.data?.length ? (
            <IssueDraftsButton
              kind={kind}
              drafts={result.data}
              isTruncated={result.isTruncated ?? false}
              onIssued={() => navigation.setParams({ status: null })}
            />
          ) : (
            <Button
              label="Generate invoices"
              icon="add"
              onPress={() => navigation.navigate('GenerateInvoices', { kind, counterparty })}
            />
          )}
        </ActionBar>
      }
    >
      <QueryList
        result={result}
        subject="invoices"
        isCompact
        header={
          <>
            <InvoiceFilters
              kind={kind}
              selection={{ status, counterparty: counterparty ?? null }}
              listedInvoices={result.data}
              onChange={setSelection}
            />
            {kind === 'client' && <FailedEmails filter={INVOICE_EMAIL_FILTER} />}
          </>
        }
        emptyState={
          status || counterparty ? (
            <EmptyState
              icon="funnel-outline"
              title="No matching invoices"
              message={`Try another status or ${kind}.`}
            >
              <Button label="Show all" variant="secondary" size="small" onPress={clearFilters} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No invoices yet"
              message={EMPTY_MESSAGES[kind]}
            />
          )
        }
        renderItem={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            title={getCounterparty(invoice).name}
            subtitle={describeInvoicePeriod(invoice)}
            leading={<Avatar name={getCounterparty(invoice).name} />}
          />
        )}
      />
    </Screen>
  );
}
