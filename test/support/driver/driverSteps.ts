import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { REQUIRED_ANGLES, type Damage, type InspectionKind } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import {
  addDraftPhoto,
  addInspectionPhoto,
  reportProblem,
  saveDamage,
  saveExpense,
  saveSignature,
  transitionMission,
  updateInspection,
} from '@/src/sync/actions';
import { buildInspection, buildSignature } from '../builders';

// Each step dispatches what the driver's screens dispatch.

type DriverStep = AppThunk<Promise<void>>;

export const EXPENSE_FIELDS = {
  category: 'toll',
  amountCents: 650,
  currency: 'EUR',
  spentAt: '2027-01-12',
} as const;

export const DAMAGE_FIELDS: Omit<Damage, 'id'> = {
  zone: 'left_rear_door',
  type: 'scratch',
  severity: 'minor',
  note: '',
  x: 0.1,
  y: 0.6,
};

export function inspectVehicle(missionId: string, kind: InspectionKind): DriverStep {
  return async (dispatch) => {
    for (const angle of REQUIRED_ANGLES) {
      await dispatch(addInspectionPhoto(missionId, kind, angle, getSamplePhotoFile(angle)));
    }
    const { odometerKm, fuelPercent } = buildInspection({ kind });
    dispatch(updateInspection(missionId, kind, { odometerKm, fuelPercent }));
  };
}

export function addExpense(missionId: string, amountCents = 650): DriverStep {
  return async (dispatch) => {
    const draftKey = { missionId, name: 'expense' };
    await dispatch(addDraftPhoto(draftKey, getSamplePhotoFile('receipt')));
    dispatch(saveExpense(draftKey, { ...EXPENSE_FIELDS, amountCents }));
  };
}

export function addDamage(missionId: string, kind: InspectionKind): DriverStep {
  return async (dispatch) => {
    const draftKey = { missionId, name: 'damage' };
    await dispatch(addDraftPhoto(draftKey, getSamplePhotoFile('damage')));
    dispatch(saveDamage(draftKey, kind, DAMAGE_FIELDS));
  };
}

export function reportBreakdown(missionId: string): DriverStep {
  return async (dispatch) => {
    const draftKey = { missionId, name: 'problem' };
    await dispatch(addDraftPhoto(draftKey, getSamplePhotoFile('dashboard')));
    dispatch(reportProblem(draftKey, { problemType: 'breakdown', note: 'Flat tyre.' }));
  };
}

export function collectSignatures(missionId: string): AppThunk {
  return (dispatch) => {
    for (const role of ['driver', 'recipient'] as const) {
      const { signerName, strokesSvg, remarks } = buildSignature({ role });
      dispatch(saveSignature(missionId, { role, signerName, strokesSvg, remarks }));
    }
  };
}

/** Takes an `accepted` mission to `in_transit`. */
export function startTransfer(missionId: string): DriverStep {
  return async (dispatch) => {
    await dispatch(inspectVehicle(missionId, 'departure'));
    dispatch(transitionMission(missionId, 'pick_up'));
    dispatch(transitionMission(missionId, 'start'));
  };
}

/** Takes a mission from `in_transit` to `completed`. */
export function finishTransfer(missionId: string): DriverStep {
  return async (dispatch) => {
    await dispatch(inspectVehicle(missionId, 'arrival'));
    dispatch(transitionMission(missionId, 'deliver'));
    dispatch(collectSignatures(missionId));
    dispatch(transitionMission(missionId, 'complete'));
  };
}
