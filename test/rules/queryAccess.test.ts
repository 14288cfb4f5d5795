import type { CollectionName, Mission } from '@/domain';
import {
  queryExpenses,
  queryInspections,
  queryMissionEvents,
  queryMissionProgress,
  queryPhotos,
  queryPublicEvents,
  queryPublicPhotos,
  querySignatures,
} from '@/src/store/queries/missionQueries';
import { queryUserMemberships } from '@/src/store/queries/sessionQueries';
import {
  createTestCallers,
  listAllowedCallers,
  storeReassignedMission,
  type CallerKind,
  type TestCallers,
} from '../support/emulator/createTestCallers';
import { CLIENT_DATA_READERS, MISSION_READERS, RECORD_READERS } from './accessTable';

let callers: TestCallers;
let mission: Mission;

beforeAll(async () => {
  callers = await createTestCallers();
  mission = await storeReassignedMission(callers);
});

function getFilters() {
  const { driver, replacedDriver, removedDriver } = callers.users;
  return {
    logisticsOrg: ['logisticsOrgId', '==', mission.logisticsOrgId],
    clientOrg: ['clientOrgId', '==', mission.clientOrgId],
    organization: ['organizationId', '==', mission.clientOrgId],
    mission: ['missionId', '==', mission.id],
    driver: ['driverId', '==', driver.id],
    removedDriver: ['driverId', '==', removedDriver.id],
    replacedDriver: ['driverIds', 'array-contains', replacedDriver.id],
    replacedOwner: ['ownerId', '==', replacedDriver.id],
    removedOwner: ['ownerId', '==', removedDriver.id],
    issued: ['status', 'in', ['issued', 'paid']],
  } as const;
}

type FilterName = keyof ReturnType<typeof getFilters>;

it.each<[CollectionName, FilterName[], CallerKind[]]>([
  ['declineReasons', ['logisticsOrg'], ['dispatcher']],
  ['emailLogs', ['logisticsOrg'], ['dispatcher']],
  ['fleets', ['logisticsOrg'], ['dispatcher']],
  ['fleets', ['logisticsOrg', 'organization'], CLIENT_DATA_READERS],
  ['invoices', ['logisticsOrg'], ['dispatcher']],
  ['invoices', ['driver'], []],
  ['invoices', ['driver', 'issued'], ['driver']],
  ['invoices', ['removedDriver', 'issued'], ['removedDriver']],
  ['memberships', ['logisticsOrg'], ['dispatcher']],
  ['memberships', ['logisticsOrg', 'organization'], ['dispatcher', 'clientAdmin']],
  ['missionPrices', ['logisticsOrg'], ['dispatcher']],
  ['missionPrices', ['logisticsOrg', 'driver'], ['dispatcher', 'driver']],
  ['missions', [], []],
  ['missions', ['clientOrg'], ['client', 'clientAdmin']],
  ['missions', ['logisticsOrg'], ['dispatcher']],
  ['missions', ['logisticsOrg', 'driver'], ['dispatcher', 'driver']],
  ['missions', ['logisticsOrg', 'replacedDriver'], ['dispatcher', 'replacedDriver']],
  ['missions', ['logisticsOrg', 'removedDriver'], ['dispatcher']],
  ['organizations', ['logisticsOrg'], ['dispatcher']],
  ['inspections', ['mission', 'replacedOwner'], MISSION_READERS],
  ['inspections', ['mission', 'removedOwner'], RECORD_READERS],
  ['photos', ['mission', 'replacedOwner'], ['dispatcher', 'driver', 'replacedDriver']],
  ['photos', ['mission', 'removedOwner'], ['dispatcher', 'driver']],
  ['savedPlaces', ['logisticsOrg'], ['dispatcher']],
  ['savedPlaces', ['logisticsOrg', 'organization'], CLIENT_DATA_READERS],
  ['trackPoints', ['mission'], RECORD_READERS],
  ['users', [], []],
  ['vehicles', ['logisticsOrg'], ['dispatcher']],
  ['vehicles', ['logisticsOrg', 'organization'], CLIENT_DATA_READERS],
])('lists %s filtered by %j only for %j', async (collection, filterNames, expectedReaders) => {
  const query = { collection, filters: filterNames.map((name) => getFilters()[name]), limit: 20 };

  const readers = await listAllowedCallers(callers, (user) => user.readDocuments(query));

  expect(readers).toEqual(expectedReaders);
});

it.each([
  ['events', ['dispatcher', 'driver', 'replacedDriver'], queryMissionEvents],
  ['public events', MISSION_READERS, queryPublicEvents],
  ['expenses', RECORD_READERS, queryExpenses],
  ['inspections', RECORD_READERS, queryInspections],
  ['photos', ['dispatcher', 'driver'], queryPhotos],
  ['public photos', RECORD_READERS, queryPublicPhotos],
  ['progress', RECORD_READERS, queryMissionProgress],
  ['signatures', RECORD_READERS, querySignatures],
])('lists a mission’s %s only for %j', async (_, expectedReaders, createQuery) => {
  const query = createQuery(mission.id);

  const readers = await listAllowedCallers(callers, (user) => user.readDocuments(query));

  expect(readers).toEqual(expectedReaders);
});

it('lists a user’s memberships only for that user, even after removal', async () => {
  const query = queryUserMemberships(callers.users.removedDriver.id);

  const readers = await listAllowedCallers(callers, (user) => user.readDocuments(query));

  expect(readers).toEqual(['removedDriver']);
});
