import { getInspectionStop } from '../inspections/inspection';
import type { SignatureRole, SignedStatement } from '../inspections/signature';
import { getTimeZone } from '../places/timeZone';
import { getPlateLabel, getVehicleName } from '../vehicles/vehicle';
import { STATEMENT_LOCALE, type ConditionFinding } from './conditionReadings';
import type { ConditionStatement } from './conditionStatement';
import type { Mission } from './mission';

export interface SentencePart {
  text: string;
  emphasis?: 'fact' | ConditionFinding['severity'];
}

const OPENINGS: Record<SignatureRole, string> = {
  releaser: 'I handed over the ',
  driver: 'I delivered the ',
  recipient: 'I received the ',
};

/** `in Antwerp on 12 January 2027 at 11:45`, in the stop's time zone. */
function describeHandover(mission: Mission, statement: ConditionStatement): string {
  const stop = getInspectionStop(mission, statement.kind);
  const completedAt = statement[statement.kind]?.completedAt;
  if (!completedAt) return `in ${stop.locality}`;

  const formatInstant = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(STATEMENT_LOCALE, { ...options, timeZone: getTimeZone(stop) }).format(
      completedAt,
    );
  const date = formatInstant({ day: 'numeric', month: 'long', year: 'numeric' });
  const time = formatInstant({ hour: '2-digit', minute: '2-digit' });
  return `in ${stop.locality} on ${date} at ${time}`;
}

function listClauses({ kind, readings, findings }: ConditionStatement): SentencePart[] {
  const facts = readings.flatMap((reading): SentencePart[] => {
    const text = reading[`${kind}Text`];
    if (text === null || reading.finding) return [];
    if (reading.item === 'energy') {
      return [{ text: `${text} ${reading.label.toLowerCase()}`, emphasis: 'fact' }];
    }
    return reading.item === 'odometer' || reading.item === 'keys'
      ? [{ text, emphasis: 'fact' }]
      : [];
  });
  const findingClauses = findings.flatMap(({ clause, severity }) =>
    clause ? [{ text: clause, emphasis: severity }] : [],
  );
  return [...facts, ...findingClauses];
}

/** Joins `clauses` as `, with A, B and C`. */
function joinClauses(clauses: readonly SentencePart[]): SentencePart[] {
  return clauses.flatMap((clause, index) => {
    if (index === 0) return [{ text: ', with ' }, clause];
    return [{ text: index === clauses.length - 1 ? ' and ' : ', ' }, clause];
  });
}

/** Returns the sentence that a signer of `role` signs, in parts that a screen can emphasize. */
export function getSigningSentence(
  mission: Mission,
  statement: ConditionStatement,
  role: SignatureRole,
): SentencePart[] {
  const { vehicle } = mission;
  return [
    { text: OPENINGS[role] },
    { text: `${getVehicleName(vehicle)}, ${getPlateLabel(vehicle)}`, emphasis: 'fact' },
    { text: `, ${describeHandover(mission, statement)}` },
    ...joinClauses(listClauses(statement)),
    { text: ', in the condition that I reviewed.' },
  ];
}

/** Returns the text that a signature of `role` stores. */
export function toSignedStatement(
  mission: Mission,
  statement: ConditionStatement,
  role: SignatureRole,
): SignedStatement {
  const parts = getSigningSentence(mission, statement, role);
  return {
    sentence: parts.map(({ text }) => text).join(''),
    lines: statement.lines.map(({ label, value }) => `${label}: ${value}`),
  };
}
