import { useState } from 'react';
import { getErrorMessage, parseOdometerKm, type ErrorCode } from '@/domain';
import { InlineLabelField, Text } from '@/src/components/ui';
import { formatKilometers } from '@/src/formatting/formatKilometers';
import { useDraft } from '@/src/hooks/driver/useDraft';
import type { Checklist } from './getChecklist';

const MAX_TEXT_LENGTH = 20;

interface OdometerFieldProps {
  checklist: Checklist;
  shouldShowErrors: boolean;
  /** Receives `null` while the text is not a valid reading. */
  onChange: (odometerKm: number | null) => void;
}

function findOdometerError(text: string, { odometerCheck }: Checklist): ErrorCode | null {
  const reading = parseOdometerKm(text);
  if (!reading.isValid) return reading.code;
  return odometerCheck === 'below_departure' ? 'odometer_below_departure' : null;
}

/** The draft holds the text as typed, and the inspection holds the number. */
export function OdometerField({ checklist, shouldShowErrors, onChange }: OdometerFieldProps) {
  const { mission, kind, odometerKm, departureKm } = checklist;
  const draft = useDraft(
    { missionId: mission.id, name: `odometer/${kind}` },
    { text: odometerKm?.toString() ?? '' },
  );
  const [isTouched, setIsTouched] = useState(false);
  const { text } = draft.values;
  const isErrorVisible = shouldShowErrors || (isTouched && text !== '');
  const errorCode = isErrorVisible ? findOdometerError(text, checklist) : null;
  const hint = departureKm === null ? '' : `At departure: ${formatKilometers(departureKm)}`;

  function changeText(newText: string) {
    const reading = parseOdometerKm(newText);
    draft.setValues({ text: newText });
    onChange(reading.isValid ? reading.value : null);
  }

  return (
    <InlineLabelField
      label="Odometer"
      placeholder="Enter the reading"
      icon="speedometer-outline"
      inputMode="numeric"
      enterKeyHint="done"
      maxLength={MAX_TEXT_LENGTH}
      value={text}
      onChangeText={changeText}
      onBlur={() => setIsTouched(true)}
      trailing={<Text color="textMuted">km</Text>}
      hint={hint}
      error={errorCode ? `${getErrorMessage(errorCode)}\n${hint}`.trim() : undefined}
    />
  );
}
