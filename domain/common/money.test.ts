import { formatMoneyShort, sumByCurrency } from './money';

test('sumByCurrency never adds amounts of different currencies', () => {
  const totals = sumByCurrency([
    { amountCents: 2000, currency: 'EUR' },
    { amountCents: 10000, currency: 'PLN' },
    { amountCents: 150, currency: 'EUR' },
  ]);

  expect(totals).toEqual([
    { amountCents: 2150, currency: 'EUR' },
    { amountCents: 10000, currency: 'PLN' },
  ]);
});

test('formatMoneyShort keeps the decimals of a fractional amount', () => {
  expect(formatMoneyShort(15050, 'EUR')).toMatch(/150[.,]50/);
});

test('formatMoneyShort omits the decimals of a whole amount', () => {
  expect(formatMoneyShort(15000, 'EUR')).toMatch(/150(?![.,])/);
});
