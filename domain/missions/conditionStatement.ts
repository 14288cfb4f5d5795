import { formatCount } from '../common';
import { DAMAGE_ZONE_LABELS, describeDamage, getDamageNoun } from '../inspections/damage';
import type { InspectionKind } from '../inspections/inspection';
import type { Photo } from '../inspections/photo';
import { getSignedInspectionKind } from '../inspections/signature';
import {
  getConditionReadings,
  type ConditionFinding,
  type ConditionReading,
} from './conditionReadings';
import type { Mission } from './mission';
import type { MissionRecords } from './missionRecords';
import {
  getVehicleCondition,
  type InspectionDetails,
  type NumberedDamage,
  type VehicleCondition,
} from './vehicleCondition';

export interface ConditionNote {
  /** `Note at arrival`, or `Remarks` for a signer's. */
  label: string;
  authorName: string;
  text: string;
}

/**
 * Everything that was recorded about a vehicle up to the inspection of `kind`. The driver's
 * confirmation, the signing screens, the mission's detail, the emails and the report all show it.
 */
export interface ConditionStatement extends VehicleCondition {
  kind: InspectionKind;
  readings: ConditionReading[];
  notes: ConditionNote[];
  /** What signers wrote beside their signatures. */
  remarks: ConditionNote[];
  photos: Photo[];
  /** Losses first. It is empty only if nothing was lost, damaged, noted or remarked. */
  findings: ConditionFinding[];
  /** The readings, damage, notes and photo counts as text, which a signature stores. */
  lines: { label: string; value: string }[];
}

/** At departure all damage is reported, and at arrival only what is new. */
function findDamageFinding(
  kind: InspectionKind,
  damages: readonly NumberedDamage[],
): ConditionFinding | null {
  const reportedDamages = damages.filter(({ isNew }) => isNew === (kind === 'arrival'));
  const [firstDamage] = reportedDamages;
  if (!firstDamage) return null;

  const [severity, adjective] =
    kind === 'arrival' ? (['loss', 'new'] as const) : (['remark', 'existing'] as const);
  if (reportedDamages.length > 1) {
    const text = formatCount(reportedDamages.length, `${adjective} damage`);
    return { severity, text, clause: text };
  }
  const text = `1 ${adjective} ${getDamageNoun(firstDamage)}`;
  const zoneName = DAMAGE_ZONE_LABELS[firstDamage.zone].toLowerCase();
  return { severity, text, clause: `${text} on the ${zoneName}` };
}

function listTextFindings(
  notes: readonly ConditionNote[],
  remarks: readonly ConditionNote[],
  photos: readonly Photo[],
): ConditionFinding[] {
  const failedCount = photos.filter(({ uploadState }) => uploadState === 'failed').length;
  const noteText = `${formatCount(notes.length, 'note')} from the driver`;
  const findings: ConditionFinding[] = remarks.map(({ authorName }) => ({
    severity: 'remark',
    text: `Remarks from ${authorName}`,
  }));
  if (notes.length > 0) findings.unshift({ severity: 'remark', text: noteText, clause: noteText });
  if (failedCount > 0) {
    findings.push({ severity: 'remark', text: `${formatCount(failedCount, 'photo')} missing` });
  }
  return findings;
}

function toReadingLine(reading: ConditionReading, kind: InspectionKind) {
  const departureText = reading.departureText ?? 'Not recorded';
  if (kind === 'departure') return { label: reading.label, value: departureText };
  const values = `${departureText} at departure, ${reading.arrivalText?.toLowerCase() ?? 'not recorded'} at arrival`;
  const change = reading.changeText ? ` (${reading.changeText.toLowerCase()})` : '';
  return { label: reading.label, value: values + change };
}

function toDamageLine(damage: NumberedDamage) {
  const description = `${describeDamage(damage)}, ${DAMAGE_ZONE_LABELS[damage.zone].toLowerCase()}`;
  return {
    label: `Damage ${damage.number}, ${damage.isNew ? 'new at arrival' : 'at departure'}`,
    value: damage.note ? `${description}. ${damage.note}` : description,
  };
}

function toPhotoLine(inspections: readonly InspectionDetails[]) {
  const counts = inspections.map(({ kind, photos }) => `${photos.length} at ${kind}`);
  return { label: 'Photos', value: counts.join(', ') || 'None' };
}

export function getConditionStatement(
  mission: Mission,
  records: MissionRecords,
  kind: InspectionKind,
): ConditionStatement {
  const fullCondition = getVehicleCondition(mission, records);
  const existingDamages = fullCondition.damages.filter(({ isNew }) => !isNew);
  const condition =
    kind === 'arrival'
      ? fullCondition
      : { ...fullCondition, arrival: null, damages: existingDamages };
  const inspections = [condition.departure, condition.arrival].filter((item) => item !== null);

  const readings = getConditionReadings(condition, mission.vehicle, condition.odometerUnit);
  const photos = inspections.flatMap((inspection) => inspection.photos);
  const notes = inspections
    .map((inspection) => ({
      label: `Note at ${inspection.kind}`,
      authorName: inspection.inspectorName ?? 'Driver',
      text: inspection.notes.trim(),
    }))
    .filter(({ text }) => text !== '');
  const remarks = records.signatures
    .filter(({ role }) => kind === 'arrival' || getSignedInspectionKind(role) === kind)
    .sort((first, second) => first.signedAt - second.signedAt)
    .map(({ signerName, remarks: text }) => ({ label: 'Remarks', authorName: signerName, text }))
    .filter(({ text }) => text !== '');

  const findings = [
    findDamageFinding(kind, condition.damages),
    ...readings.map(({ finding }) => finding),
    ...listTextFindings(notes, remarks, photos),
  ]
    .filter((finding) => finding !== null)
    .sort(
      (first, second) => Number(second.severity === 'loss') - Number(first.severity === 'loss'),
    );
  const lines = [
    ...readings.map((reading) => toReadingLine(reading, kind)),
    ...condition.damages.map(toDamageLine),
    ...notes.map(({ label, text }) => ({ label, value: text })),
    toPhotoLine(inspections),
  ];
  return { ...condition, kind, readings, notes, remarks, photos, findings, lines };
}

/** Returns the gravest severity among the findings, or `null` if there are none. */
export function getStatementSeverity({ findings }: ConditionStatement) {
  return findings[0]?.severity ?? null;
}
