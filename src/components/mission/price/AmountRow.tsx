import { View } from 'react-native';
import { formatMoney, sumByCurrency, type ClientCharge, type MissionPrice } from '@/domain';
import { Icon, ListRow, Text } from '@/src/components/ui';

type Amount = Pick<ClientCharge, 'amountCents' | 'currency' | 'correction' | 'waitingMinutes'>;

export function toAmount(fee: MissionPrice): Amount {
  return { ...fee, amountCents: fee.priceCents };
}

export function sumAmountCents(amounts: readonly Amount[]): number {
  return amounts.reduce((totalCents, { amountCents }) => totalCents + amountCents, 0);
}

function describeAmount({ correction, currency, waitingMinutes }: Amount): string | undefined {
  if (correction) {
    const { originalAmountCents, reason } = correction;
    if (originalAmountCents === 0) return reason;
    return `Was ${formatMoney(originalAmountCents, currency)} · ${reason}`;
  }
  return waitingMinutes ? `${waitingMinutes} min beyond the grace period` : undefined;
}

interface AmountRowProps {
  title: string;
  amount: Amount;
  /** Shown unless `amount` has a correction or waiting minutes. */
  subtitle?: string;
  onPress?: () => void;
}

export function AmountRow({ title, amount, subtitle, onPress }: AmountRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={describeAmount(amount) ?? subtitle}
      onPress={onPress}
      trailing={
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong">{formatMoney(amount.amountCents, amount.currency)}</Text>
          {onPress && <Icon name="pencil" size={16} color="accent" />}
        </View>
      }
    />
  );
}

export function TotalRow({ label, amounts }: { label: string; amounts: readonly Amount[] }) {
  const totals = sumByCurrency(amounts).map((sum) => formatMoney(sum.amountCents, sum.currency));
  return (
    <View accessible className="flex-row items-center justify-between gap-3 py-4">
      <Text color="textMuted" className="shrink">
        {label}
      </Text>
      <Text variant="heading">{totals.join(' + ')}</Text>
    </View>
  );
}
