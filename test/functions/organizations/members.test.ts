import { randomUUID } from 'node:crypto';
import {
  readStoredDocument,
  readStoredDocuments,
  storeDocuments,
} from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import { getMembershipId, type MemberAccess } from '@/domain';
import { queryActiveDrivers, queryMembers } from '@/src/store/queries/organizationQueries';
import { queryOrganization, queryUserMemberships } from '@/src/store/queries/sessionQueries';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  createTestMember,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createUniqueEmail, type TestUser } from '@/test/support/emulator/createTestUser';
import { disableClientEmails } from '@/test/support/emulator/disableClientEmails';
import { waitForEmail } from '@/test/support/emulator/readInbox';
import { waitForEmailDelivery } from '@/test/support/emulator/waitForEmailDelivery';
import { createInvite, readInvite, readMembership } from './organizationFixtures';

const DRIVER_ACCESS = { role: 'driver', canDrive: true } as const;
const DISPATCHER_ACCESS = { role: 'admin', canDrive: false } as const;

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function updateMember(member: TestUser, access: MemberAccess, caller = company.dispatcher) {
  const membershipId = getMembershipId(company.logisticsOrg.id, member.id);
  return caller.call('updateMember', { membershipId, ...access });
}

function removeMember(member: TestUser, caller = company.dispatcher) {
  const membershipId = getMembershipId(company.logisticsOrg.id, member.id);
  return caller.call('removeMember', { membershipId });
}

describe('updateMember', () => {
  test('a client admin promotes a member', async () => {
    const { clientAdmin, clientOrg, client } = company;
    const membershipId = getMembershipId(clientOrg.id, client.id);

    await clientAdmin.call('updateMember', { membershipId, role: 'admin', canDrive: false });

    expect(await readMembership(clientOrg, client)).toMatchObject({ role: 'admin' });
  });

  test('a dispatcher who also drives is listed among the drivers', async () => {
    const { dispatcher, logisticsOrg } = company;

    await updateMember(dispatcher, { role: 'admin', canDrive: true });

    const drivers = await dispatcher.readDocuments(queryActiveDrivers(logisticsOrg.id));
    expect(drivers.map((driver) => driver.userId)).toContain(dispatcher.id);
  });

  test('a member who stops driving loses their unstarted missions', async () => {
    const { id } = await storeMission(company, { status: 'accepted' });

    await updateMember(company.driver, DISPATCHER_ACCESS);

    expect(await readStoredDocument('missions', id)).toMatchObject({ status: 'requested' });
  });

  test('refuses a role that the organization does not have', async () => {
    const call = updateMember(company.driver, { role: 'client', canDrive: false });

    await expect(call).rejects.toMatchObject({ code: 'role_unavailable' });
  });

  test('refuses a change to an outdated revision', async () => {
    await updateMember(company.driver, DISPATCHER_ACCESS);

    const call = updateMember(company.driver, { role: 'admin', canDrive: true });

    await expect(call).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  test('revokes the pending invites of a demoted admin', async () => {
    const otherAdmin = await createTestMember(company.logisticsOrg, { role: 'admin' });
    const { email } = await createInvite(company, createUniqueEmail(), 'admin');

    await updateMember(company.dispatcher, DRIVER_ACCESS, otherAdmin);

    expect(await readInvite(email)).toBeUndefined();
  });

  test('a driver cannot promote themselves', async () => {
    const call = updateMember(company.driver, DISPATCHER_ACCESS, company.driver);

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses a removed member', async () => {
    await removeMember(company.driver);

    const call = updateMember(company.driver, DISPATCHER_ACCESS);

    await expect(call).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('removeMember', () => {
  test('ends the member’s access at once', async () => {
    await removeMember(company.driver);

    const read = company.driver.readDocuments(queryOrganization(company.logisticsOrg.id));
    await expect(read).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test.each([
    ['assigned', { status: 'requested', driverId: null }],
    ['in_transit', { status: 'in_transit', flags: ['driver_removed'] }],
  ] as const)('leaves the driver’s %s mission as %j', async (status, expectedFields) => {
    const { id } = await storeMission(company, { status });

    await removeMember(company.driver);

    expect(await readStoredDocument('missions', id)).toMatchObject(expectedFields);
  });

  test('a driver who is removed from a client organization keeps their missions', async () => {
    const { client, clientAdmin, clientOrg, driver } = company;
    const membershipId = getMembershipId(clientOrg.id, driver.id);
    const membership = (await readMembership(clientOrg, client))!;
    await storeDocuments('memberships', [{ ...membership, id: membershipId, userId: driver.id }]);
    const mission = await storeMission(company, { status: 'assigned' });

    await clientAdmin.call('removeMember', { membershipId });

    expect(await readStoredDocument('missions', mission.id)).toEqual(mission);
  });

  test.each([
    ['driver', 'logisticsOrg'],
    ['client', 'clientOrg'],
  ] as const)('lets a %s leave', async (userName, organizationName) => {
    const [user, organization] = [company[userName], company[organizationName]];

    await user.call('removeMember', { membershipId: getMembershipId(organization.id, user.id) });

    expect(await readMembership(organization, user)).toMatchObject({ status: 'removed' });
  });

  test('reaches a removed dispatcher who also listens to the member list', async () => {
    const { dispatcher, logisticsOrg } = company;
    const colleague = await createTestMember(logisticsOrg, { role: 'admin' });
    const [onMembers, onOwnMemberships] = [jest.fn(), jest.fn()];
    dispatcher.database.watchDocuments(queryMembers(logisticsOrg), onMembers, jest.fn());
    dispatcher.database.watchDocuments(
      queryUserMemberships(dispatcher.id),
      onOwnMemberships,
      jest.fn(),
    );
    await waitUntil(() => onMembers.mock.lastCall && onOwnMemberships.mock.lastCall);

    await removeMember(dispatcher, colleague);

    await expect(
      waitUntil(() => onOwnMemberships.mock.lastCall[0][0].status === 'removed'),
    ).resolves.toBe(true);
  });

  test('releases 50 missions of a client that has 300 members', async () => {
    const { clientOrg, client } = company;
    const membership = (await readMembership(clientOrg, client))!;
    const memberships = Array.from({ length: 300 }, () => ({
      ...membership,
      id: randomUUID(),
      userId: randomUUID(),
    }));
    await storeDocuments('memberships', memberships);
    await disableClientEmails(company);
    await Promise.all(
      Array.from({ length: 50 }, () => storeMission(company, { status: 'accepted' })),
    );

    await removeMember(company.driver);

    const missions = await readStoredDocuments('missions', 'clientOrgId', clientOrg.id);
    expect(missions.map(({ status }) => status)).toEqual(Array(50).fill('requested'));
    await waitForEmailDelivery(['logisticsOrgId', clientOrg.logisticsOrgId]);
  });

  test('emails a removed driver', async () => {
    await removeMember(company.driver);

    const { text } = await waitForEmail(company.driver.email, 'You no longer drive');
    expect(text).toContain('If you have one, call dispatch');
  });

  test('revokes only the pending invites that the removed dispatcher sent', async () => {
    const otherAdmin = await createTestMember(company.logisticsOrg, { role: 'admin' });
    const ownInvite = await createInvite(company, createUniqueEmail());
    const otherInvite = await createInvite(
      { ...company, dispatcher: otherAdmin },
      createUniqueEmail(),
    );

    await removeMember(company.dispatcher, otherAdmin);

    expect(await readInvite(ownInvite.email)).toBeUndefined();
    expect(await readInvite(otherInvite.email)).toBeDefined();
  });

  test('accepts a replay', async () => {
    await removeMember(company.driver);

    await expect(removeMember(company.driver)).resolves.toBeNull();
  });

  test('a client admin cannot remove a driver', async () => {
    const call = removeMember(company.driver, company.clientAdmin);

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('the last admin of a logistics organization', () => {
  test('cannot leave while it has other members', async () => {
    await expect(removeMember(company.dispatcher)).rejects.toMatchObject({ code: 'last_admin' });
  });

  test('cannot become a driver', async () => {
    const call = updateMember(company.dispatcher, DRIVER_ACCESS);

    await expect(call).rejects.toMatchObject({ code: 'last_admin' });
  });

  test('cannot leave while a transfer is open', async () => {
    await storeMission(company, { status: 'requested' });
    await removeMember(company.driver);

    await expect(removeMember(company.dispatcher)).rejects.toMatchObject({
      code: 'open_transfers',
    });
  });

  test('tells the clients by leaving as its only member', async () => {
    await removeMember(company.driver);

    await removeMember(company.dispatcher);

    const { subject } = await waitForEmail(company.client.email);
    expect(subject).toBe('Nordvia Transfers no longer takes requests');
  });

  test('ends new requests by leaving as its only member', async () => {
    await removeMember(company.driver);

    await removeMember(company.dispatcher);

    const request = advanceMission(company, 'requested');
    await expect(request).rejects.toMatchObject({ code: 'company_closed' });
  });

  test('revokes its pending invites by leaving as its only member', async () => {
    const { email } = await createInvite(company, createUniqueEmail());
    await removeMember(company.driver);

    await removeMember(company.dispatcher);

    expect(await readInvite(email)).toBeUndefined();
  });
});
