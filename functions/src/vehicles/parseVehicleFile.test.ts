import writeExcelFile from 'write-excel-file/universal';
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '@/domain';
import { parseVehicleFile } from './parseVehicleFile';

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
  ['N/A for a missing value', toCsv([HEADER, CITROEN, PEUGEOT.with(3, 'N/A')])],
  ['Excel’s UTF-8 format', `\uFEFFsep=;\r\n${toCsv(ROWS, ';', '\r\n')}\r\n`],
  ['Excel’s Western European format', Buffer.from(toCsv(ROWS, ';', '\r\n'), 'latin1')],
  ['Excel’s Unicode text format', Buffer.from(`\uFEFF${toCsv(ROWS, '\t', '\r\n')}`, 'utf16le')],
])('a CSV file with %s gives the expected vehicles', async (_description, content) => {
  expect(await parseCsv(content)).toEqual(EXPECTED);
});

test('a workbook with a cover sheet, a title row and a numeric model gives the expected vehicles', async () => {
  const workbook = await writeExcelFile([
    { sheet: 'Cover', data: [['Belvoie Rental']] },
    {
      sheet: 'Fleet',
      data: [['Fleet 2027'], HEADER, CITROEN, ['K AB 123', 'Peugeot', 308, null, 'Diesel']],
    },
  ]).toBlob();

  expect(await parseWorkbook(workbook)).toEqual(EXPECTED);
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

  expect(result).toEqual({
    vehicles: [EXPECTED.vehicles[0]],
    errors: [{ rowNumber: 5, message: expect.stringContaining(text) }],
  });
});

test.each([
  ['no content', '', 'No column headings'],
  ['no header', toCsv([CITROEN, PEUGEOT]), 'No column headings'],
  ['only a header', toCsv([HEADER]), 'no vehicles'],
  ['no model column', 'Plate,Make\nAB-1,Kia', 'no Model column'],
  ['two plate columns', 'Plate,Registration,Make,Model\nAB-1,AB-2,Kia,Ceed', 'two Plate columns'],
  ['an unclosed quotation mark', toCsv([HEADER, CITROEN.with(2, '"C4'), PEUGEOT]), 'Row 2'],
  ['one row above the limit', toCsv(buildRows(MAX_IMPORT_ROW_COUNT + 1)), 'more than 5,000'],
  ['one byte above the limit', Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1), 'larger than 2 MB'],
])('a file with %s is refused with the cause', async (_description, content, text) => {
  expect(await parseCsv(content)).toEqual(buildFileError(text));
});

test.each([
  ['fleet.xls', 'Save the file as CSV'],
  ['fleet.xlsx', 'damaged'],
])('an unreadable %s is refused with the cause', async (fileName, text) => {
  expect(await parseVehicleFile(Buffer.from('not a workbook'), fileName)).toEqual(
    buildFileError(text),
  );
});

test('a file at the row limit is read whole', async () => {
  const { vehicles } = await parseCsv(toCsv(buildRows(MAX_IMPORT_ROW_COUNT)));

  expect(vehicles).toHaveLength(MAX_IMPORT_ROW_COUNT);
});
