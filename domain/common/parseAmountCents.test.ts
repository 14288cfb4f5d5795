import { createAmountTextSchema, getMarkedCurrency, parseAmountCents } from './parseAmountCents';

test.each([
  ['1,23', 123],
  ['1.23', 123],
  ['€ 1,23', 123],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1\u202f234,56 €', 123456],
  ["CHF 1'234.50", 123450],
  ['100 zł', 10000],
  ['12,-', 1200],
  ['12.', 1200],
  ['.5', 50],
  ['19.99', 1999],
  [' 0 ', 0],
])('parses %j as %i cents', (text, value) => {
  expect(parseAmountCents(text)).toEqual({ isValid: true, value });
});

test.each([
  ['', 'amount_required'],
  ['1,234', 'amount_ambiguous'],
  ['1.234', 'amount_ambiguous'],
  ['-5', 'amount_negative'],
  ['1,234,56', 'amount_invalid'],
  ['12 50', 'amount_invalid'],
  ['5k', 'amount_invalid'],
  ['1e3', 'amount_invalid'],
  ['.', 'amount_invalid'],
  ['9'.repeat(30), 'amount_invalid'],
])('rejects %j with %s', (text, code) => {
  expect(parseAmountCents(text)).toEqual({ isValid: false, code });
});

test.each([
  ['£20', 'GBP'],
  ['45 CHF', 'CHF'],
  ['chf 45', 'CHF'],
  ['100 ZŁ', 'PLN'],
  ['12 euros', 'EUR'],
  ['$20 CAD', 'CAD'],
  ['$20', null],
  ['20 kr.', null],
  ['20', null],
])('the marked currency of %j is %s', (text, expectedCurrency) => {
  expect(getMarkedCurrency(text)).toBe(expectedCurrency);
});

test.each([
  ['20', 'EUR'],
  ['€20', 'EUR'],
  ['20 kr.', 'SEK'],
])('%j is accepted as an amount in %s', (text, currency) => {
  expect(createAmountTextSchema(currency).parse(text)).toBe(2000);
});

test.each(['£20', '45 CHF', '$20', '¥20', '€20 GBP'])(
  '%j is refused as an amount in EUR',
  (text) => {
    expect(createAmountTextSchema('EUR').safeParse(text).error?.issues).toMatchObject([
      { message: 'This amount is in EUR, but you typed another currency.' },
    ]);
  },
);
