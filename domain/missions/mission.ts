import { z } from 'zod';
import { currencySchema, idSchema, revisionFieldsSchema, timestampSchema } from '../common';
import { stopSchema } from '../places/place';
import { vehicleDetailsSchema } from '../vehicles/vehicle';
import { missionClosureSchema } from './closure';
import { missionStatusSchema, type MissionStatus } from './missionStatus';
import { problemSummarySchema } from './problem';
import { requestChangeSchema } from './requestChange';

export const missionActionSchema = z.enum([
  'assign',
  'reassign',
  'unassign',
  'accept',
  'decline',
  'pick_up',
  'start',
  'deliver',
  'complete',
  'cancel',
  'close',
  'restore',
]);
export type MissionAction = z.infer<typeof missionActionSchema>;

/** The actions of a driver who has the vehicle, in order. */
export const custodyActionSchema = missionActionSchema.extract([
  'pick_up',
  'start',
  'deliver',
  'complete',
]);
export type CustodyAction = z.infer<typeof custodyActionSchema>;

export const custodyStateSchema = z.enum(['open', 'accepted', 'kept']);

/** A driver's statement that they took the vehicle, after a conflict refused their transition. */
const custodyReportSchema = z.object({
  /** The last `custody_reported` event of the assignment. */
  eventId: idSchema,
  assignmentId: idSchema,
  driverId: idSchema,
  driverName: z.string(),
  driverPhone: z.string().nullable(),
  /** The furthest step that the driver reached, at the device time `occurredAt`. */
  action: custodyActionSchema,
  occurredAt: timestampSchema,
  seenRevision: z.int(),
  /** `accepted` restored the assignment, and `kept` ended it. */
  state: custodyStateSchema,
});
export type CustodyReport = z.infer<typeof custodyReportSchema>;

const statusChangeSchema = z.object({
  commandId: idSchema,
  action: z.enum(['request', ...missionActionSchema.options]),
  status: missionStatusSchema,
  actorId: idSchema,
  actorName: z.string(),
  /** The mission's driver after this change. */
  driverName: z.string().nullable(),
  reason: z.string().nullable(),
  /** Device time. The order of the history never depends on it. */
  occurredAt: timestampSchema,
  recordedAt: timestampSchema,
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

/** Set by the server to bring a mission to the dispatcher's attention. */
export const missionFlagSchema = z.enum([
  'declined',
  'problem_reported',
  'driver_removed',
  'custody_reported',
  /** Set only by format version 1, which had no custody reports. */
  'transition_refused',
  'email_failed',
]);
export type MissionFlag = z.infer<typeof missionFlagSchema>;

export const MISSION_FORMAT_VERSION = 2;

/** `revision` counts changes of the request and of the fee, and no other write. */
export const missionSchema = revisionFieldsSchema.extend({
  id: idSchema,
  /** A version 1 mission has incomplete `problems` until `upgradeMission` has run. */
  formatVersion: z.int().default(1),
  /** Sequential within the logistics organization: `KR-1042`. */
  reference: z.string(),
  clientReference: z.string().nullable(),
  clientOrgId: idSchema,
  clientOrgName: z.string(),
  logisticsOrgId: idSchema,
  logisticsOrgName: z.string(),
  dispatchPhone: z.string().nullable(),
  fleetId: idSchema,
  vehicleId: idSchema,
  vehicle: vehicleDetailsSchema,
  pickup: stopSchema,
  drop: stopSchema,
  earliestPickup: timestampSchema,
  deadline: timestampSchema,
  notes: z.string(),
  currency: currencySchema,
  status: missionStatusSchema,
  statusHistory: z.array(statusChangeSchema),
  cancelReason: z.string().nullable(),
  closure: missionClosureSchema.nullable().default(null),
  driverId: idSchema.nullable(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** The current driver and every replaced one. They may all store records. */
  driverIds: z.array(idSchema),
  /** Changes with every assignment, and is `null` while the mission has no driver. */
  assignmentId: idSchema.nullable(),
  /** When a suggested plan has the current driver at the pickup. It is an estimate, not an agreed time. */
  plannedPickupAt: timestampSchema.nullable().default(null),
  /** The last `revision` that the current driver has seen, and the request's changes since. */
  acknowledgedRevision: z.int().default(0),
  pendingChanges: z.array(requestChangeSchema).default([]),
  /** At most one for each assignment. */
  custodyReports: z.array(custodyReportSchema).default([]),
  /** By driver id, until when a driver who was removed from the organization may store records. */
  removedDriverDeadlines: z.record(idSchema, timestampSchema).default({}),
  /** Set when `pick_up` and `deliver` are accepted, which locks that inspection. */
  departureInspectionId: idSchema.nullable(),
  arrivalInspectionId: idSchema.nullable(),
  flags: z.array(missionFlagSchema),
  problems: z.array(problemSummarySchema).default([]),
  /** By attention reason, until when the board hides it. */
  snoozes: z.record(z.string(), timestampSchema).default({}),
  searchKeys: z.array(z.string()),
  createdBy: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type Mission = z.infer<typeof missionSchema>;

/** Returns `flags` with `flag` added or removed. */
export function toggleFlag(
  flags: readonly MissionFlag[],
  flag: MissionFlag,
  isSet: boolean,
): MissionFlag[] {
  const otherFlags = flags.filter((otherFlag) => otherFlag !== flag);
  return isSet ? [...otherFlags, flag] : otherFlags;
}

export function getRouteName(mission: Pick<Mission, 'pickup' | 'drop'>): string {
  return `${mission.pickup.locality} to ${mission.drop.locality}`;
}

export function getExpectedPickupTime(mission: Mission): number {
  return mission.plannedPickupAt ?? mission.earliestPickup;
}

/** Returns when the mission last entered `status`, or `null` if it never has. */
export function getStatusTime(mission: Mission, status: MissionStatus): number | null {
  const change = mission.statusHistory.findLast(
    (entry, index, history) => entry.status === status && history[index - 1]?.status !== status,
  );
  return change?.occurredAt ?? null;
}
