import type { RateCardKey } from '@/domain';
import { RateCardScreen } from '@/src/screens/admin/RateCardScreen';
import { RatesScreen } from '@/src/screens/admin/RatesScreen';
import { ReviewExpensesScreen } from '@/src/screens/admin/ReviewExpensesScreen';
import { Stack } from '../Stack';

export type MoneyRouteParams = {
  Rates: undefined;
  RateCard: RateCardKey;
  /** Without `expenseId`, it goes through every expense that awaits a decision. */
  ReviewExpenses: { expenseId: string } | undefined;
};

export const moneyRoutes = (
  <>
    <Stack.Screen name="Rates" component={RatesScreen} />
    <Stack.Screen name="RateCard" component={RateCardScreen} />
    <Stack.Screen name="ReviewExpenses" component={ReviewExpensesScreen} />
  </>
);
