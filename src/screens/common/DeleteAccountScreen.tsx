import { formatCount, signInSchema } from '@/domain';
import { useUnsentWorkCount } from '@/src/components/account/accountHooks';
import {
  Card,
  FormScreen,
  FormTextField,
  IconText,
  Notice,
  PasswordField,
  Text,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';
import { useAppDispatch } from '@/src/hooks/useStore';
import { accountDeletionStarted } from '@/src/store/session/sessionSlice';
import { reauthenticate } from '@/src/sync/actions/accountThunks';

const passwordSchema = signInSchema.pick({ password: true });

function DeletionEffects() {
  const isDriver = useSession().memberships.some((membership) => membership.canDrive);
  return (
    <Card>
      <Text variant="heading" role="heading">
        This can’t be undone
      </Text>
      <IconText
        icon="trash-outline"
        iconColor="danger"
        text="Your profile is deleted, and you leave every organization."
      />
      {isDriver && (
        <IconText
          icon="car-sport-outline"
          iconColor="warning"
          text="Open missions go back to your dispatcher, who gets a draft invoice for work you haven’t billed."
        />
      )}
      <IconText
        icon="archive-outline"
        iconColor="success"
        text="Completed transfers stay with your organizations, with your name on them."
      />
    </Card>
  );
}

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const { confirm } = useOverlays();
  const unsentWorkCount = useUnsentWorkCount();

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
      if (isConfirmed) dispatch(accountDeletionStarted());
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
