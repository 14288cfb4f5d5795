import { buildMission, buildStop } from '@/test/support/builders';
import { buildEventFields } from '@/test/support/missionDetailBuilders';
import { describeRequestChanges } from './describeChanges';
import type { Mission } from './mission';
import {
  getConflictingFields,
  getRequestAtRevision,
  listRequestChanges,
  mergePendingChanges,
} from './missionChanges';
import type { MissionEvent } from './missionEvent';

const MISSION = buildMission({ notes: 'Bay 1.' });
const MADRID = buildStop({ address: 'Gran Vía 1', locality: 'Madrid', lat: 40.42, lng: -3.7 });

function editMission(mission: Mission, changes: Partial<Mission>): Mission {
  return { ...mission, ...changes, revision: mission.revision + 1 };
}

function buildEditEvent(previous: Mission, next: Mission): MissionEvent {
  return {
    ...buildEventFields(''),
    type: 'request_edited',
    changes: listRequestChanges(previous, next),
  };
}

describe('getRequestAtRevision', () => {
  const firstEdit = editMission(MISSION, { notes: 'Bay 2.' });
  const vehicle = { ...MISSION.vehicle, plate: 'M-AB 123' };
  const secondEdit = editMission(firstEdit, { notes: 'Bay 3.', vehicleId: 'vehicle-2', vehicle });
  const events = [buildEditEvent(MISSION, firstEdit), buildEditEvent(firstEdit, secondEdit)];

  test.each([MISSION, firstEdit, secondEdit])(
    'rebuilds revision $revision',
    ({ revision, notes, vehicleId }) => {
      expect(getRequestAtRevision(secondEdit, events, revision)).toMatchObject({
        notes,
        vehicleId,
      });
    },
  );
});

describe('getConflictingFields', () => {
  test.each([
    ['accept', ['drop']],
    ['pick_up', []],
    ['start', []],
    ['deliver', ['drop']],
  ] as const)('after a new drop-off, %s conflicts on %j', (action, expectedFields) => {
    expect(getConflictingFields(action, MISSION, { ...MISSION, drop: MADRID })).toEqual(
      expectedFields,
    );
  });

  test('ignores a corrected contact and colour', () => {
    const drop = { ...MISSION.drop, contactName: 'Jan Peeters' };
    const vehicle = { ...MISSION.vehicle, color: 'Blue' };
    expect(getConflictingFields('accept', MISSION, { ...MISSION, drop, vehicle })).toEqual([]);
  });
});

describe('mergePendingChanges', () => {
  function mergeNotes(firstNotes: string, secondNotes: string) {
    const firstEdit = editMission(MISSION, { notes: firstNotes });
    const secondEdit = editMission(firstEdit, { notes: secondNotes });
    return mergePendingChanges(
      listRequestChanges(MISSION, firstEdit),
      listRequestChanges(firstEdit, secondEdit),
    );
  }

  test('spans from the acknowledged value to the newest', () => {
    expect(mergeNotes('Bay 2.', 'Bay 3.')).toMatchObject([
      { previousValue: 'Bay 1.', newValue: 'Bay 3.', revision: 2 },
    ]);
  });

  test('keeps an edit that reverts an unacknowledged one', () => {
    expect(mergeNotes('Bay 2.', 'Bay 1.')).toMatchObject([
      { previousValue: 'Bay 2.', newValue: 'Bay 1.' },
    ]);
  });
});

describe('describeRequestChanges', () => {
  test.each([
    ['Drop-off', { address: 'Meir 1, Antwerp' }],
    ['Drop-off pin', { lat: 51.3 }],
    ['Drop-off contact', { contactName: 'Jan Peeters' }],
  ])('lists only "%s" for a change of %j', (label, fields) => {
    const changes = listRequestChanges(
      MISSION,
      editMission(MISSION, { drop: { ...MISSION.drop, ...fields } }),
    );
    expect(describeRequestChanges(changes, String)).toMatchObject([{ label }]);
  });

  test('names a changed energy type by its label', () => {
    const vehicle = { ...MISSION.vehicle, energyType: 'electric' } as const;
    const changes = listRequestChanges(MISSION, editMission(MISSION, { vehicle }));
    expect(describeRequestChanges(changes, String)).toMatchObject([{ newText: 'Electric' }]);
  });
});
