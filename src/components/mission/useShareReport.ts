import { getConditionReportKey, isReportAvailable, type Mission } from '@/domain';
import { useAction } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';

/** Returns the props of a control, or `null` before the pickup and for a replaced driver. */
export function useShareReport(mission: Mission) {
  const { mediaStore, sharing } = useServices();
  const { appRole, membership } = useActiveRole();
  const prepareConditionReport = useCallable('prepareConditionReport');
  const { run, isRunning } = useAction(async () => {
    await prepareConditionReport({ missionId: mission.id });
    const url = await mediaStore.getUrl(getConditionReportKey(mission.id));
    await sharing.sharePdf(url, `condition-report-${mission.reference}.pdf`);
  });

  const isReplacedDriver = appRole === 'driver' && mission.driverId !== membership.userId;
  if (!isReportAvailable(mission) || isReplacedDriver) return null;
  return {
    label: 'Share condition report',
    icon: 'share-outline',
    isLoading: isRunning,
    onPress: run,
  } as const;
}
