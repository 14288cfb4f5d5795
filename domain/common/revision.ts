import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';
import { AppError } from '../errors/AppError';
import { idSchema } from './fields';

/** What an edit, or an action that confirms a document's content, states about its sender. */
export const editCommandSchema = z.object({
  /** The same for every submission of one open form, so that a retry is not taken for a conflict. */
  commandId: idSchema.nullable().default(null),
  /** Counts those submissions, so that a delayed one cannot undo a later one. */
  attemptNumber: z.int().min(0).default(0),
  /** The `revision` that the sender saw. */
  expectedRevision: z.int().min(0).default(0),
});
export type EditCommand = z.infer<typeof editCommandSchema>;

/** The fields of a server-written document that people edit. */
export const revisionFieldsSchema = z.object({
  revision: z.int().min(0).default(0),
  lastEdit: editCommandSchema
    .omit({ expectedRevision: true })
    .extend({ editorId: idSchema, editorName: z.string() })
    .nullable()
    .default(null),
});
export type RevisionFields = z.infer<typeof revisionFieldsSchema>;

export interface Editor {
  userId: string;
  fullName: string;
}

export interface FieldChange<Field extends string = string> {
  field: Field;
  previousValue: unknown;
  value: unknown;
}

/** Lists the fields of `changes` whose values differ from those in `document`. */
export function listFieldChanges<Document extends object>(
  document: Document,
  changes: Partial<Document>,
): FieldChange<keyof Document & string>[] {
  return (Object.keys(changes) as (keyof Document & string)[])
    .map((field) => ({ field, previousValue: document[field], value: changes[field] }))
    .filter(({ previousValue, value }) => !isDeepEqual(previousValue, value));
}

/** True if the last edit of `document` was a submission of the form that has `commandId`. */
export function isLastEditedBy({ lastEdit }: RevisionFields, commandId: string | null): boolean {
  return commandId !== null && lastEdit?.commandId === commandId;
}

/** Rejects if another form has changed `document` since the sender of `command` saw it. */
export function assertRevision(
  document: RevisionFields & { id: string },
  { commandId, expectedRevision }: Pick<EditCommand, 'commandId' | 'expectedRevision'>,
): void {
  if (document.revision === expectedRevision || isLastEditedBy(document, commandId)) return;
  throw new AppError(
    'revision_conflict',
    `Document ${document.id} has revision ${document.revision}, expected ${expectedRevision}.`,
  );
}

/** A new document records its command, so that a corrected retry of the creation is an edit. */
export function getFirstRevision(
  { commandId, attemptNumber }: Omit<EditCommand, 'expectedRevision'>,
  { userId, fullName }: Editor,
): RevisionFields {
  return {
    revision: 0,
    lastEdit: { commandId, attemptNumber, editorId: userId, editorName: fullName },
  };
}

/** Returns `document` with `changes` as its next revision, or `null` if there is nothing to write. */
export function reviseDocument<Document extends RevisionFields & { id: string }>(
  document: Document,
  changes: NoInfer<Partial<Document>>,
  command: EditCommand,
  editor: Editor,
): Document | null {
  const isSuperseded =
    isLastEditedBy(document, command.commandId) &&
    command.attemptNumber < (document.lastEdit?.attemptNumber ?? 0);
  if (isSuperseded || listFieldChanges(document, changes).length === 0) return null;

  assertRevision(document, command);
  const { lastEdit } = getFirstRevision(command, editor);
  return { ...document, ...changes, revision: document.revision + 1, lastEdit };
}
