import { AppError, checkOdometerCorrection, getOdometerKm, getOdometerUnit } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { requestVehicleRefresh } from '../vehicles/requestVehicleRefresh';
import { listMissionChildren } from './readMissionRecords';
import { recordMissionEvent } from './recordMissionEvent';

/** The locked inspection is not modified: the event holds the effective reading. */
export const correctOdometer = defineCallable('correctOdometer', (input, { userId }) =>
  recordMissionEvent(
    { input, userId, roles: ['dispatcher'] },
    async ({ transaction, mission, commonFields }) => {
      const { missionId, eventId, inspectionKind, odometerKm, reason } = input;
      const correction = { inspectionKind, odometerKm, reason };
      const [inspections, events] = await Promise.all([
        listMissionChildren('inspections', missionId, transaction),
        listMissionChildren('missionEvents', missionId, transaction),
      ]);
      // A corrected retry replaces the event of its earlier attempt.
      const records = { inspections, events: events.filter(({ id }) => id !== eventId) };

      const refusal = checkOdometerCorrection(mission, records, correction);
      if (refusal) {
        const message = `Mission ${missionId} refused ${odometerKm} km at ${inspectionKind}.`;
        throw new AppError(refusal, message, { field: 'odometerKm' });
      }
      requestVehicleRefresh(transaction, mission.vehicleId);
      const previousOdometerKm = getOdometerKm(mission, records, inspectionKind) ?? 0;
      return {
        ...commonFields,
        ...correction,
        type: 'odometer_corrected',
        previousOdometerKm,
        odometerUnit: getOdometerUnit(mission, inspections),
      };
    },
  ),
);
