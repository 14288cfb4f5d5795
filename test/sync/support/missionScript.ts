import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import { waitUntil } from '@/dev/waitUntil';
import { REQUIRED_ANGLES, type InspectionKind, type PhotoAngle } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import {
  addInspectionPhoto,
  deleteExpense,
  reportArrival,
  transitionMission,
  updateInspection,
} from '@/src/sync/actions';
import { selectDriverMission } from '@/src/sync/missions/driverMissionSelectors';
import type { DriverAction } from '@/src/sync/outbox/command';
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

/** By a name of the script's own, the text of a record, or `null` once the record is deleted. */
export type ExpectedRecords = Record<string, string | null>;

export interface MissionStep {
  run: AppThunk<unknown>;
  action?: DriverAction;
  /** What the step adds to, or changes in, the records that the server must end up with. */
  records?: ExpectedRecords;
}

function describePhoto(angle: PhotoAngle, name: SamplePhotoName): string {
  const bytes = readFileSync(fileURLToPath(getSamplePhotoFile(name).uri));
  return `photo ${angle} uploaded ${createHash('sha256').update(bytes).digest('hex')}`;
}

function describeRequiredPhotos(kind: InspectionKind): ExpectedRecords {
  return Object.fromEntries(
    REQUIRED_ANGLES.map((angle) => [`${kind}/${angle}`, describePhoto(angle, angle)]),
  );
}

/** A whole mission as the driver runs it. `fixTimes` collects the fixes delivered while tracking. */
export function createMissionSteps(id: string, fixTimes: number[]): MissionStep[] {
  function createTransitionStep(action: DriverAction): MissionStep {
    return { action, run: transitionMission(id, action) };
  }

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

  const receipt = describePhoto('receipt', 'receipt');
  return [
    createTransitionStep('accept'),
    { run: reportArrival(id, 'pickup'), records: { arrived: 'event arrived' } },
    {
      run: updateInspection(id, 'departure', { notes: 'First note' }),
      records: { departure: 'inspection departure null First note' },
    },
    {
      run: inspectVehicle(id, 'departure'),
      records: {
        ...describeRequiredPhotos('departure'),
        departure: 'inspection departure 50000 First note',
      },
    },
    {
      run: addInspectionPhoto(id, 'departure', 'left', getSamplePhotoFile('left_scratched')),
      records: { 'departure/left': describePhoto('left', 'left_scratched') },
    },
    {
      run: updateInspection(id, 'departure', { notes: 'Second note' }),
      records: { departure: 'inspection departure 50000 Second note' },
    },
    createTransitionStep('pick_up'),
    createTransitionStep('start'),
    { run: driveLeg(0) },
    { run: addExpense(id), records: { expense: 'expense 650', receipt } },
    {
      run: addExpense(id, MISTAKEN_AMOUNT_CENTS),
      records: { mistake: `expense ${MISTAKEN_AMOUNT_CENTS}`, mistakenReceipt: receipt },
    },
    {
      run: reportBreakdown(id),
      records: {
        problem: 'event problem_reported',
        problemPhoto: describePhoto('problem', 'dashboard'),
      },
    },
    { run: deleteMistakenExpense, records: { mistake: null, mistakenReceipt: null } },
    { run: driveLeg(1) },
    {
      run: inspectVehicle(id, 'arrival'),
      records: { ...describeRequiredPhotos('arrival'), arrival: 'inspection arrival 50125 ' },
    },
    { run: addDamage(id, 'arrival'), records: { damage: describePhoto('damage', 'damage') } },
    createTransitionStep('deliver'),
    {
      run: collectSignatures(id),
      records: { driverSignature: 'signature driver', recipientSignature: 'signature recipient' },
    },
    createTransitionStep('complete'),
  ];
}
