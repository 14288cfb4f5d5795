import { IMPORT_FORMATS, MAX_IMPORT_FILE_BYTES, VehicleIndex } from '@/domain';
import { buildVehicle } from '@/test/support/builders';
import {
  buildFileError,
  CITROEN,
  EXPECTED,
  getOutcome,
  HEADER,
  parseCsv,
  PEUGEOT,
  ROWS,
  toCsv,
} from '@/test/support/vehicleFiles';
import { parseVehicleFile } from './parseVehicleFile';

const MAX_IMPORT_ROW_COUNT = IMPORT_FORMATS.vehicle.maxRowCount;

function buildRows(rowCount: number): string[][] {
  return [
    HEADER,
    ...Array.from({ length: rowCount }, (_, index) => [`AB-${index}`, 'Kia', 'Ceed']),
  ];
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
  expect(getOutcome(await parseCsv(content))).toEqual(EXPECTED);
});

test.each([
  [PEUGEOT.with(1, ''), 'Make is missing.'],
  [PEUGEOT.with(3, 'VF3123'), 'VIN “VF3123”: A VIN has exactly 17'],
  [PEUGEOT.with(2, '308, estate'), 'more values than there are columns'],
  [PEUGEOT.with(1, '\uFFFDkoda'), 'Make has an unreadable letter'],
])('the row %j is reported with its spreadsheet row number', async (row, text) => {
  const result = await parseCsv(toCsv([['Fleet'], HEADER, CITROEN, [], row]));

  expect(getOutcome(result)).toEqual({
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
  expect(getOutcome(await parseCsv(content))).toEqual(buildFileError(text));
});

test.each([
  ['fleet.xls', 'Save the file as CSV'],
  ['fleet.xlsx', 'damaged'],
])('an unreadable %s is refused with the cause', async (fileName, text) => {
  expect(getOutcome(await parseVehicleFile(Buffer.from('not a workbook'), fileName))).toEqual(
    buildFileError(text),
  );
});

test('a file at the row limit is read whole', async () => {
  const { vehicles } = await parseCsv(toCsv(buildRows(MAX_IMPORT_ROW_COUNT)));

  expect(vehicles).toHaveLength(MAX_IMPORT_ROW_COUNT);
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
  const { vehicles } = await parseCsv(toCsv([HEADER, CITROEN.with(0, '')]));

  expect(vehicles).toMatchObject([{ plate: null, vin: CITROEN[3] }]);
});

test.each([
  ['SP95', 'petrol'],
  ['Sans plomb', 'petrol'],
  ['GO', 'diesel'],
  ['Strom', 'electric'],
  ['GPL', 'other'],
])('the fuel %s is %s', async (text, energyType) => {
  const { vehicles } = await parseCsv(toCsv([HEADER, PEUGEOT.with(4, text)]));

  expect(vehicles).toMatchObject([{ energyType }]);
});

test('an unknown fuel is a row error', async () => {
  const { errors } = await parseCsv(toCsv([HEADER, PEUGEOT.with(4, 'Bensiini')]));

  expect(errors).toEqual([{ rowNumber: 2, message: expect.stringContaining('Fuel “Bensiini”') }]);
});
