import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { appendStroke, SIGNATURE_VIEW_BOX, type StrokePoint } from '@/domain';
import { FieldError, Text } from '@/src/components/ui';
import { colors } from '@/src/theme/colors';
import { SignaturePath } from './SignaturePath';

const { width: VIEW_WIDTH, height: VIEW_HEIGHT } = SIGNATURE_VIEW_BOX;
const BASELINE = { x1: 32, x2: VIEW_WIDTH - 32, y1: VIEW_HEIGHT - 60, y2: VIEW_HEIGHT - 60 };

/** A fast stroke can end before React renders, so its points are collected outside the state. */
function createPointBuffer() {
  const points: StrokePoint[] = [];
  return {
    addPoint: (point: StrokePoint) => points.push(point),
    copyPoints: () => [...points],
    takePoints: () => points.splice(0),
  };
}

/** Collects the points of one stroke, multiplied by `scale`. */
function useStrokeGesture(
  scale: number,
  onStrokeStart: (() => void) | undefined,
  onStrokeEnd: (points: StrokePoint[]) => void,
) {
  const [buffer] = useState(createPointBuffer);
  const [activePoints, setActivePoints] = useState<StrokePoint[]>([]);

  function addPoint({ x, y }: StrokePoint) {
    buffer.addPoint({ x: x * scale, y: y * scale });
    setActivePoints(buffer.copyPoints());
  }

  function startStroke(point: StrokePoint) {
    onStrokeStart?.();
    addPoint(point);
  }

  function endStroke() {
    onStrokeEnd(buffer.takePoints());
    setActivePoints([]);
  }

  const gesture = Gesture.Pan()
    .withTestId('signature-stroke')
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(startStroke)
    .onUpdate(addPoint)
    .onEnd(addPoint)
    .onFinalize(endStroke);

  return { gesture, activePoints };
}

export interface SignaturePadProps {
  /** The signature's `strokesSvg`, which is `''` while the pad is empty. */
  value: string;
  /** Called at the end of each stroke. */
  onChange: (strokesSvg: string) => void;
  error?: string;
  /** Printed under the baseline. */
  signerName?: string;
  onStrokeStart?: () => void;
}

/** Render it outside any scroll view, which would compete for vertical strokes. */
export function SignaturePad(props: SignaturePadProps) {
  const { value, onChange, error, signerName, onStrokeStart } = props;
  const [widthPx, setWidthPx] = useState(VIEW_WIDTH);
  const { gesture, activePoints } = useStrokeGesture(
    VIEW_WIDTH / widthPx,
    onStrokeStart,
    (points) => onChange(appendStroke(value, points)),
  );

  return (
    <View className="gap-2">
      <View
        className={`rounded-card border-2 bg-paper ${error ? 'border-danger' : 'border-paper'}`}
      >
        <View className="flex-row items-center justify-between pl-5">
          <Text variant="overline" color="inkMuted">
            Your signature
          </Text>
          <Pressable
            role="button"
            aria-label="Clear signature"
            onPress={() => onChange('')}
            className="min-h-12 justify-center px-5 active:opacity-70"
          >
            <Text variant="labelStrong" color="inkAccent">
              Clear
            </Text>
          </Pressable>
        </View>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={value === '' ? 'Signature pad, empty' : 'Signature pad, signed'}
            collapsable={false}
            onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}
            style={{ aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}
          >
            <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
              <Line {...BASELINE} stroke={colors.textMuted} strokeWidth={2} strokeDasharray="8 8" />
              <SignaturePath strokesSvg={appendStroke(value, activePoints)} strokeWidth={4.5} />
            </Svg>
          </View>
        </GestureDetector>
        <View aria-hidden className="absolute inset-x-5 bottom-2" style={{ pointerEvents: 'none' }}>
          <Text variant="caption" color="inkMuted" numberOfLines={1}>
            {signerName}
          </Text>
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
