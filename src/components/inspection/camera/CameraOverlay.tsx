import { useState } from 'react';
import { View } from 'react-native';
import type { PhotoAngle } from '@/domain';
import { CarOutline, Icon, IconButton, Text, type CarView } from '@/src/components/ui';

const FRAME_MARGIN_PX = 32;
const OUTLINE_ASPECT_RATIO = 8 / 5;

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-field border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-field border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-field border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-field border-b-[3px] border-r-[3px]',
];

function getFrameStyle(area: { width: number; height: number }, isSideways: boolean) {
  const [maxWidth, maxHeight] = isSideways ? [area.height, area.width] : [area.width, area.height];
  const width = Math.min(maxWidth, maxHeight * OUTLINE_ASPECT_RATIO) - FRAME_MARGIN_PX;
  return { width: Math.max(width, 0), transform: [{ rotate: isSideways ? '90deg' : '0deg' }] };
}

interface AngleGuide {
  hint: string;
  outline?: { view: CarView; isMirrored?: boolean };
}

const FIT_CAR = 'Fit the car inside the outline';

const ANGLE_GUIDES: Record<PhotoAngle, AngleGuide> = {
  front: { hint: FIT_CAR, outline: { view: 'front' } },
  front_left: { hint: FIT_CAR, outline: { view: 'frontQuarter' } },
  left: { hint: FIT_CAR, outline: { view: 'side' } },
  rear_left: { hint: FIT_CAR, outline: { view: 'rearQuarter' } },
  rear: { hint: FIT_CAR, outline: { view: 'rear' } },
  rear_right: { hint: FIT_CAR, outline: { view: 'rearQuarter', isMirrored: true } },
  right: { hint: FIT_CAR, outline: { view: 'side', isMirrored: true } },
  front_right: { hint: FIT_CAR, outline: { view: 'frontQuarter', isMirrored: true } },
  dashboard: { hint: 'Ignition on, odometer readable', outline: { view: 'dashboard' } },
  interior: { hint: 'Optional: show the front seats', outline: { view: 'interior' } },
  damage: { hint: 'Get close to the damage' },
  receipt: { hint: 'Keep the total and date readable' },
  problem: { hint: 'Show dispatch what’s wrong' },
};

/** The screen stays in portrait, so a button turns the outline for a phone that is held sideways. */
export function CameraOverlay({ angle }: { angle: PhotoAngle }) {
  const { hint, outline } = ANGLE_GUIDES[angle];
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [isSideways, setIsSideways] = useState(false);

  return (
    <View className="flex-1 justify-end overflow-hidden">
      <View
        className="absolute inset-0 items-center justify-center"
        onLayout={(event) => setArea(event.nativeEvent.layout)}
      >
        {outline && (
          <View style={getFrameStyle(area, isSideways)}>
            <CarOutline {...outline} />
            {CORNER_CLASSES.map((cornerClass) => (
              <View key={cornerClass} className={`absolute h-8 w-8 border-text ${cornerClass}`} />
            ))}
          </View>
        )}
      </View>
      <View
        className={`flex-row items-center gap-2 p-4 ${isSideways ? 'm-4 justify-end' : 'justify-center'}`}
      >
        {!isSideways && (
          <View className="min-h-12 shrink flex-row items-center gap-2 rounded-full bg-background px-4 py-1">
            <Icon name="scan-outline" size={18} color="accent" />
            <Text variant="labelStrong" className="shrink">
              {hint}
            </Text>
          </View>
        )}
        {outline && (
          <IconButton
            icon={isSideways ? 'phone-portrait-outline' : 'phone-landscape-outline'}
            label={isSideways ? 'Hold the phone upright' : 'Hold the phone sideways'}
            onPress={() => setIsSideways(!isSideways)}
          />
        )}
      </View>
    </View>
  );
}
