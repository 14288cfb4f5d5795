import { AppHeader } from '../../components/ui';
import { FleetOverview } from '../../components/vehicle/FleetOverview';
import { useActiveRole } from '../../hooks/useSession';

export function FleetScreen() {
  const { organizationId } = useActiveRole().membership;
  return <FleetOverview organizationId={organizationId} header={<AppHeader title="Fleet" />} />;
}
