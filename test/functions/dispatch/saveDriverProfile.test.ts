import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { EMPTY_DRIVER_DETAILS, getMembershipId, type DriverDetails } from '@/domain';
import { queryDriverProfiles } from '@/src/store/queries/dispatchQueries';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';

function saveProfile(
  company: TestCompany,
  editor: 'driver' | 'dispatcher',
  details: Partial<DriverDetails>,
) {
  return company[editor].call('saveDriverProfile', {
    commandId: randomUUID(),
    logisticsOrgId: company.logisticsOrg.id,
    driverId: company.driver.id,
    details: { ...EMPTY_DRIVER_DETAILS, ...details },
  });
}

test('a dispatcher reads the days off that a driver set', async () => {
  const company = await createTestCompany();

  await saveProfile(company, 'driver', { weekdaysOff: [0, 6] });

  const query = queryDriverProfiles(company.logisticsOrg.id);
  expect(await company.dispatcher.readDocuments(query)).toMatchObject([{ weekdaysOff: [0, 6] }]);
});

test('a driver reads the licence that a dispatcher set', async () => {
  const company = await createTestCompany();

  await saveProfile(company, 'dispatcher', { licenceNumber: 'B123' });

  const query = queryDriverProfiles(company.logisticsOrg.id, company.driver.id);
  expect(await company.driver.readDocuments(query)).toMatchObject([{ licenceNumber: 'B123' }]);
});

test('a save that has not seen the other person’s is refused', async () => {
  const company = await createTestCompany();
  await saveProfile(company, 'driver', { weekdaysOff: [0] });

  await expect(saveProfile(company, 'dispatcher', { licenceNumber: 'B123' })).rejects.toMatchObject(
    {
      code: 'revision_conflict',
    },
  );
});

test('days off that end before they start are refused', async () => {
  const absences = [{ firstDate: '2027-01-12', lastDate: '2027-01-11' }];

  await expect(
    saveProfile(await createTestCompany(), 'driver', { absences }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('deleting the account deletes the profile', async () => {
  const company = await createTestCompany();
  await saveProfile(company, 'driver', { licenceNumber: 'B123' });

  await company.driver.call('deleteAccount', {});

  const profileId = getMembershipId(company.logisticsOrg.id, company.driver.id);
  expect(await readStoredDocument('driverProfiles', profileId)).toBeUndefined();
});
