import { buildRates } from '@/test/support/pricingBuilders';
import { getClosingAmountCents } from './closingAmount';

const TERMS = { agreedCents: 20_000, rates: buildRates(), plannedKm: 150, drivenKm: 60 };

test.each([
  { outcome: 'wasted_trip', drivenKm: 0, expectedCents: 6000 },
  { outcome: 'left_at_garage', drivenKm: 60, expectedCents: 11_000 },
  { outcome: 'left_at_garage', drivenKm: 1, expectedCents: 8500 },
  { outcome: 'returned_to_pickup', drivenKm: 280, expectedCents: 20_000 },
  { outcome: 'delivered_unsigned', drivenKm: 0, expectedCents: 20_000 },
] as const)('$outcome after $drivenKm km suggests $expectedCents', ({ expectedCents, ...trip }) => {
  expect(getClosingAmountCents({ ...TERMS, ...trip })).toBe(expectedCents);
});

test('without rates, a partial trip is prorated by distance', () => {
  expect(getClosingAmountCents({ ...TERMS, outcome: 'left_at_garage', rates: null })).toBe(8000);
});
