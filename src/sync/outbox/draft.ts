import { z } from 'zod';
import { idSchema, type InspectionKind } from '@/domain';

/** The autosaved input of a form that has not been submitted. It is never sent. */
export const draftSchema = z.object({
  missionId: idSchema,
  /** Identifies the form within its mission. */
  name: z.string(),
  /** The id of the record that the form creates, so that submitting twice creates one. */
  recordId: idSchema,
  values: z.record(z.string(), z.unknown()),
  photoIds: z.array(idSchema),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftKey = Pick<Draft, 'missionId' | 'name'>;

export function getDraftId({ missionId, name }: DraftKey): string {
  return `${missionId}/${name}`;
}

export function getDamageDraftKey(
  missionId: string,
  kind: InspectionKind,
  damageId = 'new',
): DraftKey {
  return { missionId, name: `damage/${kind}/${damageId}` };
}

export function getExpenseDraftKey(missionId: string, expenseId = 'new'): DraftKey {
  return { missionId, name: `expense/${expenseId}` };
}

export function getProblemDraftKey(missionId: string): DraftKey {
  return { missionId, name: 'problem' };
}

/** Names a draft in a sentence: "a change to an expense". */
export function describeDraft({ name }: DraftKey): string {
  const isNew = name.endsWith('/new');
  if (name.startsWith('expense')) return isNew ? 'a new expense' : 'a change to an expense';
  if (name.startsWith('damage')) return isNew ? 'a new damage' : 'a change to a damage';
  if (name.startsWith('problem')) return 'a problem report';
  return name.endsWith('/releaser') ? 'the pickup signature' : 'the recipient’s signature';
}
