import type { OrganizationDetails, Role, Stop } from '@/domain';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { STOPS } from './stops';

export interface SampleOrganization<ExtraFields = unknown> {
  fields: Omit<OrganizationDetails, 'distanceUnit'> & { id: string } & ExtraFields;
  /** Creates the organization and invites `members`. */
  dispatcher: TestLogin;
  members: { login: TestLogin; role: Role }[];
}

export interface SampleClient extends SampleOrganization<{ logisticsOrgId: string }> {
  requester: TestLogin;
  /** Keyed by the saved place's name. */
  savedPlaces: Record<string, Stop>;
}

const { elise, nadia, tomas, jonas, sanne, matteo, ines, hugo, katrin } = TEST_LOGINS;

export const COMPANIES = {
  nordvia: {
    fields: {
      id: 'nordvia',
      name: 'Nordvia Transfers',
      taxId: 'FR 32 999 418 276',
      phone: '+33 3 53 01 24 60',
      address: '7 quai des Bateliers, 59000 Lille',
      timeZone: 'Europe/Paris',
      defaultCurrency: 'EUR',
      canDrive: false,
    },
    dispatcher: nadia,
    members: [tomas, jonas, sanne, matteo, ines].map((login) => ({ login, role: 'driver' })),
  },
  rheinlauf: {
    fields: {
      id: 'rheinlauf',
      name: 'Rheinlauf Logistik',
      taxId: 'DE 999 731 508',
      phone: '+49 221 4710 310',
      address: 'Kranhof 3, 50678 Köln',
      timeZone: 'Europe/Berlin',
      defaultCurrency: 'EUR',
      canDrive: true,
    },
    dispatcher: katrin,
    members: [],
  },
} satisfies Record<string, SampleOrganization<{ canDrive: boolean }>>;

export const CLIENTS = {
  belvoie: {
    fields: {
      id: 'belvoie',
      logisticsOrgId: COMPANIES.nordvia.fields.id,
      name: 'Belvoie Rental',
      taxId: 'FR 61 999 052 913',
      phone: '+33 3 53 01 77 18',
      address: STOPS.lille.address,
      timeZone: 'Europe/Paris',
      defaultCurrency: 'EUR',
    },
    dispatcher: nadia,
    members: [{ login: elise, role: 'admin' }],
    requester: elise,
    savedPlaces: {
      'Lille branch': STOPS.lille,
      'Antwerp branch': STOPS.antwerp,
      'Brussels branch': STOPS.brussels,
      'Ghent branch': STOPS.ghent,
      'Reims depot': STOPS.reims,
    },
  },
  delcourt: {
    fields: {
      id: 'delcourt',
      logisticsOrgId: COMPANIES.nordvia.fields.id,
      name: 'Delcourt Motors',
      taxId: 'BE 0999.615.342',
      phone: '+32 50 00 14 85',
      address: STOPS.bruges.address,
      timeZone: 'Europe/Brussels',
      defaultCurrency: 'EUR',
    },
    dispatcher: nadia,
    members: [{ login: hugo, role: 'admin' }],
    requester: hugo,
    savedPlaces: { 'Bruges showroom': STOPS.bruges, 'Liège workshop': STOPS.liege },
  },
  // Has no members: it orders by phone, and the dispatcher enters its requests.
  flandre: {
    fields: {
      id: 'flandre',
      logisticsOrgId: COMPANIES.nordvia.fields.id,
      name: 'Flandre Lease',
      taxId: 'FR 47 999 730 158',
      phone: '+33 3 53 01 58 42',
      address: '3 avenue des Filatures, 59100 Roubaix',
      timeZone: 'Europe/Paris',
      defaultCurrency: 'EUR',
    },
    dispatcher: nadia,
    members: [],
    requester: nadia,
    savedPlaces: {},
  },
  belvoieRheinland: {
    fields: {
      id: 'belvoie-rheinland',
      logisticsOrgId: COMPANIES.rheinlauf.fields.id,
      name: 'Belvoie Rheinland',
      taxId: 'DE 999 264 077',
      phone: '+49 221 4710 655',
      address: STOPS.cologne.address,
      timeZone: 'Europe/Berlin',
      defaultCurrency: 'EUR',
    },
    dispatcher: katrin,
    members: [{ login: elise, role: 'admin' }],
    requester: elise,
    savedPlaces: { 'Cologne branch': STOPS.cologne, 'Frankfurt branch': STOPS.frankfurt },
  },
} satisfies Record<string, SampleClient>;
