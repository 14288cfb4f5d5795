import type { ParseResult } from '../common';

/** Does not verify the check digit, which European VINs do not have. */
export function parseVin(text: string): ParseResult<string> {
  const vin = text.replace(/[\s\p{Pd}\p{Cf}.*]/gu, '').toUpperCase();
  if (!/^[A-Z\d]{17}$/.test(vin)) return { isValid: false, code: 'vin_length' };
  if (/[IOQ]/.test(vin)) return { isValid: false, code: 'vin_characters' };
  return { isValid: true, value: vin };
}
