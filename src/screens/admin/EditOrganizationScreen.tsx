import { organizationDetailsSchema, type Organization } from '@/domain';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import { OrganizationFields } from '@/src/components/organization/OrganizationFields';
import { FormScreen, useAppForm, useLatestDefaults, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';

function EditOrganizationForm({ organization }: { organization: Organization }) {
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const updateOrganization = useCallable('updateOrganization');
  const form = useAppForm({
    schema: organizationDetailsSchema,
    defaultValues: organization,
    onSubmit: async (details) => {
      await updateOrganization({ ...details, id: organization.id });
      showSuccess('Details saved');
      closeScreen();
    },
  });
  useLatestDefaults(form, organization);

  return (
    <FormScreen form={form} title="Company details" submitLabel="Save changes">
      <OrganizationFields form={form} kind={organization.kind} />
    </FormScreen>
  );
}

export function EditOrganizationScreen({ route }: ScreenProps<'EditOrganization'>) {
  return (
    <OrganizationBoundary organizationId={route.params.organizationId} title="Company details">
      {(organization) => <EditOrganizationForm organization={organization} />}
    </OrganizationBoundary>
  );
}
