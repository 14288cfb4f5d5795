import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { Mission } from '@/domain';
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

export function StepHeader({ mission, step }: { mission: Mission; step: number }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    // An open keyboard would cover the sheet.
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <NavHeader
        title={getStepTitle(step)}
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
            {mission.reference}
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
