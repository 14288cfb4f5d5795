import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import {
  formatMoneyShort,
  isInvoiceOverdue,
  type ClientInvoice,
  type Organization,
  type PartyTotals,
} from '@/domain';
import { QueryBoundary, Section, Text } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { queryUnpaidClientInvoices } from '@/src/store/queries/invoiceQueries';
import { colors, withOpacity } from '@/src/theme/colors';
import { useToday } from '../invoiceHooks';
import { formatMonth, listMonths } from './months';
import { sumDueAmounts } from './TodoList';
import {
  CHART_MONTH_COUNT,
  useLedgerBackfill,
  useMonthlyTotals,
  type MonthTotals,
} from './useMonthlyTotals';

const TREND_WIDTH = 80;
const TREND_HEIGHT = 24;
const TREND_INSET = 2;
const NO_VALUE = '–';

function CountTrend({ counts }: { counts: readonly number[] }) {
  const maxCount = Math.max(1, ...counts);
  return (
    <View className="flex-row items-end gap-[3px]" style={{ height: TREND_HEIGHT }} aria-hidden>
      {counts.map((count, index) => (
        <View
          key={index}
          className={`flex-1 rounded-sm ${index === counts.length - 1 ? 'bg-accent' : 'bg-accent/40'}`}
          style={{ height: Math.max(2, (count / maxCount) * TREND_HEIGHT) }}
        />
      ))}
    </View>
  );
}

/** The scale runs from the lowest of `percents`, or from 80 if that is lower, to 100. */
function PercentTrend({ percents }: { percents: readonly number[] }) {
  if (percents.length < 2) return null;
  const minPercent = Math.min(80, ...percents);
  const points = percents.map((percent, index) => {
    const x = (index / (percents.length - 1)) * TREND_WIDTH;
    const y = ((100 - percent) / (100 - minPercent)) * (TREND_HEIGHT - 2 * TREND_INSET);
    return `${x},${y + TREND_INSET}`;
  });
  const areaPoints = [...points, `${TREND_WIDTH},${TREND_HEIGHT}`, `0,${TREND_HEIGHT}`];
  return (
    <View style={{ height: TREND_HEIGHT }} aria-hidden>
      <Svg
        width="100%"
        height={TREND_HEIGHT}
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${TREND_WIDTH} ${TREND_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Polygon points={areaPoints.join(' ')} fill={withOpacity('success', 0.12)} />
        <Polyline points={points.join(' ')} fill="none" stroke={colors.success} strokeWidth={2} />
      </Svg>
    </View>
  );
}

function Figure(props: { label: string; values: readonly string[]; children: ReactNode }) {
  return (
    <View className="gap-0.5">
      <Text variant="caption" color="textMuted">
        {props.label}
      </Text>
      {props.values.map((value) => (
        <Text key={value} variant="heading">
          {value}
        </Text>
      ))}
      <View className="pt-1">{props.children}</View>
    </View>
  );
}

function getOnTimePercent(totals: PartyTotals | undefined): number | null {
  if (!totals?.deliveredCount) return null;
  return Math.round((totals.onTimeCount / totals.deliveredCount) * 100);
}

function listDueTexts(invoices: readonly ClientInvoice[], defaultCurrency: string): string[] {
  const amounts = sumDueAmounts(invoices);
  if (amounts.length === 0) return [formatMoneyShort(0, defaultCurrency)];
  return amounts.map(({ amountCents, currency }) => formatMoneyShort(amountCents, currency));
}

interface FigureCardProps {
  client: Organization;
  /** Both are absent while they load. The card then keeps its height, so nothing moves. */
  months?: readonly MonthTotals[];
  invoices?: readonly ClientInvoice[];
}

function FigureCard({ client, months = [], invoices }: FigureCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const history = months.map(({ clients }) => clients[client.id]);
  const counts = history.map((totals) => totals?.transferCount ?? 0);
  const percents = history.map(getOnTimePercent);
  const currentPercent = percents.at(-1) ?? null;
  const overdueCount = invoices?.filter((invoice) => isInvoiceOverdue(invoice, today)).length;
  const counterparty = { id: client.id, name: client.name };

  return (
    <View className="flex-row flex-wrap gap-y-3 rounded-tile border border-border bg-card py-3">
      <View accessible className="grow border-r border-border px-3">
        <Figure label="Transfers" values={[String(counts.at(-1) ?? NO_VALUE)]}>
          <CountTrend counts={counts} />
        </Figure>
      </View>
      <View accessible className="grow border-r border-border px-3">
        <Figure
          label="On time"
          values={[currentPercent === null ? NO_VALUE : `${currentPercent}%`]}
        >
          <PercentTrend percents={percents.filter((percent) => percent !== null)} />
        </Figure>
      </View>
      <Pressable
        role="button"
        className="grow px-3 active:opacity-70"
        onPress={() => navigation.navigate('CompanyInvoices', { kind: 'client', counterparty })}
      >
        <Figure
          label="Amount due"
          values={invoices ? listDueTexts(invoices, client.defaultCurrency) : [NO_VALUE]}
        >
          <Text variant="captionStrong" color={overdueCount ? 'danger' : 'accent'}>
            {overdueCount ? `${overdueCount} overdue` : 'See invoices'}
          </Text>
        </Figure>
      </Pressable>
    </View>
  );
}

/** This month's transfers and on-time rate, with six months' trend, and the amount due. */
export function ClientFigures({ client }: { client: Organization }) {
  const month = useToday().slice(0, 7);
  const isBackfilling = useLedgerBackfill();
  const result = combineResults({
    months: useMonthlyTotals(listMonths(month, CHART_MONTH_COUNT)),
    invoices: useDocuments(queryUnpaidClientInvoices(client.logisticsOrgId, client.id)),
  });

  return (
    <Section
      title={isBackfilling ? 'Adding up earlier transfers…' : `${formatMonth(month)} so far`}
    >
      {result.data || result.error ? (
        <QueryBoundary result={result} subject="the figures">
          {(figures) => <FigureCard client={client} {...figures} />}
        </QueryBoundary>
      ) : (
        <FigureCard client={client} />
      )}
    </Section>
  );
}
