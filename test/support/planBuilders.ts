import dayjs from 'dayjs';
import {
  buildDriverDays,
  DAY_MS,
  EMPTY_DRIVER_DETAILS,
  getMembershipId,
  HOUR_MS,
  type Coordinates,
  type DriverDetails,
  type DriverProfile,
  type Mission,
  type PlanDay,
} from '@/domain';
import { buildMembership, buildMission, buildStop } from './builders';

const START_AT = Date.UTC(2027, 0, 12);

/** A Tuesday. */
export const PLAN_DAY: PlanDay = {
  date: '2027-01-12',
  startAt: START_AT,
  endAt: START_AT + DAY_MS,
};

export const TOWNS = {
  lille: { name: 'Lille', lat: 50.63, lng: 3.06 },
  kortrijk: { name: 'Kortrijk', lat: 50.83, lng: 3.26 },
  ghent: { name: 'Ghent', lat: 51.05, lng: 3.72 },
  antwerp: { name: 'Antwerp', lat: 51.22, lng: 4.4 },
  liege: { name: 'Liège', lat: 50.63, lng: 5.57 },
  marseille: { name: 'Marseille', lat: 43.3, lng: 5.37 },
};

type Town = Coordinates & { name: string };

export function getPlanTime(hour: number): number {
  return Math.round(START_AT + hour * HOUR_MS);
}

/** For tests on the real clock: a window in local hours that is never in the past. */
export function getTomorrowWindow(startHour: number, endHour: number) {
  const getTime = (hour: number) => dayjs().add(1, 'day').hour(hour).startOf('hour').valueOf();
  return { earliestPickup: getTime(startHour), deadline: getTime(endHour) };
}

export function buildDriverProfile(overrides: Partial<DriverProfile> = {}): DriverProfile {
  const { driverId = 'driver-1', logisticsOrgId = 'logistics-org' } = overrides;
  return {
    ...EMPTY_DRIVER_DETAILS,
    id: getMembershipId(logisticsOrgId, driverId),
    logisticsOrgId,
    driverId,
    revision: 1,
    lastEdit: null,
    ...overrides,
  };
}

export function buildTownStop({ name, lat, lng }: Town) {
  return buildStop({ address: name, locality: name, lat, lng });
}

/** Builds a request whose window is given in hours of `PLAN_DAY`. */
export function buildPlanMission(
  [from, to]: [Town, Town],
  [startHour, endHour]: [number, number],
  overrides: Partial<Mission> = {},
): Mission {
  return buildMission({
    id: `${from.name}-${to.name}-${startHour}`,
    status: 'requested',
    pickup: buildTownStop(from),
    drop: buildTownStop(to),
    earliestPickup: getPlanTime(startHour),
    deadline: getPlanTime(endHour),
    ...overrides,
  });
}

/** Builds `PLAN_DAY` for the drivers in `detailsByDriverId`. */
export function buildPlanDrivers(
  detailsByDriverId: Record<string, Partial<DriverDetails>>,
  missions: Mission[] = [],
  now = getPlanTime(5),
) {
  const entries = Object.entries(detailsByDriverId);
  const drivers = entries.map(([userId]) => buildMembership({ userId }));
  const profiles = entries.map(([driverId, details]) =>
    buildDriverProfile({ driverId, ...details }),
  );
  return buildDriverDays({ drivers, profiles, missions, now }, PLAN_DAY);
}
