import { listFieldChanges, profileDetailsSchema, type User } from '@/domain';
import { useProfile } from '@/src/components/account/accountHooks';
import { TaxIdField } from '@/src/components/organization/OrganizationFields';
import {
  FormScreen,
  FormTextField,
  NameField,
  PhoneField,
  QueryScreen,
  Section,
  Text,
  useAppForm,
  useLatestDefaults,
  useOverlays,
} from '@/src/components/ui';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useAppDispatch } from '@/src/hooks/useStore';
import { updateProfile } from '@/src/sync/actions/accountThunks';

function ProfileForm({ user }: { user: User }) {
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const { showSuccess } = useOverlays();
  const form = useAppForm({
    schema: profileDetailsSchema,
    defaultValues: user,
    onSubmit: async (details): Promise<void> => {
      // Saving only the edited fields keeps a change that the user made on another phone.
      const changes = listFieldChanges({ ...form.formState.defaultValues }, details);
      const fields = Object.fromEntries(changes.map(({ field, value }) => [field, value]));
      if (changes.length > 0) await dispatch(updateProfile(user.id, fields));
      showSuccess('Profile saved');
      closeScreen();
    },
  });
  useLatestDefaults(form, user);

  return (
    <FormScreen form={form} title="Your profile" subtitle={user.email} submitLabel="Save profile">
      <FormTextField
        form={form}
        name="fullName"
        nextName="phone"
        label="Full name"
        Field={NameField}
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="billingName"
        label="Phone (optional)"
        Field={PhoneField}
      />
      <Section title="Billing details">
        <Text variant="label" color="textMuted" className="px-1">
          Optional. If you drive, they appear on your invoices.
        </Text>
      </Section>
      <FormTextField
        form={form}
        name="billingName"
        nextName="billingAddress"
        label="Billing name"
        icon="briefcase-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormTextField
        form={form}
        name="billingAddress"
        label="Billing address"
        icon="location-outline"
        autoComplete="street-address"
        multiline
      />
      <FormTextField form={form} name="taxId" label="VAT or tax ID" Field={TaxIdField} />
    </FormScreen>
  );
}

export function ProfileScreen() {
  const profile = useProfile();
  return (
    <QueryScreen result={profile} title="Your profile" subject="your profile">
      {(user) => <ProfileForm user={user} />}
    </QueryScreen>
  );
}
