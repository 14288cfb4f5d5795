/** The parts of a query that decide which index it needs. */
export interface QueryShape {
  /** The function or the source file that builds the query. */
  origin: string;
  /** `null` if the source code does not name it. Only equality filters are allowed then. */
  collection: string | null;
  filters: { field: string; operator: string }[];
  orders: { field: string; direction: string }[];
}

const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

export function isEqualityOnly({ filters, orders }: QueryShape): boolean {
  return (
    orders.length === 0 && filters.every(({ operator }) => EQUALITY_OPERATORS.includes(operator))
  );
}

function toOrderedField(fieldPath: string, direction = 'asc') {
  return { fieldPath, order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING' };
}

/**
 * Returns the entry of `firestore.indexes.json` that `query` needs, or `null` if the automatic
 * single-field indexes serve it. Firestore merges those for equality filters.
 */
export function getCompositeIndex(query: QueryShape) {
  if (isEqualityOnly(query)) return null;

  const matchedFields = [];
  const rangeFieldNames = new Set<string>();
  for (const { field, operator } of query.filters) {
    if (EQUALITY_OPERATORS.includes(operator)) {
      matchedFields.push(toOrderedField(field));
    } else if (ARRAY_OPERATORS.includes(operator)) {
      matchedFields.push({ fieldPath: field, arrayConfig: 'CONTAINS' });
    } else if (!query.orders.some((order) => order.field === field)) {
      rangeFieldNames.add(field);
    }
  }

  const fields = [
    ...matchedFields,
    ...query.orders.map(({ field, direction }) => toOrderedField(field, direction)),
    // Firestore also sorts by the other range fields: by name, in the last order's direction.
    ...[...rangeFieldNames]
      .sort()
      .map((field) => toOrderedField(field, query.orders.at(-1)?.direction)),
  ];
  if (fields.length === 1) return null;
  return { collectionGroup: query.collection, queryScope: 'COLLECTION', fields };
}
