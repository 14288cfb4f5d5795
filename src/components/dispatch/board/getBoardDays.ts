import {
  hasStatus,
  STARTED_STATUSES,
  URGENT_PICKUP_MS,
  type Mission,
  type MissionStatus,
} from '@/domain';
import { toCalendarDate } from '@/src/formatting/dates';
import { addDays, getWorkDate } from '../planDay';

const WEEK_DAY_COUNT = 7;

export interface BoardDay {
  date: string;
  missions: Mission[];
}

/**
 * Groups the open `missions` into the next week's days and every later day that has one. An urgent
 * pickup after midnight is also listed today.
 */
export function getBoardDays(missions: readonly Mission[], now: number): BoardDay[] {
  const today = toCalendarDate(now);
  const missionsByDate = new Map<string, Mission[]>(
    Array.from({ length: WEEK_DAY_COUNT }, (_, offset) => [addDays(today, offset), []]),
  );
  for (const mission of missions) {
    const date = getWorkDate(mission, now);
    if (!missionsByDate.has(date)) missionsByDate.set(date, []);
    missionsByDate.get(date)?.push(mission);
    if (date !== today && mission.earliestPickup - now < URGENT_PICKUP_MS) {
      missionsByDate.get(today)?.push(mission);
    }
  }
  return Array.from(missionsByDate, ([date, dayMissions]) => ({
    date,
    missions: dayMissions,
  })).sort((first, second) => (first.date < second.date ? -1 : 1));
}

export type BoardItem = { id: string } & (
  { type: 'heading'; title: string; count: number } | { type: 'mission'; mission: Mission }
);

const SECTIONS: { title: string; statuses: readonly MissionStatus[] }[] = [
  { title: 'To assign', statuses: ['requested'] },
  { title: 'On the road', statuses: STARTED_STATUSES },
  { title: 'Scheduled', statuses: ['assigned', 'accepted'] },
];

/** Lists one day's `missions` under a heading for each stage. */
export function getBoardItems(missions: readonly Mission[]): BoardItem[] {
  return SECTIONS.flatMap(({ title, statuses }): BoardItem[] => {
    const rows = missions
      .filter((mission) => hasStatus(mission, statuses))
      .map((mission) => ({ type: 'mission', id: mission.id, mission }) as const);
    return rows.length > 0
      ? [{ type: 'heading', id: title, title, count: rows.length }, ...rows]
      : [];
  });
}
