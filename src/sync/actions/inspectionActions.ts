import {
  getInspectionId,
  type ChecklistAngle,
  type Damage,
  type ErrorCode,
  type Inspection,
  type InspectionKind,
} from '@/domain';
import type { AppThunk, RootState } from '@/src/createStore';
import type { LocalFile } from '@/src/services/storageServices';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import type { DraftKey } from '../outbox/draft';
import { selectDriverId } from '../outbox/outboxSelectors';
import { captureUpdated } from '../outbox/outboxSlice';
import { submitDraft } from './draftActions';
import { importCapture } from './importCapture';
import { createPhotoChange, createPhotoDeletion, selectMissionPhotos } from './photoChanges';
import { queueRecordChanges, type DriverThunk, type RecordChange } from './queueRecordChanges';

const EMPTY_READINGS = {
  odometerKm: null,
  odometerUnit: null,
  fuelPercent: null,
  keyCount: null,
  hasPapers: null,
  hasChargingCable: null,
  notes: '',
  completedAt: null,
};
export type InspectionReadings = Pick<Inspection, keyof typeof EMPTY_READINGS>;

function selectInspectionId(state: RootState, missionId: string, kind: InspectionKind): string {
  return getInspectionId(missionId, kind, selectDriverId(state));
}

function selectInspection(state: RootState, missionId: string, kind: InspectionKind) {
  const id = selectInspectionId(state, missionId, kind);
  const inspections = selectDriverMission(state, missionId)?.records.inspections;
  return inspections?.find((inspection) => inspection.id === id);
}

/** The change creates the inspection if the driver has not started it yet. */
export function createInspectionChange(
  state: RootState,
  missionId: string,
  kind: InspectionKind,
  readings: Partial<InspectionReadings>,
): RecordChange {
  const id = selectInspectionId(state, missionId, kind);
  const inspection = selectInspection(state, missionId, kind) ?? EMPTY_READINGS;
  return { collection: 'inspections', fields: { ...inspection, ...readings, id, kind } };
}

export function updateInspection(
  missionId: string,
  kind: InspectionKind,
  readings: Partial<InspectionReadings>,
): DriverThunk {
  return (dispatch, getState) => {
    const change = createInspectionChange(getState(), missionId, kind, readings);
    return dispatch(queueRecordChanges(missionId, [change]));
  };
}

function queuePhotoChanges(
  missionId: string,
  kind: InspectionKind,
  changes: RecordChange[],
): DriverThunk {
  return (dispatch, getState) => {
    const isStarted = selectInspection(getState(), missionId, kind) !== undefined;
    if (!isStarted) dispatch(updateInspection(missionId, kind, {}));
    return dispatch(queueRecordChanges(missionId, changes));
  };
}

/** A retake deletes the angle's earlier photo in the same action that adds the new one. */
export function addInspectionPhoto(
  missionId: string,
  kind: InspectionKind,
  angle: ChecklistAngle,
  file: LocalFile,
): AppThunk<Promise<ErrorCode | null>> {
  return async (dispatch, getState) => {
    const inspectionId = selectInspectionId(getState(), missionId, kind);
    const capture = await dispatch(importCapture(missionId, file));
    if (!capture) return 'storage_failed';

    const deletions = selectMissionPhotos(getState(), missionId)
      .filter((photo) => photo.inspectionId === inspectionId && photo.angle === angle)
      .map(createPhotoDeletion);
    const addition = createPhotoChange(capture, { angle, inspectionId });
    const errorCode = dispatch(queuePhotoChanges(missionId, kind, [addition, ...deletions]));
    if (errorCode) dispatch(captureUpdated({ id: capture.id, state: 'discarded' }));
    return errorCode;
  };
}

export function deletePhoto(missionId: string, photoId: string): DriverThunk {
  return (dispatch, getState) => {
    const photos = selectMissionPhotos(getState(), missionId).filter(({ id }) => id === photoId);
    return dispatch(queueRecordChanges(missionId, photos.map(createPhotoDeletion)));
  };
}

function selectCloseUps(state: RootState, missionId: string, damageId: string) {
  return selectMissionPhotos(state, missionId).filter((photo) => photo.damage?.id === damageId);
}

/** Adds the draft's photos as close-ups. With `fields.id`, it edits that damage. */
export function saveDamage(
  draftKey: DraftKey,
  kind: InspectionKind,
  fields: Omit<Damage, 'id'> & { id?: string },
): DriverThunk {
  const { missionId } = draftKey;
  return submitDraft(draftKey, (recordId, captures) => (dispatch, getState) => {
    const damage = { ...fields, id: fields.id ?? recordId };
    const inspectionId = selectInspectionId(getState(), missionId, kind);
    const edits = selectCloseUps(getState(), missionId, damage.id).map((photo): RecordChange => ({
      collection: 'photos',
      fields: { ...photo, damage },
    }));
    const additions = captures.map((capture) =>
      createPhotoChange(capture, { angle: 'damage', inspectionId, damage }),
    );
    // Damage is stored on its close-ups, so it cannot exist without one.
    if (edits.length + additions.length === 0) return 'invalid_input';
    return dispatch(queuePhotoChanges(missionId, kind, [...edits, ...additions]));
  });
}

export function deleteDamage(missionId: string, damageId: string): DriverThunk {
  return (dispatch, getState) => {
    const closeUps = selectCloseUps(getState(), missionId, damageId);
    return dispatch(queueRecordChanges(missionId, closeUps.map(createPhotoDeletion)));
  };
}
