import { EMPTY_DRIVER_DETAILS, type Role } from '@/domain';
import { CLIENTS, COMPANIES, type SampleOrganization } from './samples/organizations';
import { RATE_CARDS } from './samples/rates';
import { STOPS } from './samples/stops';
import { signInOnce } from './signInOnce';
import { TEST_LOGINS, type TestLogin } from './testLogins';

/** `weekdaysOff` counts from 0 for Sunday. */
const DRIVER_PROFILES = [
  { driver: TEST_LOGINS.tomas, home: STOPS.ghent, weekdaysOff: [] },
  { driver: TEST_LOGINS.jonas, home: STOPS.liege, weekdaysOff: [] },
  { driver: TEST_LOGINS.sanne, home: STOPS.rotterdam, weekdaysOff: [0, 3] },
  { driver: TEST_LOGINS.matteo, home: STOPS.amiens, weekdaysOff: [0] },
  { driver: TEST_LOGINS.ines, home: STOPS.lille, weekdaysOff: [] },
];

async function sendInvite(organization: SampleOrganization, login: TestLogin, role: Role) {
  const { functions } = await signInOnce(organization.dispatcher);
  const organizationId = organization.fields.id;
  return functions.call('inviteMembers', { organizationId, emails: [login.email], role });
}

async function addMembers(organization: SampleOrganization): Promise<void> {
  for (const { login, role } of organization.members) {
    const { invites } = await sendInvite(organization, login, role);
    const { functions } = await signInOnce(login);
    for (const { inviteCode } of invites) await functions.call('acceptInvite', { inviteCode });
  }
}

export async function seedOrganizations(): Promise<void> {
  for (const { dispatcher, fields } of Object.values(COMPANIES)) {
    const { functions } = await signInOnce(dispatcher);
    await functions.call('createLogisticsOrganization', fields);
  }
  for (const { dispatcher, fields } of Object.values(CLIENTS)) {
    const { functions } = await signInOnce(dispatcher);
    await functions.call('createClientOrganization', fields);
  }
  await Promise.all(Object.values({ ...COMPANIES, ...CLIENTS }).map(addMembers));
}

export async function seedRateCards(): Promise<void> {
  const { functions } = await signInOnce(COMPANIES.nordvia.dispatcher);
  for (const rateCard of RATE_CARDS) await functions.call('saveRateCard', rateCard);
}

export async function seedDriverProfiles(): Promise<void> {
  const { dispatcher, fields } = COMPANIES.nordvia;
  const { functions } = await signInOnce(dispatcher);
  for (const { driver, home, weekdaysOff } of DRIVER_PROFILES) {
    const homeTown = { name: home.locality, lat: home.lat, lng: home.lng };
    await functions.call('saveDriverProfile', {
      logisticsOrgId: fields.id,
      driverId: driver.id,
      details: { ...EMPTY_DRIVER_DETAILS, homeTown, weekdaysOff },
    });
  }
}

export async function seedPendingInvite(): Promise<void> {
  await sendInvite(CLIENTS.belvoie, TEST_LOGINS.robin, 'client');
}
