import { randomUUID } from 'node:crypto';
import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import {
  DAY_MS,
  missionRequestSchema,
  type CustodyAction,
  type Mission,
  type MissionRequest,
} from '@/domain';
import { createTestMember, type TestCompany } from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { readEmailLogs } from '@/test/support/emulator/readInbox';

export async function readStoredMission({ id }: Pick<Mission, 'id'>): Promise<Mission> {
  return (await readStoredDocument('missions', id))!;
}

export function readEvents(mission: Mission) {
  return readStoredDocuments('missionEvents', 'missionId', mission.id);
}

/** Resolves to the sorted addresses for which an email about `event` is logged. */
export async function readEmailRecipients({ id }: Pick<Mission, 'id'>, event: string) {
  const emailLogs = await readEmailLogs('missionId', id);
  return emailLogs
    .filter((log) => log.event === event)
    .map((log) => log.toEmail)
    .sort();
}

export function createEventIds(mission: Mission) {
  return { missionId: mission.id, eventId: randomUUID() };
}

export function createSecondDriver(company: TestCompany): Promise<TestUser> {
  return createTestMember(company.logisticsOrg, { role: 'driver', fullName: 'Sanne Kuiper' });
}

export function assignDriver(dispatcher: TestUser, mission: Mission, driver: TestUser) {
  return sendTransition(dispatcher, mission, {
    action: 'assign',
    driverId: driver.id,
    priceCents: 18_750,
  });
}

export function reassignDriver(dispatcher: TestUser, mission: Mission, driver: TestUser) {
  return sendTransition(dispatcher, mission, {
    action: 'reassign',
    driverId: driver.id,
    priceCents: 9_000,
    reason: 'The driver is ill.',
  });
}

/** Sends the request of `mission`, as `user` saw it, with `changes`. */
export function editRequest(user: TestUser, mission: Mission, changes: Partial<MissionRequest>) {
  return user.call('updateMissionRequest', {
    missionId: mission.id,
    expectedRevision: mission.revision,
    request: missionRequestSchema.parse({ ...mission, ...changes }),
  });
}

export function readFee({ id }: Pick<Mission, 'id'>) {
  return readStoredDocument('missionPrices', id);
}

/** Builds the custody report of a driver who last saw `mission`. */
export function buildCustodyInput(mission: Mission, action: CustodyAction = 'pick_up') {
  return {
    ...createEventIds(mission),
    assignmentId: mission.assignmentId!,
    action,
    seenRevision: mission.revision,
    occurredAt: Date.now(),
  };
}

/** Settles the report about the assignment that `mission` had. */
export function settleCustody(
  dispatcher: TestUser,
  mission: Mission,
  decision: 'accept' | 'keep',
  fields: { eventId?: string; amountCents?: number } = {},
) {
  return dispatcher.call('settleCustody', {
    ...createEventIds(mission),
    assignmentId: mission.assignmentId!,
    decision,
    amountCents: null,
    ...fields,
  });
}

/** Returns an invoice period that holds today in every time zone. */
export function getCurrentPeriod() {
  const getDate = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString().slice(0, 10);
  return { periodStart: getDate(-DAY_MS), periodEnd: getDate(DAY_MS) };
}
