import { randomUUID } from 'node:crypto';
import { adminFirestore, readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { MAX_FLEET_COUNT } from '@/domain';
import { queryFleets } from '@/src/store/queries/fleetQueries';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';

let company: TestCompany;
beforeAll(async () => {
  company = await createTestCompany();
});

function buildInput({ clientOrg }: TestCompany, name: string = randomUUID()) {
  return { id: randomUUID(), organizationId: clientOrg.id, name };
}

test('a fleet that a dispatcher creates is listed for the client', async () => {
  const input = buildInput(company);

  await company.dispatcher.call('saveFleet', input);

  expect(await company.client.readDocuments(queryFleets(company.fleet))).toContainEqual(
    expect.objectContaining(input),
  );
});

test('a second fleet cannot take an existing name', async () => {
  const saving = company.clientAdmin.call('saveFleet', buildInput(company, 'LILLE BRANCH'));

  await expect(saving).rejects.toMatchObject({ code: 'fleet_name_taken', field: 'name' });
});

test('a member who is not an admin can create the first fleet', async () => {
  const emptyCompany = await createTestCompany();
  await adminFirestore.doc(`fleets/${emptyCompany.fleet.id}`).delete();
  const input = buildInput(emptyCompany);

  await emptyCompany.client.call('saveFleet', input);

  expect(await readStoredDocument('fleets', input.id)).toMatchObject(input);
});

test('an admin cannot take over another organization’s fleet by its id', async () => {
  const other = await createTestCompany();

  const saving = other.clientAdmin.call('saveFleet', {
    ...buildInput(other),
    id: company.fleet.id,
  });

  await expect(saving).rejects.toMatchObject({ code: 'permission_denied' });
});

test('an empty fleet can be deleted', async () => {
  const input = buildInput(company);
  await company.clientAdmin.call('saveFleet', input);

  await company.clientAdmin.call('deleteFleet', { fleetId: input.id });

  expect(await readStoredDocument('fleets', input.id)).toBeUndefined();
});

test('a fleet with a vehicle cannot be deleted', async () => {
  const deletion = company.clientAdmin.call('deleteFleet', { fleetId: company.fleet.id });

  await expect(deletion).rejects.toMatchObject({ code: 'fleet_not_empty' });
});

test('a rename that is based on an earlier revision is refused', async () => {
  const input = buildInput(company);
  await company.clientAdmin.call('saveFleet', input);
  await company.dispatcher.call('saveFleet', { ...input, name: 'Vans' });

  const saving = company.clientAdmin.call('saveFleet', { ...input, name: 'Cars' });

  await expect(saving).rejects.toMatchObject({ code: 'revision_conflict' });
});

test('a repeated deletion succeeds', async () => {
  const input = buildInput(company);
  await company.clientAdmin.call('saveFleet', input);
  await company.clientAdmin.call('deleteFleet', { fleetId: input.id });

  await expect(company.clientAdmin.call('deleteFleet', { fleetId: input.id })).resolves.toBeNull();
});

test('a fleet beyond what the app lists is refused', async () => {
  const fullCompany = await createTestCompany();
  await storeDocuments(
    'fleets',
    Array.from({ length: MAX_FLEET_COUNT - 1 }, () => ({ ...fullCompany.fleet, id: randomUUID() })),
  );

  const saving = fullCompany.clientAdmin.call('saveFleet', buildInput(fullCompany));

  await expect(saving).rejects.toMatchObject({ code: 'fleet_limit' });
});
