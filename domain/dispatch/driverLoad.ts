import type { Mission } from '../missions/mission';
import { hasStatus } from '../missions/missionStatus';
import type { Membership } from '../organizations/membership';

export interface DriverLoad {
  driver: Membership;
  /** The driver's other undelivered missions. */
  missions: Mission[];
  /** Those of `missions` that overlap the one to assign. */
  overlaps: Mission[];
  hasDeclined: boolean;
}

function getUndeliveredMissions(driver: Membership, openMissions: readonly Mission[]): Mission[] {
  return openMissions.filter(
    ({ driverId, status }) => driverId === driver.userId && status !== 'delivered',
  );
}

/** A mission occupies its driver from an early start, and for as long as it is overdue. */
function isOccupying(mission: Mission, start: number, end: number, now: number): boolean {
  const isStarted = hasStatus(mission, ['picked_up', 'in_transit']);
  const missionStart = isStarted ? Math.min(mission.earliestPickup, now) : mission.earliestPickup;
  return missionStart <= end && start <= Math.max(mission.deadline, now);
}

export function getFreeDrivers(
  drivers: readonly Membership[],
  openMissions: readonly Mission[],
  now: number,
): Membership[] {
  return drivers.filter(
    (driver) =>
      !getUndeliveredMissions(driver, openMissions).some((mission) =>
        isOccupying(mission, now, now, now),
      ),
  );
}

/** Returns the load of each driver who can take over `target`, the best candidate first. */
export function rankDrivers(
  target: Mission,
  {
    drivers,
    openMissions,
    now,
  }: { drivers: readonly Membership[]; openMissions: readonly Mission[]; now: number },
): DriverLoad[] {
  const declines = target.statusHistory.filter(({ action }) => action === 'decline');
  return drivers
    .filter((driver) => driver.userId !== target.driverId)
    .map((driver) => {
      const missions = getUndeliveredMissions(driver, openMissions);
      const overlaps = missions.filter((mission) =>
        isOccupying(mission, target.earliestPickup, target.deadline, now),
      );
      const hasDeclined = declines.some(({ actorId }) => actorId === driver.userId);
      return { driver, missions, overlaps, hasDeclined };
    })
    .sort(
      (first, second) =>
        Number(first.hasDeclined) - Number(second.hasDeclined) ||
        first.overlaps.length - second.overlaps.length ||
        first.missions.length - second.missions.length,
    );
}
