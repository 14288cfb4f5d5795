import { buildInspection, buildMission, buildPhoto } from '../../test/support/builders';
import {
  buildDamagePhoto,
  buildEventFields,
  buildStatusHistory,
} from '../../test/support/missionDetailBuilders';
import { getEventPhotos, getVehicleCondition } from './vehicleCondition';

const departure = buildInspection({ kind: 'departure' });
const arrival = buildInspection({ kind: 'arrival' });
const records = { inspections: [departure, arrival], photos: [], signatures: [], events: [] };

test('damage found at arrival is new, and continues the departure’s numbering', () => {
  const photos = [buildDamagePhoto(arrival), buildDamagePhoto(departure)];

  const { damages } = getVehicleCondition(buildMission(), { ...records, photos });

  expect(damages).toMatchObject([
    { id: 'departure-damage', number: 1, isNew: false },
    { id: 'arrival-damage', number: 2, isNew: true },
  ]);
});

test('a locked inspection keeps its inspector after a reassignment', () => {
  const mission = buildMission({
    statusHistory: buildStatusHistory('picked_up'),
    departureInspectionId: departure.id,
    driverId: 'driver-2',
    driverName: 'Inès Carvalho',
  });

  expect(getVehicleCondition(mission, records).departure?.inspectorName).toBe('Tomas Verbeke');
});

test('an event’s photos exclude those of another driver', () => {
  const event = {
    ...buildEventFields('Flat tyre.'),
    actorId: 'driver-1',
    type: 'problem_reported',
    problemType: 'breakdown',
  } as const;
  const ownPhoto = buildPhoto({ missionEventId: event.id });
  const otherPhoto = buildPhoto({ id: 'photo-2', missionEventId: event.id, ownerId: 'driver-2' });

  expect(getEventPhotos(event, [ownPhoto, otherPhoto])).toEqual([ownPhoto]);
});
