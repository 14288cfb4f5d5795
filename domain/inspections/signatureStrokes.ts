import simplify from 'simplify-js';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  MAX_NOTE_LENGTH,
} from '../common';
import { MAX_STROKES_SVG_LENGTH, SIGNATURE_VIEW_BOX } from './signature';

/** In the units of `SIGNATURE_VIEW_BOX`. */
export interface StrokePoint {
  x: number;
  y: number;
}

const SIMPLIFY_TOLERANCE = 0.4;
const MAX_EMAIL_LENGTH = 254;
const MIN_STROKE_EXTENT = 24;

function normalizeCoordinate(value: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, 0), maximum) * 10) / 10;
}

function formatPoint({ x, y }: StrokePoint): string {
  const { width, height } = SIGNATURE_VIEW_BOX;
  return `${normalizeCoordinate(x, width)} ${normalizeCoordinate(y, height)}`;
}

/** Returns `strokesSvg` with one more stroke, or unchanged if that would exceed the size limit. */
export function appendStroke(strokesSvg: string, points: StrokePoint[]): string {
  const [start, ...others] = simplify(points, SIMPLIFY_TOLERANCE).map(formatPoint);
  if (start === undefined) return strokesSvg;
  // A dot is a line of length zero, which a round line cap makes visible.
  const appended = `${strokesSvg}M${start}L${others.join('L') || start}`;
  return appended.length > MAX_STROKES_SVG_LENGTH ? strokesSvg : appended;
}

function isLine(strokeSvg: string): boolean {
  const points = strokeSvg.split('L').map((point) => point.split(' ').map(Number));
  const [startX = 0, startY = 0] = points[0] ?? [];
  return points.some(([x = 0, y = 0]) => Math.hypot(x - startX, y - startY) >= MIN_STROKE_EXTENT);
}

/** Dots alone are accidental touches, not a signature. */
export function isSignatureDrawn(strokesSvg: string): boolean {
  return strokesSvg.split('M').some(isLine);
}

export const signatureFormSchema = z.object({
  signerName: createRequiredTextSchema('Enter your full name.'),
  signerEmail: createOptionalTextSchema(MAX_EMAIL_LENGTH).pipe(emailSchema.nullable()),
  strokesSvg: z
    .string()
    .min(1, 'Sign in the box with your finger.')
    .refine(isSignatureDrawn, 'A dot isn’t a signature. Sign in the box.'),
  remarks: createTextSchema(MAX_NOTE_LENGTH),
});
