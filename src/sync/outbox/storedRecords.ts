import { z } from 'zod';
import {
  expenseSchema,
  idSchema,
  inspectionSchema,
  missionEventSchema,
  missionPriceSchema,
  missionProgressSchema,
  photoSchema,
  signatureSchema,
  type Mission,
} from '@/domain';

/** The phone's copy of a mission's child documents, by collection, as the server last sent them. */
export const storedRecordsSchema = z.object({
  missionId: idSchema,
  /** The result of `getMissionVersion` when the records were last read, or `null` before that. */
  missionVersion: z.string().nullable(),
  /** Has the records read again although the mission has not changed. */
  isRefreshRequested: z.boolean(),
  expenses: z.array(expenseSchema),
  inspections: z.array(inspectionSchema),
  missionEvents: z.array(missionEventSchema),
  missionPrices: z.array(missionPriceSchema),
  missionProgress: z.array(missionProgressSchema),
  photos: z.array(photoSchema),
  signatures: z.array(signatureSchema),
});
export type StoredRecords = z.infer<typeof storedRecordsSchema>;

export const EMPTY_RECORDS: Omit<StoredRecords, 'missionId'> = {
  missionVersion: null,
  isRefreshRequested: false,
  expenses: [],
  inspections: [],
  missionEvents: [],
  missionPrices: [],
  missionProgress: [],
  photos: [],
  signatures: [],
};

/** Changes with each server write that can concern the driver's copy of the records or the fee. */
export function getMissionVersion({ assignmentId, revision, status, updatedAt }: Mission): string {
  return [assignmentId, revision, status, updatedAt].join('/');
}
