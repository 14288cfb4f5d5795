import { StackActions } from '@react-navigation/native';
import { organizationDetailsSchema, type Organization } from '@/domain';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import {
  EMPTY_ORGANIZATION_FIELDS,
  OrganizationFields,
} from '@/src/components/organization/OrganizationFields';
import { FormScreen, useAppForm } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';

function NewClientForm({ logisticsOrg }: { logisticsOrg: Organization }) {
  const { id: logisticsOrgId, timeZone, defaultCurrency } = logisticsOrg;
  const closeScreen = useCloseScreen();
  const createOrganization = useCallable('createClientOrganization');
  const id = useStableId();
  const form = useAppForm({
    schema: organizationDetailsSchema,
    defaultValues: { ...EMPTY_ORGANIZATION_FIELDS, timeZone, defaultCurrency },
    onSubmit: async (details) => {
      await createOrganization({ ...details, id, logisticsOrgId });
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
