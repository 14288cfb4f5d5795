import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { StrokePoint } from '../../../domain';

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
export function useStrokeGesture(scale: number, onStrokeEnd: (points: StrokePoint[]) => void) {
  const [buffer] = useState(createPointBuffer);
  const [activePoints, setActivePoints] = useState<StrokePoint[]>([]);

  function addPoint({ x, y }: StrokePoint) {
    buffer.addPoint({ x: x * scale, y: y * scale });
    setActivePoints(buffer.copyPoints());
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
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onEnd(addPoint)
    .onFinalize(endStroke);

  return { gesture, activePoints };
}
