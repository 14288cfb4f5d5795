import { formatCount, signInSchema } from '../../../domain';
import { DeletionEffects } from '../../components/account/DeletionEffects';
import {
  FormScreen,
  FormTextField,
  Notice,
  PasswordField,
  useAction,
  useAppForm,
  useOverlays,
} from '../../components/ui';
import { useUnsentWorkCount } from '../../hooks/driver/useUnsentWorkCount';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAccount, reauthenticate } from '../../store/account/accountThunks';

const passwordSchema = signInSchema.pick({ password: true });

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const { confirm, showSuccess } = useOverlays();
  const unsentWorkCount = useUnsentWorkCount();

  // This screen unmounts once the memberships are gone, so a failure is a toast, not a form error.
  const deletion = useAction(async () => {
    await dispatch(deleteAccount());
    showSuccess('Your account was deleted');
  });
  const form = useAppForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await dispatch(reauthenticate(password));
      const isConfirmed = await confirm({
        title: 'Delete your account?',
        message: `The account ${user.email} can’t be restored.`,
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (isConfirmed) await deletion.run();
    },
  });

  return (
    <FormScreen
      form={form}
      title="Delete account"
      subtitle={user.email}
      submitLabel="Delete my account"
      submitVariant="danger"
    >
      {unsentWorkCount > 0 && (
        <Notice
          color="warning"
          icon="cloud-upload"
          title={`${formatCount(unsentWorkCount, 'unsent item')} will be lost`}
          message="This work is only on your phone. Wait until it’s sent if you want it to count."
        />
      )}
      <DeletionEffects />
      <FormTextField
        form={form}
        name="password"
        label="Password"
        hint="Enter it to confirm that it’s you."
        Field={PasswordField}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
