import { StackActions } from '@react-navigation/native';
import { organizationDetailsSchema, type Organization } from '@/domain';
import { useClientNameCheck } from '@/src/components/organization/clientHooks';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import {
  describeOrganization,
  EMPTY_ORGANIZATION_FIELDS,
  OrganizationFields,
} from '@/src/components/organization/OrganizationFields';
import { FormScreen, useEditForm } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';

function NewClientForm({ logisticsOrg }: { logisticsOrg: Organization }) {
  const { id: logisticsOrgId, timeZone, defaultCurrency, distanceUnit } = logisticsOrg;
  const closeScreen = useCloseScreen();
  const createOrganization = useCallable('createClientOrganization');
  const id = useStableId();
  const confirmClientName = useClientNameCheck(id);
  const form = useEditForm({
    schema: organizationDetailsSchema,
    document: undefined,
    describeDocument: describeOrganization,
    defaultValues: { ...EMPTY_ORGANIZATION_FIELDS, timeZone, defaultCurrency, distanceUnit },
    onSubmit: async (details, command) => {
      if (!(await confirmClientName(details.name))) return false;
      await createOrganization({ ...details, ...command, id, logisticsOrgId });
      closeScreen(StackActions.replace('ClientDetail', { organizationId: id }));
    },
  });

  return (
    <FormScreen form={form} title="New client" submitLabel="Create client">
      <OrganizationFields form={form} kind="client" />
    </FormScreen>
  );
}

export function NewClientScreen() {
  const { membership } = useActiveRole();
  return (
    <OrganizationBoundary organizationId={membership.logisticsOrgId} title="New client">
      {(logisticsOrg) => <NewClientForm logisticsOrg={logisticsOrg} />}
    </OrganizationBoundary>
  );
}
