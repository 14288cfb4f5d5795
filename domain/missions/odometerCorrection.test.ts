import { buildMission } from '../../test/support/builders';
import { buildCompleteRecords, LOCKED_INSPECTION_IDS } from '../../test/support/missionBuilders';
import { checkOdometerCorrection } from './odometerCorrection';

describe('checkOdometerCorrection with readings of 50,000 and 50,125 km', () => {
  const records = buildCompleteRecords();
  const deliveredMission = buildMission(LOCKED_INSPECTION_IDS);
  const missionInTransit = buildMission({ ...LOCKED_INSPECTION_IDS, arrivalInspectionId: null });

  test.each([
    ['departure', 50_125, null],
    ['departure', 50_126, 'odometer_above_arrival'],
    ['arrival', 50_000, null],
    ['arrival', 49_999, 'odometer_below_departure'],
  ] as const)('answers %s at %i km with %s', (inspectionKind, odometerKm, expectedCode) => {
    const correction = { inspectionKind, odometerKm };
    expect(checkOdometerCorrection(deliveredMission, records, correction)).toBe(expectedCode);
  });

  test('refuses an inspection that is not locked', () => {
    const correction = { inspectionKind: 'arrival', odometerKm: 50_200 } as const;
    expect(checkOdometerCorrection(missionInTransit, records, correction)).toBe(
      'inspection_not_locked',
    );
  });

  test('ignores an arrival reading that is not locked', () => {
    const correction = { inspectionKind: 'departure', odometerKm: 60_000 } as const;
    expect(checkOdometerCorrection(missionInTransit, records, correction)).toBeNull();
  });
});
