import { buildExpense } from '@/test/support/builders';
import { buildExpenseReview } from '@/test/support/pricingBuilders';
import { getPayableExpenseCents } from './expenseReview';

test.each([
  { decision: 'pending', approvedAmountCents: 2000, hasReceipt: true, expected: 2000 },
  { decision: 'pending', approvedAmountCents: 2000, hasReceipt: false, expected: null },
  { decision: 'approved', approvedAmountCents: 2000, hasReceipt: false, expected: 2000 },
  { decision: 'adjusted', approvedAmountCents: 1500, hasReceipt: true, expected: 1500 },
  { decision: 'rejected', approvedAmountCents: 0, hasReceipt: true, expected: null },
] as const)(
  'a $decision expense with hasReceipt $hasReceipt pays $expected',
  ({ hasReceipt, expected, ...fields }) => {
    const review = buildExpenseReview(fields);

    expect(getPayableExpenseCents(buildExpense(), review, hasReceipt)).toBe(expected);
  },
);

test('an expense without a review pays its claimed amount', () => {
  expect(getPayableExpenseCents(buildExpense(), undefined, true)).toBe(2000);
});
