import { View } from 'react-native';
import { formatMoney, type Invoice } from '@/domain';
import { Divider, Text } from '@/src/components/ui';

interface AmountRowProps {
  label: string;
  amount: string;
  variant: 'label' | 'heading';
}

function AmountRow({ label, amount, variant }: AmountRowProps) {
  const color = variant === 'heading' ? 'text' : 'textSecondary';
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant} color={color}>
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {amount}
      </Text>
    </View>
  );
}

export function InvoiceTotals({ invoice }: { invoice: Invoice }) {
  const formatAmount = (amountCents: number) => formatMoney(amountCents, invoice.currency);
  return (
    <View className="gap-3 px-4 py-2">
      <AmountRow variant="label" label="Missions" amount={formatAmount(invoice.feesTotalCents)} />
      <AmountRow
        variant="label"
        label="Expenses"
        amount={formatAmount(invoice.expensesTotalCents)}
      />
      <Divider />
      <AmountRow variant="heading" label="Total" amount={formatAmount(invoice.totalCents)} />
    </View>
  );
}
