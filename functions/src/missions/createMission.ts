import { AppError, type Mission, type StatusChange } from '@/domain';
import { requireMemberOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { takeSequenceNumber } from '../common/sequenceCounter';
import { assertCanRequestTransfers } from '../organizations/organizationAccess';
import { queueRequestEmails } from './emails/queueMissionEmails';
import { assertVehicleActive, getRequestFields } from './requestFields';

/** The first reference is `KR-1001`. */
const REFERENCE_OFFSET = 1000;

const INITIAL_FIELDS = {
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
  endedAt: null,
} satisfies Partial<Mission>;

export const createMission = defineCallable('createMission', ({ id, request }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const existingMission = await findDocument('missions', id, transaction);
    if (existingMission?.createdBy === userId) return { reference: existingMission.reference };
    if (existingMission) {
      throw new AppError('permission_denied', `Mission ${id} was created by another user.`);
    }

    const vehicle = await requireDocument('vehicles', request.vehicleId, transaction);
    const [clientOrg, logisticsOrg] = await Promise.all([
      requireDocument('organizations', vehicle.organizationId, transaction),
      requireDocument('organizations', vehicle.logisticsOrgId, transaction),
    ]);
    const requester = await requireMemberOrDispatcher(clientOrg, userId, transaction);
    assertCanRequestTransfers(clientOrg);
    assertVehicleActive(vehicle);

    const sequenceNumber = await takeSequenceNumber(transaction, logisticsOrg.id, 'missions');
    const reference = `KR-${REFERENCE_OFFSET + sequenceNumber}`;
    const now = Date.now();
    const firstChange: StatusChange = {
      commandId: id,
      action: 'request',
      status: 'requested',
      actorId: userId,
      actorName: requester.fullName,
      driverName: null,
      reason: null,
      occurredAt: now,
      recordedAt: now,
    };
    const mission: Mission = {
      ...INITIAL_FIELDS,
      ...getRequestFields(reference, request, vehicle),
      id,
      clientOrgId: clientOrg.id,
      clientOrgName: clientOrg.name,
      logisticsOrgId: logisticsOrg.id,
      logisticsOrgName: logisticsOrg.name,
      dispatchPhone: logisticsOrg.phone,
      currency: logisticsOrg.defaultCurrency,
      statusHistory: [firstChange],
      createdBy: userId,
      createdAt: now,
      updatedAt: now,
    };
    transaction.create(getCollection('missions').doc(id), mission);
    queueRequestEmails(transaction, mission);
    return { reference };
  }),
);
