import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getFirstRevision,
  getRequestAtRevision,
  isLastEditedBy,
  listFieldChanges,
  MISSION_FORMAT_VERSION,
  missionSchema,
  type Editor,
  type Mission,
  type MissionRequest,
  type Organization,
  type Vehicle,
} from '@/domain';
import { requireMemberOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, requireDocument } from '../common/firestore';
import { takeSequenceNumber } from '../common/sequenceCounter';
import { assertCanRequestTransfers } from '../organizations/organizationAccess';
import { findClientRates, storeTransferCharge } from '../pricing/missionCharges';
import { queueRequestEmails } from './emails/queueMissionEmails';
import { listMissionChildren } from './readMissionRecords';
import { editRequest } from './requestEdits';
import { assertVehicleActive, getVehicleFields } from './requestFields';
import { createServerChange, storeMission } from './storeMission';

/** The first reference is `KR-1001`. */
const REFERENCE_OFFSET = 1000;

/** `missionSchema` gives the other fields their defaults. */
const INITIAL_FIELDS = {
  formatVersion: MISSION_FORMAT_VERSION,
  status: 'requested',
  cancelReason: null,
  driverId: null,
  driverName: null,
  driverPhone: null,
  driverIds: [],
  assignmentId: null,
  departureInspectionId: null,
  arrivalInspectionId: null,
  flags: [],
  searchKeys: [],
  endedAt: null,
} satisfies Partial<Mission>;

interface MissionEntry {
  id: string;
  request: MissionRequest;
  vehicle: Vehicle;
  attemptNumber?: number;
}

interface MissionBatch {
  clientOrg: Organization;
  logisticsOrg: Organization;
  requester: Editor;
  entries: readonly MissionEntry[];
}

function buildMission(
  { clientOrg, logisticsOrg, requester }: MissionBatch,
  { id, request, vehicle, attemptNumber = 0 }: MissionEntry,
  sequenceNumber: number,
): Mission {
  const change = createServerChange(requester, {
    action: 'request',
    status: 'requested',
    reason: null,
  });
  return missionSchema.parse({
    ...INITIAL_FIELDS,
    ...request,
    ...getVehicleFields(vehicle),
    ...getFirstRevision({ commandId: id, attemptNumber }, requester),
    id,
    reference: `KR-${REFERENCE_OFFSET + sequenceNumber}`,
    clientOrgId: clientOrg.id,
    clientOrgName: clientOrg.name,
    logisticsOrgId: logisticsOrg.id,
    logisticsOrgName: logisticsOrg.name,
    dispatchPhone: logisticsOrg.phone,
    currency: logisticsOrg.defaultCurrency,
    statusHistory: [{ ...change, driverName: null }],
    createdBy: requester.userId,
    createdAt: change.recordedAt,
    updatedAt: change.recordedAt,
  });
}

/**
 * Numbers, prices and stores new missions of one client, without emails. The caller authorizes
 * `requester` and checks that the ids are unused. It reads and then writes.
 */
export async function createMissions(
  transaction: Transaction,
  batch: MissionBatch,
): Promise<Mission[]> {
  const { clientOrg, logisticsOrg, entries } = batch;
  assertCanRequestTransfers(clientOrg);
  entries.forEach(({ vehicle }) => assertVehicleActive(vehicle));
  const rates = await findClientRates(clientOrg);
  const firstNumber = await takeSequenceNumber(
    transaction,
    logisticsOrg.id,
    'missions',
    entries.length,
  );

  return entries.map((entry, index) => {
    const mission = buildMission(batch, entry, firstNumber + index);
    storeMission(transaction, mission);
    storeTransferCharge(transaction, mission, rates);
    return mission;
  });
}

/** A retry with a corrected `request` is an edit, and one with the original request is a replay. */
async function correctCreation(
  transaction: Transaction,
  mission: Mission,
  { attemptNumber, request }: { attemptNumber: number; request: MissionRequest },
  userId: string,
): Promise<void> {
  if (mission.createdBy !== userId) {
    throw new AppError('permission_denied', `Mission ${mission.id} was created by another user.`);
  }
  if (!isLastEditedBy(mission, mission.id)) {
    const events = await listMissionChildren('missionEvents', mission.id, transaction);
    const firstRequest: MissionRequest = getRequestAtRevision(mission, events, 0);
    if (listFieldChanges(firstRequest, request).length === 0) return;
  }
  const command = { commandId: mission.id, attemptNumber, expectedRevision: 0 };
  await editRequest(transaction, mission, { ...command, request }, userId);
}

export const createMission = defineCallable(
  'createMission',
  ({ id, attemptNumber, request }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const existingMission = await findDocument('missions', id, transaction);
      if (existingMission) {
        await correctCreation(transaction, existingMission, { attemptNumber, request }, userId);
        return { reference: existingMission.reference };
      }

      const vehicle = await requireDocument('vehicles', request.vehicleId, transaction);
      const [clientOrg, logisticsOrg] = await Promise.all([
        requireDocument('organizations', vehicle.organizationId, transaction),
        requireDocument('organizations', vehicle.logisticsOrgId, transaction),
      ]);
      const { fullName } = await requireMemberOrDispatcher(clientOrg, userId, transaction);
      const [mission] = await createMissions(transaction, {
        clientOrg,
        logisticsOrg,
        requester: { userId, fullName },
        entries: [{ id, request, vehicle, attemptNumber }],
      });
      if (!mission) throw new Error(`createMissions returned no mission for id ${id}.`);
      queueRequestEmails(transaction, mission);
      return { reference: mission.reference };
    }),
);
