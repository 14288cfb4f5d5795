import { isDeepStrictEqual } from 'node:util';
import {
  AppError,
  canEditRequest,
  getStatusRefusal,
  type Mission,
  type MissionRequest,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { getCollection, requireDocument } from '../common/firestore';
import { DOCUMENT_LOCALE } from '../common/formatDateTime';
import { queueDriverEmail } from './emails/queueMissionEmails';
import { recordMissionEvent } from './recordMissionEvent';
import { assertVehicleActive, getRequestFields } from './requestFields';

const FIELD_LABELS: readonly [keyof MissionRequest, string][] = [
  ['vehicleId', 'vehicle'],
  ['pickup', 'pickup'],
  ['drop', 'drop-off'],
  ['earliestPickup', 'earliest pickup'],
  ['deadline', 'deadline'],
  ['clientReference', 'client reference'],
  ['notes', 'notes'],
];

function describeChanges(mission: Mission, request: MissionRequest): string {
  const labels = FIELD_LABELS.flatMap(([field, label]) =>
    isDeepStrictEqual(mission[field], request[field]) ? [] : label,
  );
  if (labels.length === 0) return '';
  return `Changed the ${new Intl.ListFormat(DOCUMENT_LOCALE).format(labels)}.`;
}

export const updateMissionRequest = defineCallable(
  'updateMissionRequest',
  ({ missionId, eventId, request }, { userId }) =>
    recordMissionEvent(
      { missionId, eventId, userId, roles: ['client', 'dispatcher'] },
      async ({ transaction, mission, commonFields }) => {
        if (!canEditRequest(mission)) {
          const message = `Mission ${missionId} is not editable in status "${mission.status}".`;
          throw new AppError(getStatusRefusal(mission), message);
        }
        const vehicle = await requireDocument('vehicles', request.vehicleId, transaction);
        if (vehicle.organizationId !== mission.clientOrgId) {
          const message = `Vehicle ${vehicle.id} is not in organization ${mission.clientOrgId}.`;
          throw new AppError('permission_denied', message, { field: 'request.vehicleId' });
        }
        if (vehicle.id !== mission.vehicleId) assertVehicleActive(vehicle);

        const editedMission = {
          ...mission,
          ...getRequestFields(mission.reference, request, vehicle),
          updatedAt: commonFields.recordedAt,
        };
        transaction.set(getCollection('missions').doc(missionId), editedMission);
        queueDriverEmail(transaction, editedMission, 'request_edited');
        const reason = describeChanges(mission, request);
        return { ...commonFields, type: 'request_edited', reason };
      },
    ),
);
