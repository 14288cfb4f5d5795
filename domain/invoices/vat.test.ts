import { getVatBreakdown } from './vat';

test('rounds once for each rate, not once for each line', () => {
  const lines = Array.from({ length: 50 }, () => ({ netCents: 24_167, vatRatePercent: 20 }));

  expect(getVatBreakdown(lines)).toEqual([
    { vatRatePercent: 20, netCents: 1_208_350, vatCents: 241_670 },
  ]);
});

test('returns one subtotal for each rate', () => {
  const lines = [21, 0, 21].map((vatRatePercent) => ({ netCents: 1000, vatRatePercent }));

  expect(getVatBreakdown(lines)).toEqual([
    { vatRatePercent: 21, netCents: 2000, vatCents: 420 },
    { vatRatePercent: 0, netCents: 1000, vatCents: 0 },
  ]);
});

test.each([
  [50, 21, 11],
  [49, 21, 10],
  [500, 8.1, 41],
  [1500, 2.3, 35],
  [-50, 21, -11],
  [-1, 21, 0],
])('%i cents at %d%% give %i cents of VAT', (netCents, vatRatePercent, vatCents) => {
  expect(getVatBreakdown([{ netCents, vatRatePercent }])).toEqual([
    { vatRatePercent, netCents, vatCents },
  ]);
});
