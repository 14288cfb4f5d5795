import {
  IMPORT_FORMATS,
  MAX_HEADING_LENGTH,
  parseVin,
  toSearchKey,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
  type MappedHeading,
} from '@/domain';
import { findEnergyType, findKnownMake } from '../vehicles/vehicleTerms';
import { findFallbackField, findHeadingField } from './headings';
import { isDateOrTime } from './parseDateTime';

export interface ColumnSamples {
  heading: string;
  /** The column's first values that are not empty. */
  samples: string[];
}

/** Counts distinct fields, so that a data row with several `Van …` names is not taken for a header. */
export function countKnownHeadings(cells: readonly string[]): number {
  const headings = cells.filter((cell) => cell.length <= MAX_HEADING_LENGTH);
  return new Set(headings.flatMap((heading) => findHeadingField(heading) ?? [])).size;
}

const isVin = (text: string) => parseVin(text).isValid && /\d{4}$/.test(text);
const isPlate = (text: string) => /^(?=.*\d)(?=.*\p{Lu})[\p{Lu}\d -]{4,12}$/u.test(text);
const isMake = (text: string) => findKnownMake(text) === text;
const isMakeAndModel = (text: string) => findKnownMake(text) !== null && !isMake(text);

export function isVehicleIdentifier(text: string): boolean {
  return isVin(text) || isPlate(text);
}

const MIN_MATCH_RATIO = 0.6;

function isTypical(samples: readonly string[], predicate: (text: string) => boolean): boolean {
  return samples.length > 0 && samples.filter(predicate).length >= samples.length * MIN_MATCH_RATIO;
}

/** Recognizes a column by its values, unless one of `excludedBy` already has a column. */
const VALUE_RULES: {
  field: ImportField;
  matches: (text: string) => boolean;
  excludedBy: ImportField[];
}[] = [
  { field: 'vin', matches: isVin, excludedBy: [] },
  { field: 'make', matches: isMake, excludedBy: ['makeAndModel'] },
  { field: 'makeAndModel', matches: isMakeAndModel, excludedBy: ['make', 'model'] },
  {
    field: 'energyType',
    matches: (text) => !text.includes(' ') && findEnergyType(text) !== null,
    excludedBy: [],
  },
  { field: 'plate', matches: isPlate, excludedBy: ['vin'] },
];

/** Suggests each column's field: the remembered one, else by its heading, else by its values. */
export function suggestColumnMapping(
  kind: ImportKind,
  columns: readonly ColumnSamples[],
  rememberedColumns: readonly MappedHeading[],
): ColumnMapping {
  const suggestions = columns.map(({ heading, samples }) => {
    const remembered = rememberedColumns.find(
      (column) => toSearchKey(column.heading) === toSearchKey(heading),
    );
    const field = remembered
      ? remembered.field
      : findHeadingField(heading, isTypical(samples, isDateOrTime));
    return { heading, samples, field, isRemembered: remembered !== undefined };
  });
  const isMapped = (field: ImportField) => suggestions.some((column) => column.field === field);
  const listUnmapped = () =>
    suggestions.filter(({ field, isRemembered }) => !field && !isRemembered);

  for (const column of listUnmapped()) {
    const field = findFallbackField(column.heading);
    const isCovered = field === 'model' && isMapped('makeAndModel');
    if (field && !isMapped(field) && !isCovered) column.field = field;
  }
  for (const { field, matches, excludedBy } of VALUE_RULES) {
    const column = listUnmapped().find(({ samples }) => isTypical(samples, matches));
    if (column && ![field, ...excludedBy].some(isMapped)) column.field = field;
  }
  const modelColumn = suggestions.find(
    ({ field, isRemembered }) => field === 'model' && !isRemembered,
  );
  if (modelColumn && !isMapped('make') && isTypical(modelColumn.samples, isMakeAndModel)) {
    modelColumn.field = 'makeAndModel';
  }
  return suggestions.map(({ field }) =>
    field && IMPORT_FORMATS[kind].fields.includes(field) ? field : null,
  );
}
