import { randomUUID } from 'node:crypto';
import {
  createMissionRecord,
  createTransferCharge,
  getInspectionId,
  getMissionSearchKeys,
  getSignatureId,
  getStatusTime,
  MISSION_FORMAT_VERSION,
  parseDocument,
  settleAccounts,
  sumLedgerRecords,
  type Mission,
  type MissionStatus,
  type StatusChange,
} from '@/domain';
import { adminFirestore } from '../emulators/adminDatabase';
import { runWithoutTriggers } from '../emulators/runWithoutTriggers';
import { createSignatureStrokes } from './missions/recordSignature';
import type { PastMission } from './samples/buildPastMissions';
import { COMPANIES } from './samples/organizations';
import { getClientRates } from './samples/rates';
import { getMissionSchedule, toMissionRequest } from './samples/sampleMission';

// The real functions would take minutes for this many missions, so this writes their results:
// readings, signatures and amounts, but no photos, expenses or tracks.

const { fields: company, dispatcher } = COMPANIES.nordvia;
const FIRST_REFERENCE_NUMBER = 1001;
/** The emulator hangs on a batch of over 4 MiB. */
const MISSIONS_PER_BATCH = 50;

const ACTIONS: Partial<Record<MissionStatus, StatusChange['action']>> = {
  assigned: 'assign',
  accepted: 'accept',
  picked_up: 'pick_up',
  in_transit: 'start',
  delivered: 'deliver',
  completed: 'complete',
};

function buildStatusHistory(sample: PastMission): StatusChange[] {
  const { requester } = sample.vehicle.fleet.client;
  const actors: Partial<Record<MissionStatus, typeof requester>> = {
    requested: requester,
    assigned: dispatcher,
  };
  const steps = [
    { status: 'requested', occurredAt: sample.requestedAt } as const,
    ...getMissionSchedule(sample),
  ];
  return steps.map(({ status, occurredAt }) => {
    const actor = actors[status] ?? sample.driver;
    return {
      commandId: randomUUID(),
      action: ACTIONS[status] ?? 'request',
      status,
      actorId: actor.id,
      actorName: actor.fullName,
      driverName: status === 'requested' ? null : sample.driver.fullName,
      reason: null,
      occurredAt,
      recordedAt: occurredAt,
    };
  });
}

function buildMission(sample: PastMission, index: number): Mission {
  const { vehicle, driver } = sample;
  const { fields: client, requester } = vehicle.fleet.client;
  const id = randomUUID();
  const statusHistory = buildStatusHistory(sample);
  const endedAt = statusHistory.at(-1)?.occurredAt;
  const mission = parseDocument('missions', {
    ...toMissionRequest(sample),
    id,
    formatVersion: MISSION_FORMAT_VERSION,
    reference: `KR-${FIRST_REFERENCE_NUMBER + index}`,
    clientOrgId: client.id,
    clientOrgName: client.name,
    logisticsOrgId: company.id,
    logisticsOrgName: company.name,
    dispatchPhone: company.phone,
    fleetId: vehicle.fleet.id,
    vehicle,
    currency: company.defaultCurrency,
    status: 'completed',
    statusHistory,
    cancelReason: null,
    driverId: driver.id,
    driverName: driver.fullName,
    driverPhone: driver.phone,
    driverIds: [driver.id],
    assignmentId: randomUUID(),
    departureInspectionId: getInspectionId(id, 'departure', driver.id),
    arrivalInspectionId: getInspectionId(id, 'arrival', driver.id),
    flags: [],
    searchKeys: [],
    createdBy: requester.id,
    createdAt: sample.requestedAt,
    updatedAt: endedAt,
    endedAt,
  });
  return { ...mission, searchKeys: getMissionSearchKeys(mission) };
}

function buildRecords(mission: Mission, { driver, odometer }: PastMission) {
  const ownerFields = { missionId: mission.id, ownerId: driver.id, revision: 1 };
  const inspections = (['departure', 'arrival'] as const).map((kind) => {
    const isDeparture = kind === 'departure';
    return parseDocument('inspections', {
      ...ownerFields,
      id: getInspectionId(mission.id, kind, driver.id),
      kind,
      odometerKm: odometer.departureKm + (isDeparture ? 0 : odometer.drivenKm),
      fuelPercent: isDeparture ? 75 : 60,
      keyCount: 2,
      hasPapers: true,
      hasChargingCable: null,
      notes: '',
      completedAt: getStatusTime(mission, isDeparture ? 'picked_up' : 'delivered'),
    });
  });
  const signatures = (['driver', 'recipient'] as const).map((role) => {
    const signerName = role === 'driver' ? driver.fullName : mission.drop.contactName;
    return parseDocument('signatures', {
      ...ownerFields,
      id: getSignatureId(mission.id, role, driver.id),
      role,
      signerName,
      strokesSvg: createSignatureStrokes(signerName),
      remarks: '',
      signedAt: mission.endedAt,
    });
  });
  return { inspections, signatures };
}

/** Returns one mission's documents, by collection. */
function buildDocuments(sample: PastMission, index: number) {
  const mission = buildMission(sample, index);
  const fee = parseDocument('missionPrices', {
    id: mission.id,
    logisticsOrgId: company.id,
    driverId: sample.driver.id,
    priceCents: sample.priceCents,
    currency: mission.currency,
    invoiceId: null,
  });
  const accounts = settleAccounts({
    mission,
    charges: [createTransferCharge(mission, getClientRates(mission.clientOrgId))],
    fees: [fee],
    expenses: [],
    reviews: [],
    receipts: [],
  });
  const record = createMissionRecord(accounts, company.timeZone);
  return {
    ...buildRecords(mission, sample),
    missions: [mission],
    missionPrices: accounts.fees,
    clientCharges: accounts.charges,
    ledgerRecords: record ? [record] : [],
  };
}

async function writeBatch(groups: readonly Record<string, readonly { id: string }[]>[]) {
  const batch = adminFirestore.batch();
  for (const [collection, documents] of groups.flatMap((group) => Object.entries(group))) {
    for (const document of documents) {
      batch.set(adminFirestore.collection(collection).doc(document.id), document);
    }
  }
  await batch.commit();
}

/** Call it before Nordvia has any other mission, since it sets the totals and the next reference. */
export function seedHistory(samples: readonly PastMission[]): Promise<void> {
  const groups = samples.map(buildDocuments);
  const companyDocuments = {
    monthlyTotals: sumLedgerRecords(groups.flatMap((group) => group.ledgerRecords)),
    ledgerBackfills: [{ id: company.id, cursor: null }],
    sequenceCounters: [{ id: `${company.id}_missions`, lastNumber: samples.length }],
  };
  return runWithoutTriggers(async () => {
    for (let index = 0; index < groups.length; index += MISSIONS_PER_BATCH) {
      await writeBatch(groups.slice(index, index + MISSIONS_PER_BATCH));
    }
    await writeBatch([companyDocuments]);
  });
}
