import { View } from 'react-native';
import { formatMoney, type Invoice } from '../../../domain';
import { formatPeriod } from '../../formatting/formatPeriod';
import { withOpacity } from '../../theme/colors';
import { InvoiceStatusChip } from '../invoice/InvoiceStatusChip';
import { GradientFill, Text, type TextVariant } from '../ui';

const GRADIENT = [withOpacity('brand', 0.22), withOpacity('primaryDark', 0.26)] as const;

/** Returns the largest size at which `total` fits one line on a small phone with large text. */
function getTotalVariant(total: string): TextVariant {
  if (total.length <= 9) return 'amount';
  return total.length <= 12 ? 'display' : 'title';
}

export function TotalCard({ invoice }: { invoice: Invoice }) {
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
