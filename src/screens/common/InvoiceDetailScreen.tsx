import { useState } from 'react';
import type { Invoice, InvoiceLine } from '../../../domain';
import { BillingDetails } from '../../components/invoiceDetail/BillingDetails';
import { InvoiceActionBar } from '../../components/invoiceDetail/InvoiceActionBar';
import { InvoiceHeader } from '../../components/invoiceDetail/InvoiceHeader';
import { InvoiceTotals } from '../../components/invoiceDetail/InvoiceTotals';
import { LineList } from '../../components/invoiceDetail/LineList';
import { LineRow } from '../../components/invoiceDetail/LineRow';
import { LineSheet } from '../../components/invoiceDetail/LineSheet';
import { TotalCard } from '../../components/invoiceDetail/TotalCard';
import { UninvoicedNotice } from '../../components/invoiceDetail/UninvoicedNotice';
import { Icon, QueryScreen, Screen } from '../../components/ui';
import { useDocument } from '../../hooks/data/useDocument';
import type { ScreenProps } from '../../navigation/Stack';
import { queryInvoice } from '../../store/queries/invoiceQueries';

function InvoiceDetail({ invoice }: { invoice: Invoice }) {
  const [openedLine, setOpenedLine] = useState<InvoiceLine | null>(null);
  const isDraft = invoice.status === 'draft';

  return (
    <Screen
      header={<InvoiceHeader invoice={invoice} />}
      footer={<InvoiceActionBar invoice={invoice} />}
      isScrollable={false}
    >
      <LineList
        lines={invoice.lines}
        header={
          <>
            <TotalCard invoice={invoice} />
            {isDraft && <UninvoicedNotice draft={invoice} />}
          </>
        }
        renderLine={(line) => (
          <LineRow
            invoice={invoice}
            line={line}
            actionIcon={isDraft && <Icon name="chevron-forward" />}
            onPress={() => setOpenedLine(line)}
          />
        )}
        footer={
          <>
            <InvoiceTotals invoice={invoice} />
            <BillingDetails invoice={invoice} />
          </>
        }
      />
      {openedLine && (
        <LineSheet invoice={invoice} line={openedLine} onClose={() => setOpenedLine(null)} />
      )}
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  const result = useDocument(queryInvoice(route.params.invoiceId));
  return (
    <QueryScreen title="Invoice" subject="this invoice" result={result}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </QueryScreen>
  );
}
