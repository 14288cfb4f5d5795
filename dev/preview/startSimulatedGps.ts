import { computeDestinationPoint, getGreatCircleBearing } from 'geolib';
import { getDistanceMeters, SECOND_MS, type Coordinates } from '@/domain';
import type { RootState } from '@/src/createStore';
import type { Unsubscribe } from '@/src/services/deviceServices';
import type { CoreServices } from '@/src/services/Services';
import {
  selectDriverMissions,
  type DriverMissionSummary,
} from '@/src/sync/missions/driverMissionSelectors';
import { selectViewedMissionIds } from '@/src/sync/missions/viewedMissionsSlice';
import { createTrackStorage } from '@/src/sync/track/createTrackStorage';
import { devSettings } from './devSettings';
import { simulatedFix } from './services/createFakeLocation';

// Far faster than a car, so that the marker visibly moves, but within what `isReachable` accepts.
const METERS_PER_FIX = 250;
const REPORTED_SPEED_KMH = 110;
const BEND_DEGREES = 25;
const BEND_LENGTH_METERS = 5000;
const APPROACH = { distanceMeters: 3000, bearing: 235 };

function movePoint(from: Coordinates, distanceMeters: number, bearing: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(from, distanceMeters, bearing);
  return { lat: latitude, lng: longitude };
}

function driveTowards(from: Coordinates, to: Coordinates): Coordinates {
  const remainingMeters = getDistanceMeters(from, to);
  if (remainingMeters <= METERS_PER_FIX) return to;
  const bend = BEND_DEGREES * Math.sin(remainingMeters / BEND_LENGTH_METERS);
  return movePoint(from, METERS_PER_FIX, getGreatCircleBearing(from, to) + bend);
}

function getUntrackedPosition({ mission, currentStep }: DriverMissionSummary): Coordinates {
  if (mission.status === 'delivered') return mission.drop;
  const isAtPickup = currentStep > 1;
  return isAtPickup
    ? mission.pickup
    : movePoint(mission.pickup, APPROACH.distanceMeters, APPROACH.bearing);
}

/** Reports a fix each second: on the tracked mission's route, or else where the open one is. */
export function startSimulatedGps(getState: () => RootState, services: CoreServices): Unsubscribe {
  function reportFix({ lat, lng }: Coordinates, speedKmh: number): void {
    simulatedFix.setValue({ lat, lng, speedKmh, accuracyMeters: 5, recordedAt: Date.now() });
  }

  async function reportNextFix(): Promise<void> {
    const { target } = getState().tracking;
    const missionId = target?.missionId ?? selectViewedMissionIds(getState()).at(-1);
    const summary = selectDriverMissions(getState()).find(
      ({ mission }) => mission.id === missionId,
    );
    if (!summary) return simulatedFix.setValue(null);
    if (!target) return reportFix(getUntrackedPosition(summary), 0);

    const track = await createTrackStorage(services, target).readTrack();
    const position = track?.lastPoint ?? summary.mission.pickup;
    if (!devSettings.getValue().isDriving) return reportFix(position, 0);
    reportFix(driveTowards(position, summary.mission.drop), REPORTED_SPEED_KMH);
  }

  const timer = setInterval(() => void reportNextFix(), SECOND_MS);
  return () => clearInterval(timer);
}
