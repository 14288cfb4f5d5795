import { FleetOverview } from '@/src/components/fleet/FleetOverview';
import { AppHeader } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';

export function FleetScreen() {
  const { organizationId } = useActiveRole().membership;
  return (
    <FleetOverview
      organizationId={organizationId}
      renderHeader={(actions) => <AppHeader title="Fleet" trailing={actions} />}
    />
  );
}
