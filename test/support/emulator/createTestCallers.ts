import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { toAppErrorData, type ErrorCode, type Mission } from '@/domain';
import { createTestCompany, createTestMember, storeMission } from './createTestCompany';
import { createTestUser, type TestUser } from './createTestUser';

export type TestCallers = Awaited<ReturnType<typeof createTestCallers>>;
export type CallerKind = keyof TestCallers['users'];

const REFUSAL_CODES: readonly ErrorCode[] = [
  'permission_denied',
  'unauthenticated',
  'invite_invalid',
  'mission_reassigned',
];

async function createSignedOutUser(): Promise<TestUser> {
  const user = await createTestUser();
  await user.auth.signOut();
  return user;
}

/** Creates a company, and one user for each relation that a caller can have to it. */
export async function createTestCallers() {
  const [company, otherCompany] = await Promise.all([createTestCompany(), createTestCompany()]);
  const { logisticsOrg, clientOrg } = company;
  const siblingClientOrg = { ...clientOrg, id: randomUUID() };
  await storeDocuments('organizations', [siblingClientOrg]);

  const users = {
    dispatcher: company.dispatcher,
    driver: company.driver,
    replacedDriver: await createTestMember(logisticsOrg, { role: 'driver' }),
    unassignedDriver: await createTestMember(logisticsOrg, { role: 'driver' }),
    client: company.client,
    clientAdmin: company.clientAdmin,
    /** The admin of another client of the same logistics organization. */
    siblingClientAdmin: await createTestMember(siblingClientOrg, { role: 'admin' }),
    removedDispatcher: await createTestMember(logisticsOrg, { role: 'admin', status: 'removed' }),
    removedDriver: await createTestMember(logisticsOrg, { role: 'driver', status: 'removed' }),
    removedClientAdmin: await createTestMember(clientOrg, { role: 'admin', status: 'removed' }),
    otherDispatcher: otherCompany.dispatcher,
    otherDriver: otherCompany.driver,
    otherClient: otherCompany.client,
    otherClientAdmin: otherCompany.clientAdmin,
    nonMember: await createTestUser(),
    signedOut: await createSignedOutUser(),
  };
  return { company, otherCompany, users };
}

/** Stores a mission of `driver` that `removedDriver` and `replacedDriver` had before. */
export function storeReassignedMission(
  { company, users }: TestCallers,
  overrides: Partial<Mission> = {},
): Promise<Mission> {
  const driverIds = [users.removedDriver.id, users.replacedDriver.id, users.driver.id];
  return storeMission(company, { driverIds, ...overrides });
}

/**
 * Runs `request` as each caller in turn, and returns those who were not refused, in the order of
 * `users`. Any failure other than a refusal rejects.
 */
export async function listAllowedCallers(
  { users }: TestCallers,
  request: (user: TestUser) => Promise<unknown>,
): Promise<string[]> {
  const allowedKinds: string[] = [];
  for (const [kind, user] of Object.entries(users)) {
    try {
      await request(user);
      allowedKinds.push(kind);
    } catch (error) {
      if (!REFUSAL_CODES.includes(toAppErrorData(error).code)) throw error;
    }
  }
  return allowedKinds;
}
