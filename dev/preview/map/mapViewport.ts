import { geoMercator } from 'd3-geo';
import type { Coordinates } from '@/domain';
import { FRAME_PADDING, getFrameCorners } from '@/src/services/device/map/mapFrame';

export type Pixel = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

/** The view's size, and the parameters of the Mercator projection into it. */
export interface Viewport extends Size {
  /** Pixels per radian of longitude. */
  scale: number;
  /** Where latitude 0, longitude 0 falls. */
  origin: Pixel;
}

const MIN_SCALE = 200;
const MAX_SCALE = 4_000_000;
const EUROPE_CORNERS = [
  { lat: 44, lng: 0 },
  { lat: 54, lng: 12 },
];

export function createProjection({ scale, origin }: Pick<Viewport, 'scale' | 'origin'>) {
  return geoMercator().scale(scale).translate(origin).precision(0);
}

export function createPixelConverter(viewport: Viewport): (coordinates: Coordinates) => Pixel {
  const projection = createProjection(viewport);
  return ({ lat, lng }) => projection([lng, lat]) ?? viewport.origin;
}

export function toCoordinates(viewport: Viewport, pixel: Pixel): Coordinates {
  const [lng, lat] = createProjection(viewport).invert?.(pixel) ?? [0, 0];
  return { lat, lng };
}

export function frameViewport(
  size: Size,
  points: readonly Coordinates[],
  insets = { top: 0, bottom: 0 },
): Viewport {
  const corners = points.length > 0 ? getFrameCorners(points) : EUROPE_CORNERS;
  const top = insets.top + FRAME_PADDING.top;
  const bottom = Math.max(top + 1, size.height - insets.bottom - FRAME_PADDING.bottom);
  const projection = geoMercator().fitExtent(
    [
      [FRAME_PADDING.left, top],
      [size.width - FRAME_PADDING.right, bottom],
    ],
    { type: 'MultiPoint', coordinates: corners.map(({ lat, lng }) => [lng, lat]) },
  );
  return { ...size, scale: projection.scale(), origin: projection.translate() };
}

export function panViewport(viewport: Viewport, [deltaX, deltaY]: Pixel): Viewport {
  return { ...viewport, origin: [viewport.origin[0] + deltaX, viewport.origin[1] + deltaY] };
}

/** Multiplies the scale by `factor`, and keeps the coordinates under the given pixel fixed. */
export function zoomViewport(viewport: Viewport, factor: number, [x, y]: Pixel): Viewport {
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
  const ratio = scale / viewport.scale;
  const [originX, originY] = viewport.origin;
  return { ...viewport, scale, origin: [x + (originX - x) * ratio, y + (originY - y) * ratio] };
}
