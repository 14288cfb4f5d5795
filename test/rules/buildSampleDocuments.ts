import { randomUUID } from 'node:crypto';
import type { CollectionName, EmailLog, Mission, MissionEvent, SavedPlace } from '@/domain';
import { buildMembership, buildMissionPrice, buildStop, buildUser } from '../support/builders';
import type { TestCompany } from '../support/emulator/createTestCompany';
import { buildBillingSettings, buildClientInvoice, buildInvoice } from '../support/invoiceBuilders';
import { buildTrackingLink } from '../support/organizationBuilders';
import { buildDriverProfile } from '../support/planBuilders';
import { buildPricingSamples } from './buildPricingSamples';
import { recordBuilders, type Fields } from './ruleFixtures';

/** A valid document, and a change that keeps it valid. */
type Sample = [document: Fields, change: Record<string, unknown>];

/** Builds one document of each collection. They belong to `company`'s client and its driver. */
export function buildSampleDocuments(
  company: TestCompany,
  mission: Mission,
): Record<CollectionName, Sample> {
  const { id: missionId, logisticsOrgId } = mission;
  const { id: driverId, email } = company.driver;
  const ownerIds = { missionId, ownerId: driverId };
  const clientOrgIds = { organizationId: mission.clientOrgId, logisticsOrgId };

  const declineReason = {
    id: randomUUID(),
    logisticsOrgId,
    missionId,
    commandId: randomUUID(),
    text: '€120 is too low.',
  };
  const emailLog: EmailLog = {
    id: randomUUID(),
    logisticsOrgId,
    missionId,
    invoiceId: null,
    inviteId: null,
    failure: null,
    toEmail: company.client.email,
    event: 'assigned',
    subject: 'A driver has been assigned',
    state: 'sent',
    attemptCount: 1,
    createdAt: Date.now(),
    sentAt: Date.now(),
  };
  const missionEvent: MissionEvent = {
    id: randomUUID(),
    missionId,
    type: 'request_edited',
    changes: [],
    actorId: company.client.id,
    actorName: company.client.fullName,
    reason: '',
    occurredAt: Date.now(),
    recordedAt: Date.now(),
  };
  const savedPlace: SavedPlace = {
    ...clientOrgIds,
    id: randomUUID(),
    name: 'Lille branch',
    stop: buildStop(),
    revision: 0,
    lastEdit: null,
    createdBy: company.client.id,
  };
  const membership = buildMembership({
    ...clientOrgIds,
    userId: company.client.id,
    organizationKind: 'client',
    role: 'client',
  });
  const invoice = buildInvoice({ id: randomUUID(), logisticsOrgId, driverId, status: 'issued' });
  const clientInvoice = buildClientInvoice({
    id: randomUUID(),
    logisticsOrgId,
    clientOrgId: mission.clientOrgId,
    status: 'issued',
  });
  const price = buildMissionPrice({ id: missionId, logisticsOrgId, driverId });

  return {
    ...buildPricingSamples(mission, driverId),
    billingSettings: [buildBillingSettings({ logisticsOrgId }), { vatRatePercent: 0 }],
    clientInvoices: [clientInvoice, { status: 'paid' }],
    declineReasons: [declineReason, { text: 'Too far' }],
    driverProfiles: [buildDriverProfile({ logisticsOrgId, driverId }), { weekdaysOff: [0] }],
    emailLogs: [emailLog, { attemptCount: 2 }],
    endedAssignments: [
      {
        id: randomUUID(),
        missionId,
        logisticsOrgId,
        status: 'accepted',
        fee: price,
        endedAt: Date.now(),
      },
      { status: 'assigned' },
    ],
    expenses: [recordBuilders.expenses(ownerIds), { amountCents: 2500 }],
    fleets: [company.fleet, { name: 'Ghent branch' }],
    inspections: [recordBuilders.inspections(ownerIds), { fuelPercent: 50 }],
    invoices: [invoice, { status: 'paid' }],
    memberships: [membership, { role: 'admin' }],
    missionEvents: [missionEvent, { reason: 'New address' }],
    missionPrices: [price, { priceCents: 99_000 }],
    missionProgress: [recordBuilders.missionProgress(ownerIds), { currentStep: 5 }],
    missions: [mission, { status: 'picked_up' }],
    organizations: [company.clientOrg, { name: 'Belvoie Leasing' }],
    photos: [recordBuilders.photos(ownerIds), { lat: 50.7 }],
    savedPlaces: [savedPlace, { name: 'Ghent branch' }],
    signatures: [recordBuilders.signatures(ownerIds), { remarks: 'One key only' }],
    trackingLinks: [buildTrackingLink(mission), { token: 'another-token' }],
    trackPoints: [recordBuilders.trackPoints(ownerIds), { lat: 50.7 }],
    users: [buildUser({ id: driverId, email }), { emailNotifications: false }],
    vehicles: [company.vehicle, { color: 'Blue' }],
  };
}
