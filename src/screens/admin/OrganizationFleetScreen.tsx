import { FleetOverview } from '@/src/components/fleet/FleetOverview';
import { NavHeader } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

export function OrganizationFleetScreen({ route }: ScreenProps<'OrganizationFleet'>) {
  const { organizationId } = route.params;
  const organization = useDocument(queryOrganization(organizationId)).data;
  return (
    <FleetOverview
      organizationId={organizationId}
      renderHeader={(actions) => (
        <NavHeader title="Fleet" subtitle={organization?.name} trailing={actions} />
      )}
    />
  );
}
