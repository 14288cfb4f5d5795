import { toSearchKey } from '@/domain';

/** The international registration codes that differ from their country's ISO 3166 code. */
const PLATE_CODES: Record<string, string> = {
  AD: 'AND',
  AT: 'A',
  AU: 'AUS',
  BA: 'BIH',
  BE: 'B',
  CA: 'CDN',
  DE: 'D',
  EE: 'EST',
  ES: 'E',
  FI: 'FIN',
  FR: 'F',
  GB: 'UK',
  HU: 'H',
  IE: 'IRL',
  IT: 'I',
  LI: 'FL',
  LU: 'L',
  ME: 'MNE',
  MK: 'NMK',
  MT: 'M',
  MX: 'MEX',
  NO: 'N',
  PT: 'P',
  RS: 'SRB',
  SE: 'S',
  SI: 'SLO',
  US: 'USA',
};
const COUNTRY_CODES = [
  ...Object.keys(PLATE_CODES),
  ...'AL BG CH CY CZ DK GR HR IS LT LV MA MC NL NZ PL RO SK TR UA'.split(' '),
];

const LANGUAGES = ['en', 'fr', 'de', 'nl', 'es', 'it', 'pl'];
const INFORMAL_NAMES = {
  holland: 'NL',
  thenetherlands: 'NL',
  england: 'GB',
  scotland: 'GB',
  wales: 'GB',
  greatbritain: 'GB',
  czechrepublic: 'CZ',
};

function indexCountryNames(): Map<string, string> {
  const codesByName = new Map(Object.entries(INFORMAL_NAMES));
  const translations = LANGUAGES.map(
    (language) => new Intl.DisplayNames(language, { type: 'region' }),
  );
  for (const code of COUNTRY_CODES) {
    const names = [
      code,
      PLATE_CODES[code],
      ...translations.map((translation) => translation.of(code)),
    ];
    for (const name of names) if (name) codesByName.set(toSearchKey(name), code);
  }
  return codesByName;
}

const CODES_BY_NAME = indexCountryNames();

/** Returns the ISO 3166 code of a country's name or code: `Italia`, `IT` and `I` give `IT`. */
export function findCountryCode(text: string): string | null {
  return CODES_BY_NAME.get(toSearchKey(text)) ?? null;
}

/** Converts a country's name or code to the code on its plates. Other text is returned unchanged. */
export function toPlateCountry(text: string): string {
  const code = findCountryCode(text);
  return code ? (PLATE_CODES[code] ?? code) : text;
}

/** More specific formats come first. */
const POSTCODE_FORMATS: [pattern: RegExp, countryCodes: string][] = [
  [/\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b/, 'GB'],
  [/\b\d{2}-\d{3}\b/, 'PL'],
  [/\b\d{4}-\d{3}\b/, 'PT'],
  [/\b\d{4} ?[A-Z]{2}\b/, 'NL'],
  [/\b\d{5}\b/, 'BA CZ DE EE ES FI FR GR HR IT LT MA MC ME MX RS SE SK TR US'],
  [/\b\d{4}\b(?= \p{L}[^,]*$)/u, 'AL AT AU BE BG CH CY DK HU LI LU LV MK NL NO NZ SI'],
];

/** Returns the postcode in `address` and the countries that use its format. */
export function findPostcode(address: string): { postcode: string; countryCodes: string[] } | null {
  for (const [pattern, countryCodes] of POSTCODE_FORMATS) {
    const [postcode] = pattern.exec(address) ?? [];
    if (postcode) return { postcode, countryCodes: countryCodes.split(' ') };
  }
  return null;
}
