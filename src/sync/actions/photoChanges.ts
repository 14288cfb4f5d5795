import type { Photo } from '@/domain';
import type { RootState } from '@/src/createStore';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import type { Capture } from '../outbox/capture';
import type { RecordChange } from './queueRecordChanges';

type PhotoSubject = Pick<Photo, 'angle'> &
  Partial<Pick<Photo, 'inspectionId' | 'expenseId' | 'missionEventId' | 'damage'>>;

export function selectMissionPhotos(state: RootState, missionId: string): readonly Photo[] {
  return selectDriverMission(state, missionId)?.records.photos ?? [];
}

export function createPhotoChange(capture: Capture, subject: PhotoSubject): RecordChange {
  const { id, takenAt, lat, lng } = capture;
  const defaults = { inspectionId: null, expenseId: null, missionEventId: null, damage: null };
  return { collection: 'photos', fields: { id, takenAt, lat, lng, ...defaults, ...subject } };
}

export function createPhotoDeletion(photo: Photo): RecordChange {
  return { collection: 'photos', fields: photo, isDeletion: true };
}
