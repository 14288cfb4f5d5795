import { useEffect, useEffectEvent, useRef, type PointerEvent, type RefObject } from 'react';
import { panViewport, zoomViewport, type Pixel, type Viewport } from './mapViewport';

const TAP_TOLERANCE_PX = 5;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

interface MapGestureOptions {
  canvasRef: RefObject<HTMLCanvasElement | null>;
  viewport: Viewport;
  onMove: (viewport: Viewport) => void;
  onTap: (pixel: Pixel) => void;
}

/** Returns the canvas's handlers: dragging pans, the wheel zooms, and a click is a tap. */
export function useMapGestures({ canvasRef, viewport, onMove, onTap }: MapGestureOptions) {
  const dragRef = useRef<{ start: Pixel; startViewport: Viewport; hasMoved: boolean }>(null);

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const factor = 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    onMove(zoomViewport(viewport, factor, [event.offsetX, event.offsetY]));
  });
  // React's `onWheel` listener is passive, so it could not stop the screen from scrolling too.
  useEffect(() => {
    const canvas = canvasRef.current;
    canvas?.addEventListener('wheel', handleWheel, { passive: false });
    return () => canvas?.removeEventListener('wheel', handleWheel);
  }, [canvasRef]);

  return {
    onPointerDown: ({ currentTarget, pointerId, clientX, clientY }: PointerEvent) => {
      currentTarget.setPointerCapture(pointerId);
      dragRef.current = { start: [clientX, clientY], startViewport: viewport, hasMoved: false };
    },
    onPointerMove: ({ clientX, clientY }: PointerEvent) => {
      const drag = dragRef.current;
      if (!drag) return;
      const delta: Pixel = [clientX - drag.start[0], clientY - drag.start[1]];
      drag.hasMoved ||= Math.hypot(...delta) > TAP_TOLERANCE_PX;
      if (drag.hasMoved) onMove(panViewport(drag.startViewport, delta));
    },
    onPointerUp: ({ nativeEvent }: PointerEvent) => {
      if (dragRef.current?.hasMoved === false) onTap([nativeEvent.offsetX, nativeEvent.offsetY]);
      dragRef.current = null;
    },
  };
}
