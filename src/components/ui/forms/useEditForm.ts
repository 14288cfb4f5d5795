import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { isLastEditedBy, listFieldChanges, type EditCommand, type RevisionFields } from '@/domain';
import { useAppForm, type AppForm } from './useAppForm';
import { useRevisionGuard, type DocumentDescription } from './useRevisionGuard';

interface EditFormOptions<Document, Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** The live document, or `undefined` for a form that creates it. */
  document: Document | undefined;
  /** The form's values for the current `document`. */
  defaultValues: NoInfer<DefaultValues<Input>>;
  describeDocument: (document: Document) => DocumentDescription;
  onSubmit: (values: Output, command: EditCommand & { commandId: string }) => Promise<unknown>;
}

/**
 * A form for a document that other people can edit too. Until the user types, it follows `document`.
 * After a conflict it keeps the fields that the user edited, takes the others from `document`, and
 * its `SubmitButton` shows the other person's change.
 */
export function useEditForm<Document extends RevisionFields, Input extends FieldValues, Output>({
  schema,
  document,
  defaultValues,
  describeDocument,
  onSubmit,
}: EditFormOptions<Document, Input, Output>): AppForm<Input, Output> {
  const [isPristine, setIsPristine] = useState(true);
  const { change, commandId, seenDocument, sendCommand } = useRevisionGuard(
    document,
    describeDocument,
    { shouldFollowChanges: isPristine },
  );
  const form = useAppForm({
    schema,
    defaultValues,
    onSubmit: (values) => sendCommand((command) => onSubmit(values, command)),
  });
  if (isPristine && form.formState.isDirty) setIsPristine(false);

  const [openedDocument] = useState(document);
  const rebaseForm = useEffectEvent((baseDocument: Document) => {
    if (baseDocument === openedDocument || isLastEditedBy(baseDocument, commandId)) return;
    const edits = listFieldChanges<FieldValues>(
      { ...form.formState.defaultValues },
      form.getValues(),
    );
    const editedValues = Object.fromEntries(edits.map(({ field, value }) => [field, value]));
    form.reset(defaultValues);
    form.reset({ ...defaultValues, ...editedValues }, { keepDefaultValues: true });
  });
  useEffect(() => {
    if (seenDocument) rebaseForm(seenDocument);
  }, [seenDocument]);

  return { ...form, change };
}
