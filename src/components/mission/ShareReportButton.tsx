import { getConditionReportKey, type Mission } from '../../../domain';
import { useCallable } from '../../hooks/data/useCallable';
import { useServices } from '../../hooks/useServices';
import { Button, useAction, type ButtonProps } from '../ui';

interface ShareReportButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  /** The report exists once the mission's departure inspection is locked. */
  mission: Pick<Mission, 'id' | 'reference'>;
}

export function ShareReportButton({ mission, ...buttonProps }: ShareReportButtonProps) {
  const { mediaStore, sharing } = useServices();
  const prepareConditionReport = useCallable('prepareConditionReport');
  const shareReport = useAction(async () => {
    await prepareConditionReport({ missionId: mission.id });
    const url = await mediaStore.getUrl(getConditionReportKey(mission.id));
    await sharing.sharePdf(url, `condition-report-${mission.reference}.pdf`);
  });

  return (
    <Button
      label="Share condition report"
      icon="share-outline"
      isLoading={shareReport.isRunning}
      onPress={shareReport.run}
      {...buttonProps}
    />
  );
}
