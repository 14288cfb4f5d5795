import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { Membership, Mission, Organization } from '@/domain';
import {
  buildFleet,
  buildMembership,
  buildMission,
  buildMissionPrice,
  buildOrganization,
  buildVehicle,
} from '../builders';
import { createTestUser, type TestUser } from './createTestUser';

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

export async function createTestMember(
  organization: Organization,
  fields: Partial<Membership> & Pick<Membership, 'role'>,
): Promise<TestUser> {
  const user = await createTestUser(fields.fullName);
  const membership = buildMembership({
    userId: user.id,
    fullName: user.fullName,
    email: user.email,
    organizationId: organization.id,
    organizationName: organization.name,
    organizationKind: organization.kind,
    logisticsOrgId: organization.logisticsOrgId,
    ...fields,
  });
  await storeDocuments('memberships', [membership]);
  return user;
}

/**
 * Stores a logistics organization, one client with a vehicle, and a user for each role. All ids are
 * new, so tests share the emulators without clearing them.
 */
export async function createTestCompany() {
  const logisticsOrgId = randomUUID();
  const logisticsOrg = buildOrganization({ id: logisticsOrgId, logisticsOrgId });
  const clientOrg = buildOrganization({
    id: randomUUID(),
    name: 'Belvoie Rental',
    kind: 'client',
    logisticsOrgId,
  });
  const owner = { organizationId: clientOrg.id, logisticsOrgId };
  const fleet = buildFleet({ id: randomUUID(), ...owner });
  const vehicle = buildVehicle({ id: randomUUID(), fleetId: fleet.id, ...owner });

  const [dispatcher, driver, client, clientAdmin] = await Promise.all([
    createTestMember(logisticsOrg, { role: 'admin', fullName: 'Nadia Benali' }),
    createTestMember(logisticsOrg, { role: 'driver', fullName: 'Tomas Verbeke' }),
    createTestMember(clientOrg, { role: 'client', fullName: 'Hugo Lefèvre' }),
    createTestMember(clientOrg, { role: 'admin', fullName: 'Élise Marchand' }),
    storeDocuments('organizations', [logisticsOrg, clientOrg]),
    storeDocuments('fleets', [fleet]),
    storeDocuments('vehicles', [vehicle]),
  ]);
  return { logisticsOrg, clientOrg, fleet, vehicle, dispatcher, driver, client, clientAdmin };
}

/** Stores a mission of `company`, and its price if it has a driver, without calling any function. */
export async function storeMission(
  company: TestCompany,
  overrides: Partial<Mission> = {},
): Promise<Mission> {
  const mission = buildMission({
    id: randomUUID(),
    logisticsOrgId: company.logisticsOrg.id,
    clientOrgId: company.clientOrg.id,
    fleetId: company.fleet.id,
    vehicleId: company.vehicle.id,
    driverId: overrides.status === 'requested' ? null : company.driver.id,
    ...overrides,
  });
  const { id, logisticsOrgId, driverId } = mission;
  if (driverId) {
    await storeDocuments('missionPrices', [buildMissionPrice({ id, logisticsOrgId, driverId })]);
  }
  await storeDocuments('missions', [mission]);
  return mission;
}
