import {
  appendStroke,
  getSignatureId,
  SIGNATURE_VIEW_BOX,
  type Signature,
  type SignatureRole,
} from '@/domain';
import { parsePoints, smoothPath, type Point } from '../smoothPath';
import { getOwnerFields, type RecordContext } from './recordPhotos';

const FALLBACK_GLYPH = '2,10 5,10 4,0 4,0 7,10 10,10 9,0 13,0';

/** Cursive letters as `x,y` control points, with y up from the baseline and an x-height of 10. */
const GLYPHS: Record<string, string> = {
  J: '12,4 1,16 8,33 15,31 11,0 7,-14 0,-12 6,-2 17,4',
  K: '0,25 7,33 7,33 3,0 3,0 5,15 20,32 20,32 6,16 6,16 12,14 14,-1 21,0',
  L: '2,18 12,20 18,30 13,34 10,14 6,0 -2,-1 0,6 12,-2 20,0',
  M: '-2,22 4,32 7,28 3,0 3,0 10,30 15,29 12,4 12,4 19,25 23,23 20,0 25,0',
  S: '-2,0 12,18 16,32 9,33 8,21 17,8 11,-3 0,5 0,5 10,2 19,2',
  T: '0,24 2,32 16,29 30,33 30,33 14,30 14,30 11,4 4,-3 -1,5 8,3 16,2',
  a: '3,7 8,10 8,10 3,10 0,4 2,-1 6,2 9,10 9,10 7,1 11,0',
  c: '3,7 8,10 8,10 3,10 1,3 4,-1 9,1',
  e: '5,5 7,10 3,11 1,3 4,-1 8,1',
  h: '6,13 8,25 4,25 2,0 2,0 5,10 9,10 8,0 12,0',
  i: '4,10 4,10 3,1 7,0',
  l: '6,13 8,25 4,25 2,6 3,-1 8,1',
  m: '2,10 5,10 4,0 4,0 7,10 10,10 9,0 9,0 12,10 15,10 14,0 18,0',
  o: '3,8 6,10 2,9 1,1 6,-1 9,7 5,11 6,6 11,7',
  r: '3,12 3,12 4,9 8,10 8,10 6,1 10,0',
  s: '5,12 5,12 9,2 5,-2 1,1 10,0',
  t: '5,14 6,22 6,22 5,14 0,14 0,14 11,15 11,15 5,14 5,14 3,1 8,0',
  u: '3,10 3,10 2,0 6,0 9,10 9,10 8,0 12,0',
};

const SCALE = 4.6;
const SLANT = 0.25;
const BASELINE_Y = 205;
const BASELINE_SLOPE = 0.06;

/** Returns `strokesSvg` for the signer's first name in joined handwriting, with an underline. */
export function createSignatureStrokes(fullName: string): string {
  const [firstName = ''] = fullName.split(' ');
  const namePoints: Point[] = [];
  let width = 0;
  for (const letter of firstName) {
    const glyphPoints = parsePoints(GLYPHS[letter] ?? FALLBACK_GLYPH);
    namePoints.push(...glyphPoints.map(([x, y]): Point => [width + x, y]));
    width = namePoints.at(-1)?.[0] ?? 0;
  }
  const underlinePoints = parsePoints(`12,-10 ${width / 2},-5 ${width + 10},-6`);

  const toViewBox = ([x, y]: Point) => ({
    x: SIGNATURE_VIEW_BOX.width / 2 + (x - width / 2 + y * SLANT) * SCALE,
    y: BASELINE_Y - (y + x * BASELINE_SLOPE) * SCALE,
  });
  return [namePoints, underlinePoints]
    .map((points) => smoothPath(points).map(toViewBox))
    .reduce(appendStroke, '');
}

export async function recordSignature(
  context: RecordContext,
  role: SignatureRole,
  recipientRemarks = '',
): Promise<void> {
  const { driver, mission, occurredAt = Date.now() } = context;
  const signerName = role === 'driver' ? driver.fullName : mission.drop.contactName;
  const signature: Signature = {
    ...getOwnerFields(context),
    id: getSignatureId(mission.id, role, driver.id),
    role,
    signerName,
    strokesSvg: createSignatureStrokes(signerName),
    remarks: role === 'driver' ? '' : recipientRemarks,
    unsignedReason: null,
    signerEmail: null,
    statement: null,
    signedAt: occurredAt,
  };
  await driver.database.writeDocuments([
    { collection: 'signatures', id: signature.id, fields: signature },
  ]);
}
