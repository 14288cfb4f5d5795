import type { InvoiceKind } from '@/domain';
import { EmptyState, IconTile, QueryList } from '@/src/components/ui';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { queryOwnInvoices } from '@/src/store/queries/invoiceQueries';
import { describeInvoicePeriod, InvoiceRow } from './InvoiceRow';

const EMPTY_MESSAGES = {
  driver:
    'Your dispatcher invoices your completed missions and expenses. Each invoice appears here once it’s issued.',
  client: 'Invoices for your transfers appear here as soon as your transport company issues them.',
};

interface OwnInvoiceListProps {
  kind: InvoiceKind;
  /** The signed-in driver's id, or the id of the organization that the user is an admin of. */
  counterpartyId: string;
}

/** It needs no active role, and fills its parent. */
export function OwnInvoiceList({ kind, counterpartyId }: OwnInvoiceListProps) {
  const result = usePagedDocuments(queryOwnInvoices(kind, counterpartyId));
  return (
    <QueryList
      result={result}
      subject="your invoices"
      isCompact
      emptyState={
        <EmptyState icon="receipt-outline" title="No invoices yet" message={EMPTY_MESSAGES[kind]} />
      }
      renderItem={(invoice) => (
        <InvoiceRow
          invoice={invoice}
          title={describeInvoicePeriod(invoice)}
          subtitle={invoice.company.name}
          leading={<IconTile icon={invoice.credit ? 'arrow-undo-outline' : 'receipt-outline'} />}
        />
      )}
    />
  );
}
