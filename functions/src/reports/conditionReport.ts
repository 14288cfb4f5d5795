import { createHash } from 'node:crypto';
import {
  CHECKLIST_ANGLES,
  findAnglePhoto,
  findSignature,
  getDamageRecords,
  getInspectionPhotos,
  getLockedInspectionId,
  getMissionHistory,
  getOdometerKm,
  INSPECTION_KIND_LABELS,
  inspectionKindSchema,
  PHOTO_ANGLE_LABELS,
  PROBLEM_TYPE_LABELS,
  type InspectionKind,
  type Mission,
  type MissionRecords,
  type Photo,
} from '../../../domain';

/** Everything that the report prints. It has no access to the driver's pay. */
export type ConditionReport = ReturnType<typeof createConditionReport>;
export type ReportInspection = NonNullable<ReturnType<typeof getReportInspection>>;
export type ReportDamage = ConditionReport['damages'][number];

type ReportInspections = Record<InspectionKind, ReportInspection | null>;

/** A frame in a photo grid. It is empty if only the other inspection has that angle. */
export interface PhotoSlot {
  label: string;
  photo: Photo | undefined;
}

/** An inspection that is not locked can still change, so the report leaves it out. */
function getReportInspection(mission: Mission, records: MissionRecords, kind: InspectionKind) {
  const lockedId = getLockedInspectionId(mission, kind);
  const inspection = records.inspections.find(({ id }) => id === lockedId);
  if (!inspection) return null;

  const lockingAction = kind === 'departure' ? 'pick_up' : 'deliver';
  const lockingChange = mission.statusHistory.find(({ action }) => action === lockingAction);
  return {
    ...inspection,
    odometerKm: getOdometerKm(mission, records, kind),
    enteredOdometerKm: inspection.odometerKm,
    completedAt: lockingChange?.occurredAt ?? inspection.completedAt,
    inspectorName: lockingChange?.actorName ?? mission.driverName,
    photos: getInspectionPhotos(inspection, records.photos),
  };
}

/** Returns a departure slot and an arrival slot for each angle that was photographed. */
function getAngleSlots(inspections: ReportInspections): PhotoSlot[] {
  return CHECKLIST_ANGLES.flatMap((angle) => {
    const slots = inspectionKindSchema.options.map((kind) => ({
      label: `${PHOTO_ANGLE_LABELS[angle]} · ${INSPECTION_KIND_LABELS[kind]}`,
      photo: findAnglePhoto(inspections[kind]?.photos ?? [], angle),
    }));
    return slots.some(({ photo }) => photo) ? slots : [];
  });
}

function getDamages(inspections: ReportInspections) {
  return inspectionKindSchema.options
    .flatMap((kind) =>
      getDamageRecords(inspections[kind]?.photos ?? []).map((damage) => ({ ...damage, kind })),
    )
    .map(({ kind, photos, ...damage }, index) => {
      const number = index + 1;
      const label = `Damage ${number} · ${INSPECTION_KIND_LABELS[kind]}`;
      const slots = photos.map((photo): PhotoSlot => ({ label, photo }));
      return { ...damage, number, isNew: kind === 'arrival', slots };
    });
}

function getProblems({ events, photos }: MissionRecords) {
  return events
    .filter((event) => event.type === 'problem_reported')
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .map((event) => {
      const label = PROBLEM_TYPE_LABELS[event.problemType];
      const slots = photos
        .filter((photo) => photo.missionEventId === event.id && photo.ownerId === event.actorId)
        .sort((first, second) => first.takenAt - second.takenAt)
        .map((photo): PhotoSlot => ({ label, photo }));
      return { ...event, label, slots };
    });
}

export function createConditionReport(mission: Mission, records: MissionRecords, timeZone: string) {
  const { flags, updatedAt, ...printedFields } = mission;
  const inspections = {
    departure: getReportInspection(mission, records, 'departure'),
    arrival: getReportInspection(mission, records, 'arrival'),
  };
  return {
    mission: printedFields,
    timeZone,
    inspections,
    angleSlots: getAngleSlots(inspections),
    damages: getDamages(inspections),
    problems: getProblems(records),
    signatures: {
      driver: findSignature(mission, records.signatures, 'driver'),
      recipient: findSignature(mission, records.signatures, 'recipient'),
    },
    history: getMissionHistory(mission, records.events),
  };
}

/** Returns every photo in the report, with its label. */
export function listReportPhotos({ angleSlots, damages, problems }: ConditionReport) {
  const otherSlots = [...damages, ...problems].flatMap(({ slots }) => slots);
  return [...otherSlots, ...angleSlots].flatMap(({ label, photo }) =>
    photo ? { label, photo } : [],
  );
}

/** Returns a hash that changes whenever the report's content does. */
export function getReportFingerprint(report: ConditionReport): string {
  return createHash('sha256').update(JSON.stringify(report)).digest('hex');
}
