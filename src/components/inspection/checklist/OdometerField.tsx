import { useState } from 'react';
import {
  distanceUnitSchema,
  formatDistance,
  fromKm,
  getErrorMessage,
  parseOdometerKm,
  type DistanceUnit,
  type ErrorCode,
} from '@/domain';
import {
  Button,
  InlineLabelField,
  Notice,
  SegmentedControl,
  Text,
  usePhoneCall,
} from '@/src/components/ui';
import { useDraft } from '@/src/hooks/driver/useDraft';
import type { InspectionReadings } from '@/src/sync/actions/inspectionActions';
import type { Checklist } from './getChecklist';

const MAX_TEXT_LENGTH = 20;
const UNIT_OPTIONS = distanceUnitSchema.options.map((unit) => ({ value: unit, label: unit }));

/** The departure inspection is locked, so only a dispatcher can correct its reading. */
function DepartureReadingNotice({ dispatchPhone }: { dispatchPhone: string | null }) {
  const callPhone = usePhoneCall();
  return (
    <Notice
      color="warning"
      icon="help-circle"
      title="Was the departure reading mistyped?"
      message="Ask dispatch to correct it. You can continue as soon as they have."
    >
      {dispatchPhone !== null && (
        <Button
          label="Call dispatch"
          icon="call"
          variant="secondary"
          size="small"
          onPress={() => callPhone(dispatchPhone)}
        />
      )}
    </Notice>
  );
}

function findOdometerError(text: string, checklist: Checklist): ErrorCode | null {
  const reading = parseOdometerKm(text, checklist.statement.odometerUnit);
  if (!reading.isValid) return reading.code;
  return checklist.odometerCheck === 'below_departure' ? 'odometer_below_departure' : null;
}

interface OdometerFieldProps {
  checklist: Checklist;
  shouldShowErrors: boolean;
  onChange: (readings: Partial<InspectionReadings>) => void;
}

/** The draft holds the text as typed. The inspection holds the number, or `null` if it is invalid. */
export function OdometerField({ checklist, shouldShowErrors, onChange }: OdometerFieldProps) {
  const { mission, kind, odometerKm, departureKm, statement } = checklist;
  const unit = statement.odometerUnit;
  const draft = useDraft(
    { missionId: mission.id, name: `odometer/${kind}` },
    { text: odometerKm === null ? '' : fromKm(odometerKm, unit).toString() },
  );
  const [isTouched, setIsTouched] = useState(false);
  const { text } = draft.values;
  const isErrorVisible = shouldShowErrors || (isTouched && text !== '');
  const errorCode = isErrorVisible ? findOdometerError(text, checklist) : null;
  const hint = departureKm === null ? '' : `At departure: ${formatDistance(departureKm, unit)}`;

  function saveReading(newText: string, odometerUnit: DistanceUnit) {
    const reading = parseOdometerKm(newText, odometerUnit);
    draft.setValues({ text: newText });
    onChange({ odometerKm: reading.isValid ? reading.value : null, odometerUnit });
  }

  const unitControl =
    kind === 'departure' ? (
      <SegmentedControl
        label="Odometer unit"
        isCompact
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(newUnit) => saveReading(text, newUnit)}
      />
    ) : (
      <Text color="textMuted">{unit}</Text>
    );

  return (
    <>
      <InlineLabelField
        label="Odometer"
        placeholder="Enter the reading"
        icon="speedometer-outline"
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={(newText) => saveReading(newText, unit)}
        onBlur={() => setIsTouched(true)}
        trailing={unitControl}
        hint={hint}
        error={errorCode ? `${getErrorMessage(errorCode)}\n${hint}`.trim() : undefined}
      />
      {errorCode === 'odometer_below_departure' && (
        <DepartureReadingNotice dispatchPhone={mission.dispatchPhone} />
      )}
    </>
  );
}
