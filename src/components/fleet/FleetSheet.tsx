import { fleetSchema, type Fleet } from '@/domain';
import {
  Button,
  FormSheet,
  FormTextField,
  useAction,
  useEditForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useStableId } from '@/src/hooks/useServices';

const fleetFormSchema = fleetSchema.pick({ name: true });

interface FleetSheetProps {
  organizationId: string;
  /** The fleet to edit. Without it, the sheet creates one. */
  fleet?: Fleet;
  onClose: () => void;
}

export function FleetSheet({ organizationId, fleet, onClose }: FleetSheetProps) {
  const { confirm } = useOverlays();
  const saveFleet = useCallable('saveFleet');
  const deleteFleet = useCallable('deleteFleet');
  const id = useStableId(fleet?.id);

  const form = useEditForm({
    document: fleet,
    describeDocument: ({ name }) => ({ Name: name }),
    schema: fleetFormSchema,
    defaultValues: { name: fleet?.name ?? '' },
    onSubmit: async ({ name }, command) => {
      await saveFleet({ ...command, id, organizationId, name });
      onClose();
    },
  });

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this fleet?',
      message: 'Only an empty fleet can be deleted. Its past transfers are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFleet({ fleetId: id });
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={fleet ? 'Edit fleet' : 'New fleet'}
      submitLabel="Save fleet"
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label="Fleet name"
        placeholder="A branch, a site or a type of vehicle"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {fleet && (
        <Button
          label="Delete fleet"
          icon="trash-outline"
          variant="danger"
          size="small"
          isLoading={deletion.isRunning}
          onPress={deletion.run}
        />
      )}
    </FormSheet>
  );
}
