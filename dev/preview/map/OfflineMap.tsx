import { useLayoutEffect, useRef, useState } from 'react';
import type { MapViewProps } from '@/src/services/MapViewProps';
import {
  createPixelConverter,
  frameViewport,
  toCoordinates,
  type Size,
  type Viewport,
} from './mapViewport';
import { PreviewMapMarker } from './PreviewMapMarker';
import { useMapGestures } from './useMapGestures';
import { useMapImage } from './useMapImage';

type OfflineMapProps = MapViewProps & { size: Size };

export function OfflineMap({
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
  const gestureHandlers = useMapGestures({
    canvasRef,
    viewport,
    onMove: setMovedViewport,
    onTap: (pixel) => onPress?.(toCoordinates(viewport, pixel)),
  });

  const markerPixels = markers
    .map(({ coordinates }) => coordinates)
    .map(createPixelConverter(viewport));
  const { image, isStale } = useMapImage({
    viewport,
    pixelRatio: devicePixelRatio,
    markerPixels,
    insets,
    lines,
  });
  useLayoutEffect(() => {
    if (image) canvasRef.current?.getContext('2d')?.drawImage(image.bitmap, 0, 0);
  }, [image]);

  // Markers use the image's viewport, so that they stay aligned with it during a drag.
  const toImagePixel = createPixelConverter(image?.scene.viewport ?? viewport);
  return (
    <>
      <canvas
        ref={canvasRef}
        className="map-canvas"
        role="img"
        aria-label="Map"
        aria-busy={isStale}
        width={image?.bitmap.width}
        height={image?.bitmap.height}
        {...gestureHandlers}
      />
      {markers.map((marker) => (
        <PreviewMapMarker
          key={marker.id}
          marker={marker}
          pixel={toImagePixel(marker.coordinates)}
        />
      ))}
    </>
  );
}
