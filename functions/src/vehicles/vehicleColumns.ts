import { toSearchKey, type VehicleDetails } from '@/domain';

export type VehicleField = Exclude<keyof VehicleDetails, 'odometerUnit'>;
export type Row = readonly unknown[];

export const REQUIRED_FIELDS = ['plate', 'make', 'model'] as const;

/** The usual headings in English, French, German, Dutch, Spanish, Italian and Polish, as search keys. */
const HEADING_PATTERNS: [VehicleField, RegExp][] = [
  ['plate', /^((licen[cs]e|number|registration)?plate|registration|reg|vrm|vrn)$/],
  [
    'plate',
    /^((n|no|numero|plaque)?d?immat(riculation)?|plaque|(kfz|amtliches|amtl)?kennzeichen)$/,
  ],
  ['plate', /^(kenteken|nummerplaat|matricula|targa|(nr|numer)rejestracyjny)$/],
  ['make', /^(make|brand|manufacturer|marque|marke|hersteller|merk|marca|marka)$/],
  ['model', /^(model|modele|modell|modelo|modello)$/],
  ['vin', /^(vin|identification|(n|no|numero)?(de)?chassis|fin|fahrgestell|bastidor|telaio)$/],
  ['color', /^(colou?r|couleur|farbe|kleur|colore|kolor)$/],
  ['energyType', /^((fuel|energy)(type)?|powertrain|energie|carburant|kraftstoff(art)?|antrieb)$/],
  ['energyType', /^(brandstof|combustible|alimentazione|paliwo)$/],
  ['plateCountry', /^(platecountry|countrycode)$/],
];

/** Ignores what people put around a heading: `Vehicle plate no. (required)` is `plate`. */
function findHeadingField(cell: unknown): VehicleField | undefined {
  if (typeof cell !== 'string') return undefined;
  const [heading = ''] = cell.split('(', 1);
  const key = toSearchKey(heading).replace(
    /^(vehicle|car)(?!burant)|(number|nummer|no|nr|name)$/g,
    '',
  );
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

export interface VehicleTable {
  rows: readonly Row[];
  headerIndex: number;
  /** The field of each column, or `undefined` for a column that is not imported. */
  fields: (VehicleField | undefined)[];
}

const MAX_TITLE_ROW_COUNT = 30;
const MIN_KNOWN_HEADING_COUNT = 2;

export function isHeaderRow(row: Row): boolean {
  return row.filter(findHeadingField).length >= MIN_KNOWN_HEADING_COUNT;
}

/** Finds the header, below any title rows. */
export function findVehicleTable(rows: readonly Row[]): VehicleTable | undefined {
  const headerIndex = rows.slice(0, MAX_TITLE_ROW_COUNT).findIndex(isHeaderRow);
  const fields = rows[headerIndex]?.map(findHeadingField);
  return fields && { rows, headerIndex, fields };
}
