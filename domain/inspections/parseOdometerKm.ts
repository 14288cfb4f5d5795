import type { ParseResult } from '../common';
import { MAX_ODOMETER_KM } from './inspection';

const KILOMETER_UNIT = /\s*(?:kms?\.?|kilomet(?:er|re)s?)$/i;
const MILE_UNIT = /\d\s*mi(?:les?)?\.?$/i;
const DECIMAL_PART = /\d[.,]\d{1,2}$/;

/** Plain digits, or groups of three with one kind of separator. */
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}([.,\s'’])\d{3}(?:\1\d{3})*)$/;

/** Parses a reading in whole kilometres, with optional digit groups and unit: `50.000 km`. */
export function parseOdometerKm(text: string): ParseResult<number> {
  const reading = text.trim().replace(KILOMETER_UNIT, '');
  if (reading === '') return { isValid: false, code: 'odometer_required' };
  if (MILE_UNIT.test(reading)) return { isValid: false, code: 'odometer_in_miles' };
  if (DECIMAL_PART.test(reading)) return { isValid: false, code: 'odometer_has_decimals' };
  if (!WHOLE_NUMBER.test(reading)) return { isValid: false, code: 'odometer_invalid' };

  const value = Number(reading.replace(/\D/g, ''));
  if (value > MAX_ODOMETER_KM) return { isValid: false, code: 'odometer_too_large' };
  return { isValid: true, value };
}
