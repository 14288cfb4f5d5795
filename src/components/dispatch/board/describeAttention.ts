import {
  findOpenCustodyReport,
  formatCount,
  getFirstName,
  getLatestPickupTime,
  getOpenProblems,
  getRouteName,
  getVehicleName,
  PROBLEM_TYPE_LABELS,
} from '@/domain';
import { formatShortDateTime } from '@/src/formatting/dates';
import { ATTENTION_STYLES } from '../attentionStyles';
import { formatBoardDuration } from '../planDay';
import type { AttentionItem } from './useAttentionItems';

/** Returns the driver whom `item` is about. After a custody report, that is not the current one. */
export function getAttentionDriver({ mission, reason }: AttentionItem) {
  const report = reason === 'custody_reported' ? findOpenCustodyReport(mission) : undefined;
  const { driverName, driverPhone } = report ?? mission;
  return { driverName, driverPhone };
}

export function getAttentionTitle(item: AttentionItem, now: number): string {
  const { mission, reason } = item;
  const { label } = ATTENTION_STYLES[reason];
  const timeToPickupMs = mission.earliestPickup - now;
  switch (reason) {
    case 'problem_reported': {
      const types = getOpenProblems(mission).map(
        ({ problemType }) => PROBLEM_TYPE_LABELS[problemType],
      );
      return types.length > 0 ? `${label}: ${[...new Set(types)].join(', ').toLowerCase()}` : label;
    }
    case 'unacknowledged':
      return `${getFirstName(mission.driverName ?? '')} hasn’t seen a change`;
    case 'unassigned':
    case 'unaccepted':
      return `${label} · pickup ${timeToPickupMs > 0 ? `in ${formatBoardDuration(timeToPickupMs)}` : 'due'}`;
    case 'late':
      return `${label} by ${formatBoardDuration(now - mission.deadline)}`;
    case 'late_pickup':
      return `${formatBoardDuration(now - getLatestPickupTime(mission))} late for pickup`;
    case 'stale_position':
      return `No position since ${formatShortDateTime(item.staleTime ?? now, now)}`;
    case 'uploads_pending':
      return `Waiting for ${formatCount(item.pendingPhotos.length, 'photo')}`;
    default:
      return label;
  }
}

/** `Matteo · Ford Focus · Ghent to Bruges` */
export function getAttentionSubtitle(item: AttentionItem): string {
  const { mission } = item;
  const { driverName } = getAttentionDriver(item);
  const party = driverName === null ? mission.clientOrgName : getFirstName(driverName);
  const trip = `${getVehicleName(mission.vehicle)} · ${getRouteName(mission)}`;
  // The title of an `unacknowledged` item already names the driver.
  return item.reason === 'unacknowledged' ? trip : `${party} · ${trip}`;
}
