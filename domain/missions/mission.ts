import { z } from 'zod';
import { currencySchema, idSchema, timestampSchema } from '../common';
import { stopSchema } from '../places/place';
import { vehicleDetailsSchema } from '../vehicles/vehicle';
import { missionStatusSchema, type MissionStatus } from './missionStatus';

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
]);
export type MissionAction = z.infer<typeof missionActionSchema>;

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
  'transition_refused',
  'email_failed',
]);
export type MissionFlag = z.infer<typeof missionFlagSchema>;

export const missionSchema = z.object({
  id: idSchema,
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
  driverId: idSchema.nullable(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** The current driver and every replaced one. They may all store records. */
  driverIds: z.array(idSchema),
  /** Changes with every assignment, and is `null` while the mission has no driver. */
  assignmentId: idSchema.nullable(),
  /** Set when `pick_up` and `deliver` are accepted, which locks that inspection. */
  departureInspectionId: idSchema.nullable(),
  arrivalInspectionId: idSchema.nullable(),
  flags: z.array(missionFlagSchema),
  searchKeys: z.array(z.string()),
  createdBy: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type Mission = z.infer<typeof missionSchema>;

export const priceCentsSchema = z
  .int()
  .min(0, 'The price can’t be negative.')
  .max(100_000_000, 'The price can’t be more than 1,000,000.');

/** The current driver's fee. Its id is the mission's; clients cannot read it. */
export const missionPriceSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  driverId: idSchema,
  priceCents: priceCentsSchema,
  currency: currencySchema,
  invoiceId: idSchema.nullable(),
});
export type MissionPrice = z.infer<typeof missionPriceSchema>;

export function getRouteName(mission: Pick<Mission, 'pickup' | 'drop'>): string {
  return `${mission.pickup.locality} to ${mission.drop.locality}`;
}

/** Returns when the mission last entered `status`, or `null` if it never has. */
export function getStatusTime(mission: Mission, status: MissionStatus): number | null {
  const change = mission.statusHistory.findLast(
    (entry, index, history) => entry.status === status && history[index - 1]?.status !== status,
  );
  return change?.occurredAt ?? null;
}
