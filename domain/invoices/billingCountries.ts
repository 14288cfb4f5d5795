/** The countries that an invoice can name, by ISO 3166-1 code. */
export const BILLING_COUNTRY_NAMES: Record<string, string> = {
  AL: 'Albania',
  AD: 'Andorra',
  AU: 'Australia',
  AT: 'Austria',
  BE: 'Belgium',
  BA: 'Bosnia and Herzegovina',
  BR: 'Brazil',
  BG: 'Bulgaria',
  CA: 'Canada',
  CN: 'China',
  HR: 'Croatia',
  CY: 'Cyprus',
  CZ: 'Czechia',
  DK: 'Denmark',
  EE: 'Estonia',
  FI: 'Finland',
  FR: 'France',
  DE: 'Germany',
  GR: 'Greece',
  HU: 'Hungary',
  IS: 'Iceland',
  IE: 'Ireland',
  IT: 'Italy',
  JP: 'Japan',
  LV: 'Latvia',
  LI: 'Liechtenstein',
  LT: 'Lithuania',
  LU: 'Luxembourg',
  MT: 'Malta',
  MX: 'Mexico',
  MD: 'Moldova',
  MC: 'Monaco',
  ME: 'Montenegro',
  MA: 'Morocco',
  NL: 'Netherlands',
  NZ: 'New Zealand',
  MK: 'North Macedonia',
  NO: 'Norway',
  PL: 'Poland',
  PT: 'Portugal',
  RO: 'Romania',
  SM: 'San Marino',
  RS: 'Serbia',
  SK: 'Slovakia',
  SI: 'Slovenia',
  ZA: 'South Africa',
  KR: 'South Korea',
  ES: 'Spain',
  SE: 'Sweden',
  CH: 'Switzerland',
  TR: 'Türkiye',
  UA: 'Ukraine',
  AE: 'United Arab Emirates',
  GB: 'United Kingdom',
  US: 'United States',
};

/** The VAT prefixes that differ from their country's code. */
const COUNTRY_BY_VAT_PREFIX: Record<string, string> = { EL: 'GR', XI: 'GB' };

export interface VatNumber {
  /** Upper case, without spaces or punctuation. */
  compactNumber: string;
  countryCode: string;
}

/** Returns `null` for a tax id without a country prefix, such as a national registration number. */
export function parseVatNumber(taxId: string | null): VatNumber | null {
  const compactNumber = (taxId ?? '').toUpperCase().replace(/[\s.-]/g, '');
  const [, prefix = ''] = /^([A-Z]{2})(?=.*\d)[A-Z\d]{2,14}$/.exec(compactNumber) ?? [];
  const countryCode = COUNTRY_BY_VAT_PREFIX[prefix] ?? prefix;
  return countryCode in BILLING_COUNTRY_NAMES ? { compactNumber, countryCode } : null;
}

/** `VAT number BE0123456749`, or `Tax ID 12-3456789`. */
export function formatTaxId(taxId: string): string {
  return `${parseVatNumber(taxId) ? 'VAT number' : 'Tax ID'} ${taxId}`;
}
