import { createHash } from 'node:crypto';
import {
  CHECKLIST_ANGLES,
  findAnglePhoto,
  findSignature,
  formatCoordinates,
  getConditionStatement,
  getLockedInspectionId,
  getMissionHistory,
  getSignatureLabel,
  getSignedInspectionKind,
  INSPECTION_KIND_LABELS,
  inspectionKindSchema,
  omitPrivateRecords,
  PHOTO_ANGLE_LABELS,
  sortSignatures,
  toSignedStatement,
  type ConditionStatement,
  type InspectionKind,
  type Mission,
  type MissionRecords,
  type Photo,
  type ReportAudience,
} from '@/domain';
import { formatDateTime } from '../common/formatDateTime';
import {
  CLOCK_TOLERANCE_MS,
  getPhotoTime,
  getReportTime,
  getSignatureTime,
  getStopTimeZone,
  type ReportTime,
} from './reportTimes';

/** Everything that the report prints. It has no access to the driver's pay. */
export type ConditionReport = ReturnType<typeof createConditionReport>;

/** A frame in a photo grid. It is empty if only the other inspection has that angle. */
export interface PhotoSlot {
  label: string;
  photo?: Photo;
  time?: ReportTime;
  positionText?: string;
}

function getPhotoSlots(mission: Mission, statement: ConditionStatement, audience: ReportAudience) {
  function createSlot(name: string, kind: InspectionKind, photo: Photo | undefined): PhotoSlot {
    const label = `${name} · ${INSPECTION_KIND_LABELS[kind]}`;
    if (!photo) return { label };
    const { lat, lng } = photo;
    const position = lat === null || lng === null ? 'No position' : formatCoordinates({ lat, lng });
    const time = getPhotoTime(mission, statement, photo);
    return { label, photo, time, positionText: audience === 'member' ? position : undefined };
  }

  const angleSlots = CHECKLIST_ANGLES.flatMap((angle) => {
    const slots = inspectionKindSchema.options.map((kind) => {
      const photo = findAnglePhoto(statement[kind]?.photos ?? [], angle);
      return createSlot(PHOTO_ANGLE_LABELS[angle], kind, photo);
    });
    return slots.some(({ photo }) => photo) ? slots : [];
  });
  const closeUpSlots = statement.damages.flatMap(({ number, isNew, photos }) =>
    photos.map((photo) => createSlot(`Damage ${number}`, isNew ? 'arrival' : 'departure', photo)),
  );
  return { angleSlots, closeUpSlots };
}

/** `changedLines` are those that the signer saw and that the report no longer states. */
function listSignatures(mission: Mission, records: MissionRecords) {
  return sortSignatures(records.signatures).map((signature) => {
    const { role, signerName, strokesSvg, remarks, unsignedReason, statement } = signature;
    const currentStatement = getConditionStatement(mission, records, getSignedInspectionKind(role));
    const currentLines = toSignedStatement(mission, currentStatement, role).lines;
    return {
      role,
      signerName,
      strokesSvg,
      remarks,
      unsignedReason,
      label: getSignatureLabel(mission, signature),
      time: getSignatureTime(mission, signature),
      sentence: statement?.sentence ?? '',
      changedLines: statement?.lines.filter((line) => !currentLines.includes(line)) ?? [],
    };
  });
}

function listMissingRoles(mission: Mission, { signatures }: MissionRecords) {
  const hasReleaser = signatures.some(({ role }) => role === 'releaser');
  const deliveryRoles = (['driver', 'recipient'] as const).filter(
    (role) => mission.arrivalInspectionId && !findSignature(mission, signatures, role),
  );
  return mission.departureInspectionId && !hasReleaser
    ? (['releaser', ...deliveryRoles] as const)
    : deliveryRoles;
}

/** Entries are in the pickup's time zone until the driver reaches the drop-off. */
function listHistory(mission: Mission, { events }: MissionRecords, audience: ReportAudience) {
  const history = getMissionHistory(mission, events);
  const dropArrival = events.find((event) => event.type === 'arrived' && event.stopKind === 'drop');
  const dropIndex = history.findIndex(
    ({ id, kind }) => id === dropArrival?.id || kind === 'deliver',
  );

  return history.map(({ title, actorName, reason, occurredAt, recordedAt }, index) => {
    const kind = dropIndex !== -1 && index >= dropIndex ? 'arrival' : 'departure';
    const isDelayed = Math.abs(recordedAt - occurredAt) > CLOCK_TOLERANCE_MS;
    return {
      title,
      actorName,
      reason: audience === 'member' ? reason : null,
      time: getReportTime(mission, kind, occurredAt, recordedAt),
      receivedText: isDelayed ? formatDateTime(recordedAt, getStopTimeZone(mission, kind)) : null,
    };
  });
}

/** Clients get the report too, so no audience sees a problem's note or photos. */
export function createConditionReport(
  mission: Mission,
  allRecords: MissionRecords,
  audience: ReportAudience,
) {
  const { flags, updatedAt, ...printedFields } = mission;
  // An inspection that is not locked can still change, so the report leaves it out.
  const inspections = allRecords.inspections.filter(
    ({ id, kind }) => id === getLockedInspectionId(mission, kind),
  );
  const records = omitPrivateRecords({ ...allRecords, inspections });
  const statement = getConditionStatement(mission, records, 'arrival');

  function getInspectionTime(kind: InspectionKind): ReportTime | null {
    const inspection = statement[kind];
    if (!inspection?.completedAt) return null;
    return getReportTime(mission, kind, inspection.completedAt, inspection.lockedAt);
  }

  return {
    mission: printedFields,
    audience,
    statement,
    timeZone: getStopTimeZone(mission, statement.arrival ? 'arrival' : 'departure'),
    inspectionTimes: {
      departure: getInspectionTime('departure'),
      arrival: getInspectionTime('arrival'),
    },
    ...getPhotoSlots(mission, statement, audience),
    signatures: listSignatures(mission, records),
    missingRoles: listMissingRoles(mission, records),
    history: listHistory(mission, records, audience),
  };
}

/** Returns every photo in the report, with its label. */
export function listReportPhotos({ angleSlots, closeUpSlots }: ConditionReport) {
  return [...closeUpSlots, ...angleSlots].flatMap(({ label, photo }) =>
    photo ? { label, photo } : [],
  );
}

/** Returns a hash that changes whenever the report's content does. */
export function getReportFingerprint(report: ConditionReport): string {
  return createHash('sha256').update(JSON.stringify(report)).digest('hex');
}
