import { describeRequestChanges, type Mission, type RequestChange } from '@/domain';
import { formatShortDateTime } from './dates';

/** Returns the old and new text of `changes`, with each time in the time zone of its stop. */
export function describeChanges(mission: Mission, changes: readonly RequestChange[]) {
  return describeRequestChanges(changes, (timestamp, stopKind) =>
    formatShortDateTime(timestamp, Date.now(), mission[stopKind]),
  );
}
