import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/universal';
import { IMPORT_FORMATS, MAX_IMPORT_FILE_BYTES, VehicleIndex } from '@/domain';
import { buildVehicle } from '@/test/support/builders';
import { parseVehicleFile } from './parseVehicleFile';

const MAX_IMPORT_ROW_COUNT = IMPORT_FORMATS.vehicle.maxRowCount;

const HEADER = ['Plate', 'Make', 'Model', 'VIN', 'Fuel'];
const CITROEN = ['GT-482-LM', 'Citroën', 'C4', 'VF7NC5FS0AY123456', 'Electric'];
const PEUGEOT = ['K AB 123', 'Peugeot', '308', '', 'Diesel'];
const ROWS = [HEADER, CITROEN, PEUGEOT];

const UNSET_FIELDS = { plateCountry: null, color: null, odometerUnit: 'km' };
const EXPECTED = {
  vehicles: [
    {
      ...UNSET_FIELDS,
      plate: 'GT-482-LM',
      make: 'Citroën',
      model: 'C4',
      vin: 'VF7NC5FS0AY123456',
      energyType: 'electric',
    },
    {
      ...UNSET_FIELDS,
      plate: 'K AB 123',
      make: 'Peugeot',
      model: '308',
      vin: null,
      energyType: 'diesel',
    },
  ],
  errors: [],
};

function toCsv(rows: string[][], delimiter = ',', newline = '\n'): string {
  return rows.map((row) => row.join(delimiter)).join(newline);
}

function parseCsv(content: string | Buffer) {
  return parseVehicleFile(Buffer.from(content), 'fleet.csv');
}

async function parseWorkbook(workbook: Blob) {
  return parseVehicleFile(Buffer.from(await workbook.arrayBuffer()), 'Fleet.XLSX');
}

function buildRows(rowCount: number): string[][] {
  return [
    HEADER,
    ...Array.from({ length: rowCount }, (_, index) => [`AB-${index}`, 'Kia', 'Ceed']),
  ];
}

function buildFileError(text: string) {
  return { vehicles: [], errors: [{ rowNumber: null, message: expect.stringContaining(text) }] };
}

test.each([
  ['commas', toCsv(ROWS)],
  ['semicolons', toCsv(ROWS, ';')],
  ['a title row that contains commas', `Fleet, Lille, January\n\n${toCsv(ROWS, ';')}`],
  ['empty rows', toCsv([HEADER, [], CITROEN, ['', '', '', '', ''], PEUGEOT, []])],
  ['a repeated header', toCsv([HEADER, CITROEN, HEADER, PEUGEOT])],
  ['spaces around values', toCsv(ROWS, ' , ')],
  ['other and reordered columns', toCsv(ROWS.map((row) => ['Notes', ...row.toReversed()]))],
  [
    'French headings',
    toCsv([['N° d’immatriculation', 'Marque', 'Modèle', 'Châssis', 'Carburant'], CITROEN, PEUGEOT]),
  ],
  [
    'decorated headings',
    toCsv([
      ['Licence plate no.', 'Vehicle make*', 'MODEL_NAME', 'VIN (optional)', 'Fuel type'],
      CITROEN,
      PEUGEOT,
    ]),
  ],
  ['a total row', toCsv([...ROWS, ['Total', '2', 'vehicles']])],
  ['N/A for a missing value', toCsv([HEADER, CITROEN, PEUGEOT.with(3, 'N/A')])],
  ['Excel’s UTF-8 format', `\uFEFFsep=;\r\n${toCsv(ROWS, ';', '\r\n')}\r\n`],
  ['Excel’s Western European format', Buffer.from(toCsv(ROWS, ';', '\r\n'), 'latin1')],
  ['Excel’s Unicode text format', Buffer.from(`\uFEFF${toCsv(ROWS, '\t', '\r\n')}`, 'utf16le')],
])('a CSV file with %s gives the expected vehicles', async (_description, content) => {
  expect(await parseCsv(content)).toMatchObject(EXPECTED);
});

test('a workbook with a cover sheet, a title row and a numeric model gives the expected vehicles', async () => {
  const workbook = await writeExcelFile([
    { sheet: 'Cover', data: [['Belvoie Rental']] },
    {
      sheet: 'Fleet',
      data: [['Fleet 2027'], HEADER, CITROEN, ['K AB 123', 'Peugeot', 308, null, 'Diesel']],
    },
  ]).toBlob();

  expect(await parseWorkbook(workbook)).toMatchObject(EXPECTED);
});

test('a model that Excel turned into a date is a row error', async () => {
  const model = { value: new Date('2027-03-09'), format: 'd-m' };
  const workbook = await writeExcelFile([HEADER, ['AB-1', 'Saab', model]]).toBlob();

  const { errors } = await parseWorkbook(workbook);

  expect(errors).toEqual([
    { rowNumber: 2, message: expect.stringContaining('Model was saved as a date') },
  ]);
});

test.each([
  [PEUGEOT.with(1, ''), 'Make is missing.'],
  [PEUGEOT.with(3, 'VF3123'), 'VIN “VF3123”: A VIN has exactly 17'],
  [PEUGEOT.with(2, '308, estate'), 'more values than there are columns'],
  [PEUGEOT.with(1, '\uFFFDkoda'), 'Make has an unreadable letter'],
])('the row %j is reported with its spreadsheet row number', async (row, text) => {
  const result = await parseCsv(toCsv([['Fleet'], HEADER, CITROEN, [], row]));

  expect(result).toMatchObject({
    vehicles: [EXPECTED.vehicles[0]],
    errors: [{ rowNumber: 5, message: expect.stringContaining(text) }],
  });
});

test.each([
  ['no content', '', 'The file is empty'],
  ['no header', toCsv([CITROEN, PEUGEOT]), 'no Model column'],
  ['only a header', toCsv([HEADER]), 'no vehicles'],
  ['no model column', 'Plate,Make\nAB-1,Kia', 'no Model column'],
  ['two plate columns', 'Plate,Registration,Make,Model\nAB-1,AB-2,Kia,Ceed', 'two Plate columns'],
  ['an unclosed quotation mark', toCsv([HEADER, CITROEN.with(2, '"C4'), PEUGEOT]), 'Row 2'],
  ['one row above the limit', toCsv(buildRows(MAX_IMPORT_ROW_COUNT + 1)), 'more than 5,000'],
  ['a million rows', `${toCsv([HEADER])}${'\na'.repeat(1_000_000)}`, 'too many rows'],
  [
    'an oversized cell',
    toCsv([HEADER, CITROEN.with(2, 'x'.repeat(5001))]),
    'Row 2 has a cell that is too long',
  ],
  ['one byte above the limit', Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1), 'larger than 2 MB'],
])('a file with %s is refused with the cause', async (_description, content, text) => {
  expect(await parseCsv(content)).toMatchObject(buildFileError(text));
});

test.each([
  ['fleet.xls', 'Save the file as CSV'],
  ['fleet.xlsx', 'damaged'],
])('an unreadable %s is refused with the cause', async (fileName, text) => {
  expect(await parseVehicleFile(Buffer.from('not a workbook'), fileName)).toMatchObject(
    buildFileError(text),
  );
});

test('a file at the row limit is read whole', async () => {
  const { vehicles } = await parseCsv(toCsv(buildRows(MAX_IMPORT_ROW_COUNT)));

  expect(vehicles).toHaveLength(MAX_IMPORT_ROW_COUNT);
});

describe('columns', () => {
  async function parseFirstVehicle(content: string | Buffer) {
    return (await parseCsv(content)).vehicles[0];
  }

  test('Italian headings fill every field', async () => {
    const csv =
      'Targa;Marca;Modello;Carburante;Numero di telaio;Paese\nAB 123 CD;Fiat;Panda;Benzina;ZFA31200000123456;Italia';

    expect(await parseFirstVehicle(csv)).toMatchObject({
      vin: 'ZFA31200000123456',
      energyType: 'petrol',
      plateCountry: 'I',
    });
  });

  test.each([
    ['N° de série', 'vin'],
    ['Numer VIN', 'vin'],
    ['Pays', 'plateCountry'],
    ['Country', 'plateCountry'],
  ])('the heading %s maps to %s', async (heading, field) => {
    const { columns } = await parseCsv(`Plate,Make,Model,${heading}\nAB-1,Kia,Ceed,`);

    expect(columns[3]).toMatchObject({ heading, field });
  });

  test.each([
    'Tag,Make,Model\nAB-1,Land Rover,Defender 110',
    'Kennzeichen;Hersteller;Typ\nAB-1;Land Rover;Defender 110',
    'Reg No,Make/Model\nAB-1,Land Rover Defender 110',
    'Rekisteri,Auto\nAB-1,Land Rover Defender 110',
  ])('%j gives the plate, the make and the model', async (csv) => {
    expect(await parseFirstVehicle(csv)).toMatchObject({
      plate: 'AB-1',
      make: 'Land Rover',
      model: 'Defender 110',
    });
  });

  test('a VIN column is recognized by its values', async () => {
    const vehicle = await parseFirstVehicle(
      'Plate,Make,Model,Valmistenumero\nAB-1,Kia,Ceed,VF7NC5FS0AY123456',
    );

    expect(vehicle?.vin).toBe('VF7NC5FS0AY123456');
  });

  test('an unused column is reported with a sample', async () => {
    const { columns } = await parseCsv('Plate,Make,Model,Site\nAB-1,Kia,Ceed,Lille');

    expect(columns[3]).toEqual({ heading: 'Site', sample: 'Lille', field: null });
  });

  test('a column mapping imports a file without a header whole', async () => {
    const bytes = Buffer.from(toCsv([CITROEN, PEUGEOT]));

    const result = await parseVehicleFile(bytes, 'fleet.csv', [
      'plate',
      'make',
      'model',
      'vin',
      'energyType',
    ]);

    expect(result).toMatchObject(EXPECTED);
  });

  test('a stored vehicle needs no make or model', async () => {
    const storedVehicles = new VehicleIndex([buildVehicle()]);

    const { vehicles } = await parseVehicleFile(
      Buffer.from('Plate,Colour\ngt482lm,Red'),
      'fleet.csv',
      null,
      { storedVehicles },
    );

    expect(vehicles).toMatchObject([{ make: 'Peugeot', color: 'Red' }]);
  });

  test('a vehicle with a VIN needs no plate', async () => {
    expect(await parseFirstVehicle(toCsv([HEADER, CITROEN.with(0, '')]))).toMatchObject({
      plate: null,
      vin: CITROEN[3],
    });
  });

  test.each([
    ['SP95', 'petrol'],
    ['Sans plomb', 'petrol'],
    ['GO', 'diesel'],
    ['Strom', 'electric'],
    ['GPL', 'other'],
  ])('the fuel %s is %s', async (text, energyType) => {
    expect(await parseFirstVehicle(toCsv([HEADER, PEUGEOT.with(4, text)]))).toMatchObject({
      energyType,
    });
  });

  test('an unknown fuel is a row error', async () => {
    const { errors } = await parseCsv(toCsv([HEADER, PEUGEOT.with(4, 'Bensiini')]));

    expect(errors).toEqual([{ rowNumber: 2, message: expect.stringContaining('Fuel “Bensiini”') }]);
  });
});

describe('code pages', () => {
  const POLISH_FILE = iconv.encode(
    'Plate;Make;Model;Colour\nWA 1;Kia;Ceed;Biały\nWA 2;Kia;Rio;Szary',
    'windows-1250',
  );

  test('Windows-1252 Škoda is read without a question', async () => {
    const result = await parseCsv(
      iconv.encode('Plate;Make;Model\nAB-1;Škoda;Scala', 'windows-1252'),
    );

    expect(result).toMatchObject({ vehicles: [{ make: 'Škoda' }], questions: [] });
  });

  test('a row with an ambiguous letter is held back', async () => {
    expect(await parseCsv(POLISH_FILE)).toMatchObject({
      vehicles: [{ color: 'Szary' }],
      errors: [{ rowNumber: 2 }],
    });
  });

  test('the question offers each reading of the ambiguous word', async () => {
    const { questions } = await parseCsv(POLISH_FILE);

    expect(questions[0]?.choices.slice(0, 2).map(({ label }) => label)).toEqual(['Bia³y', 'Biały']);
  });

  test('the answer decodes the file', async () => {
    const { vehicles } = await parseVehicleFile(POLISH_FILE, 'fleet.csv', null, {
      answers: { encoding: 'windows-1250' },
    });

    expect(vehicles[0]?.color).toBe('Biały');
  });
});

describe('a workbook', () => {
  async function parseWithExtraRow(rowXml: string) {
    const workbook = await writeExcelFile(ROWS).toBlob();
    const entries = unzipSync(new Uint8Array(await workbook.arrayBuffer()));
    const sheetXml = strFromU8(entries['xl/worksheets/sheet1.xml']!);
    entries['xl/worksheets/sheet1.xml'] = strToU8(
      sheetXml.replace('</sheetData>', `${rowXml}</sheetData>`),
    );
    return parseVehicleFile(zipSync(entries), 'fleet.xlsx');
  }

  test('with a stray value in its last cell is refused by that cell’s name', async () => {
    const result = await parseWithExtraRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');

    expect(result).toMatchObject(buildFileError('cell XFD1048576'));
  });

  test('with only formatting in its last cell is read whole', async () => {
    const result = await parseWithExtraRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>');

    expect(result).toMatchObject(EXPECTED);
  });

  test('that unpacks to more than 20 MB is refused', async () => {
    expect(await parseWithExtraRow(' '.repeat(21 * 1024 * 1024))).toMatchObject(
      buildFileError('too much data'),
    );
  });

  test('with two lists asks which sheet to import', async () => {
    const workbook = await writeExcelFile([
      { sheet: 'Lille', data: ROWS },
      { sheet: 'Ghent', data: ROWS },
    ]).toBlob();

    const { questions } = await parseWorkbook(workbook);

    expect(questions).toMatchObject([{ choices: [{ label: 'Lille' }, { label: 'Ghent' }] }]);
  });
});
