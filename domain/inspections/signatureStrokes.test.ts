import { MAX_STROKES_SVG_LENGTH } from './signature';
import { appendStroke, isSignatureDrawn } from './signatureStrokes';

const VERTICAL_STROKE = [
  { x: 100, y: 20 },
  { x: 100, y: 280 },
];

test('a stroke with only its two end points is a line', () => {
  expect(appendStroke('', VERTICAL_STROKE)).toBe('M100 20L100 280');
});

test('a second stroke starts a new subpath', () => {
  expect(appendStroke('M1 1L2 2', VERTICAL_STROKE)).toBe('M1 1L2 2M100 20L100 280');
});

test('points outside the pad are clamped to its edges', () => {
  const points = [
    { x: -30, y: -5 },
    { x: 900, y: 400 },
  ];

  expect(appendStroke('', points)).toBe('M0 0L600 300');
});

test('a stroke that would exceed the size limit is dropped', () => {
  const fullSvg = 'M1 1'.padEnd(MAX_STROKES_SVG_LENGTH, 'L2 2');

  expect(appendStroke(fullSvg, VERTICAL_STROKE)).toBe(fullSvg);
});

test('a vertical line is a signature', () => {
  expect(isSignatureDrawn('M100 20L100 280')).toBe(true);
});

test.each([
  ['an empty pad', ''],
  ['a dot', 'M100 20L100 20'],
  ['a smudged dot', 'M100 20L103 24L101 26'],
  ['a pair of distant dots', 'M10 10L10 10M500 200L500 200'],
])('%s is not a signature', (_description, strokesSvg) => {
  expect(isSignatureDrawn(strokesSvg)).toBe(false);
});
