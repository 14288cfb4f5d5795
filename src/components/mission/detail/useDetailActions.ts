import { useNavigation } from '@react-navigation/native';
import {
  canEditRequest,
  findOpenCustodyReport,
  getFirstName,
  hasStatus,
  isAwaitingRecipient,
  OPEN_STATUSES,
  STARTED_STATUSES,
  type Mission,
  type MissionRecords,
} from '@/domain';
import { usePhoneCall, type IconName } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { useShareReport } from '../useShareReport';

export interface DetailAction {
  label: string;
  icon: IconName;
  isLoading?: boolean;
  onPress: () => void;
}

function wasNeverDriven({ status, closure, custodyReports }: Mission): boolean {
  const hasEndedBeforePickup = status === 'cancelled' || closure?.outcome === 'wasted_trip';
  return hasEndedBeforePickup && custodyReports.length === 0;
}

/** Returns what the user's role can do with the mission. The screen pins `mainAction`. */
export function useDetailActions(
  mission: Mission,
  records: MissionRecords | undefined,
  onAssign: () => void,
) {
  const navigation = useNavigation();
  const { appRole, membership } = useActiveRole();
  const callPhone = usePhoneCall();
  const shareReport = useShareReport(mission);
  const { id: missionId, driverId, vehicleId } = mission;
  const isDriver = appRole === 'driver';
  const isOpen = hasStatus(mission, OPEN_STATUSES);
  const actions: DetailAction[] = [];

  if (appRole === 'dispatcher' && driverId === null && isOpen) {
    actions.push({ label: 'Assign a driver', icon: 'person-add', onPress: onAssign });
  }
  if (!isDriver && mission.closure?.outcome === 'left_at_garage') {
    const onPress = () => navigation.navigate('NewRequest', { onwardMissionId: missionId });
    actions.push({ label: 'Request onward transfer', icon: 'arrow-redo', onPress });
  }
  if (appRole === 'client' && records && isAwaitingRecipient(mission, records)) {
    const onPress = () => navigation.navigate('SignDelivery', { missionId });
    actions.push({ label: 'Review and sign', icon: 'pencil', onPress });
  }
  if (
    isDriver &&
    driverId === membership.userId &&
    hasStatus(mission, ['accepted', ...STARTED_STATUSES])
  ) {
    const onPress = () => navigation.navigate('MissionRun', { missionId }, { pop: true });
    actions.push({ label: 'Open mission', icon: 'play', onPress });
  }
  // While a custody report is open, its driver has the car, whoever is assigned.
  const custodyReport = findOpenCustodyReport(mission);
  const { driverName, driverPhone } = custodyReport ?? mission;
  if (!isDriver && driverName && driverPhone && (custodyReport || isOpen)) {
    const onPress = () => callPhone(driverPhone);
    actions.push({ label: `Call ${getFirstName(driverName)}`, icon: 'call', onPress });
  }
  if (appRole === 'client' && canEditRequest(mission, appRole)) {
    const onPress = () => navigation.navigate('EditRequest', { missionId });
    actions.push({ label: 'Edit request', icon: 'create-outline', onPress });
  }
  if (shareReport) actions.push(shareReport);
  if (!isDriver && !isOpen && !wasNeverDriven(mission)) {
    const onPress = () => navigation.navigate('Whereabouts', { missionId });
    actions.push({ label: 'Answer a fine', icon: 'speedometer-outline', onPress });
  }
  // Pinned on an open mission, "Request again" would read as its next step.
  const hasMainAction = actions.length > 0 || !isOpen;
  if (!isDriver) {
    actions.push(
      {
        label: 'Request again',
        icon: 'repeat',
        onPress: () => navigation.navigate('NewRequest', { sourceMissionId: missionId }),
      },
      {
        label: 'Vehicle history',
        icon: 'car-outline',
        onPress: () => navigation.navigate('VehicleDetail', { vehicleId }),
      },
    );
  }
  if (!hasMainAction) return { mainAction: undefined, otherActions: actions };
  const [mainAction, ...otherActions] = actions;
  return { mainAction, otherActions };
}
