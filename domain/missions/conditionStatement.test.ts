import {
  buildInspection,
  buildMission,
  buildPhoto,
  buildSignature,
} from '../../test/support/builders';
import { buildCompleteRecords, LOCKED_INSPECTION_IDS } from '../../test/support/missionBuilders';
import { buildDamagePhoto } from '../../test/support/missionDetailBuilders';
import type { Inspection } from '../inspections/inspection';
import { getConditionStatement } from './conditionStatement';
import type { MissionRecords } from './missionRecords';
import { toSignedStatement } from './signingSentence';

const MISSION = buildMission({ status: 'delivered', ...LOCKED_INSPECTION_IDS });

function buildRecords(departure: Partial<Inspection> = {}, arrival: Partial<Inspection> = {}) {
  return buildCompleteRecords({
    inspections: [buildInspection(departure), buildInspection({ kind: 'arrival', ...arrival })],
  });
}

function listFindings(records: MissionRecords): string[] {
  const { findings } = getConditionStatement(MISSION, records, 'arrival');
  return findings.map(({ severity, text }) => `${severity}: ${text}`);
}

describe('the findings at arrival', () => {
  test('are empty if nothing changed', () => {
    const equipment = { keyCount: 2, hasPapers: true, hasChargingCable: false };

    expect(listFindings(buildRecords(equipment, equipment))).toEqual([]);
  });

  test.each<[string, Partial<Inspection>, Partial<Inspection>]>([
    ['loss: 1 key lost', { keyCount: 2 }, { keyCount: 1 }],
    ['loss: Papers missing', { hasPapers: true }, { hasPapers: false }],
    ['loss: Charging cable missing', { hasChargingCable: true }, { hasChargingCable: false }],
    ['remark: Papers missing', {}, { hasPapers: false }],
    ['remark: Keys not checked', { keyCount: 2 }, {}],
    ['remark: 1 note from the driver', {}, { notes: 'Engine warning light on.' }],
  ])('include "%s"', (expectedFinding, departure, arrival) => {
    expect(listFindings(buildRecords(departure, arrival))).toEqual([expectedFinding]);
  });

  test('include a signer’s remarks', () => {
    const signatures = [buildSignature({ role: 'recipient', remarks: 'Deep dent on the boot' })];

    expect(listFindings({ ...buildRecords(), signatures })).toEqual([
      'remark: Remarks from Lotte Claes',
    ]);
  });

  test('include a photo that was marked as failed', () => {
    const inspectionId = LOCKED_INSPECTION_IDS.arrivalInspectionId;
    const photos = [buildPhoto({ inspectionId, uploadState: 'failed' })];

    expect(listFindings({ ...buildRecords(), photos })).toEqual(['remark: 1 photo missing']);
  });

  test('exclude damage that was recorded at departure', () => {
    const photos = [buildDamagePhoto(buildInspection())];

    expect(listFindings({ ...buildRecords(), photos })).toEqual([]);
  });

  test('list losses before remarks', () => {
    const records = buildRecords({ keyCount: 2, hasPapers: true }, { hasPapers: false });

    expect(listFindings(records)).toEqual(['loss: Papers missing', 'remark: Keys not checked']);
  });
});

describe('the signed statement', () => {
  const arrival = buildInspection({ kind: 'arrival' });
  const records = {
    ...buildRecords(
      { keyCount: 2, completedAt: Date.parse('2027-01-12T08:48Z') },
      { keyCount: 1, notes: 'Spare key lost.', completedAt: Date.parse('2027-01-12T10:45Z') },
    ),
    photos: [buildDamagePhoto(arrival)],
  };

  function signAs(role: 'releaser' | 'recipient') {
    const kind = role === 'releaser' ? 'departure' : 'arrival';
    return toSignedStatement(MISSION, getConditionStatement(MISSION, records, kind), role);
  }

  test('names every loss in the recipient’s sentence, at the stop’s local time', () => {
    expect(signAs('recipient').sentence).toBe(
      'I received the Peugeot 308, GT-482-LM, in Antwerp on 12 January 2027 at 11:45, with 50,125 km, 65% fuel, 1 new scratch on the left rear door, 1 of its 2 keys missing and 1 note from the driver, in the condition that I reviewed.',
    );
  });

  test('lists everything that was recorded', () => {
    expect(signAs('recipient').lines).toEqual([
      'Odometer: 50,000 km at departure, 50,125 km at arrival (+125 km)',
      'Fuel: 75% at departure, 65% at arrival (−10%)',
      'Keys: 2 keys at departure, 1 key at arrival (1 lost)',
      'Damage 1, new at arrival: Minor scratch, left rear door. About 15 cm, paint only.',
      'Note at arrival: Spare key lost.',
      'Photos: 0 at departure, 1 at arrival',
    ]);
  });

  test('covers only the departure for the releaser', () => {
    expect(signAs('releaser').lines).toEqual([
      'Odometer: 50,000 km',
      'Fuel: 75%',
      'Keys: 2 keys',
      'Photos: 0 at departure',
    ]);
  });
});

describe('the odometer’s unit', () => {
  const mission = { ...MISSION, vehicle: { ...MISSION.vehicle, odometerUnit: 'mi' as const } };

  test('is the vehicle’s', () => {
    const records = buildRecords({ odometerKm: 50_212 }, { odometerKm: 50_337 });

    expect(getConditionStatement(mission, records, 'arrival').readings[0]).toMatchObject({
      departureText: '31,200 mi',
      arrivalText: '31,278 mi',
      changeText: '+78 mi',
    });
  });

  test('follows the driver’s correction at departure', () => {
    const records = buildRecords({ odometerUnit: 'km' });

    expect(getConditionStatement(mission, records, 'arrival').odometerUnit).toBe('km');
  });
});
