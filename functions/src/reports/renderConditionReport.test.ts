import '@/test/support/loadPdfkitNatively';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import {
  DAY_MS,
  type Damage,
  type Mission,
  type MissionRecords,
  type Photo,
  type ReportAudience,
} from '@/domain';
import { buildInspection, buildMission, buildPhoto, buildSignature } from '@/test/support/builders';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import {
  buildCompleteRecords,
  buildCorrectionEvent,
  buildProblemEvent,
  buildStatusChange,
  LOCKED_INSPECTION_IDS,
} from '@/test/support/missionBuilders';
import { createConditionReport } from './conditionReport';
import { renderConditionReport } from './renderConditionReport';

const DENT: Damage = {
  id: 'damage-1',
  zone: 'roof',
  type: 'dent',
  severity: 'severe',
  note: '',
  x: 0.5,
  y: 0.5,
};

/** Noise compresses worse than any photo. */
function createNoiseJpeg(width: number, height: number): Promise<Buffer> {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

function buildArrivalPhoto(overrides: Partial<Photo>): Photo {
  const inspectionId = LOCKED_INSPECTION_IDS.arrivalInspectionId;
  return buildPhoto({ inspectionId, uploadState: 'uploaded', ...overrides });
}

function buildReport(
  records: Partial<MissionRecords>,
  overrides: Partial<Mission> = {},
  audience: ReportAudience = 'member',
) {
  const mission = buildMission({ status: 'completed', ...LOCKED_INSPECTION_IDS, ...overrides });
  return createConditionReport(mission, buildCompleteRecords(records), audience);
}

async function renderText(
  records: Partial<MissionRecords>,
  overrides?: Partial<Mission>,
  audience?: ReportAudience,
) {
  const pdf = await renderConditionReport(buildReport(records, overrides, audience), () =>
    createNoiseJpeg(8, 6),
  );
  return (await extractPdfPages(pdf)).join('\n');
}

describe('renderConditionReport', () => {
  test('starts with the transport company’s name', async () => {
    expect(await renderText({})).toMatch(/^Nordvia Transfers/);
  });

  test('names Keyroute only in the footer', async () => {
    expect(await renderText({})).not.toMatch(/Keyroute(?! · Page)/);
  });

  test('compares the readings', async () => {
    expect(await renderText({})).toContain(
      'Odometer 50,000 km 50,125 km +125 km\nFuel 75% 65% −10%',
    );
  });

  test('points out a lost key and missing papers', async () => {
    const inspections = [
      buildInspection({ kind: 'departure', keyCount: 2, hasPapers: true }),
      buildInspection({ kind: 'arrival', keyCount: 1, hasPapers: false }),
    ];
    expect(await renderText({ inspections })).toContain(
      'Keys 2 keys 1 key 1 lost\nPapers Present Absent Missing',
    );
  });

  test('prints the remarks of both a remote and an in-person recipient', async () => {
    const signatures = [
      buildSignature({ role: 'recipient', ownerId: 'client-1', remarks: 'Two days late.' }),
      buildSignature({ role: 'recipient', remarks: 'Cracked mirror.' }),
    ];
    expect(await renderText({ signatures })).toMatch(/Two days late\..*Cracked mirror\./s);
  });

  test('adds the server’s time to an event whose device time differs', async () => {
    const events = [buildProblemEvent({ recordedAt: Date.UTC(2027, 0, 11, 9) })];
    expect(await renderText({ events })).toContain('Received 11 Jan 2027');
  });

  test('shows a corrected odometer with its original value', async () => {
    const events = [buildCorrectionEvent({ odometerKm: 49_990 })];
    expect(await renderText({ events })).toContain(
      '49,990 km 50,125 km +135 km\nCorrected from 50,000 km',
    );
  });

  test('marks damage of the arrival inspection as new', async () => {
    const photos = [buildArrivalPhoto({ angle: 'damage', damage: DENT })];
    expect(await renderText({ photos })).toContain('1 Roof Severe dent New at arrival');
  });

  test('does not count damage of the departure inspection as new', async () => {
    const inspectionId = LOCKED_INSPECTION_IDS.departureInspectionId;
    const photos = [buildPhoto({ inspectionId, angle: 'damage', damage: DENT })];
    expect(await renderText({ photos })).toContain('No new damage recorded at arrival');
  });

  test('gives no verdict before the arrival inspection is locked', async () => {
    const text = await renderText({}, { status: 'in_transit', arrivalInspectionId: null });
    expect(text).toContain('No arrival inspection');
  });

  test('stamps a photo with its position and its time in the stop’s time zone', async () => {
    const photos = [buildArrivalPhoto({ takenAt: Date.parse('2027-01-12T23:30Z') })];
    expect(await renderText({ photos })).toContain('13 Jan 2027, 00:30 CET · 50.63290, 3.05860');
  });

  test('lists a photo’s SHA-256', async () => {
    const sha256 = 'ab12'.repeat(16);
    const photos = [buildArrivalPhoto({ sha256 })];
    expect(await renderText({ photos })).toContain(`Front · Arrival ${sha256}`);
  });

  test('shows which photo was marked as failed', async () => {
    const photos = [buildArrivalPhoto({ uploadState: 'failed' })];
    expect(await renderText({ photos })).toContain(
      'Front · Arrival Never uploaded: marked as failed',
    );
  });

  test('prints a problem’s type without its note or photo', async () => {
    const event = buildProblemEvent({ reason: 'I want 50 more on my fee.' });
    const photo = buildPhoto({
      angle: 'problem',
      missionEventId: event.id,
      sha256: 'f'.repeat(64),
      uploadState: 'uploaded',
    });

    const text = await renderText({ events: [event], photos: [photo] });

    expect(text).toContain('Problem reported: breakdown');
    expect(text).not.toMatch(/50 more|ffff/);
  });

  test('states a loss in the banner instead of an all-clear', async () => {
    const inspections = [
      buildInspection({ kind: 'departure', keyCount: 2 }),
      buildInspection({ kind: 'arrival', keyCount: 1, notes: 'Warning light on.' }),
    ];

    const text = await renderText({ inspections });

    expect(text).toContain('1 key lost · 1 note from the driver');
    expect(text).not.toContain('No new damage');
  });

  test.each([
    ['nobody', 'Nobody to sign'],
    ['refused', 'Refused to sign'],
  ] as const)('prints the unsigned pickup "%s"', async (unsignedReason, expectedText) => {
    const signatures = [
      buildSignature({ role: 'releaser', unsignedReason, signerName: '', strokesSvg: '' }),
    ];
    expect(await renderText({ signatures })).toContain(`Pickup contact\n${expectedText}`);
  });

  test('prints a signed line that a later correction changed', async () => {
    const statement = { sentence: 'I handed over the car.', lines: ['Odometer: 50,000 km'] };
    const signatures = [buildSignature({ role: 'releaser', statement })];

    const text = await renderText({ signatures, events: [buildCorrectionEvent()] });

    expect(text).toContain('AS RECORDED AT THE TIME OF SIGNING\nOdometer: 50,000 km');
  });

  test('prints a closed transfer’s outcome, place and reason', async () => {
    const place = { ...buildMission().drop, address: 'Garage Maes', locality: 'Aalter' };
    const closure = { outcome: 'left_at_garage', place, reason: 'Engine won’t start.' } as const;

    const text = await renderText({}, { status: 'closed', closure, arrivalInspectionId: null });

    expect(text).toContain(
      'Transfer ended: left at a garage\nThe vehicle is at Garage Maes, Aalter.\nEngine won’t start.',
    );
  });

  test('prints the odometer in the vehicle’s unit', async () => {
    const vehicle = { ...buildMission().vehicle, odometerUnit: 'mi' as const };
    expect(await renderText({}, { vehicle })).toContain('Odometer 31,069 mi 31,146 mi +77 mi');
  });

  test('uses each stop’s own time zone', async () => {
    const drop = { ...buildMission().drop, lat: 51.5072, lng: -0.1276 };
    const takenAt = Date.parse('2027-01-12T09:00Z');
    const photos = [
      buildPhoto({
        id: 'at-pickup',
        inspectionId: LOCKED_INSPECTION_IDS.departureInspectionId,
        takenAt,
      }),
      buildArrivalPhoto({ takenAt }),
    ];
    expect(await renderText({ photos }, { drop })).toMatch(/10:00 CET.*09:00 GMT/s);
  });

  test.each([
    ['a day ahead', DAY_MS],
    ['a year behind', -365 * DAY_MS],
  ])('marks the time of a phone whose clock is %s', async (_, offsetMs) => {
    const change = { action: 'deliver', recordedAt: Date.now(), occurredAt: Date.now() } as const;
    const photos = [buildArrivalPhoto({ takenAt: Date.now() + offsetMs })];

    const text = await renderText({ photos }, { statusHistory: [buildStatusChange(change)] });

    expect(text).toContain('3.05860\nThe phone’s clock was wrong');
  });

  test('marks no time of a phone whose clock is right', async () => {
    expect(await renderText({})).not.toContain('clock was wrong');
  });

  test('omits coordinates for someone without an account', async () => {
    expect(await renderText({}, {}, 'public')).not.toContain('50.63290');
  });

  test.each(['דוד בן גוריון', 'محمد بن علي', '王小明'])(
    'prints the name %s legibly',
    async (signerName) => {
      const signatures = [buildSignature({ role: 'recipient', signerName })];
      const text = await renderText({ signatures });
      expect(text.normalize('NFKC')).toContain(signerName);
    },
  );

  test.each(['Łukasz Тарас', 'First line\nSecond line', '<b>=1+1</b>'])(
    'prints the remarks %j unchanged',
    async (remarks) => {
      const signatures = [buildSignature({ role: 'recipient', remarks })];
      expect(await renderText({ signatures })).toContain(remarks);
    },
  );

  test('continues long remarks on the next page', async () => {
    const signatures = [buildSignature({ role: 'recipient', remarks: 'Scuff\n'.repeat(200) })];
    expect((await renderText({ signatures })).match(/Scuff/g)).toHaveLength(200);
  });

  test('says when the client signed remotely', async () => {
    const signatures = [buildSignature({ role: 'recipient', ownerId: 'client-1' })];
    expect(await renderText({ signatures })).toContain('Recipient, signed remotely');
  });

  test('renders despite malformed signature strokes', async () => {
    const signatures = [buildSignature({ role: 'recipient', strokesSvg: 'M.L1..2 L M5' })];
    expect(await renderText({ signatures })).toContain('Lotte Claes');
  });

  test('stays under 5 MB with 120 photos', async () => {
    const jpeg = await createNoiseJpeg(640, 480);
    const photos = Array.from({ length: 120 }, (_, index) =>
      buildArrivalPhoto({ id: `photo-${index}`, angle: 'damage', damage: DENT }),
    );

    const pdf = await renderConditionReport(buildReport({ photos }), () => Promise.resolve(jpeg));

    expect(pdf.length).toBeLessThan(5_000_000);
  });
});
