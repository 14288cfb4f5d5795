import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { queryClientOrganizations } from '@/src/store/queries/organizationQueries';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { createTestUser, type TestUser } from '@/test/support/emulator/createTestUser';
import { ORGANIZATION_DETAILS, readMembership } from './organizationFixtures';

let company: TestCompany;
let founder: TestUser;
beforeAll(async () => {
  [company, founder] = await Promise.all([createTestCompany(), createTestUser()]);
});

function buildInput(overrides = {}) {
  const logisticsOrgId = company.logisticsOrg.id;
  return { ...ORGANIZATION_DETAILS, id: randomUUID(), logisticsOrgId, ...overrides };
}

describe('createLogisticsOrganization', () => {
  test('stores an organization that is its own logistics organization', async () => {
    const input = buildInput();

    await founder.call('createLogisticsOrganization', input);

    expect(await readStoredDocument('organizations', input.id)).toMatchObject({
      ...ORGANIZATION_DETAILS,
      kind: 'logistics',
      logisticsOrgId: input.id,
    });
  });

  test('makes the caller an admin who can drive', async () => {
    const input = buildInput({ canDrive: true });

    await founder.call('createLogisticsOrganization', input);

    expect(await readMembership(input, founder)).toMatchObject({
      role: 'admin',
      canDrive: true,
      status: 'active',
      fullName: founder.fullName,
    });
  });

  test('a corrected retry stores the correction', async () => {
    const input = buildInput({ commandId: randomUUID() });
    await founder.call('createLogisticsOrganization', input);

    await founder.call('createLogisticsOrganization', {
      ...input,
      name: 'Alpenroute',
      canDrive: true,
    });

    expect(await readMembership(input, founder)).toMatchObject({
      organizationName: 'Alpenroute',
      canDrive: true,
    });
  });

  test('refuses the id of another user’s organization', async () => {
    const call = founder.call(
      'createLogisticsOrganization',
      buildInput({ id: company.logisticsOrg.id }),
    );

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test.each([
    ['timeZone', 'Europe/Atlantis'],
    ['defaultCurrency', 'JPY'],
    ['name', '  '],
    ['id', 'x'.repeat(200)],
  ])('names an invalid %s', async (field, value) => {
    const call = founder.call('createLogisticsOrganization', buildInput({ [field]: value }));

    await expect(call).rejects.toMatchObject({ code: 'invalid_input', field });
  });
});

describe('createClientOrganization', () => {
  test('adds the organization to the dispatcher’s clients', async () => {
    const input = buildInput();

    await company.dispatcher.call('createClientOrganization', input);

    const clients = await company.dispatcher.readDocuments(
      queryClientOrganizations(input.logisticsOrgId),
    );
    expect(clients).toContainEqual(expect.objectContaining({ id: input.id }));
  });

  test('a replay changes nothing', async () => {
    const input = buildInput();
    await company.dispatcher.call('createClientOrganization', input);
    const expectedOrganization = await readStoredDocument('organizations', input.id);

    await company.dispatcher.call('createClientOrganization', input);

    expect(await readStoredDocument('organizations', input.id)).toEqual(expectedOrganization);
  });

  test('a corrected retry stores the correction', async () => {
    const input = buildInput({ commandId: randomUUID(), name: 'Autohaus Lidnner' });
    await company.dispatcher.call('createClientOrganization', input);

    await company.dispatcher.call('createClientOrganization', {
      ...input,
      name: 'Autohaus Lindner',
    });

    expect(await readStoredDocument('organizations', input.id)).toMatchObject({
      name: 'Autohaus Lindner',
    });
  });

  test('refuses a driver', async () => {
    const call = company.driver.call('createClientOrganization', buildInput());

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses a client admin who names their own organization as the logistics one', async () => {
    const input = buildInput({ logisticsOrgId: company.clientOrg.id });

    const call = company.clientAdmin.call('createClientOrganization', input);

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
