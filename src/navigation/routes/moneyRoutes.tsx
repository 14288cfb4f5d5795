import type { InvoicePeriod, RateCardKey } from '@/domain';
import type { Counterparty } from '@/src/components/invoice/CounterpartySheet';
import { RateCardScreen } from '@/src/screens/admin/RateCardScreen';
import { RatesScreen } from '@/src/screens/admin/RatesScreen';
import { ReviewExpensesScreen } from '@/src/screens/admin/ReviewExpensesScreen';
import { ExportTransfersScreen } from '@/src/screens/common/ExportTransfersScreen';
import { Stack } from '../Stack';

export type MoneyRouteParams = {
  Rates: undefined;
  RateCard: RateCardKey;
  /** Without `expenseId`, it goes through every expense that awaits a decision. */
  ReviewExpenses: { expenseId: string } | undefined;
  ExportTransfers: { period?: InvoicePeriod; client?: Counterparty } | undefined;
};

export const moneyRoutes = (
  <>
    <Stack.Screen name="Rates" component={RatesScreen} />
    <Stack.Screen name="RateCard" component={RateCardScreen} />
    <Stack.Screen name="ReviewExpenses" component={ReviewExpensesScreen} />
    <Stack.Screen name="ExportTransfers" component={ExportTransfersScreen} />
  </>
);
