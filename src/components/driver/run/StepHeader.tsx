import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { getVehicleName, type Mission, type StopKind } from '@/domain';
import {
  IconButton,
  NavHeader,
  PlateBadge,
  SaveFailureNotice,
  SaveIndicator,
  Text,
} from '@/src/components/ui';
import { formatStepCount, getStepTitle, Stepper } from '../Stepper';
import { MissionSheet } from './MissionSheet';

const ARRIVED_TITLES = { pickup: 'At the pickup', drop: 'At the drop-off' };

interface StepHeaderProps {
  mission: Mission;
  step: number;
  /** The stop that the driver has reached, during a navigation step. */
  reachedStop?: StopKind;
}

export function StepHeader({ mission, step, reachedStop }: StepHeaderProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    // An open keyboard would cover the sheet.
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <NavHeader
        title={reachedStop ? ARRIVED_TITLES[reachedStop] : getStepTitle(step)}
        subtitle={formatStepCount(step)}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label="Contacts, expenses and problems"
            onPress={openSheet}
          />
        }
      />
      <View className="gap-2.5 px-4 pb-2.5">
        <Stepper currentStep={step} />
        <View className="flex-row items-center gap-2">
          <PlateBadge vehicle={mission.vehicle} />
          <Text variant="label" color="textMuted" className="flex-1" numberOfLines={1}>
            {getVehicleName(mission.vehicle)}
          </Text>
          <SaveIndicator />
        </View>
        <SaveFailureNotice />
      </View>
      {isSheetOpen && (
        <MissionSheet mission={mission} step={step} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
