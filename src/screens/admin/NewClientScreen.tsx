import { StackActions } from '@react-navigation/native';
import { organizationDetailsSchema, type Organization } from '../../../domain';
import { OrganizationBoundary } from '../../components/organization/OrganizationBoundary';
import { OrganizationFields } from '../../components/organization/OrganizationFields';
import { EMPTY_ORGANIZATION_FIELDS } from '../../components/organization/organizationForm';
import { FormScreen, useAppForm } from '../../components/ui';
import { useCallable } from '../../hooks/data/useCallable';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useActiveRole } from '../../hooks/useSession';
import { useStableId } from '../../hooks/useStableId';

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
