import type { ReactElement } from 'react';
import type { Coordinates } from '@/domain';

export interface MapMarker {
  /** Must change when `content` does, because the native map draws each marker's content once. */
  id: string;
  coordinates: Coordinates;
  /** Drawn centred on `coordinates`. */
  content: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  points: readonly Coordinates[];
  pattern: 'solid' | 'dotted';
}

/** The view fills its parent. */
export interface MapViewProps {
  /** The map frames these until the user pans it. A single point is framed at street level. */
  focusPoints: readonly Coordinates[];
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** The heights of overlays at the top and the bottom, which framing keeps clear. */
  insets?: { top: number; bottom: number };
  onPress?: (coordinates: Coordinates) => void;
}
