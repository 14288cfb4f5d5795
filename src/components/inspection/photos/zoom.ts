export interface Size {
  width: number;
  height: number;
}

type Point = { x: number; y: number };

/** A scale around the view's centre, followed by a translation by `x` and `y`. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Translates by `offset`, as far as the content still covers the view. */
export function panZoom({ x, y, scale }: Zoom, offset: Point, size: Size): Zoom {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {
    x: Math.min(Math.max(x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(y + offset.y, -maxY), maxY),
    scale,
  };
}

/** Changes to `scale`, and keeps the content under `focalPoint` fixed. */
export function scaleZoom(zoom: Zoom, scale: number, focalPoint: Point, size: Size): Zoom {
  'worklet';
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (size.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (size.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ ...zoom, scale }, offset, size);
}
