import { CURRENCY_NAMES } from './money';
import type { ParseResult } from './parseResult';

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
