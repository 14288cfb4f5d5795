import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import {
  CAR_DIAGRAM_LAYERS,
  CAR_DIAGRAM_VIEW_BOX,
  type CarDiagramLayerName,
  type DiagramPosition,
  type NumberedDamage,
} from '@/domain';
import { colors } from '@/src/theme/colors';
import { DamageMarker, type DamageMarkerProps } from './DamageMarker';

export type DiagramMarker = DiagramPosition & DamageMarkerProps & { onPress?: () => void };

const MARKER_RADIUS_PX = 18;

const ORIENTATIONS = {
  upright: {
    ...CAR_DIAGRAM_VIEW_BOX,
    transform: 'scale(1)',
    toViewPosition: (position: DiagramPosition) => position,
    fromViewPosition: (position: DiagramPosition) => position,
  },
  sideways: {
    width: CAR_DIAGRAM_VIEW_BOX.height,
    height: CAR_DIAGRAM_VIEW_BOX.width,
    transform: `translate(0 ${CAR_DIAGRAM_VIEW_BOX.width}) rotate(-90)`,
    toViewPosition: ({ x, y }: DiagramPosition) => ({ x: y, y: 1 - x }),
    fromViewPosition: ({ x, y }: DiagramPosition) => ({ x: 1 - y, y: x }),
  },
};

const LAYER_COLORS: Record<CarDiagramLayerName, { fill: string; stroke?: string }> = {
  wheels: { fill: 'none', stroke: colors.inkMuted },
  mirrors: { fill: colors.raised, stroke: colors.textMuted },
  body: { fill: colors.raised, stroke: colors.textMuted },
  windows: { fill: colors.background, stroke: colors.textMuted },
  seams: { fill: 'none', stroke: colors.outline },
  headlights: { fill: colors.textSecondary },
  taillights: { fill: colors.outline },
};

interface CarDiagramProps {
  /** Sideways, the nose points left. */
  orientation: keyof typeof ORIENTATIONS;
  markers?: readonly DiagramMarker[];
  onPressPosition?: (position: DiagramPosition) => void;
}

/** A touch can end outside the view in which it began. */
function toFraction(offset: number, length: number): number {
  return Math.min(Math.max(offset / length, 0), 1);
}

/** Takes its parent's width. */
export function CarDiagram({ orientation, markers = [], onPressPosition }: CarDiagramProps) {
  const { width, height, transform, toViewPosition, fromViewPosition } = ORIENTATIONS[orientation];
  const [layout, setLayout] = useState({ width, height });

  function handleRelease({ nativeEvent }: GestureResponderEvent) {
    const x = toFraction(nativeEvent.locationX, layout.width);
    const y = toFraction(nativeEvent.locationY, layout.height);
    const getDistancePx = (marker: DiagramMarker) => {
      const center = toViewPosition(marker);
      return Math.hypot((center.x - x) * layout.width, (center.y - y) * layout.height);
    };
    const [pressedMarker] = markers
      .filter((marker) => marker.onPress && getDistancePx(marker) <= MARKER_RADIUS_PX)
      .sort((first, second) => getDistancePx(first) - getDistancePx(second));
    if (pressedMarker) pressedMarker.onPress?.();
    else onPressPosition?.(fromViewPosition({ x, y }));
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Car diagram"
      className="w-full"
      style={{ aspectRatio: width / height }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => onPressPosition !== undefined}
      onResponderRelease={handleRelease}
    >
      {/* A touch's location is relative to the view that it hits, so no child may take it. */}
      <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
            {CAR_DIAGRAM_LAYERS.map(({ name, path, strokeWidth }) => (
              <Path key={name} d={path} strokeWidth={strokeWidth} {...LAYER_COLORS[name]} />
            ))}
          </G>
        </Svg>
        {markers.map((marker) => {
          const { x, y } = toViewPosition(marker);
          return (
            <View
              key={marker.number}
              className="absolute -ml-[18px] -mt-[18px]"
              style={{ left: `${x * 100}%`, top: `${y * 100}%` }}
            >
              <DamageMarker number={marker.number} color={marker.color} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function toDiagramMarker({
  number,
  x,
  y,
  isNew,
}: Pick<NumberedDamage, 'number' | 'x' | 'y' | 'isNew'>): DiagramMarker {
  return { number, x, y, color: isNew ? 'danger' : 'warning' };
}
