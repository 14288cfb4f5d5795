import { convert } from 'geo-coordinates-parser';
import type { ParseResult } from '../common';
import type { Coordinates } from './coordinates';
import { findLink, parseMapLink } from './parseMapLink';

/** Long enough for any maps link. */
export const MAX_PLACE_TEXT_LENGTH = 2000;

const INVALID_RESULT = { isValid: false, code: 'coordinates_invalid' } as const;
const SEXAGESIMAL_DECIMALS = 7;

const NUMBER = String.raw`[+-]?\d{1,3}(?:[.,]\d+)?`;
const SINGLE_NUMBER = new RegExp(`^${NUMBER}[,;]?$`);
const NUMBER_PAIR = new RegExp(String.raw`^(${NUMBER})[\s,;/]+(${NUMBER})$`);
const AXIS_LABEL = /\b(?:LAT(?:ITUDE)?|LNG|LON(?:G|GITUDE)?)\b\s*[:=.]?/g;

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(AXIS_LABEL, ' ')
    .replace(/[()[\]]/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .trim();
}

/** The library reads `24.56 S` as degrees and minutes, so decimal degrees are parsed here. */
function parseDecimalDegrees(
  text: string,
  hasLongitudeLabelFirst: boolean,
): ParseResult<Coordinates> {
  const hemispheres = text.replace(/[^NSEW]/g, '');
  const numbers = text.replace(/[NSEW°]/g, ' ').trim();
  if (SINGLE_NUMBER.test(numbers)) return { isValid: false, code: 'coordinates_incomplete' };

  const [, first, second] = NUMBER_PAIR.exec(numbers) ?? [];
  if (!first || !second || !/^(?:[NS]?[EW]?|[EW][NS])$/.test(hemispheres)) return INVALID_RESULT;

  const isLongitudeFirst = hasLongitudeLabelFirst || /^[EW][NS]$/.test(hemispheres);
  const lat = toDegrees(isLongitudeFirst ? second : first, hemispheres.includes('S'));
  const lng = toDegrees(isLongitudeFirst ? first : second, hemispheres.includes('W'));
  return { isValid: true, value: { lat, lng } };
}

function toDegrees(numberText: string, isNegativeHemisphere: boolean): number {
  const degrees = Number(numberText.replace(',', '.'));
  return isNegativeHemisphere ? -Math.abs(degrees) : degrees;
}

/** Requires hemisphere letters, because the library loses the sign of `-0°5'`. */
function parseSexagesimalDegrees(text: string): ParseResult<Coordinates> {
  if (!/[NS].*[EW]/.test(text)) return INVALID_RESULT;
  try {
    const { decimalLatitude, decimalLongitude } = convert(text, SEXAGESIMAL_DECIMALS);
    return { isValid: true, value: { lat: decimalLatitude, lng: decimalLongitude } };
  } catch {
    return INVALID_RESULT;
  }
}

function parsePosition(text: string): ParseResult<Coordinates> {
  const link = findLink(text);
  if (link) return parseMapLink(link);
  const normalizedText = normalizeText(text);
  const result = parseDecimalDegrees(normalizedText, /^\W*(?:lng|lon)/i.test(text));
  const hasMinutes = /°\s*\d/.test(normalizedText);
  return !result.isValid && hasMinutes ? parseSexagesimalDegrees(normalizedText) : result;
}

/** Parses decimal degrees with a point or a comma, degrees with minutes, or a maps link. */
export function parseCoordinates(text: string): ParseResult<Coordinates> {
  if (text.length > MAX_PLACE_TEXT_LENGTH) return INVALID_RESULT;
  const result = parsePosition(text);
  if (!result.isValid) return result;
  if (Math.abs(result.value.lat) > 90) return { isValid: false, code: 'latitude_out_of_range' };
  if (Math.abs(result.value.lng) > 180) return { isValid: false, code: 'longitude_out_of_range' };
  return result;
}

/** Whether `text` is meant as a link or as coordinates, valid or not, rather than as an address. */
export function isCoordinateText(text: string): boolean {
  const normalizedText = normalizeText(text);
  const hasDegrees = /\d[.,]\d|°/.test(normalizedText) && !/\p{L}{2}/u.test(normalizedText);
  return hasDegrees || findLink(text) !== undefined;
}
