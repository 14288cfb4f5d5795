import type { DocumentQuery } from '@/src/services/Database';
import * as dispatch from '@/src/store/queries/dispatchQueries';
import * as driver from '@/src/store/queries/driverQueries';
import * as fleet from '@/src/store/queries/fleetQueries';
import * as invoice from '@/src/store/queries/invoiceQueries';
import * as missionList from '@/src/store/queries/missionListQueries';
import * as mission from '@/src/store/queries/missionQueries';
import * as organization from '@/src/store/queries/organizationQueries';
import * as place from '@/src/store/queries/placeQueries';
import * as pricing from '@/src/store/queries/pricingQueries';
import * as session from '@/src/store/queries/sessionQueries';
import { buildMission } from '@/test/support/builders';
import type { QueryShape } from './queryShape';

const ID = 'id';
const OWNER = { id: ID, organizationId: ID, logisticsOrgId: ID };

const TIME_RANGE = { startAt: 0, endAt: 1 };

const MISSION_SELECTIONS = [
  { organizationKind: 'client', filters: [{}, { searchText: 'lille' }, { fleetId: ID }] },
  {
    organizationKind: 'logistics',
    filters: [{}, { searchText: 'lille' }, { clientOrgId: ID }, { driverId: ID }],
  },
] as const;
const MISSION_ORDER_FILTERS = (['all', 'active'] as const).flatMap((status) =>
  [null, TIME_RANGE].map((pickupRange) => ({ status, pickupRange })),
);
const VEHICLE_FILTERS = [null, ID].flatMap((fleetId) =>
  ['', 'gt4'].flatMap((searchText) =>
    ([null, 'booked'] as const).map((state) => ({ fleetId, searchText, state })),
  ),
);
const INVOICE_KINDS = ['driver', 'client'] as const;
const INVOICE_DATE = '2027-01-12';
const INVOICE_FILTERS = INVOICE_KINDS.flatMap((kind) =>
  ([null, 'paid', 'overdue'] as const).flatMap((status) =>
    [null, ID].map((counterpartyId) => ({ kind, status, counterpartyId })),
  ),
);

/** The result of each function in `src/store/queries`, for every combination of its filters. */
export const APP_QUERIES: Record<string, DocumentQuery[]> = {
  queryOpenMissions: [dispatch.queryOpenMissions(ID)],
  queryEndedMissions: [dispatch.queryEndedMissions(ID, TIME_RANGE)],
  queryPendingPhotos: [dispatch.queryPendingPhotos(ID)],
  queryDriverProfiles: [dispatch.queryDriverProfiles(ID), dispatch.queryDriverProfiles(ID, ID)],
  queryFlaggedMissions: [dispatch.queryFlaggedMissions(ID)],
  queryDeclineReason: [dispatch.queryDeclineReason(OWNER, ID)],

  queryOpenDriverMissions: [driver.queryOpenDriverMissions(ID, ID)],
  queryDriverRecords: [ID, null].map((driverId) =>
    driver.queryDriverRecords('photos', { id: ID, driverId }, ID),
  ),
  queryEndedDriverMissions: [driver.queryEndedDriverMissions(ID, ID)],

  queryFleets: [fleet.queryFleets(OWNER)],
  queryVehicle: [fleet.queryVehicle(ID)],
  queryVehicles: VEHICLE_FILTERS.map((filter) => fleet.queryVehicles(OWNER, filter)),
  queryVehicleCount: VEHICLE_FILTERS.map((filter) => fleet.queryVehicleCount(OWNER, filter)),
  queryArchivedVehicles: [fleet.queryArchivedVehicles(OWNER)],
  queryOpenVehicleMissions: [fleet.queryOpenVehicleMissions(OWNER, ID)],
  queryVehicleMissions: [fleet.queryVehicleMissions(OWNER, ID)],

  queryInvoice: INVOICE_KINDS.map((kind) => invoice.queryInvoice(kind, ID)),
  queryInvoices: INVOICE_FILTERS.map((filter) => invoice.queryInvoices(ID, filter, INVOICE_DATE)),
  queryInvoiceCount: INVOICE_FILTERS.map((filter) =>
    invoice.queryInvoiceCount(ID, filter, INVOICE_DATE),
  ),
  queryOwnInvoices: INVOICE_KINDS.map((kind) => invoice.queryOwnInvoices(kind, ID)),
  queryUnpaidClientInvoices: [null, ID].map((id) => invoice.queryUnpaidClientInvoices(ID, id)),
  queryOverdueInvoices: [invoice.queryOverdueInvoices(ID, INVOICE_DATE)],
  queryBillingSettings: [invoice.queryBillingSettings(ID, ID)],
  queryBillableDrivers: [invoice.queryBillableDrivers(ID)],
  queryReceiptPhoto: [invoice.queryReceiptPhoto(ID)],

  queryMissions: MISSION_SELECTIONS.flatMap(({ organizationKind, filters }) =>
    filters.flatMap((filter) =>
      MISSION_ORDER_FILTERS.map((orderFilter) =>
        missionList.queryMissions(
          { organizationId: ID, organizationKind },
          { ...missionList.ALL_MISSIONS, ...filter, ...orderFilter },
        ),
      ),
    ),
  ),
  queryMissionCount: MISSION_SELECTIONS.map(({ organizationKind }) =>
    missionList.queryMissionCount({ organizationId: ID, organizationKind }, 'requested'),
  ),

  queryMission: [mission.queryMission(ID)],
  queryMissionPrice: [mission.queryMissionPrice(ID)],
  queryInspections: [mission.queryInspections(ID)],
  queryPhotos: [mission.queryPhotos(ID)],
  queryExpenses: [mission.queryExpenses(ID)],
  querySignatures: [mission.querySignatures(ID)],
  queryMissionEvents: [mission.queryMissionEvents(ID)],
  queryPublicEvents: [mission.queryPublicEvents(ID)],
  queryPublicPhotos: [mission.queryPublicPhotos(ID)],
  queryEndedAssignments: [mission.queryEndedAssignments({ id: ID, logisticsOrgId: ID })],
  queryLiveTracks: [mission.queryLiveTracks(buildMission())],
  queryMissionProgress: [mission.queryMissionProgress(ID)],
  queryAdjacentTrackPoint: [
    mission.queryAdjacentTrackPoint(ID, 0, 'before'),
    mission.queryAdjacentTrackPoint(ID, 0, 'after'),
  ],

  queryClientOrganizations: [organization.queryClientOrganizations(ID)],
  queryUndeliveredEmails: [organization.queryUndeliveredEmails(ID, { missionId: ID })],
  queryTrackingLink: [organization.queryTrackingLink(ID)],
  queryMembers: [organization.queryMembers(OWNER)],
  queryActiveDrivers: [organization.queryActiveDrivers(ID)],

  querySavedPlaces: [place.querySavedPlaces(ID, ID)],

  queryRateCards: [pricing.queryRateCards(ID, ID)],
  queryMissionFees: [pricing.queryMissionFees({ ...OWNER, clientOrgId: ID }, ID)],
  queryExpenseReviews: [pricing.queryExpenseReviews(OWNER, ID)],
  queryPendingReviews: [pricing.queryPendingReviews(ID)],
  queryExpense: [pricing.queryExpense(ID)],
  queryMonthlyTotals: [pricing.queryMonthlyTotals(ID, ['2027-01'])],
  queryMissionCharges: [pricing.queryMissionCharges({ ...OWNER, clientOrgId: ID })],

  queryUser: [session.queryUser(ID)],
  queryUserMemberships: [session.queryUserMemberships(ID)],
  queryOrganization: [session.queryOrganization(ID)],
};

export function listAppQueries(): QueryShape[] {
  return Object.entries(APP_QUERIES).flatMap(([origin, queries]) =>
    queries
      .filter((query) => 'filters' in query)
      .map(({ collection, filters, orderBy }) => ({
        origin,
        collection,
        filters: filters.map(([field, operator]) => ({ field, operator })),
        orders: orderBy ? [{ field: orderBy[0], direction: orderBy[1] }] : [],
      })),
  );
}
