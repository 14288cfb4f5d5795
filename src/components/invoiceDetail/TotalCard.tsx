import { View } from 'react-native';
import { formatMoney, type Invoice } from '../../../domain';
import { formatPeriod } from '../../formatting/formatPeriod';
import { withOpacity } from '../../theme/colors';
import { InvoiceStatusChip } from '../invoice/InvoiceStatusChip';
import { GradientFill, Text } from '../ui';

const GRADIENT = [withOpacity('brand', 0.22), withOpacity('primaryDark', 0.26)] as const;

/** A longer total would wrap in the largest type size on a small phone. */
const MAX_LARGE_TOTAL_LENGTH = 9;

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
      <Text
        variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'display' : 'amount'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {total}
      </Text>
      <Text variant="label" color="textSecondary">
        {`${formatPeriod(invoice)} · ${invoice.company.name}`}
      </Text>
    </View>
  );
}
