import { Pressable, View } from 'react-native';
import { PHOTO_ANGLE_LABELS, type ChecklistAngle, type Photo } from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import { Thumbnail } from '../photos/Thumbnail';

const LAYOUTS = {
  column: { slotClass: 'items-center gap-1', frameClass: 'h-12 w-[72px]', textVariant: 'caption' },
  tile: {
    slotClass:
      'min-h-14 min-w-[45%] grow flex-row items-center gap-3 rounded-field border border-border bg-card p-2',
    frameClass: 'h-10 w-14',
    textVariant: 'labelStrong',
  },
} as const;

interface PhotoSlotProps {
  layout: keyof typeof LAYOUTS;
  angle: ChecklistAngle;
  photo: Photo | undefined;
  shouldFlagIfEmpty: boolean;
  onPress: () => void;
}

export function PhotoSlot({ layout, angle, photo, shouldFlagIfEmpty, onPress }: PhotoSlotProps) {
  const { slotClass, frameClass, textVariant } = LAYOUTS[layout];
  const label = PHOTO_ANGLE_LABELS[angle];
  const isMissing = shouldFlagIfEmpty && !photo;
  const emptyStatus = isMissing ? 'missing' : 'not taken';
  const emptyClass = isMissing ? 'border-danger bg-danger/10' : 'border-outline bg-field';

  return (
    <Pressable
      role="button"
      aria-label={`${label} photo, ${photo ? 'taken' : emptyStatus}`}
      onPress={onPress}
      className={`active:opacity-70 ${slotClass}`}
    >
      {photo ? (
        <Thumbnail photo={photo} badge="done" className={frameClass} />
      ) : (
        <View
          className={`items-center justify-center rounded-thumbnail border-[1.5px] border-dashed ${frameClass} ${emptyClass}`}
        >
          <Icon
            name={isMissing ? 'camera' : 'camera-outline'}
            size={22}
            color={isMissing ? 'danger' : 'accent'}
          />
        </View>
      )}
      <Text variant={textVariant} color={isMissing ? 'danger' : 'textSecondary'}>
        {label}
      </Text>
    </Pressable>
  );
}
