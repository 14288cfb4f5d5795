import { useNavigation } from '@react-navigation/native';
import { canEditRequest, canPerformAction, type Mission, type MissionRecords } from '@/domain';
import { ActionGrid } from '@/src/components/mission/detail/ActionGrid';
import type { DetailAction } from '@/src/components/mission/detail/useDetailActions';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { AssignSheet } from './assign/AssignSheet';
import { CorrectOdometerSheet } from './exceptions/CorrectOdometerSheet';
import { EndTransferSheet } from './exceptions/EndTransferSheet';
import { MarkPhotosFailedSheet } from './exceptions/MarkPhotosFailedSheet';

export type DispatcherSheetName = 'assign' | 'end' | 'odometer' | 'photos';

function getPendingPhotos({ photos }: MissionRecords) {
  return photos
    .filter((photo) => photo.uploadState === 'pending')
    .sort((first, second) => first.takenAt - second.takenAt);
}

interface DispatcherActionsProps extends MissionDetail {
  onOpenSheet: (name: DispatcherSheetName) => void;
}

export function DispatcherActions({ mission, records, onOpenSheet }: DispatcherActionsProps) {
  const navigation = useNavigation();
  const actions: DetailAction[] = [];
  if (canEditRequest(mission, 'dispatcher')) {
    const onPress = () => navigation.navigate('EditRequest', { missionId: mission.id });
    actions.push({ label: 'Edit request', icon: 'create-outline', onPress });
  }
  if (canPerformAction(mission, 'reassign', 'dispatcher') && mission.driverId !== null) {
    actions.push({
      label: 'Change driver',
      icon: 'swap-horizontal',
      onPress: () => onOpenSheet('assign'),
    });
  }
  if (canPerformAction(mission, 'close', 'dispatcher')) {
    actions.push({
      label: 'End transfer',
      icon: 'stop-circle-outline',
      onPress: () => onOpenSheet('end'),
    });
  }
  if (mission.departureInspectionId !== null) {
    actions.push({
      label: 'Correct odometer',
      icon: 'speedometer-outline',
      onPress: () => onOpenSheet('odometer'),
    });
  }
  if (getPendingPhotos(records).length > 0) {
    actions.push({
      label: 'Mark photos as failed',
      icon: 'cloud-offline-outline',
      onPress: () => onOpenSheet('photos'),
    });
  }
  return <ActionGrid actions={actions} />;
}

interface DispatcherSheetProps {
  name: DispatcherSheetName;
  mission: Mission;
  /** `undefined` until loaded. Assigning and ending need none. */
  records: MissionRecords | undefined;
  onClose: () => void;
}

export function DispatcherSheet({ name, mission, records, onClose }: DispatcherSheetProps) {
  if (name === 'assign')
    return <AssignSheet mission={mission} onAssigned={onClose} onClose={onClose} />;
  if (name === 'end') return <EndTransferSheet mission={mission} onClose={onClose} />;
  if (!records) return null;
  if (name === 'odometer')
    return <CorrectOdometerSheet mission={mission} records={records} onClose={onClose} />;
  return (
    <MarkPhotosFailedSheet
      missionId={mission.id}
      pendingPhotos={getPendingPhotos(records)}
      onClose={onClose}
    />
  );
}
