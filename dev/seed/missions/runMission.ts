import { randomUUID } from 'node:crypto';
import type { Mission, MissionRequest, MissionStatus, SignatureRole } from '@/domain';
import { recordExpense, type SampleExpense } from './recordExpense';
import { recordInspection, type OdometerPlan } from './recordInspection';
import { recordSignature } from './recordSignature';
import { readMission, sendTransition, type SignedInUser } from './sendTransition';

const DEFAULT_PRICE_CENTS = 15_000;
const WASTED_TRIP_AMOUNTS = { payCents: 4000, chargeCents: 7500 };

export interface MissionUsers {
  requester: SignedInUser;
  dispatcher: SignedInUser;
  driver: SignedInUser;
}

export interface MissionPlan {
  /** The final status. `cancelled` cancels from the current status, and `closed` is a wasted trip. */
  status: MissionStatus;
  /** The device time of the driver's records and transitions. The default is the current time. */
  occurredAt?: number;
  priceCents?: number;
  odometer?: OdometerPlan;
  hasDepartureDamage?: boolean;
  hasNewDamage?: boolean;
  /** Recorded when the transfer starts. */
  expenses?: readonly SampleExpense[];
  /** Who signs at delivery. The default is both for `completed`, and nobody for `delivered`. */
  signatureRoles?: readonly SignatureRole[];
  recipientRemarks?: string;
  /** When false, photos stay `pending`. That is faster, but blocks `completed`. */
  shouldUploadPhotos?: boolean;
}

async function runNextStep(users: MissionUsers, mission: Mission, plan: MissionPlan) {
  const { requester, dispatcher, driver } = users;
  const { priceCents = DEFAULT_PRICE_CENTS, expenses = [], odometer } = plan;
  const { shouldUploadPhotos, occurredAt = Date.now() } = plan;
  const context = { driver, mission, shouldUploadPhotos, occurredAt };
  if (plan.status === 'cancelled') {
    const reason = 'The vehicle is no longer needed there.';
    return sendTransition(requester, mission, { action: 'cancel', reason });
  }
  if (plan.status === 'closed' && mission.status === 'accepted') {
    const reason = 'The car was still in the workshop.';
    const closure = { outcome: 'wasted_trip', place: mission.pickup, reason } as const;
    return sendTransition(dispatcher, mission, {
      action: 'close',
      ...closure,
      ...WASTED_TRIP_AMOUNTS,
    });
  }

  switch (mission.status) {
    case 'requested':
      return sendTransition(dispatcher, mission, {
        action: 'assign',
        driverId: driver.id,
        priceCents,
      });
    case 'assigned':
      return sendTransition(driver, mission, { action: 'accept', occurredAt });
    case 'accepted':
      await recordInspection(context, 'departure', {
        hasDamage: plan.hasDepartureDamage,
        odometer,
      });
      return sendTransition(driver, mission, { action: 'pick_up', occurredAt });
    case 'picked_up':
      for (const expense of expenses) await recordExpense(context, expense);
      return sendTransition(driver, mission, { action: 'start', occurredAt });
    case 'in_transit':
      await recordInspection(context, 'arrival', { hasDamage: plan.hasNewDamage, odometer });
      return sendTransition(driver, mission, { action: 'deliver', occurredAt });
    case 'delivered':
      await recordSignatures(driver, mission, { signatureRoles: ['driver', 'recipient'], ...plan });
      return sendTransition(driver, mission, { action: 'complete', occurredAt });
    default:
      throw new Error(`Mission ${mission.id} ended before it reached status "${plan.status}".`);
  }
}

async function recordSignatures(driver: SignedInUser, mission: Mission, plan: MissionPlan) {
  for (const role of plan.signatureRoles ?? []) {
    await recordSignature(
      { driver, mission, occurredAt: plan.occurredAt },
      role,
      plan.recipientRemarks,
    );
  }
}

/** Takes a mission to `plan.status` through the real functions, rules and media store. */
export async function continueMission(
  users: MissionUsers,
  missionId: string,
  plan: MissionPlan,
): Promise<Mission> {
  let mission = await readMission(users.dispatcher, missionId);
  while (mission.status !== plan.status) {
    await runNextStep(users, mission, plan);
    mission = await readMission(users.dispatcher, missionId);
  }
  if (mission.status === 'delivered') await recordSignatures(users.driver, mission, plan);
  return mission;
}

/** Creates a mission from `plan.request` and takes it to `plan.status`. */
export async function runMission(
  users: MissionUsers,
  plan: MissionPlan & { request: MissionRequest; missionId?: string },
): Promise<Mission> {
  const { request, missionId = randomUUID() } = plan;
  await users.requester.functions.call('createMission', { id: missionId, request });
  return continueMission(users, missionId, plan);
}
