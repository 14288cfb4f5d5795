import { buildInspection, buildPhoto, buildRequiredPhotos } from '../../test/support/builders';
import type { Damage } from './damage';
import {
  checkArrivalOdometer,
  findAnglePhoto,
  getDamageRecords,
  getInspectionPhotos,
  getMissingItems,
} from './inspectionRules';

const inspection = buildInspection();
const requiredPhotos = buildRequiredPhotos(inspection);

test('an inspection is complete without the interior photo', () => {
  expect(getMissingItems(inspection, requiredPhotos)).toEqual([]);
});

test.each(['rear_right', 'dashboard'])('a missing %s photo is reported', (missingAngle) => {
  const photos = requiredPhotos.filter(({ angle }) => angle !== missingAngle);

  expect(getMissingItems(inspection, photos)).toEqual([missingAngle]);
});

test('unrecorded readings are reported', () => {
  const unfinished = buildInspection({ odometerKm: null, fuelPercent: null });

  expect(getMissingItems(unfinished, requiredPhotos)).toEqual(['odometer', 'fuel']);
});

test('readings of zero count as recorded', () => {
  const newVehicle = buildInspection({ odometerKm: 0, fuelPercent: 0 });

  expect(getMissingItems(newVehicle, requiredPhotos)).toEqual([]);
});

test('photos of another driver do not count', () => {
  const photos = buildRequiredPhotos(inspection, { ownerId: 'driver-2' });

  expect(getInspectionPhotos(inspection, photos)).toEqual([]);
});

test('the newest photo of an angle counts', () => {
  const photos = getInspectionPhotos(inspection, [
    buildPhoto({ id: 'retake', inspectionId: inspection.id, takenAt: 2 }),
    buildPhoto({ id: 'original', inspectionId: inspection.id, takenAt: 1 }),
  ]);

  expect(findAnglePhoto(photos, 'front')?.id).toBe('retake');
});

test.each([
  [49_999, 'below_departure'],
  [50_000, 'valid'],
  [52_000, 'valid'],
  [52_001, 'needs_confirmation'],
])('an arrival at %d km after a departure at 50,000 km is %s', (arrivalKm, expectedResult) => {
  expect(checkArrivalOdometer(50_000, arrivalKm)).toBe(expectedResult);
});

test('close-ups of one damage form one record', () => {
  const damage: Damage = {
    id: 'damage-1',
    zone: 'roof',
    type: 'dent',
    severity: 'minor',
    note: '',
    x: 0.5,
    y: 0.6,
  };
  const closeUps = [buildPhoto({ id: 'first', damage }), buildPhoto({ id: 'second', damage })];

  expect(getDamageRecords([...requiredPhotos, ...closeUps])).toEqual([
    { ...damage, photos: closeUps },
  ]);
});

test('a photo that was marked as failed is reported as missing', () => {
  const inspection = buildInspection();
  const photos = buildRequiredPhotos(inspection).map((photo) =>
    photo.angle === 'rear' ? { ...photo, uploadState: 'failed' as const } : photo,
  );

  expect(getMissingItems(inspection, photos)).toEqual(['rear']);
});
