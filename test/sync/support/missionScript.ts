import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import { waitUntil } from '@/dev/waitUntil';
import { REQUIRED_ANGLES, type PhotoAngle } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import {
  addInspectionPhoto,
  deleteExpense,
  setMissionStep,
  transitionMission,
  updateInspection,
} from '@/src/sync/actions';
import { selectDriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { handleLocationFixes } from '@/src/tracking/handleLocationFixes';
import { selectMissionIdToTrack } from '@/src/tracking/selectMissionIdToTrack';
import { buildFixes } from '@/test/support/driver/buildFixes';
import {
  addDamage,
  addExpense,
  collectSignatures,
  inspectVehicle,
  reportBreakdown,
} from '@/test/support/driver/driverSteps';

const LEG_FIX_COUNT = 15;
const MISTAKEN_AMOUNT_CENTS = 9900;

type ExpectedPhoto = [PhotoAngle, SamplePhotoName];

/** What the server must hold after `createMissionSteps`, besides the track and the transitions. */
export const EXPECTED_RECORDS = {
  eventTypes: ['problem_reported'],
  expenseAmounts: [650],
  inspections: ['arrival 50125 ', 'departure 50000 Second note'],
  signatureRoles: ['driver', 'recipient'],
};

export const EXPECTED_PHOTOS: ExpectedPhoto[] = [
  ...REQUIRED_ANGLES.map((angle): ExpectedPhoto => [angle, angle]),
  ...REQUIRED_ANGLES.map((angle): ExpectedPhoto => [
    angle,
    angle === 'left' ? 'left_scratched' : angle,
  ]),
  ['damage', 'damage'],
  ['problem', 'dashboard'],
  ['receipt', 'receipt'],
];

/** A whole mission as the driver runs it. `fixTimes` collects the fixes delivered while tracking. */
export function createMissionSteps(id: string, fixTimes: number[]): AppThunk<unknown>[] {
  function driveLeg(legIndex: number): AppThunk<Promise<void>> {
    return async (_dispatch, getState, services) => {
      await waitUntil(() => getState().tracking.target ?? !selectMissionIdToTrack(getState()));
      if (!selectMissionIdToTrack(getState())) return;
      const fixes = buildFixes(LEG_FIX_COUNT, legIndex * LEG_FIX_COUNT);
      fixTimes.push(...fixes.map((fix) => fix.recordedAt));
      await handleLocationFixes(services, fixes);
    };
  }

  const deleteMistakenExpense: AppThunk = (dispatch, getState) => {
    const { expenses } = selectDriverMission(getState(), id)!;
    const expense = expenses.find(({ amountCents }) => amountCents === MISTAKEN_AMOUNT_CENTS)!;
    dispatch(deleteExpense(id, expense.id));
  };

  return [
    transitionMission(id, 'accept'),
    setMissionStep(id, 2),
    updateInspection(id, 'departure', { notes: 'First note' }),
    inspectVehicle(id, 'departure'),
    addInspectionPhoto(id, 'departure', 'left', getSamplePhotoFile('left_scratched')),
    updateInspection(id, 'departure', { notes: 'Second note' }),
    transitionMission(id, 'pick_up'),
    transitionMission(id, 'start'),
    driveLeg(0),
    addExpense(id),
    addExpense(id, MISTAKEN_AMOUNT_CENTS),
    reportBreakdown(id),
    deleteMistakenExpense,
    driveLeg(1),
    inspectVehicle(id, 'arrival'),
    addDamage(id, 'arrival'),
    transitionMission(id, 'deliver'),
    collectSignatures(id),
    transitionMission(id, 'complete'),
  ];
}
