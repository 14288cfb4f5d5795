import { NavHeader } from '../../components/ui';
import { FleetOverview } from '../../components/vehicle/FleetOverview';
import { useDocument } from '../../hooks/data/useDocument';
import type { ScreenProps } from '../../navigation/Stack';
import { queryOrganization } from '../../store/queries/sessionQueries';

export function OrganizationFleetScreen({ route }: ScreenProps<'OrganizationFleet'>) {
  const { organizationId } = route.params;
  const organization = useDocument(queryOrganization(organizationId)).data;
  return (
    <FleetOverview
      organizationId={organizationId}
      header={<NavHeader title="Fleet" subtitle={organization?.name} />}
    />
  );
}
