import { useController } from 'react-hook-form';
import { z } from 'zod';
import {
  createParsedTextSchema,
  formatDistance,
  getOdometerKm,
  getOdometerUnit,
  INSPECTION_KIND_LABELS,
  inspectionKindSchema,
  parseOdometerKm,
  reasonSchema,
  type DistanceUnit,
} from '@/domain';
import {
  FormSheet,
  FormTextField,
  SegmentedControl,
  Text,
  toOptions,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useEventAttempts } from '@/src/hooks/useEventAttempts';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';

function createCorrectionSchema(unit: DistanceUnit) {
  return z.object({
    inspectionKind: inspectionKindSchema,
    odometerKm: createParsedTextSchema((text) => parseOdometerKm(text, unit)),
    reason: reasonSchema,
  });
}

export function CorrectOdometerSheet({
  mission,
  records,
  onClose,
}: MissionDetail & { onClose: () => void }) {
  const { showSuccess } = useOverlays();
  const correctOdometer = useCallable('correctOdometer');
  const createAttempt = useEventAttempts();
  const unit = getOdometerUnit(mission, records.inspections);
  const form = useAppForm({
    schema: createCorrectionSchema(unit),
    defaultValues: { inspectionKind: 'departure', odometerKm: '', reason: '' },
    onSubmit: async (correction) => {
      await correctOdometer({ ...correction, missionId: mission.id, ...createAttempt() });
      onClose();
      showSuccess('Odometer corrected');
    },
  });
  const { value: kind, onChange } = useController({
    control: form.control,
    name: 'inspectionKind',
  }).field;
  const recordedKm = getOdometerKm(mission, records, kind) ?? 0;

  return (
    <FormSheet
      form={form}
      title="Correct odometer"
      subtitle="The report shows both readings"
      submitLabel="Save correction"
      onClose={onClose}
    >
      {mission.arrivalInspectionId !== null && (
        <SegmentedControl
          label="Inspection"
          options={toOptions(INSPECTION_KIND_LABELS)}
          value={kind}
          onChange={onChange}
        />
      )}
      <FormTextField
        form={form}
        name="odometerKm"
        nextName="reason"
        label="Correct reading"
        icon="speedometer-outline"
        inputMode="numeric"
        trailing={<Text color="textMuted">{unit}</Text>}
        hint={`Recorded at ${kind}: ${formatDistance(recordedKm, unit)}`}
      />
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="The dashboard photo shows…"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
