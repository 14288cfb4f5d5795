import { randomUUID } from 'node:crypto';
import { getMembershipId } from '@/domain';
import {
  createTestCompany,
  createTestMember,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createTestUser, createUniqueEmail } from '@/test/support/emulator/createTestUser';
import { readEmailLogs } from '@/test/support/emulator/readInbox';
import { createInvite, ORGANIZATION_DETAILS } from './organizationFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

/** Resolves to the sorted outcomes of concurrent calls: `fulfilled`, or the error's code. */
async function getOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'rejected' ? result.reason.code : result.status))
    .sort();
}

test('createLogisticsOrganization accepts two identical concurrent requests', async () => {
  const founder = await createTestUser();
  const input = { ...ORGANIZATION_DETAILS, id: randomUUID() };
  const createOrganization = () => founder.call('createLogisticsOrganization', input);

  const outcomes = await getOutcomes([createOrganization(), createOrganization()]);

  expect(outcomes).toEqual(['fulfilled', 'fulfilled']);
});

test('inviteMembers sends one email for two identical concurrent requests', async () => {
  const email = createUniqueEmail();
  const sendInvite = () => createInvite(company, email, 'driver', 'command-1');

  const [invite] = await Promise.all([sendInvite(), sendInvite()]);

  expect(await readEmailLogs('inviteId', invite.id)).toHaveLength(1);
});

test('acceptInvite accepts two identical concurrent requests', async () => {
  const user = await createTestUser();
  const { inviteCode } = await createInvite(company, user.email);
  const acceptInvite = () => user.call('acceptInvite', { inviteCode });

  const outcomes = await getOutcomes([acceptInvite(), acceptInvite()]);

  expect(outcomes).toEqual(['fulfilled', 'fulfilled']);
});

test('concurrent acceptInvite attempts cannot exceed the rate limit', async () => {
  const user = await createTestUser();
  const sendUnknownCode = () => user.call('acceptInvite', { inviteCode: 'AAAA-AAAA' });
  for (let count = 0; count < 4; count++) await Promise.allSettled([sendUnknownCode()]);

  const outcomes = await getOutcomes([sendUnknownCode(), sendUnknownCode()]);

  expect(outcomes).toEqual(['invite_invalid', 'rate_limited']);
});

test('one admin remains when two step down concurrently', async () => {
  const { dispatcher, logisticsOrg } = company;
  const otherAdmin = await createTestMember(logisticsOrg, { role: 'admin' });

  const outcomes = await getOutcomes([
    dispatcher.call('removeMember', {
      membershipId: getMembershipId(logisticsOrg.id, dispatcher.id),
    }),
    otherAdmin.call('updateMember', {
      membershipId: getMembershipId(logisticsOrg.id, otherAdmin.id),
      role: 'driver',
      canDrive: true,
    }),
  ]);

  expect(outcomes).toEqual(['fulfilled', 'last_admin']);
});

test('one admin remains when two delete their accounts concurrently', async () => {
  const otherAdmin = await createTestMember(company.logisticsOrg, { role: 'admin' });

  const outcomes = await getOutcomes([
    company.dispatcher.call('deleteAccount', {}),
    otherAdmin.call('deleteAccount', {}),
  ]);

  expect(outcomes).toEqual(['fulfilled', 'last_admin']);
});
