import { randomUUID } from 'node:crypto';
import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import type { Mission } from '@/domain';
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
