import dayjs from 'dayjs';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { missionRequestSchema, type Mission, type MissionRequest } from '@/domain';
import { EMPTY_STOP } from './place/placeDraft';

const DEFAULT_PICKUP_HOUR = 9;
const DEFAULT_DEADLINE_HOUR = 17;
const WEEKEND_DAYS = [0, 6];

/** Nested as in the callables' input, so that a server error's `field` is a form path. */
export const requestFormSchema = z.object({
  request: missionRequestSchema.refine(({ deadline }) => deadline > Date.now(), {
    path: ['deadline'],
    message: 'This deadline has already passed. Choose a later one.',
  }),
});
export type RequestFormValues = z.input<typeof requestFormSchema>;

/** Returns the office hours of the first weekday after `now`, in the device's time zone. */
function getDefaultTimes(now: number) {
  let day = dayjs(now).startOf('day').add(1, 'day');
  while (WEEKEND_DAYS.includes(day.day())) day = day.add(1, 'day');
  return {
    earliestPickup: day.hour(DEFAULT_PICKUP_HOUR).valueOf(),
    deadline: day.hour(DEFAULT_DEADLINE_HOUR).valueOf(),
  };
}

export function createBlankRequest(vehicleId = '', now = Date.now()): MissionRequest {
  return {
    vehicleId,
    pickup: EMPTY_STOP,
    drop: EMPTY_STOP,
    ...getDefaultTimes(now),
    clientReference: null,
    notes: '',
  };
}

/** The times and the client's reference belong to the earlier order, so they are not copied. */
export function createRepeatRequest({ vehicleId, pickup, drop, notes }: Mission): MissionRequest {
  return { ...createBlankRequest(vehicleId), pickup, drop, notes };
}

export function getCurrentRequest(mission: Mission): MissionRequest {
  const { earliestPickup, deadline, clientReference } = mission;
  return { ...createRepeatRequest(mission), earliestPickup, deadline, clientReference };
}

export type RequestControl = Control<RequestFormValues, unknown, { request: MissionRequest }>;
