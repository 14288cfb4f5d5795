import { getAuth } from 'firebase-admin/auth';
import {
  adminApp,
  adminFirestore,
  readStoredDocument,
  readStoredDocuments,
} from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import { queryMission } from '@/src/store/queries/missionQueries';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createTestUser } from '@/test/support/emulator/createTestUser';
import { createInvite, readMembership } from '../organizations/organizationFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

test('deletes the profile', async () => {
  await company.client.call('deleteAccount', {});

  expect(await readStoredDocument('users', company.client.id)).toBeUndefined();
});

test('deletes the memberships', async () => {
  const { client } = company;

  await client.call('deleteAccount', {});

  expect(await readStoredDocuments('memberships', 'email', client.email)).toEqual([]);
});

test('keeps the invites to its address, which anyone can register', async () => {
  const invitee = await createTestUser();
  await createInvite(company, invitee.email);

  await invitee.call('deleteAccount', {});

  expect(await readStoredDocuments('memberships', 'email', invitee.email)).toHaveLength(1);
});

test('returns a driver’s unstarted mission to requested', async () => {
  const { id } = await storeMission(company, { status: 'accepted' });

  await company.driver.call('deleteAccount', {});

  expect(await readStoredDocument('missions', id)).toMatchObject({ status: 'requested' });
});

test('keeps a completed mission readable, with its driver’s name', async () => {
  const { id } = await storeMission(company, { status: 'completed', endedAt: Date.now() });

  await company.driver.call('deleteAccount', {});

  expect(await company.client.readDocuments(queryMission(id))).toMatchObject([
    { status: 'completed', driverName: 'Tomas Verbeke' },
  ]);
});

test('a deletion that stopped after its first step completes without the app', async () => {
  const { driver } = company;

  await adminFirestore.doc(`accountDeletions/${driver.id}`).set({ startedAt: Date.now() });

  await waitUntil(async () => {
    const { notFound } = await getAuth(adminApp).getUsers([{ uid: driver.id }]);
    return notFound.length === 1;
  });
  expect(await readStoredDocument('users', driver.id)).toBeUndefined();
});

test('accepts a replay', async () => {
  await company.driver.call('deleteAccount', {});

  await expect(company.driver.call('deleteAccount', {})).resolves.toBeNull();
});

test('refuses the last admin of an organization with other members', async () => {
  const call = company.dispatcher.call('deleteAccount', {});

  await expect(call).rejects.toMatchObject({ code: 'last_admin' });
  expect(await readMembership(company.logisticsOrg, company.dispatcher)).toMatchObject({
    status: 'active',
  });
});
