import { EmptyState, QueryList } from '@/src/components/ui';
import { formatPeriod } from '@/src/formatting/dates';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useSession } from '@/src/hooks/useSession';
import { queryOwnInvoices } from '@/src/store/queries/invoiceQueries';
import { InvoiceCard } from './InvoiceCard';

/** The signed-in driver's invoices. It needs no active role, and fills its parent. */
export function OwnInvoiceList() {
  const { user } = useSession();
  const result = usePagedDocuments(queryOwnInvoices(user.id));
  return (
    <QueryList
      result={result}
      subject="your invoices"
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title="No invoices yet"
          message="Your dispatcher invoices your completed missions and expenses. Each invoice appears here once it’s issued."
        />
      }
      renderItem={(invoice) => (
        <InvoiceCard
          invoice={invoice}
          title={formatPeriod(invoice)}
          subtitle={invoice.company.name}
        />
      )}
    />
  );
}
