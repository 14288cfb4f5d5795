import { parseVatNumber } from './billingCountries';
import { billingFieldsSchema, parsePaymentTermDays, parseVatRate } from './billingSettings';

test.each(['BE71 0961 2345 6769', 'iban be71-0961-2345-6769 '])('accepts the IBAN %j', (iban) => {
  expect(billingFieldsSchema.parse({ iban }).iban).toBe('BE71096123456769');
});

test.each(['BE71 0961 2345 6796', '0961 2345 6769'])('refuses the IBAN %j', (iban) => {
  expect(billingFieldsSchema.safeParse({ iban }).success).toBe(false);
});

test.each([
  ['21', 21],
  ['5,5', 5.5],
  [' 8.1 %', 8.1],
  ['', null],
])('parses the VAT rate %j', (text, value) => {
  expect(parseVatRate(text)).toEqual({ isValid: true, value });
});

test.each(['210', '-5', 'none'])('refuses the VAT rate %j', (text) => {
  expect(parseVatRate(text)).toEqual({ isValid: false, code: 'vat_rate_invalid' });
});

test.each([
  ['30', 30],
  ['14 days', 14],
  [' ', null],
])('parses the payment term %j', (text, value) => {
  expect(parsePaymentTermDays(text)).toEqual({ isValid: true, value });
});

test.each([
  ['be 0123.456.749', { compactNumber: 'BE0123456749', countryCode: 'BE' }],
  ['EL123456789', { compactNumber: 'EL123456789', countryCode: 'GR' }],
  ['123 4567 89', null],
  ['None', null],
])('parseVatNumber(%j) returns %j', (taxId, expected) => {
  expect(parseVatNumber(taxId)).toEqual(expected);
});
