import type { MapViewProps } from '@/src/services/MapViewProps';
import type { Pixel, Viewport } from './mapViewport';

/** Everything that a map's image depends on. */
export interface MapScene extends Pick<MapViewProps, 'insets' | 'lines'> {
  viewport: Viewport;
  pixelRatio: number;
  markerPixels: Pixel[];
}
