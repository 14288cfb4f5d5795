import {
  CITROEN,
  EXPECTED,
  getOutcome,
  parseCsv,
  PEUGEOT,
  toCsv,
} from '@/test/support/vehicleFiles';
import { parseVehicleFile } from '../vehicles/parseVehicleFile';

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

  expect(getOutcome(result)).toEqual(EXPECTED);
});
