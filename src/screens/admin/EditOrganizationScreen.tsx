import { organizationDetailsSchema, type Organization } from '@/domain';
import { useClientNameCheck } from '@/src/components/organization/clientHooks';
import { ArchiveClientControl } from '@/src/components/organization/ClientStatus';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import {
  describeOrganization,
  OrganizationFields,
} from '@/src/components/organization/OrganizationFields';
import { FormScreen, useEditForm, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';

function EditOrganizationForm({ organization }: { organization: Organization }) {
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const updateOrganization = useCallable('updateOrganization');
  const isDispatcher = useActiveRole().appRole === 'dispatcher';
  const confirmClientName = useClientNameCheck(organization.id);
  const isClient = organization.kind === 'client';
  const form = useEditForm({
    schema: organizationDetailsSchema,
    document: organization,
    defaultValues: organization,
    describeDocument: describeOrganization,
    onSubmit: async (details, command) => {
      const isRenamedClient = isClient && details.name !== organization.name;
      if (isRenamedClient && !(await confirmClientName(details.name))) return false;
      await updateOrganization({ ...details, ...command, id: organization.id });
      showSuccess('Details saved');
      closeScreen();
    },
  });

  return (
    <FormScreen form={form} title="Company details" submitLabel="Save changes">
      <OrganizationFields form={form} kind={organization.kind} />
      {isClient && isDispatcher && <ArchiveClientControl client={organization} />}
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
