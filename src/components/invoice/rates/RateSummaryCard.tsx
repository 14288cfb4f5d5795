import { View } from 'react-native';
import { formatMoneyShort, type Rates } from '@/domain';
import { Card, Icon, Text } from '@/src/components/ui';

const SUMMARY_FIELDS = [
  ['baseCents', 'Base'],
  ['perKmCents', 'Per km'],
  ['minimumCents', 'Minimum'],
  ['waitingPerHourCents', 'Per hour waiting'],
] as const;

interface RateSummaryCardProps {
  title: string;
  rates: Rates | null;
  /** Shown in place of the figures while there are no `rates`. */
  emptyMessage: string;
  onPress: () => void;
}

export function RateSummaryCard({ title, rates, emptyMessage, onPress }: RateSummaryCardProps) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="overline" color="textMuted">
            {title}
          </Text>
          {rates?.isRebillingExpenses && (
            <Text variant="caption" color="textMuted">
              Expenses rebilled
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} />
      </View>
      {rates ? (
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
          {SUMMARY_FIELDS.map(([field, label]) => (
            <View key={field}>
              <Text variant="bodyStrong">{formatMoneyShort(rates[field], rates.currency)}</Text>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="label" color="textSecondary">
          {emptyMessage}
        </Text>
      )}
    </Card>
  );
}
