import { EMPTY_DRIVER_DETAILS } from '@/domain';
import { DriverProfileForm } from '@/src/components/dispatch/profile/DriverProfileForm';
import { QueryScreen } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryDriverProfiles } from '@/src/store/queries/dispatchQueries';

const UNSAVED_PROFILE = { ...EMPTY_DRIVER_DETAILS, revision: 0, lastEdit: null };

export function DriverProfileScreen({ route }: ScreenProps<'DriverProfile'>) {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = useDocuments(queryDriverProfiles(logisticsOrgId, route.params.driverId));
  return (
    <QueryScreen title="Driver profile" result={result} subject="this profile">
      {([profile]) => <DriverProfileForm {...route.params} profile={profile ?? UNSAVED_PROFILE} />}
    </QueryScreen>
  );
}
