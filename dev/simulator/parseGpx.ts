import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import { coordinatesSchema, type Coordinates } from '@/domain';
import { ScriptError } from '../scripts/support/ScriptError';

export interface GpxPoint extends Coordinates {
  /** `null` in a planned route, which has no times. */
  recordedAt: number | null;
}

const LIST_TAGS = ['trk', 'trkseg', 'trkpt', 'rte', 'rtept'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  alwaysCreateTextNode: true,
  removeNSPrefix: true,
  isArray: (tagName) => LIST_TAGS.includes(tagName),
});

const decimalSchema = z.string().min(1).transform(Number);
const pointSchema = z.object({
  lat: decimalSchema.pipe(coordinatesSchema.shape.lat),
  lon: decimalSchema.pipe(coordinatesSchema.shape.lng),
  time: z.object({ '#text': z.coerce.date() }).optional(),
});
const pointsSchema = z.array(pointSchema).default([]);
const trackSchema = z.object({ trkseg: z.array(z.object({ trkpt: pointsSchema })).default([]) });
const fileSchema = z.object({
  gpx: z.object({
    trk: z.array(trackSchema).default([]),
    rte: z.array(z.object({ rtept: pointsSchema })).default([]),
  }),
});

/** Returns the points of every track in `xml`, or of every route if it has no track. */
export function parseGpx(xml: string): GpxPoint[] {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    throw new ScriptError(
      `The file is not XML (line ${validation.err.line}): ${validation.err.msg}`,
    );
  }
  const { data, error } = fileSchema.safeParse(parser.parse(xml));
  if (error) {
    const firstIssue = z.prettifyError({ issues: error.issues.slice(0, 1) });
    throw new ScriptError(`The file is not valid GPX:\n${firstIssue}`);
  }

  const trackPoints = data.gpx.trk.flatMap(({ trkseg }) => trkseg.flatMap(({ trkpt }) => trkpt));
  const points = trackPoints.length > 0 ? trackPoints : data.gpx.rte.flatMap(({ rtept }) => rtept);
  if (points.length < 2) {
    throw new ScriptError(
      `A drive needs 2 track or route points, and the file has ${points.length}.`,
    );
  }
  return points.map(({ lat, lon, time }) => ({
    lat,
    lng: lon,
    recordedAt: time?.['#text'].getTime() ?? null,
  }));
}
