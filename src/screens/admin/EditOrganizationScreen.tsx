import { organizationDetailsSchema, type Organization } from '../../../domain';
import { OrganizationBoundary } from '../../components/organization/OrganizationBoundary';
import { OrganizationFields } from '../../components/organization/OrganizationFields';
import { FormScreen, useAppForm, useLatestDefaults, useOverlays } from '../../components/ui';
import { useCallable } from '../../hooks/data/useCallable';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/Stack';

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
