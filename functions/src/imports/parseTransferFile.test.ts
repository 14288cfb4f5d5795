import writeExcelFile from 'write-excel-file/universal';
import { VehicleIndex, type ImportedTransfer } from '@/domain';
import { buildStop, buildVehicle } from '@/test/support/builders';
import { buildSavedPlace } from '@/test/support/buildSavedPlace';
import type { FileOptions, ParsedFile } from './parseImportFile';
import { parseTransferFile, type TransferContext } from './parseTransferFile';

const CONTACT = {
  contactName: 'Élise Marchand',
  contactPhone: '+33 6 39 98 12 40',
  contactEmail: null,
};
const CONTEXT: TransferContext = {
  storedVehicles: new VehicleIndex(),
  savedPlaces: [buildSavedPlace()],
  timeZone: 'Europe/Brussels',
  defaults: { pickup: null, drop: null, pickupDate: null, contact: CONTACT },
  now: Date.UTC(2027, 0, 1),
};
const ROW = {
  Immat: 'GW-930-TA',
  Modèle: 'Škoda Scala',
  Départ: '18 rue des Tisserands, 59000 Lille',
  Arrivée: 'Zeilmakerskaai 42, Antwerpen',
  Date: '13/01/2027 09:00',
  Limite: '13/01/2027 17:00',
  Commande: 'PO-7741',
};

type Row = Record<string, string>;

function parseRows(rows: Row[], options: FileOptions = {}, context: Partial<TransferContext> = {}) {
  const csv = [Object.keys(rows[0]!), ...rows.map(Object.values)]
    .map((cells) => cells.join(';'))
    .join('\n');
  return parseTransferFile(Buffer.from(csv), 'transfers.csv', { ...CONTEXT, ...context }, options);
}

/** Returns the first row's trip, or its problem. */
function getFirstOutcome({ results: [result] }: ParsedFile<ImportedTransfer>) {
  return result && 'value' in result ? result.value.trip : result;
}

async function parseRow(changes: Row, options?: FileOptions, context?: Partial<TransferContext>) {
  return getFirstOutcome(await parseRows([{ ...ROW, ...changes }], options, context));
}

test('a lessor’s row gives its vehicle and its trip', async () => {
  const { results } = await parseRows([ROW]);

  expect(results).toMatchObject([
    {
      value: {
        vehicle: { plate: 'GW-930-TA', make: 'Škoda', model: 'Scala' },
        trip: {
          pickup: { ...CONTACT, address: ROW.Départ, locality: 'Lille' },
          drop: { address: ROW.Arrivée, locality: 'Antwerpen' },
          earliestPickup: Date.parse('2027-01-13T09:00+01:00'),
          deadline: Date.parse('2027-01-13T17:00+01:00'),
          clientReference: 'PO-7741',
        },
      },
    },
  ]);
});

test('a bad row does not hold back a good one', async () => {
  const { results } = await parseRows([{ ...ROW, Arrivée: '' }, ROW]);

  expect(results).toMatchObject([
    { problem: { message: 'Drop-off address is missing.' } },
    { value: {} },
  ]);
});

test('a correction replaces one field of its row', async () => {
  const corrections = [
    {
      rowNumber: 2,
      field: 'dropAddress' as const,
      value: buildStop({ lat: 51, locality: 'Aalter' }),
    },
  ];

  expect(await parseRow({ Arrivée: '' }, { corrections })).toMatchObject({
    drop: { locality: 'Aalter' },
  });
});

test('a remembered heading overrides the suggestion', async () => {
  const rememberedColumns = [{ heading: 'COMMANDE', field: 'notes' as const }];

  expect(await parseRow({}, { rememberedColumns })).toMatchObject({
    notes: 'PO-7741',
    clientReference: null,
  });
});

test('an archived vehicle is a problem', async () => {
  const storedVehicles = new VehicleIndex([buildVehicle({ plate: ROW.Immat, archivedAt: 1 })]);

  expect(await parseRow({}, {}, { storedVehicles })).toMatchObject({
    problem: { message: expect.stringContaining('archived') },
  });
});

test('a file with more than 500 rows is refused', async () => {
  const { fileError } = await parseRows(Array.from({ length: 501 }, () => ROW));

  expect(fileError).toContain('more than 500 transfers');
});

describe('addresses', () => {
  test('several columns are joined', async () => {
    const { Départ, ...row } = ROW;
    const columns = {
      'Pickup city': 'Mons',
      'Pickup street': 'Rue de Nimy 4',
      'Pickup postcode': '7000',
      'Pickup country': 'BE',
    };

    expect(getFirstOutcome(await parseRows([{ ...row, ...columns }]))).toMatchObject({
      pickup: { address: 'Rue de Nimy 4, 7000 Mons, BE', locality: 'Mons' },
    });
  });

  test('a saved place’s name gives its pin and its contact', async () => {
    expect(await parseRow({ Départ: 'LILLE DEPOT' })).toMatchObject({ pickup: buildStop() });
  });

  test.each([
    ['Rue de la Gare 1, 6700 Arlon, Belgique', 'Arlon'],
    ['Damrak 1, 1012 LG Amsterdam, Holland', 'Amsterdam'],
    ['Domkloster 4 50667 Köln', 'Köln'],
    ['1600 Pennsylvania Ave NW, Washington, DC 20500, USA', expect.stringContaining('Washington')],
    ['48.8584, 2.2945', 'Paris'],
  ])('%s is located without a question', async (address, locality) => {
    expect(await parseRow({ Départ: address })).toMatchObject({ pickup: { locality } });
  });

  test('a street that is named after a town is not taken for that town', async () => {
    expect(await parseRow({ Départ: '4 route de Paris, 62123 Beaumetz-le-Petit' })).toMatchObject({
      problem: { field: 'pickupAddress' },
    });
  });

  test('a name that two towns share is asked about once', async () => {
    const { questions } = await parseRows([
      { ...ROW, Départ: '1 rue Nationale, Lille' },
      { ...ROW, Départ: 'Lille' },
    ]);

    expect(questions).toMatchObject([
      {
        title: 'Where is “Lille”?',
        choices: [
          { label: expect.stringContaining('France') },
          { label: expect.stringContaining('Belgium') },
        ],
      },
    ]);
  });

  test('the answer locates the town', async () => {
    const [question] = (await parseRows([{ ...ROW, Départ: 'Lille' }])).questions;
    const answers = { [question!.id]: question!.choices[1]!.value };

    expect(await parseRow({ Départ: 'Lille' }, { answers })).toMatchObject({
      pickup: { lat: expect.closeTo(51.24, 1) },
    });
  });

  test('a default fills a missing address', async () => {
    const defaults = { ...CONTEXT.defaults, pickup: buildStop() };

    expect(await parseRow({ Départ: '' }, {}, { defaults })).toMatchObject({
      pickup: { address: buildStop().address },
    });
  });
});

describe('contacts', () => {
  const PHONE = '+49 241 55500';

  test('headings that name no stop fill the pickup’s contact', async () => {
    expect(await parseRow({ Ansprechpartner: 'Jens Weber', Telefon: PHONE })).toMatchObject({
      pickup: { contactName: 'Jens Weber', contactPhone: PHONE },
      drop: CONTACT,
    });
  });

  test('a name without a phone is reached through the default contact, who is named', async () => {
    expect(await parseRow({ 'Pickup contact': 'M. Denis' })).toMatchObject({
      pickup: { ...CONTACT, contactName: 'Élise Marchand (for M. Denis)' },
    });
  });

  test('a phone without a name does not get the default contact’s name', async () => {
    expect(await parseRow({ 'Pickup phone': PHONE })).toMatchObject({
      pickup: { contactName: 'Site contact', contactPhone: PHONE },
    });
  });

  test('a row without a contact or a default is a problem', async () => {
    const defaults = { ...CONTEXT.defaults, contact: null };

    expect(await parseRow({}, {}, { defaults })).toMatchObject({
      problem: { message: 'Pickup contact is missing.' },
    });
  });
});

describe('times', () => {
  const AMBIGUOUS_TIMES = { Date: '02/03/2027', Limite: '' };

  test('each time is local to its stop', async () => {
    expect(await parseRow({ Arrivée: '1 Strand, London WC2N 5HR' })).toMatchObject({
      deadline: Date.parse('2027-01-13T17:00Z'),
    });
  });

  test('a date column and a time column are joined', async () => {
    expect(await parseRow({ Date: '13/01/2027', Heure: '10h30' })).toMatchObject({
      earliestPickup: Date.parse('2027-01-13T10:30+01:00'),
    });
  });

  test('an evening pickup without a deadline is due the next day', async () => {
    expect(await parseRow({ Date: '13/01/2027 19:00', Limite: '' })).toMatchObject({
      deadline: Date.parse('2027-01-14T17:00+01:00'),
    });
  });

  test('ambiguous dates are asked about once', async () => {
    const { questions } = await parseRows([
      { ...ROW, ...AMBIGUOUS_TIMES },
      { ...ROW, Date: '04/03/2027', Limite: '' },
    ]);

    expect(questions).toMatchObject([
      { choices: [{ label: '2 March 2027' }, { label: '3 February 2027' }] },
    ]);
  });

  test('the answer orders the day and the month', async () => {
    expect(
      await parseRow(AMBIGUOUS_TIMES, { answers: { dateOrder: 'month_first' } }),
    ).toMatchObject({
      earliestPickup: Date.parse('2027-02-03T09:00+01:00'),
    });
  });

  test('an unambiguous date settles the order of the others', async () => {
    expect(getFirstOutcome(await parseRows([{ ...ROW, ...AMBIGUOUS_TIMES }, ROW]))).toMatchObject({
      earliestPickup: Date.parse('2027-03-02T09:00+01:00'),
    });
  });

  test.each([
    [{ Limite: '12/01/2027' }, 'must be later than the earliest pickup'],
    [{ Date: '13/01/2020', Limite: '' }, 'already passed'],
    [{ Date: 'ASAP' }, 'isn’t a date'],
    [{ Date: '' }, 'pickup date is missing'],
  ])('%j is a problem', async (changes, text) => {
    expect(await parseRow(changes)).toMatchObject({
      problem: { message: expect.stringContaining(text) },
    });
  });

  test('a workbook’s date cell is the local time that Excel shows', async () => {
    const dateCell = { value: new Date('2027-02-03T10:30Z'), format: 'dd/mm/yyyy hh:mm' };
    const workbook = await writeExcelFile([
      Object.keys(ROW),
      Object.values({ ...ROW, Date: dateCell, Limite: '' }),
    ]).toBlob();

    const file = await parseTransferFile(
      Buffer.from(await workbook.arrayBuffer()),
      'transfers.xlsx',
      CONTEXT,
    );

    expect(getFirstOutcome(file)).toMatchObject({
      earliestPickup: Date.parse('2027-02-03T10:30+01:00'),
    });
  });
});
