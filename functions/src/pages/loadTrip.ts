import {
  estimateArrival,
  estimateDrivingMs,
  estimateRoadKm,
  findNearestTown,
  getPositionTime,
  getStatusTime,
  getTripProgress,
  isStatusContradicted,
  type ArrivalEstimate,
  type Mission,
} from '@/domain';
import { getCollection, listDocuments } from '../common/firestore';
import { loadPlaceList } from '../places/loadPlaceList';

/** The trip is sampled at a third and at two thirds of its estimated duration. */
export const WAYPOINT_COUNT = 2;

interface Waypoint {
  townName: string;
  passedAt: number;
}

/** What the public page may know about a vehicle on the road. It holds no coordinates. */
export interface Trip {
  estimate: ArrivalEstimate | null;
  /** In order. `null` stands for a sample that is still ahead or that has no town of its own. */
  waypoints: (Waypoint | null)[];
  nearestTownName: string | null;
  completedFraction: number;
  remainingKm: number;
  totalKm: number;
  updatedAt: number;
}

async function findWaypoint(missionId: string, sampleTime: number): Promise<Waypoint | null> {
  const [point] = await listDocuments(
    getCollection('trackPoints')
      .where('missionId', '==', missionId)
      .where('recordedAt', '>=', sampleTime)
      .orderBy('recordedAt')
      .limit(1),
  );
  const town = point && findNearestTown(await loadPlaceList(), point);
  return town ? { townName: town.name, passedAt: point.recordedAt } : null;
}

/** Reads one point for each waypoint, so that a page costs the same on any length of trip. */
async function listWaypoints(mission: Mission, startedAt: number): Promise<Trip['waypoints']> {
  const { id, pickup, drop } = mission;
  const intervalMs = estimateDrivingMs(estimateRoadKm(pickup, drop)) / (WAYPOINT_COUNT + 1);
  const waypoints = await Promise.all(
    Array.from({ length: WAYPOINT_COUNT }, (_, index) =>
      findWaypoint(id, startedAt + (index + 1) * intervalMs),
    ),
  );
  return waypoints.map((waypoint, index) => {
    const shownNames = [pickup.locality, drop.locality, waypoints[index - 1]?.townName];
    return waypoint && !shownNames.includes(waypoint.townName) ? waypoint : null;
  });
}

/** Resolves to `null` unless the mission is known to be in transit, and has a position. */
export async function loadTrip(mission: Mission, now: number): Promise<Trip | null> {
  if (mission.status !== 'in_transit' || isStatusContradicted(mission)) return null;
  const tracks = await listDocuments(
    getCollection('missionProgress').where('missionId', '==', mission.id),
  );
  const progress = getTripProgress(mission, tracks);
  if (!progress) return null;

  const { position, completedFraction, drivenMeters, remainingMeters } = progress;
  return {
    estimate: estimateArrival(mission, tracks, now),
    waypoints: await listWaypoints(mission, getStatusTime(mission, 'in_transit') ?? now),
    nearestTownName: findNearestTown(await loadPlaceList(), position)?.name ?? null,
    completedFraction,
    remainingKm: remainingMeters / 1000,
    totalKm: (drivenMeters + remainingMeters) / 1000,
    updatedAt: Math.max(...tracks.map((track) => getPositionTime(track) ?? 0)),
  };
}
