import { randomUUID } from 'node:crypto';
import { createNodeMediaStore } from '@/dev/emulators/createNodeMediaStore';
import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import { getPhotoKey, type Mission, type Photo } from '@/domain';
import type { SignedInUser } from './sendTransition';

export interface RecordContext {
  driver: SignedInUser;
  mission: Mission;
  /** When false, photos stay `pending`, as if their files were still on the phone. */
  shouldUploadPhotos?: boolean;
  /** The device time of the records. The default is the current time. */
  occurredAt?: number;
}

export type SamplePhoto = Partial<Photo> & Pick<Photo, 'angle'> & { sample: SamplePhotoName };

export function getOwnerFields({ driver, mission }: RecordContext) {
  return { missionId: mission.id, ownerId: driver.id, revision: 1 };
}

/** Writes the photo documents as the driver, then uploads a sample file for each. */
export async function recordPhotos(context: RecordContext, samples: readonly SamplePhoto[]) {
  const { driver, shouldUploadPhotos = true, occurredAt = Date.now() } = context;
  const photos = samples.map((sample) => ({
    ...getOwnerFields(context),
    id: randomUUID(),
    inspectionId: null,
    expenseId: null,
    missionEventId: null,
    takenAt: occurredAt,
    lat: null,
    lng: null,
    damage: null,
    ...sample,
  }));
  await driver.database.writeDocuments(
    photos.map(({ sample, ...fields }) => ({ collection: 'photos', id: fields.id, fields })),
  );
  if (!shouldUploadPhotos) return;

  const mediaStore = createNodeMediaStore(driver.auth.getIdToken);
  for (const photo of photos) {
    await mediaStore.put(getPhotoKey(photo), getSamplePhotoFile(photo.sample));
  }
}
