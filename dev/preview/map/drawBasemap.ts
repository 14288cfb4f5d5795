import { geoPath } from 'd3-geo';
import type { Geometry, MultiPolygon, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import world from 'world-atlas/countries-10m.json';
import { drawRoads } from './drawRoads';
import { drawStreets, MIN_STREET_SCALE } from './drawStreets';
import { getViewportBounds, hasOverlap, type Bounds } from './mapBounds';
import { mapColors } from './mapColors';
import { createProjection, type Viewport } from './mapViewport';

interface Shape {
  geometry: Geometry;
  bounds: Bounds;
}

function toShape(geometry: Geometry): Shape {
  return { geometry, bounds: geoPath().bounds(geometry) };
}

function getPolygonRings(geometry: Polygon | MultiPolygon) {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

// Each island and each border is its own shape, so that only the visible ones are projected.
const landShapes = feature(world, world.objects.countries)
  .features.flatMap(({ geometry }) => getPolygonRings(geometry as Polygon | MultiPolygon))
  .map((coordinates) => toShape({ type: 'Polygon', coordinates }));
const borderShapes = mesh(world, world.objects.countries, (a, b) => a !== b).coordinates.map(
  (coordinates) => toShape({ type: 'LineString', coordinates }),
);

function traceShapes(context: CanvasRenderingContext2D, viewport: Viewport, shapes: Shape[]): void {
  const projection = createProjection(viewport).clipExtent([
    [0, 0],
    [viewport.width, viewport.height],
  ]);
  const traceGeometry = geoPath(projection, context);
  const visibleBounds = getViewportBounds(viewport);
  context.beginPath();
  for (const { geometry, bounds } of shapes) {
    if (hasOverlap(bounds, visibleBounds)) traceGeometry(geometry);
  }
}

export function drawBasemap(context: CanvasRenderingContext2D, viewport: Viewport): void {
  context.fillStyle = mapColors.water;
  context.fillRect(0, 0, viewport.width, viewport.height);

  traceShapes(context, viewport, landShapes);
  context.fillStyle = mapColors.land;
  context.fill();
  context.clip();

  if (viewport.scale >= MIN_STREET_SCALE) drawStreets(context, viewport);
  else drawRoads(context, viewport);

  traceShapes(context, viewport, borderShapes);
  context.strokeStyle = mapColors.border;
  context.lineWidth = 1;
  context.setLineDash([3, 3]);
  context.stroke();
}
