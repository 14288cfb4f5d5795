import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import {
  buildFileError,
  CITROEN,
  EXPECTED,
  getOutcome,
  HEADER,
  ROWS,
} from '@/test/support/vehicleFiles';
import { parseVehicleFile } from '../vehicles/parseVehicleFile';

async function parseWorkbook(workbook: Blob) {
  return parseVehicleFile(Buffer.from(await workbook.arrayBuffer()), 'Fleet.XLSX');
}

test('a workbook with a cover sheet, a title row and a numeric model gives the expected vehicles', async () => {
  const workbook = await writeExcelFile([
    { sheet: 'Cover', data: [['Belvoie Rental']] },
    {
      sheet: 'Fleet',
      data: [['Fleet 2027'], HEADER, CITROEN, ['K AB 123', 'Peugeot', 308, null, 'Diesel']],
    },
  ]).toBlob();

  expect(getOutcome(await parseWorkbook(workbook))).toEqual(EXPECTED);
});

test('a model that Excel turned into a date is a row error', async () => {
  const model = { value: new Date('2027-03-09'), format: 'd-m' };
  const workbook = await writeExcelFile([HEADER, ['AB-1', 'Saab', model]]).toBlob();

  const { errors } = await parseWorkbook(workbook);

  expect(errors).toEqual([
    { rowNumber: 2, message: expect.stringContaining('Model was saved as a date') },
  ]);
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

    expect(getOutcome(result)).toEqual(buildFileError('cell XFD1048576'));
  });

  test('with only formatting in its last cell is read whole', async () => {
    const result = await parseWithExtraRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>');

    expect(getOutcome(result)).toEqual(EXPECTED);
  });

  test('that unpacks to more than 20 MB is refused', async () => {
    expect(getOutcome(await parseWithExtraRow(' '.repeat(21 * 1024 * 1024)))).toEqual(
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
