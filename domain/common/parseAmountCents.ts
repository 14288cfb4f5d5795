import { z } from 'zod';
import { CURRENCY_NAMES } from './money';
import { createParsedTextSchema, type ParseResult } from './parseResult';

/** The currencies that a symbol or an abbreviation can denote. A currency code denotes itself. */
const CURRENCIES_BY_MARK: Record<string, readonly string[]> = {
  '€': ['EUR'],
  euro: ['EUR'],
  euros: ['EUR'],
  '£': ['GBP'],
  '₺': ['TRY'],
  zł: ['PLN'],
  kč: ['CZK'],
  ft: ['HUF'],
  lei: ['RON'],
  kr: ['DKK', 'SEK', 'NOK'],
  $: ['USD', 'CAD', 'MXN', 'BRL', 'AUD', 'NZD'],
};

const CURRENCY_MARK = `(?:\\p{Sc}|euros?|zł|kč|kr\\.?|ft|lei|${Object.keys(CURRENCY_NAMES).join('|')})`;
const OUTER_CURRENCY_MARK = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, 'giu');

/** `1,234` is 1234 in English and 1.234 in French. */
const AMBIGUOUS_AMOUNT = /^\d+[.,]\d{3}$/;

/** Captures the units, their group separator, the decimal separator and the decimals. */
const AMOUNT = /^(\d{0,9}|\d{1,3}([.,\s'’])\d{3}(?:\2\d{3})?)(?:([.,])(\d{0,2}))?$/;

/** Parses an amount with a decimal point or comma, digit groups and a currency mark. */
export function parseAmountCents(text: string): ParseResult<number> {
  const amount = text
    .trim()
    .replace(OUTER_CURRENCY_MARK, '')
    .trim()
    .replace(/[.,][-–]$/, '');
  if (amount === '') return { isValid: false, code: 'amount_required' };
  if (/^[-−]/.test(amount)) return { isValid: false, code: 'amount_negative' };
  if (AMBIGUOUS_AMOUNT.test(amount)) return { isValid: false, code: 'amount_ambiguous' };

  const [, units = '', groupSeparator, decimalSeparator, decimals = ''] = AMOUNT.exec(amount) ?? [];
  const hasDigits = units !== '' || decimals !== '';
  const hasSeparatorConflict = groupSeparator !== undefined && groupSeparator === decimalSeparator;
  if (!hasDigits || hasSeparatorConflict) return { isValid: false, code: 'amount_invalid' };

  return { isValid: true, value: Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0')) };
}

/** Returns the supported currencies that agree with every mark in `text`: all, if it has none. */
function listMatchingCurrencies(text: string): string[] {
  const marks = text.trim().toLowerCase().match(OUTER_CURRENCY_MARK) ?? [];
  const currenciesByMark = marks.map(
    (mark) => CURRENCIES_BY_MARK[mark.replace('.', '')] ?? [mark.toUpperCase()],
  );
  return Object.keys(CURRENCY_NAMES).filter((currency) =>
    currenciesByMark.every((currencies) => currencies.includes(currency)),
  );
}

/** Returns the currency that the mark in `text` denotes, or `null` if it is absent or ambiguous. */
export function getMarkedCurrency(text: string): string | null {
  const [currency = null, ...otherCurrencies] = listMatchingCurrencies(text);
  return otherCurrencies.length === 0 ? currency : null;
}

/** A form field for an amount in `currency`. It refuses the mark of any other currency. */
export function createAmountTextSchema(currency: string) {
  return z
    .string()
    .refine(
      (text) => listMatchingCurrencies(text).includes(currency),
      `This amount is in ${currency}, but you typed another currency.`,
    )
    .pipe(createParsedTextSchema(parseAmountCents));
}
