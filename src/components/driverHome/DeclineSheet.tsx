import { declineFormSchema, getRouteName, type Mission } from '../../../domain';
import { transitionMission } from '../../sync/actions';
import { useDriverAction } from '../driver/useDriverAction';
import { FormSheet, FormTextField, useAppForm, useOverlays } from '../ui';

export function DeclineSheet({ mission, onClose }: { mission: Mission; onClose: () => void }) {
  const { showSuccess } = useOverlays();
  const runAction = useDriverAction();
  const form = useAppForm({
    schema: declineFormSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => {
      if (!runAction(transitionMission(mission.id, 'decline', reason))) return;
      onClose();
      showSuccess('Mission declined');
    },
  });

  return (
    <FormSheet
      title="Decline this mission?"
      subtitle={`${getRouteName(mission)} goes back to dispatch.`}
      form={form}
      submitLabel="Decline mission"
      submitVariant="danger"
      canSubmitOffline
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="reason"
        label="Reason (optional)"
        placeholder="I can’t get there in time"
        multiline
      />
    </FormSheet>
  );
}
