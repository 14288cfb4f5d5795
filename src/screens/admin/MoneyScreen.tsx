import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { getMoneyTotals, hasMargin, listUsedCurrencies } from '@/domain';
import { useToday } from '@/src/components/invoice/invoiceHooks';
import { MonthChart, MonthHeadline } from '@/src/components/invoice/money/MonthOverview';
import {
  addMonths,
  formatMonth,
  getMonthPeriod,
  listMonths,
} from '@/src/components/invoice/money/months';
import { PartyBreakdown } from '@/src/components/invoice/money/PartyBreakdown';
import { ShortcutList, ShortcutTiles } from '@/src/components/invoice/money/Shortcuts';
import { TodoList } from '@/src/components/invoice/money/TodoList';
import {
  CHART_MONTH_COUNT,
  useLedgerBackfill,
  useMonthlyTotals,
  type MonthTotals,
} from '@/src/components/invoice/money/useMonthlyTotals';
import {
  AppHeader,
  Button,
  ChipGroup,
  EmptyState,
  FilterChip,
  Notice,
  QueryBoundary,
  Screen,
} from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

const SELECTABLE_MONTH_COUNT = 36;

function MonthChip(props: {
  month: string;
  currentMonth: string;
  onChange: (month: string) => void;
}) {
  const options = listMonths(props.currentMonth, SELECTABLE_MONTH_COUNT)
    .reverse()
    .map((value) => ({ value, label: formatMonth(value, { month: 'long', year: 'numeric' }) }));
  return (
    <FilterChip
      label="Month"
      summary={formatMonth(props.month, { month: 'short', year: 'numeric' })}
      isFiltering={false}
      options={options}
      value={props.month}
      onChange={props.onChange}
    />
  );
}

/** The chart keeps its months while the selected one is among the latest. */
function useMoneyFigures(month: string, currentMonth: string) {
  const { logisticsOrgId } = useActiveRole().membership;
  const defaultCurrency = useDocument(queryOrganization(logisticsOrgId)).data?.defaultCurrency;
  const [chosenCurrency, setCurrency] = useState<string>();
  const isRecent = month > addMonths(currentMonth, -CHART_MONTH_COUNT);
  // One month more than the chart, to compare its first with.
  const result = useMonthlyTotals(
    listMonths(isRecent ? currentMonth : month, CHART_MONTH_COUNT + 1),
  );

  const chartTotals = result.data?.slice(1) ?? [];
  const currencies = listUsedCurrencies(
    chartTotals.flatMap(({ clients }) => Object.values(clients)),
  );
  const currency = [chosenCurrency, defaultCurrency, currencies[0]].find(
    (candidate) => candidate && currencies.includes(candidate),
  );
  return { result, chartTotals, currencies, currency, setCurrency };
}

function getMonthFigures({ month, clients }: MonthTotals, currency: string) {
  const parties = Object.values(clients).filter((party) =>
    listUsedCurrencies([party]).includes(currency),
  );
  const marginParties = parties.filter((party) => hasMargin(party, currency));
  const excludedClientCount = parties.length - marginParties.length;
  const isEveryClientExcluded = excludedClientCount > 0 && marginParties.length === 0;
  return {
    month,
    ...getMoneyTotals(parties, currency),
    marginTotals: isEveryClientExcluded ? null : getMoneyTotals(marginParties, currency),
    excludedClientCount,
  };
}

export function MoneyScreen() {
  const navigation = useNavigation();
  const { logisticsOrgId } = useActiveRole().membership;
  const currentMonth = useToday().slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const isBackfilling = useLedgerBackfill();
  const { result, chartTotals, currencies, currency, setCurrency } = useMoneyFigures(
    month,
    currentMonth,
  );
  const totals = chartTotals.find((candidate) => candidate.month === month);
  const previousTotals = result.data?.find((candidate) => candidate.month === addMonths(month, -1));
  const chartFigures = currency ? chartTotals.map((entry) => getMonthFigures(entry, currency)) : [];
  const hasRevenue = chartFigures.some(({ revenueCents }) => revenueCents !== 0);

  return (
    <Screen
      header={
        <AppHeader
          title="Money"
          trailing={<MonthChip month={month} currentMonth={currentMonth} onChange={setMonth} />}
        />
      }
    >
      {isBackfilling && (
        <Notice
          color="accent"
          icon="sync"
          title="Adding up earlier transfers"
          message="The figures are incomplete until this message goes."
        />
      )}
      <QueryBoundary result={result} subject="the figures">
        {() =>
          currency && totals && previousTotals ? (
            <View className="gap-2">
              <MonthHeadline
                figures={getMonthFigures(totals, currency)}
                previousFigures={
                  month === currentMonth ? null : getMonthFigures(previousTotals, currency)
                }
                currency={currency}
                hasRevenue={hasRevenue}
              />
              <MonthChart
                months={chartFigures}
                selectedMonth={month}
                currency={currency}
                hasRevenue={hasRevenue}
                onSelect={setMonth}
              />
              {currencies.length > 1 && (
                <ChipGroup
                  label="Currency"
                  options={currencies.map((value) => ({ value, label: value }))}
                  value={currency}
                  onChange={setCurrency}
                />
              )}
            </View>
          ) : (
            <EmptyState
              icon="wallet-outline"
              title="No figures yet"
              message="Revenue, driver cost and margin appear here as transfers end."
            >
              <Button
                label="Set your rates"
                variant="secondary"
                size="small"
                onPress={() => navigation.navigate('Rates')}
              />
            </EmptyState>
          )
        }
      </QueryBoundary>
      <TodoList />
      <ShortcutTiles
        shortcuts={[
          {
            label: 'Client invoices',
            icon: 'business',
            onPress: () => navigation.navigate('CompanyInvoices', { kind: 'client' }),
          },
          {
            label: 'Driver invoices',
            icon: 'people',
            onPress: () => navigation.navigate('CompanyInvoices', { kind: 'driver' }),
          },
        ]}
      />
      {currency && totals && (
        <PartyBreakdown totals={totals} currency={currency} hasRevenue={hasRevenue} />
      )}
      <ShortcutList
        shortcuts={[
          { label: 'Rates', icon: 'pricetag', onPress: () => navigation.navigate('Rates') },
          {
            label: 'Billing details',
            icon: 'card',
            onPress: () =>
              navigation.navigate('BillingSettings', { organizationId: logisticsOrgId }),
          },
          {
            label: 'Export transfers',
            icon: 'download',
            onPress: () =>
              navigation.navigate('ExportTransfers', { period: getMonthPeriod(month) }),
          },
        ]}
      />
    </Screen>
  );
}
