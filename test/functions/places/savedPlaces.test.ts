import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { MAX_SAVED_PLACE_COUNT } from '@/domain';
import { querySavedPlaces } from '@/src/store/queries/placeQueries';
import {
  createTestCallers,
  listAllowedCallers,
  type TestCallers,
} from '@/test/support/emulator/createTestCallers';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { buildCompanyPlace, storeSavedPlace } from '@/test/support/emulator/storeSavedPlace';

let callers: TestCallers;
let company: TestCompany;

beforeAll(async () => {
  callers = await createTestCallers();
  company = callers.company;
});

describe('savePlace', () => {
  test.each(['clientAdmin', 'dispatcher'] as const)(
    'stores a place that the %s can list',
    async (reader) => {
      const place = buildCompanyPlace(company);

      await company.client.call('savePlace', place);

      const query = querySavedPlaces(company.clientOrg.id, company.logisticsOrg.id);
      expect(await company[reader].readDocuments(query)).toContainEqual({
        ...place,
        lastEdit: expect.anything(),
      });
    },
  );

  test('lets a colleague edit a place, and keeps its creator', async () => {
    const editedPlace = { ...(await storeSavedPlace(company)), name: 'Lille station' };

    await company.clientAdmin.call('savePlace', editedPlace);

    expect(await readStoredDocument('savedPlaces', editedPlace.id)).toEqual({
      ...editedPlace,
      revision: 1,
      lastEdit: expect.anything(),
    });
  });

  test('refuses an edit that is based on an earlier revision', async () => {
    const place = await storeSavedPlace(company);
    await company.clientAdmin.call('savePlace', { ...place, name: 'Lille station' });

    const call = company.client.call('savePlace', { ...place, name: 'Lille airport' });

    await expect(call).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  test('stores a corrected retry of the creation', async () => {
    const input = { ...buildCompanyPlace(company), commandId: 'form-1' };
    await company.client.call('savePlace', { ...input, name: 'Lile', attemptNumber: 1 });

    await company.client.call('savePlace', { ...input, name: 'Lille', attemptNumber: 2 });

    expect(await readStoredDocument('savedPlaces', input.id)).toMatchObject({ name: 'Lille' });
  });

  test('is open to the client’s members and dispatchers only', async () => {
    const allowedCallers = await listAllowedCallers(callers, (user) =>
      user.call('savePlace', buildCompanyPlace(company)),
    );

    expect(allowedCallers).toEqual(['dispatcher', 'client', 'clientAdmin']);
  });

  test('refuses the id of another organization’s place', async () => {
    const { id } = await storeSavedPlace(company, { organizationId: 'other-org' });

    const call = company.client.call('savePlace', buildCompanyPlace(company, { id }));

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses a place for a logistics organization', async () => {
    const place = buildCompanyPlace(company, { organizationId: company.logisticsOrg.id });

    await expect(company.driver.call('savePlace', place)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('refuses a place without a name', async () => {
    const call = company.client.call('savePlace', buildCompanyPlace(company, { name: ' ' }));

    await expect(call).rejects.toMatchObject({ code: 'invalid_input', field: 'name' });
  });

  test('refuses a new place at the limit', async () => {
    const fullCompany = await createTestCompany();
    const places = Array.from({ length: MAX_SAVED_PLACE_COUNT }, () =>
      buildCompanyPlace(fullCompany),
    );
    await storeDocuments('savedPlaces', places);

    const call = fullCompany.client.call('savePlace', buildCompanyPlace(fullCompany));

    await expect(call).rejects.toMatchObject({ code: 'saved_place_limit' });
  });
});

describe('deletePlace', () => {
  test('removes the place', async () => {
    const { id } = await storeSavedPlace(company);

    await company.client.call('deletePlace', { placeId: id });

    expect(await readStoredDocument('savedPlaces', id)).toBeUndefined();
  });

  test('succeeds when repeated', async () => {
    const { id } = await storeSavedPlace(company);
    await company.client.call('deletePlace', { placeId: id });

    await expect(company.client.call('deletePlace', { placeId: id })).resolves.toBeNull();
  });

  test('is open to the client’s members and dispatchers only', async () => {
    const allowedCallers = await listAllowedCallers(callers, async (user) => {
      const { id } = await storeSavedPlace(company);
      return user.call('deletePlace', { placeId: id });
    });

    expect(allowedCallers).toEqual(['dispatcher', 'client', 'clientAdmin']);
  });
});
