import type { ParseResult } from '../common';
import { toKm, type DistanceUnit } from './distance';
import { MAX_ODOMETER_KM } from './inspection';

const KILOMETER_SUFFIX = /\s*(?:kms?\.?|kilomet(?:er|re)s?)$/i;
const MILE_SUFFIX = /\s*mi(?:les?)?\.?$/i;
const DECIMAL_PART = /\d[.,]\d{1,2}$/;

/** Plain digits, or groups of three with one kind of separator. */
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}([.,\s'’])\d{3}(?:\1\d{3})*)$/;

function splitUnit(text: string, defaultUnit: DistanceUnit): [string, DistanceUnit] {
  if (KILOMETER_SUFFIX.test(text)) return [text.replace(KILOMETER_SUFFIX, ''), 'km'];
  if (MILE_SUFFIX.test(text)) return [text.replace(MILE_SUFFIX, ''), 'mi'];
  return [text, defaultUnit];
}

/** Parses a whole reading such as `50.000 km` to kilometres. A unit in `text` overrides `unit`. */
export function parseOdometerKm(text: string, unit: DistanceUnit = 'km'): ParseResult<number> {
  const [reading, readingUnit] = splitUnit(text.trim(), unit);
  if (reading === '') return { isValid: false, code: 'odometer_required' };
  if (DECIMAL_PART.test(reading)) return { isValid: false, code: 'odometer_has_decimals' };
  if (!WHOLE_NUMBER.test(reading)) return { isValid: false, code: 'odometer_invalid' };

  const value = toKm(Number(reading.replace(/\D/g, '')), readingUnit);
  if (value > MAX_ODOMETER_KM) return { isValid: false, code: 'odometer_too_large' };
  return { isValid: true, value };
}
