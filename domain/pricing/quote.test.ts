import { buildMission } from '@/test/support/builders';
import { buildRates } from '@/test/support/pricingBuilders';
import { getDistancePriceCents, getDriverFeeCents, getMarginPercent, getQuote } from './quote';

test('a price is the base plus the rate for each km', () => {
  expect(getDistancePriceCents(buildRates(), 120)).toBe(17_000);
});

test('a short transfer costs the minimum', () => {
  expect(getDistancePriceCents(buildRates(), 10)).toBe(8500);
});

test('a quote prices the estimated road distance in whole km', () => {
  const route = { pickup: { lat: 50, lng: 3 }, drop: { lat: 51, lng: 3 } };

  expect(getQuote(buildRates(), route)).toEqual({ distanceKm: 134, priceCents: 18_400 });
});

test('driver rates in another currency than the mission’s give no fee', () => {
  expect(getDriverFeeCents(buildRates({ currency: 'GBP' }), buildMission())).toBeNull();
});

test.each([
  [19_500, 13_000, 33],
  [10_000, 12_000, -20],
  [0, 5000, null],
])('a revenue of %i and a cost of %i give a margin of %s%', (revenue, cost, expectedPercent) => {
  expect(getMarginPercent(revenue, cost)).toBe(expectedPercent);
});
