import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { StrokePoint } from '../../../domain';

/** Collects the points of one stroke, multiplied by `scale`. */
export function useStrokeGesture(scale: number, onStrokeEnd: (points: StrokePoint[]) => void) {
  // A fast stroke can end before React renders, so the handlers read the ref, not the state.
  const pointsRef = useRef<StrokePoint[]>([]);
  const [activePoints, setActivePoints] = useState<StrokePoint[]>([]);

  function addPoint({ x, y }: StrokePoint) {
    pointsRef.current = [...pointsRef.current, { x: x * scale, y: y * scale }];
    setActivePoints(pointsRef.current);
  }

  function endStroke() {
    onStrokeEnd(pointsRef.current);
    pointsRef.current = [];
    setActivePoints([]);
  }

  const gesture = Gesture.Pan()
    .withTestId('signature-stroke')
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onEnd(addPoint)
    .onFinalize(endStroke);

  return { gesture, activePoints };
}
