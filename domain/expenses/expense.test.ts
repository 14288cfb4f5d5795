import { buildMission } from '@/test/support/builders';
import { createExpenseFormSchema, isDateOutsideMission } from './expense';

function parseForm(overrides: Record<string, unknown>) {
  return createExpenseFormSchema('EUR').safeParse({
    category: 'fuel',
    amount: '20',
    currency: 'EUR',
    spentAt: '2027-02-17',
    hasReceipt: true,
    ...overrides,
  });
}

test.each([
  ['0,01', 1],
  ['€ 1,23', 123],
  ['10000', 1_000_000],
])('the amount %j is %d cents', (amount, expectedCents) => {
  expect(parseForm({ amount }).data?.amount).toBe(expectedCents);
});

test.each([
  [{ amount: '0' }, 'The amount must be more than 0.'],
  [{ amount: '10000.01' }, 'The amount can’t be more than 10,000.'],
  [{ amount: '1,234' }, 'Use two decimals or none, like 1234 or 1.23.'],
  [{ amount: '$20' }, 'This amount is in EUR, but you typed another currency.'],
  [{ category: null }, 'Choose a category.'],
  [{ hasReceipt: false }, 'Add a photo of the receipt.'],
])('%j is refused with "%s"', (overrides, expectedMessage) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([{ message: expectedMessage }]);
});

test.each([
  ['2019-01-12', true],
  ['2027-01-09', true],
  ['2027-01-11', false],
  ['2027-01-13', false],
  ['2027-01-15', true],
])('for a mission on 12 January 2027, isDateOutsideMission(%s) is %s', (spentAt, expected) => {
  const mission = buildMission({
    earliestPickup: Date.parse('2027-01-12T08:00Z'),
    endedAt: Date.parse('2027-01-12T15:00Z'),
  });

  expect(isDateOutsideMission(spentAt, mission, Date.parse('2027-02-01'))).toBe(expected);
});
