import { CUSTODY_ACTION_LABELS, type CustodyReport, type Mission } from '@/domain';
import { IconButton, usePhoneCall } from '@/src/components/ui';
import { AlertCard } from './AlertCard';

/** Returns the open custody report of a driver whom the current one replaced. */
export function findOtherCustodyReport(mission: Mission): CustodyReport | undefined {
  return mission.custodyReports.find(
    ({ state, driverId }) => state === 'open' && driverId !== mission.driverId,
  );
}

/** Warns that the vehicle may no longer be at the pickup. */
export function OtherCustodyNotice({ mission }: { mission: Mission }) {
  const callPhone = usePhoneCall();
  const { dispatchPhone } = mission;
  const report = findOtherCustodyReport(mission);
  if (!report) return null;

  return (
    <AlertCard
      color="warning"
      icon="warning"
      title="Ask dispatch before you travel"
      message={`${report.driverName} ${CUSTODY_ACTION_LABELS[report.action]} before hearing of the change.`}
      trailing={
        dispatchPhone !== null && (
          <IconButton icon="call" label="Call dispatch" onPress={() => callPhone(dispatchPhone)} />
        )
      }
    />
  );
}
