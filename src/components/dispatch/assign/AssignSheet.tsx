import { useMemo, useState } from 'react';
import {
  formatMoneyShort,
  getCurrentRoute,
  getFirstName,
  getRemainingMission,
  getTripProgress,
  rankDrivers,
  type DriverOption,
  type Mission,
} from '@/domain';
import { FormSheet, FormTextField } from '@/src/components/ui';
import { useDocument, useDocuments } from '@/src/hooks/data/documentHooks';
import { useNow } from '@/src/hooks/useNow';
import { queryLiveTracks, queryMission } from '@/src/store/queries/missionQueries';
import { useDriverDays } from '../dispatchHooks';
import { formatPlanDate, getWorkDate } from '../planDay';
import { AssignFields, useAssignment } from './AssignFields';
import { useAssignForm } from './useAssignForm';

function getSubmitLabel(
  option: DriverOption | undefined,
  feeCents: number | null,
  currency: string,
) {
  if (!option) return 'Assign';
  const label = `Assign ${getFirstName(option.route.driverDay.driver.fullName)}`;
  return feeCents === null ? label : `${label} for ${formatMoneyShort(feeCents, currency)}`;
}

/** `driverId` is the driver to replace. After a lost reply, `mission` already names the new one. */
function useDriverOptions(mission: Mission, driverId: string | null, now: number) {
  const result = useDriverDays(getWorkDate(mission, now), now, mission.id);
  const tracks = useDocuments(
    mission.status === 'in_transit' ? queryLiveTracks(mission) : null,
  ).data;
  const driverDays = result.data;
  const data = useMemo(() => {
    const position = getTripProgress(mission, tracks ?? [])?.position;
    const remainingMission = { ...getRemainingMission(mission, position, now), driverId };
    return driverDays && rankDrivers(remainingMission, driverDays.map(getCurrentRoute));
  }, [driverDays, driverId, mission, now, tracks]);
  return { ...result, data };
}

interface AssignSheetProps {
  mission: Mission;
  onAssigned: () => void;
  onClose: () => void;
}

/** Assigns a requested mission, or reassigns one that is further along. */
export function AssignSheet({ mission, onAssigned, onClose }: AssignSheetProps) {
  const now = useNow();
  const [openedMission] = useState(mission);
  const liveMission = useDocument(queryMission(mission.id)).data ?? openedMission;
  const { form, change, isReassignment } = useAssignForm({
    openedMission,
    liveMission,
    onAssigned,
  });
  const optionsResult = useDriverOptions(liveMission, openedMission.driverId, now);
  const { option, feeCents } = useAssignment(form.control, optionsResult.data);
  const { driverName, clientOrgName, currency } = openedMission;
  const party = driverName ? `Takes over from ${driverName}` : clientOrgName;

  return (
    <FormSheet
      form={form}
      title={driverName ? 'Change driver' : 'Assign a driver'}
      subtitle={`${party} · ${formatPlanDate(getWorkDate(liveMission, now), now)}`}
      submitLabel={getSubmitLabel(option, feeCents, currency)}
      hasErrorSummary
      change={change}
      onClose={onClose}
    >
      <AssignFields control={form.control} mission={liveMission} optionsResult={optionsResult} />
      {isReassignment && (
        <FormTextField
          form={form}
          name="reason"
          label="Reason"
          hint="The client sees this too. Existing photos and expenses are kept."
          enterKeyHint="done"
        />
      )}
    </FormSheet>
  );
}
