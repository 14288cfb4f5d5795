import { useState } from 'react';
import { View } from 'react-native';
import { formatMoney, type Invoice, type InvoiceLine } from '@/domain';
import { BillingDetails } from '@/src/components/invoice/detail/BillingDetails';
import { InvoiceActionBar } from '@/src/components/invoice/detail/InvoiceActionBar';
import { InvoiceTotals } from '@/src/components/invoice/detail/InvoiceTotals';
import { LineList } from '@/src/components/invoice/detail/LineList';
import { LineRow } from '@/src/components/invoice/detail/LineRow';
import { LineSheet } from '@/src/components/invoice/detail/LineSheet';
import { UninvoicedNotice } from '@/src/components/invoice/detail/UninvoicedNotice';
import { useInvoiceActions } from '@/src/components/invoice/detail/useInvoiceActions';
import { useInvoiceRole } from '@/src/components/invoice/detail/useInvoiceRole';
import { InvoiceStatusChip } from '@/src/components/invoice/InvoiceStatusChip';
import {
  Button,
  GradientFill,
  Icon,
  IconButton,
  NavHeader,
  QueryScreen,
  Screen,
  Text,
  type TextVariant,
} from '@/src/components/ui';
import { formatPeriod } from '@/src/formatting/dates';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useIsOffline } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryInvoice } from '@/src/store/queries/invoiceQueries';
import { withOpacity } from '@/src/theme/colors';

const GRADIENT = [withOpacity('brand', 0.22), withOpacity('primaryDark', 0.26)] as const;

/** Returns the largest size at which `total` fits one line on a small phone with large text. */
function getTotalVariant(total: string): TextVariant {
  if (total.length <= 9) return 'amount';
  return total.length <= 12 ? 'display' : 'title';
}

function TotalCard({ invoice }: { invoice: Invoice }) {
  const total = formatMoney(invoice.totalCents, invoice.currency);
  return (
    <View accessible className="gap-1 overflow-hidden rounded-card border border-accent/30 p-5">
      <GradientFill colors={GRADIENT} />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" color="textSecondary">
          Total
        </Text>
        <InvoiceStatusChip status={invoice.status} />
      </View>
      <Text variant={getTotalVariant(total)}>{total}</Text>
      <Text variant="label" color="textSecondary">
        {`${formatPeriod(invoice)} · ${invoice.company.name}`}
      </Text>
    </View>
  );
}

function DispatcherAction({ invoice }: { invoice: Invoice }) {
  const isOffline = useIsOffline();
  const { deletion, payment } = useInvoiceActions(invoice);

  if (invoice.status === 'paid') return null;
  if (invoice.status === 'draft') {
    return <IconButton icon="trash-outline" label="Delete draft" onPress={deletion.run} />;
  }
  return (
    <Button
      label="Mark paid"
      variant="secondary"
      size="small"
      isDisabled={isOffline}
      isLoading={payment.isRunning}
      onPress={payment.run}
    />
  );
}

function InvoiceHeader({ invoice }: { invoice: Invoice }) {
  const role = useInvoiceRole(invoice);
  return (
    <NavHeader
      title={invoice.invoiceNumber ?? 'Draft invoice'}
      subtitle={invoice.driver.name}
      trailing={role === 'dispatcher' && <DispatcherAction invoice={invoice} />}
    />
  );
}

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
