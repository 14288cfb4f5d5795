import { z } from 'zod';
import { errorCodeSchema, photoOwnerFieldsSchema } from '@/domain';

/** A photo file on this phone. Its `id` is that of the photo document. */
export const captureSchema = photoOwnerFieldsSchema
  .pick({ id: true, missionId: true, takenAt: true, lat: true, lng: true })
  .extend({
    state: z.enum(['raw', 'resized', 'uploaded', 'discarded']),
    /** The hash of the resized file. The server accepts only an upload that matches it. */
    sha256: z.string().nullable().default(null),
    /** True once the server has acknowledged the photo document, which the upload requires. */
    hasDocument: z.boolean(),
    /** Why resizing or uploading has stopped until the driver retries. */
    errorCode: errorCodeSchema.nullable(),
  });
export type Capture = z.infer<typeof captureSchema>;

export function getRawFileName(photoId: string): string {
  return `${photoId}.raw.jpg`;
}

export function getResizedFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getCurrentFileName({ id, state }: Capture): string | null {
  if (state === 'discarded') return null;
  return state === 'raw' ? getRawFileName(id) : getResizedFileName(id);
}
