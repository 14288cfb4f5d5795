import { photoOwnerFieldsSchema } from '../inspections/photo';
import { PUBLIC_EVENT_TYPES, type MissionEvent } from './missionEvent';
import type { MissionRecords } from './missionRecords';

/** `firestore.rules` hides the photos of a problem report from clients. */
export const PUBLIC_PHOTO_ANGLES = photoOwnerFieldsSchema.shape.angle.exclude(['problem']).options;

function omitPrivateText(event: MissionEvent): MissionEvent[] {
  if (PUBLIC_EVENT_TYPES.includes(event.type)) return [event];
  return event.type === 'problem_reported' ? [{ ...event, reason: '' }] : [];
}

/** Returns what a client may see of `records`: a problem keeps only its type, actor and time. */
export function omitPrivateRecords(records: MissionRecords): MissionRecords {
  return {
    ...records,
    events: records.events.flatMap(omitPrivateText),
    photos: records.photos.filter((photo) => photo.angle !== 'problem'),
  };
}
