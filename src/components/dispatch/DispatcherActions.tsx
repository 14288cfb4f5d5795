import { useState } from 'react';
import { View } from 'react-native';
import { canPerformAction, getOpenCustodyReports, getOpenProblems, type Mission } from '@/domain';
import { Button, type ButtonProps } from '@/src/components/ui';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { AssignSheet } from './assign/AssignSheet';
import { CorrectOdometerSheet } from './exceptions/CorrectOdometerSheet';
import { CustodyNotice } from './exceptions/CustodyNotice';
import { FlagNotice } from './exceptions/FlagNotice';
import { MarkPhotosFailedSheet } from './exceptions/MarkPhotosFailedSheet';
import { ProblemNotice } from './exceptions/ProblemNotice';

type OpenSheet = { type: 'assign'; mission: Mission } | { type: 'odometer' | 'photos' };

/** Renders a mission's flags and the dispatcher's actions on it. */
export function DispatcherActions({ mission, records }: MissionDetail) {
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const openAssignSheet = () => setSheet({ type: 'assign', mission });
  const pendingPhotos = records.photos
    .filter((photo) => photo.uploadState === 'pending')
    .sort((first, second) => first.takenAt - second.takenAt);

  const buttons: ButtonProps[] = [];
  if (canPerformAction(mission, 'assign', 'dispatcher')) {
    buttons.push({
      label: 'Assign a driver',
      icon: 'person-add',
      variant: 'success',
      onPress: openAssignSheet,
    });
  }
  if (canPerformAction(mission, 'reassign', 'dispatcher')) {
    buttons.push({ label: 'Change driver', icon: 'swap-horizontal', onPress: openAssignSheet });
  }
  if (mission.departureInspectionId !== null) {
    const onPress = () => setSheet({ type: 'odometer' });
    buttons.push({ label: 'Correct odometer', icon: 'speedometer-outline', onPress });
  }
  if (pendingPhotos.length > 0) {
    const onPress = () => setSheet({ type: 'photos' });
    buttons.push({ label: 'Mark photos as failed', icon: 'cloud-offline-outline', onPress });
  }

  return (
    <>
      {getOpenCustodyReports(mission).map((report) => (
        <CustodyNotice
          key={report.assignmentId}
          mission={mission}
          records={records}
          report={report}
        />
      ))}
      {getOpenProblems(mission).map((problem) => (
        <ProblemNotice key={problem.id} mission={mission} records={records} problem={problem} />
      ))}
      {mission.flags
        .filter((flag) => flag !== 'problem_reported' && flag !== 'custody_reported')
        .map((flag) => (
          <FlagNotice key={flag} mission={mission} flag={flag} onAssign={openAssignSheet} />
        ))}
      {buttons.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {buttons.map((button) => (
            <Button
              key={button.label}
              variant="secondary"
              size="small"
              className="grow"
              {...button}
            />
          ))}
        </View>
      )}
      {sheet?.type === 'assign' && (
        <AssignSheet mission={sheet.mission} onAssigned={closeSheet} onClose={closeSheet} />
      )}
      {sheet?.type === 'odometer' && (
        <CorrectOdometerSheet mission={mission} records={records} onClose={closeSheet} />
      )}
      {sheet?.type === 'photos' && (
        <MarkPhotosFailedSheet
          missionId={mission.id}
          pendingPhotos={pendingPhotos}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
