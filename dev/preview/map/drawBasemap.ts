import { geoPath } from 'd3-geo';
import type { Geometry, MultiPolygon, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import world from 'world-atlas/countries-10m.json';
import { drawRoads } from './drawRoads';
import { drawStreets, MIN_STREET_SCALE } from './drawStreets';
import { getViewportBounds, hasOverlap, type Bounds } from './mapBounds';
import { mapColors } from './mapColors';
import { createProjection, type Viewport } from './mapViewport';

/** Keeps a unit path within a pixel at the largest scale. */
const UNIT_PATH_DIGITS = 7;

interface Shape {
  geometry: Geometry;
  bounds: Bounds;
  /** The outline at a scale of 1, once it has been visible. */
  unitPath?: Path2D;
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

function findVisibleShapes(shapes: Shape[], viewport: Viewport): Shape[] {
  const visibleBounds = getViewportBounds(viewport);
  return shapes.filter(({ bounds }) => hasOverlap(bounds, visibleBounds));
}

function projectToUnitPath(geometry: Geometry): Path2D {
  const projection = createProjection({ scale: 1, origin: [0, 0] });
  return new Path2D(geoPath(projection).digits(UNIT_PATH_DIGITS)(geometry) ?? undefined);
}

/** Projecting a country takes longer than a frame, so it is done once, and the result is scaled. */
function createLandPath(viewport: Viewport): Path2D {
  const transform = new DOMMatrix().translate(...viewport.origin).scale(viewport.scale);
  const path = new Path2D();
  for (const shape of findVisibleShapes(landShapes, viewport)) {
    shape.unitPath ??= projectToUnitPath(shape.geometry);
    path.addPath(shape.unitPath, transform);
  }
  return path;
}

function traceBorders(context: OffscreenCanvasRenderingContext2D, viewport: Viewport): void {
  const projection = createProjection(viewport).clipExtent([
    [0, 0],
    [viewport.width, viewport.height],
  ]);
  const traceGeometry = geoPath(projection, context);
  context.beginPath();
  for (const { geometry } of findVisibleShapes(borderShapes, viewport)) traceGeometry(geometry);
}

export function drawBasemap(context: OffscreenCanvasRenderingContext2D, viewport: Viewport): void {
  context.fillStyle = mapColors.water;
  context.fillRect(0, 0, viewport.width, viewport.height);

  const landPath = createLandPath(viewport);
  context.fillStyle = mapColors.land;
  context.fill(landPath);
  context.clip(landPath);

  if (viewport.scale >= MIN_STREET_SCALE) drawStreets(context, viewport);
  else drawRoads(context, viewport);

  traceBorders(context, viewport);
  context.strokeStyle = mapColors.border;
  context.lineWidth = 1;
  context.setLineDash([3, 3]);
  context.stroke();
}
