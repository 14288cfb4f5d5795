import type { CollectionName } from '@/domain';
import type { CallerKind } from '../support/emulator/createTestCallers';

/** Who may perform each operation. An operation that is left out is open to nobody. */
type Access = Partial<Record<'read' | 'create' | 'update' | 'delete', CallerKind[]>>;

export const CLIENT_DATA_READERS: CallerKind[] = ['dispatcher', 'client', 'clientAdmin'];
export const RECORD_READERS: CallerKind[] = ['dispatcher', 'driver', 'client', 'clientAdmin'];
export const MISSION_READERS: CallerKind[] = [
  'dispatcher',
  'driver',
  'replacedDriver',
  'client',
  'clientAdmin',
];

const CREATE_ONLY_RECORD: Access = { read: RECORD_READERS, create: ['driver'] };
const EDITABLE_RECORD: Access = { ...CREATE_ONLY_RECORD, update: ['driver'], delete: ['driver'] };

/** Access to the documents of `buildSampleDocuments`. The type requires every collection. */
export const ACCESS_TABLE: Record<CollectionName, Access> = {
  billingSettings: { read: ['dispatcher'] },
  clientCharges: { read: CLIENT_DATA_READERS },
  clientInvoices: { read: ['dispatcher', 'clientAdmin'] },
  declineReasons: { read: ['dispatcher'] },
  driverProfiles: { read: ['dispatcher', 'driver'] },
  emailLogs: { read: ['dispatcher'] },
  expenseReviews: { read: ['dispatcher', 'driver'] },
  endedAssignments: { read: ['dispatcher'] },
  expenses: EDITABLE_RECORD,
  fleets: { read: CLIENT_DATA_READERS },
  inspections: EDITABLE_RECORD,
  invoices: { read: ['dispatcher', 'driver'] },
  ledgerBackfills: { read: [] },
  ledgerRecords: { read: [] },
  memberships: { read: ['dispatcher', 'client', 'clientAdmin'] },
  missionEvents: { read: MISSION_READERS },
  missionPrices: { read: ['dispatcher', 'driver'] },
  missionProgress: { ...CREATE_ONLY_RECORD, update: ['driver'] },
  missions: { read: MISSION_READERS },
  monthlyTotals: { read: ['dispatcher'] },
  organizations: { read: CLIENT_DATA_READERS },
  photos: EDITABLE_RECORD,
  rateCards: { read: ['dispatcher'] },
  savedPlaces: { read: CLIENT_DATA_READERS },
  signatures: EDITABLE_RECORD,
  trackingLinks: { read: CLIENT_DATA_READERS },
  trackPoints: CREATE_ONLY_RECORD,
  users: { read: ['driver'], create: ['driver'], update: ['driver'] },
  vehicles: { read: CLIENT_DATA_READERS },
};

export const SERVER_ONLY_COLLECTIONS = [
  'commandReceipts',
  'accountDeletions',
  'importMappings',
  'media',
  'notifications',
  'rateLimits',
  'searchMigrations',
  'sequenceCounters',
  'vehicleRefreshes',
];
