import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { MapViewProps } from '../../../src/services/MapViewProps';
import { drawBasemap } from './drawBasemap';
import { drawLine } from './drawLine';
import { drawTownLabels } from './drawTownLabels';
import {
  createPixelConverter,
  frameViewport,
  toCoordinates,
  type Size,
  type Viewport,
} from './mapViewport';
import { PreviewMapMarker } from './PreviewMapMarker';
import { useMapGestures } from './useMapGestures';

type OfflineMapProps = MapViewProps & { size: Size };

export default function OfflineMap({
  size,
  focusPoints,
  markers,
  lines,
  insets,
  onPress,
}: OfflineMapProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [movedViewport, setMovedViewport] = useState<Viewport>();
  const viewport = movedViewport
    ? { ...movedViewport, ...size }
    : frameViewport(size, focusPoints, insets);
  const toPixel = createPixelConverter(viewport);
  const gestureHandlers = useMapGestures({
    canvasRef,
    viewport,
    onMove: setMovedViewport,
    onTap: (pixel) => onPress?.(toCoordinates(viewport, pixel)),
  });

  const markerPixels = markers.map(({ coordinates }) => toPixel(coordinates));
  const drawMap = useEffectEvent(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    context.save();
    drawBasemap(context, viewport);
    context.restore();
    drawTownLabels(context, viewport, markerPixels, insets);
    for (const line of lines ?? []) drawLine(context, viewport, line);
  });

  // Drawing blocks the main thread, so it runs at most once a frame, and only when its inputs change.
  const drawInputsKey = JSON.stringify([viewport, markerPixels, insets, lines]);
  useLayoutEffect(() => {
    const frameId = requestAnimationFrame(() => drawMap());
    return () => cancelAnimationFrame(frameId);
  }, [drawInputsKey]);

  return (
    <>
      <canvas
        ref={canvasRef}
        className="map-canvas"
        role="img"
        aria-label="Map"
        width={size.width * devicePixelRatio}
        height={size.height * devicePixelRatio}
        {...gestureHandlers}
      />
      {markers.map((marker) => (
        <PreviewMapMarker key={marker.id} marker={marker} pixel={toPixel(marker.coordinates)} />
      ))}
    </>
  );
}
