import { z } from 'zod';
import { getPlateLabel, getRouteName, reasonSchema, type Mission } from '@/domain';
import { FormSheet, FormTextField, Text, useAppForm, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useEventAttempts } from '@/src/hooks/useEventAttempts';

const cancellationSchema = z.object({ reason: reasonSchema });

interface CancelMissionSheetProps {
  mission: Mission;
  onClose: () => void;
}

export function CancelMissionSheet({ mission, onClose }: CancelMissionSheetProps) {
  const { showSuccess } = useOverlays();
  const transitionMission = useCallable('transitionMission');
  const createAttempt = useEventAttempts();
  const form = useAppForm({
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      const { eventId: commandId, attemptNumber } = createAttempt();
      await transitionMission({
        action: 'cancel',
        missionId: mission.id,
        assignmentId: mission.assignmentId,
        occurredAt: Date.now(),
        commandId,
        attemptNumber,
        reason,
      });
      onClose();
      showSuccess('Transfer cancelled');
    },
  });

  return (
    <FormSheet
      title="Cancel this transfer?"
      subtitle={`${getPlateLabel(mission.vehicle)} · ${getRouteName(mission)}`}
      form={form}
      submitLabel="Confirm cancellation"
      submitVariant="danger"
      onClose={onClose}
    >
      <Text color="textSecondary">
        This can’t be undone. Everyone on the transfer will see your reason.
      </Text>
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="The vehicle was sold, the date moved…"
        multiline
      />
    </FormSheet>
  );
}
