import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { GradientFill } from '@/src/components/ui';
import { gradients } from '@/src/theme/colors';

const STEP_PERCENT = 5;
const THUMB_SIZE_PX = 28;
/** A touch that leaves this range horizontally drags the thumb. Vertically, it scrolls the screen. */
const TOUCH_SLOP_PX: [number, number] = [-8, 8];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LevelSliderProps {
  label: string;
  /** `null` until the user has set it. */
  percent: number | null;
  onChange: (percent: number) => void;
}

/** Unlike the platform's slider, this one has an unset state and a 48 px touch target. */
export function LevelSlider({ label, percent, onChange }: LevelSliderProps) {
  const [trackWidthPx, setTrackWidthPx] = useState(100);
  const shownPercent = percent ?? 0;

  function setPercent(rawPercent: number) {
    const rounded = Math.round(rawPercent / STEP_PERCENT) * STEP_PERCENT;
    const newPercent = Math.min(Math.max(rounded, 0), 100);
    if (newPercent !== percent) onChange(newPercent);
  }

  const moveThumb = ({ x }: { x: number }) =>
    setPercent(((x - THUMB_SIZE_PX / 2) / trackWidthPx) * 100);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX(TOUCH_SLOP_PX)
      .failOffsetY(TOUCH_SLOP_PX)
      .runOnJS(true)
      .onUpdate(moveThumb),
    Gesture.Tap().withTestId('level-tap').runOnJS(true).onEnd(moveThumb),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={shownPercent}
        aria-valuetext={percent === null ? 'Not set' : `${percent}%`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          setPercent(shownPercent + (actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT))
        }
        onLayout={(event) => setTrackWidthPx(event.nativeEvent.layout.width - THUMB_SIZE_PX)}
        className="h-12 flex-1 justify-center"
        style={{ paddingHorizontal: THUMB_SIZE_PX / 2 }}
      >
        <View className="h-2 justify-center rounded-full bg-borderStrong">
          <View className="h-2 overflow-hidden rounded-full" style={{ width: `${shownPercent}%` }}>
            <GradientFill colors={gradients.brand} />
          </View>
          <View
            className={`absolute -ml-3.5 h-7 w-7 rounded-full border-2 ${percent === null ? 'border-textMuted bg-raised' : 'border-text bg-text'}`}
            style={{ left: `${shownPercent}%` }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
