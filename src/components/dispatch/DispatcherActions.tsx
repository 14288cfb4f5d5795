import { useState } from 'react';
import { View } from 'react-native';
import { canPerformAction, type Mission } from '../../../domain';
import type { MissionDetail } from '../../hooks/useMissionDetail';
import { Button } from '../ui';
import { AssignSheet } from './assign/AssignSheet';
import { CorrectOdometerSheet } from './exceptions/CorrectOdometerSheet';
import { FlagNotice } from './exceptions/FlagNotice';
import { MarkPhotosFailedSheet } from './exceptions/MarkPhotosFailedSheet';

type OpenSheet = { type: 'assign'; mission: Mission } | { type: 'odometer' | 'photos' };

const BUTTON_PROPS = { variant: 'secondary', size: 'small', className: 'grow' } as const;

/** What needs the dispatcher on one mission, and the actions that resolve it. */
export function DispatcherActions({ mission, records }: MissionDetail) {
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const openAssignSheet = () => setSheet({ type: 'assign', mission });
  const pendingPhotos = records.photos
    .filter((photo) => photo.uploadState === 'pending')
    .sort((first, second) => first.takenAt - second.takenAt);

  return (
    <>
      {mission.flags.map((flag) => (
        <FlagNotice key={flag} mission={mission} events={records.events} flag={flag} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {canPerformAction(mission, 'assign', 'dispatcher') && (
          <Button
            {...BUTTON_PROPS}
            variant="success"
            label="Assign a driver"
            icon="person-add"
            onPress={openAssignSheet}
          />
        )}
        {canPerformAction(mission, 'reassign', 'dispatcher') && (
          <Button
            {...BUTTON_PROPS}
            label="Change driver"
            icon="swap-horizontal"
            onPress={openAssignSheet}
          />
        )}
        {mission.departureInspectionId !== null && (
          <Button
            {...BUTTON_PROPS}
            label="Correct odometer"
            icon="speedometer-outline"
            onPress={() => setSheet({ type: 'odometer' })}
          />
        )}
        {pendingPhotos.length > 0 && (
          <Button
            {...BUTTON_PROPS}
            label="Mark photos as failed"
            icon="cloud-offline-outline"
            onPress={() => setSheet({ type: 'photos' })}
          />
        )}
      </View>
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
