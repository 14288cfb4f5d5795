import {
  DAMAGE_ZONE_CENTERS,
  MINUTE_MS,
  type Inspection,
  type MissionStatus,
  type Photo,
  type StatusChange,
} from '@/domain';
import { buildInspection, buildMission, buildPhoto, buildRequiredPhotos } from './builders';

const STATUS_INTERVAL_MS = 20 * MINUTE_MS;
const DRIVER = { actorId: 'driver-1', actorName: 'Tomas Verbeke' };
const DISPATCHER = { actorId: 'dispatcher-1', actorName: 'Nadia Benali' };

const NORMAL_CHANGES = [
  { action: 'request', status: 'requested', actorId: 'client-1', actorName: 'Élise Marchand' },
  { action: 'assign', status: 'assigned', ...DISPATCHER },
  { action: 'accept', status: 'accepted', ...DRIVER },
  { action: 'pick_up', status: 'picked_up', ...DRIVER },
  { action: 'start', status: 'in_transit', ...DRIVER },
  { action: 'deliver', status: 'delivered', ...DRIVER },
  { action: 'complete', status: 'completed', ...DRIVER },
] as const;

/** Builds the history of a mission that went straight to `status`, and entered it at `enteredAt`. */
export function buildStatusHistory(status: MissionStatus, enteredAt = Date.now()): StatusChange[] {
  const lastIndex = NORMAL_CHANGES.findIndex((change) => change.status === status);
  return NORMAL_CHANGES.slice(0, lastIndex + 1).map((change, index) => {
    const occurredAt = enteredAt - (lastIndex - index) * STATUS_INTERVAL_MS;
    return {
      ...change,
      commandId: `command-${index}`,
      driverName: change.action === 'request' ? null : DRIVER.actorName,
      reason: null,
      occurredAt,
      recordedAt: occurredAt,
    };
  });
}

/** Builds the fields that every type of mission event has. */
export function buildEventFields(reason: string, occurredAt = Date.now()) {
  return {
    ...DISPATCHER,
    id: 'event-1',
    missionId: 'mission-1',
    reason,
    occurredAt,
    recordedAt: occurredAt,
  };
}

export function buildDamagePhoto(inspection: Inspection): Photo {
  return buildPhoto({
    id: `${inspection.id}_damage`,
    inspectionId: inspection.id,
    angle: 'damage',
    uploadState: 'uploaded',
    damage: {
      id: `${inspection.kind}-damage`,
      zone: 'left_rear_door',
      type: 'scratch',
      severity: 'minor',
      note: 'About 15 cm, paint only.',
      ...DAMAGE_ZONE_CENTERS.left_rear_door,
    },
  });
}

/** Builds an unsigned `delivered` mission with both inspections and their uploaded photos. */
export function buildDeliveredDocuments({
  departure = buildInspection({ kind: 'departure' }),
  arrival = buildInspection({ kind: 'arrival' }),
  extraPhotos = [] as Photo[],
} = {}) {
  const mission = buildMission({
    status: 'delivered',
    statusHistory: buildStatusHistory('delivered'),
    departureInspectionId: departure.id,
    arrivalInspectionId: arrival.id,
  });
  const inspections = [departure, arrival];
  const photos = inspections.flatMap((inspection) =>
    buildRequiredPhotos(inspection, { uploadState: 'uploaded' }),
  );
  return { missions: [mission], inspections, photos: [...photos, ...extraPhotos] };
}
