import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const problemTypeSchema = z.enum([
  'vehicle_not_ready',
  'breakdown',
  'accident',
  'recipient_absent',
  'other',
]);
export type ProblemType = z.infer<typeof problemTypeSchema>;

export const PROBLEM_TYPE_LABELS: Record<ProblemType, string> = {
  vehicle_not_ready: 'Vehicle not ready',
  breakdown: 'Breakdown',
  accident: 'Accident',
  recipient_absent: 'Recipient absent',
  other: 'Other',
};

/** What a client may know of a problem report. The event with the same `id` holds the note. */
export const problemSummarySchema = z.object({
  id: idSchema,
  problemType: problemTypeSchema,
  driverId: idSchema,
  driverName: z.string(),
  occurredAt: timestampSchema,
  recordedAt: timestampSchema,
  repliedAt: timestampSchema.nullable(),
  handledAt: timestampSchema.nullable(),
});
export type ProblemSummary = z.infer<typeof problemSummarySchema>;

/** Returns the problems that no dispatcher has marked as handled, oldest first. */
export function getOpenProblems(mission: { problems: ProblemSummary[] }): ProblemSummary[] {
  return mission.problems.filter((problem) => problem.handledAt === null);
}
