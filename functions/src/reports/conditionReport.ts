import { createHash } from 'node:crypto';
import {
  CHECKLIST_ANGLES,
  findAnglePhoto,
  findSignature,
  getEventPhotos,
  getLockedInspectionId,
  getMissionHistory,
  getRecipientSignatures,
  getVehicleCondition,
  INSPECTION_KIND_LABELS,
  inspectionKindSchema,
  PHOTO_ANGLE_LABELS,
  PROBLEM_TYPE_LABELS,
  type InspectionKind,
  type Mission,
  type MissionRecords,
  type NumberedDamage,
  type Photo,
  type VehicleCondition,
} from '@/domain';

/** Everything that the report prints. It has no access to the driver's pay. */
export type ConditionReport = ReturnType<typeof createConditionReport>;

/** A frame in a photo grid. It is empty if only the other inspection has that angle. */
export interface PhotoSlot {
  label: string;
  photo: Photo | undefined;
}

/** Returns a departure slot and an arrival slot for each angle that was photographed. */
function getAngleSlots(inspections: Pick<VehicleCondition, InspectionKind>): PhotoSlot[] {
  return CHECKLIST_ANGLES.flatMap((angle) => {
    const slots = inspectionKindSchema.options.map((kind) => ({
      label: `${PHOTO_ANGLE_LABELS[angle]} · ${INSPECTION_KIND_LABELS[kind]}`,
      photo: findAnglePhoto(inspections[kind]?.photos ?? [], angle),
    }));
    return slots.some(({ photo }) => photo) ? slots : [];
  });
}

function getDamageSlots({ number, isNew, photos }: NumberedDamage): PhotoSlot[] {
  const label = `Damage ${number} · ${INSPECTION_KIND_LABELS[isNew ? 'arrival' : 'departure']}`;
  return photos.map((photo) => ({ label, photo }));
}

function getProblems({ events, photos }: MissionRecords) {
  return events
    .filter((event) => event.type === 'problem_reported')
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .map((event) => {
      const label = PROBLEM_TYPE_LABELS[event.problemType];
      const slots = getEventPhotos(event, photos).map((photo): PhotoSlot => ({ label, photo }));
      return { ...event, label, slots };
    });
}

export function createConditionReport(mission: Mission, records: MissionRecords, timeZone: string) {
  const { flags, updatedAt, ...printedFields } = mission;
  // An inspection that is not locked can still change, so the report leaves it out.
  const lockedInspections = records.inspections.filter(
    ({ id, kind }) => id === getLockedInspectionId(mission, kind),
  );
  const { damages, ...inspections } = getVehicleCondition(mission, {
    ...records,
    inspections: lockedInspections,
  });
  return {
    mission: printedFields,
    timeZone,
    inspections,
    angleSlots: getAngleSlots(inspections),
    damages: damages.map((damage) => ({ ...damage, slots: getDamageSlots(damage) })),
    problems: getProblems(records),
    signatures: {
      driver: findSignature(mission, records.signatures, 'driver'),
      recipient: findSignature(mission, records.signatures, 'recipient'),
    },
    // A client can sign remotely while the driver's phone, offline, holds another signature.
    otherSignatures: getRecipientSignatures(mission, records.signatures).slice(1),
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
