import iconv from 'iconv-lite';
import { parseCsv } from '@/test/support/vehicleFiles';
import { parseVehicleFile } from '../vehicles/parseVehicleFile';

const POLISH_FILE = iconv.encode(
  'Plate;Make;Model;Colour\nWA 1;Kia;Ceed;Biały\nWA 2;Kia;Rio;Szary',
  'windows-1250',
);

test('Windows-1252 Škoda is read without a question', async () => {
  const result = await parseCsv(iconv.encode('Plate;Make;Model\nAB-1;Škoda;Scala', 'windows-1252'));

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
