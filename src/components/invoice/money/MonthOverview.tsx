import { Pressable, View } from 'react-native';
import { formatCount, formatMoneyShort, getMarginPercent, type MoneyTotals } from '@/domain';
import { Text } from '@/src/components/ui';
import { colors, type ColorName } from '@/src/theme/colors';
import { formatMonth } from './months';

export interface MonthFigures extends MoneyTotals {
  month: string;
  /** The totals of the clients that have a margin, or `null` if every client is excluded. */
  marginTotals: MoneyTotals | null;
  /** The number of clients whose revenue and cost are in different currencies. */
  excludedClientCount: number;
}

const MAX_BAR_HEIGHT = 104;
const MIN_SEGMENT_HEIGHT = 4;

/** `51.2k`. Hermes on iOS has no compact notation. */
function formatCompactAmount(amountCents: number): string {
  const units = amountCents / 100;
  if (Math.abs(units) < 1000) return Math.round(units).toLocaleString();
  const [divisor, suffix] = Math.abs(units) < 1_000_000 ? [1000, 'k'] : [1_000_000, 'M'];
  return (units / divisor).toLocaleString(undefined, { maximumSignificantDigits: 3 }) + suffix;
}

function LegendRow({ label, value, color }: { label: string; value: string; color: ColorName }) {
  return (
    <View accessible className="flex-row items-center gap-2">
      <View className="h-2 w-2 rounded-sm" style={{ backgroundColor: colors[color] }} />
      <Text variant="caption" color="textMuted" className="grow">
        {label}
      </Text>
      <Text variant="labelStrong" color={color === 'chartCost' ? 'text' : color}>
        {value}
      </Text>
    </View>
  );
}

function RevenueChange({ figures, previous }: { figures: MonthFigures; previous: MonthFigures }) {
  if (previous.revenueCents <= 0) return null;
  const percent = Math.round((figures.revenueCents / previous.revenueCents - 1) * 100);
  return (
    <Text variant="captionStrong" color={percent < 0 ? 'warning' : 'success'}>
      {percent < 0 ? '−' : '+'}
      {Math.abs(percent)}% on {formatMonth(previous.month)}
    </Text>
  );
}

function MarginLegendRow({ totals, currency }: { totals: MoneyTotals | null; currency: string }) {
  if (!totals) return <LegendRow label="Margin" value="Two currencies" color="textMuted" />;
  const { revenueCents, costCents } = totals;
  const percent = getMarginPercent(revenueCents, costCents);
  return (
    <LegendRow
      label={percent === null ? 'Margin' : `Margin · ${percent}%`}
      value={formatMoneyShort(revenueCents - costCents, currency)}
      color={revenueCents < costCents ? 'danger' : 'success'}
    />
  );
}

interface MonthHeadlineProps {
  figures: MonthFigures;
  /** `null` while the month is incomplete, when a comparison would mislead. */
  previousFigures: MonthFigures | null;
  currency: string;
  /** False if nothing is charged in `currency`, so that a margin would mean nothing. */
  hasRevenue: boolean;
}

export function MonthHeadline({
  figures,
  previousFigures,
  currency,
  hasRevenue,
}: MonthHeadlineProps) {
  const { revenueCents, costCents, marginTotals, excludedClientCount } = figures;
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1">
      <View accessible>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" color="textMuted">
            {hasRevenue ? 'Revenue' : 'Driver cost'}
            {previousFigures ? '' : ' so far'}
          </Text>
          {previousFigures && <RevenueChange figures={figures} previous={previousFigures} />}
        </View>
        <Text variant="display">
          {formatMoneyShort(hasRevenue ? revenueCents : costCents, currency)}
        </Text>
      </View>
      {hasRevenue && (
        <View className="grow gap-0.5 pb-1">
          <MarginLegendRow totals={marginTotals} currency={currency} />
          <LegendRow
            label="Driver cost"
            value={formatMoneyShort(costCents, currency)}
            color="chartCost"
          />
        </View>
      )}
      {hasRevenue && marginTotals && excludedClientCount > 0 && (
        <Text variant="caption" color="textMuted" className="w-full">
          {`The margin leaves out ${formatCount(excludedClientCount, 'client')} with two currencies.`}
        </Text>
      )}
    </View>
  );
}

/** The difference is no loss if the cost earned a revenue in another currency. */
function getDifferenceColor(figures: MonthFigures): ColorName {
  if (figures.revenueCents >= figures.costCents)
    return figures.marginTotals ? 'success' : 'textMuted';
  return figures.excludedClientCount > 0 ? 'textMuted' : 'danger';
}

function BarSegment({ fraction, color }: { fraction: number; color: ColorName }) {
  if (fraction <= 0) return null;
  const height = Math.max(fraction * MAX_BAR_HEIGHT, MIN_SEGMENT_HEIGHT);
  return <View className="rounded-md" style={{ height, backgroundColor: colors[color] }} />;
}

interface MonthChartProps extends Pick<MonthHeadlineProps, 'currency' | 'hasRevenue'> {
  months: readonly MonthFigures[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

/** Each bar stacks the margin, or in red the loss, on the cost that the revenue covers. */
export function MonthChart({
  months,
  selectedMonth,
  currency,
  hasRevenue,
  onSelect,
}: MonthChartProps) {
  const maxCents = Math.max(1, ...months.flatMap((month) => [month.revenueCents, month.costCents]));
  return (
    <View role="radiogroup" aria-label="Month" className="flex-row">
      {months.map((figures) => {
        const { month, revenueCents, costCents } = figures;
        const isSelected = month === selectedMonth;
        const totalCents = hasRevenue ? revenueCents : costCents;
        const textProps = {
          variant: isSelected ? 'captionStrong' : 'caption',
          color: isSelected ? 'text' : 'textMuted',
          className: 'text-center',
          numberOfLines: 1,
          maxFontSizeMultiplier: 1.2,
        } as const;
        return (
          <Pressable
            key={month}
            role="radio"
            aria-label={`${formatMonth(month)}: ${formatMoneyShort(totalCents, currency)}`}
            aria-checked={isSelected}
            onPress={() => onSelect(month)}
            className="min-h-36 flex-1 justify-end gap-1 active:opacity-70"
          >
            <Text {...textProps}>{formatCompactAmount(totalCents)}</Text>
            <View className="border-b border-border px-1.5">
              <View className={`gap-0.5 ${isSelected ? 'opacity-100' : 'opacity-50'}`}>
                <BarSegment
                  fraction={Math.abs(totalCents - costCents) / maxCents}
                  color={getDifferenceColor(figures)}
                />
                <BarSegment
                  fraction={Math.min(totalCents, costCents) / maxCents}
                  color="chartCost"
                />
              </View>
            </View>
            <Text {...textProps}>{formatMonth(month, { month: 'short' })}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
