import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

const SIZE = { width: 400, height: 600 };

test('zooming in keeps the content under the focal point fixed', () => {
  const zoom = scaleZoom(NO_ZOOM, 3, { x: 300, y: 250 }, SIZE);

  expect(zoom).toEqual({ x: -200, y: 100, scale: 3 });
});

test('zooming out fully centres the content', () => {
  const zoom = scaleZoom({ x: 200, y: 300, scale: 2 }, 1, { x: 400, y: 600 }, SIZE);

  expect(zoom).toEqual(NO_ZOOM);
});

test('panning stops at the content’s edges', () => {
  const zoom = panZoom({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, SIZE);

  expect(zoom).toEqual({ x: 200, y: -300, scale: 2 });
});
