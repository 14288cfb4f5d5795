import { getConditionReportKey, type Mission } from '../../../domain';
import { useCallable } from '../../hooks/data/useCallable';
import { useServices } from '../../hooks/useServices';
import { useAction } from '../ui';

/** Returns the props of a control. The report exists once the departure inspection is locked. */
export function useShareReport(mission: Pick<Mission, 'id' | 'reference'>) {
  const { mediaStore, sharing } = useServices();
  const prepareConditionReport = useCallable('prepareConditionReport');
  const { run, isRunning } = useAction(async () => {
    await prepareConditionReport({ missionId: mission.id });
    const url = await mediaStore.getUrl(getConditionReportKey(mission.id));
    await sharing.sharePdf(url, `condition-report-${mission.reference}.pdf`);
  });
  return {
    label: 'Share condition report',
    icon: 'share-outline',
    isLoading: isRunning,
    onPress: run,
  } as const;
}
