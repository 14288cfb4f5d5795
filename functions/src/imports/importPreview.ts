import { z } from 'zod';
import {
  MAX_IMPORT_COLUMN_COUNT,
  mappedHeadingSchema,
  type ImportKind,
  type ImportPreview,
  type MappedHeading,
  type PreviewRow,
} from '@/domain';
import { firestore } from '../common/firestore';
import type { ParsedFile } from './parseImportFile';

/** A preview holds a whole workbook in memory. */
export const PREVIEW_OPTIONS = { memory: '1GiB', concurrency: 2 } as const;
export const IMPORT_OPTIONS = { memory: '512MiB', concurrency: 4, timeoutSeconds: 300 } as const;

export type RowDescription = Pick<PreviewRow, 'status' | 'title' | 'description'>;

/** `describeValue` is called in row order. `items` are the values that it does not skip. */
export function buildPreview<Value>(
  { results, columns, questions, fileError }: ParsedFile<Value>,
  describeValue: (value: Value, rowNumber: number) => RowDescription,
): ImportPreview & { items: Value[] } {
  const items: Value[] = [];
  const rows = results.map((result): PreviewRow => {
    const row = { rowNumber: result.rowNumber, title: result.summary, problem: null };
    if ('isTotal' in result) return { ...row, status: 'skipped', description: 'A total' };
    if ('problem' in result) {
      return {
        ...row,
        status: 'problem',
        description: result.problem.message,
        problem: result.problem,
      };
    }
    const description = describeValue(result.value, result.rowNumber);
    if (description.status !== 'skipped') items.push(result.value);
    return { ...row, ...description };
  });
  return { columns, questions, fileError, rows, items };
}

/** Only functions read `importMappings`. */
function getMappingReference(organizationId: string, kind: ImportKind) {
  return firestore.collection('importMappings').doc(`${organizationId}_${kind}`);
}

export async function readRememberedColumns(
  organizationId: string,
  kind: ImportKind,
): Promise<MappedHeading[]> {
  const snapshot = await getMappingReference(organizationId, kind).get();
  return z.array(mappedHeadingSchema).default([]).parse(snapshot.get('columns'));
}

/** Keeps the headings of earlier files too, since a client can have several layouts. */
export async function rememberColumns(
  organizationId: string,
  kind: ImportKind,
  columns: readonly MappedHeading[],
): Promise<void> {
  const isRepeated = ({ heading }: MappedHeading) =>
    columns.filter((column) => column.heading === heading).length > 1;
  const earlierColumns = (await readRememberedColumns(organizationId, kind)).filter(
    ({ heading }) => !columns.some((column) => column.heading === heading),
  );
  // A heading that a file repeats does not identify a column.
  const allColumns = [...columns.filter((column) => !isRepeated(column)), ...earlierColumns];
  await getMappingReference(organizationId, kind).set({
    columns: allColumns.slice(0, MAX_IMPORT_COLUMN_COUNT),
  });
}
