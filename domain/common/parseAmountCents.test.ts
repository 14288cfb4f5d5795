import { parseAmountCents } from './parseAmountCents';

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
