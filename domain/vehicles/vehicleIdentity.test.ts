import { markDuplicates, type VehicleIdentity } from './vehicleIdentity';

const VIN = 'WVWZZZ1KZAW123456';

function getDuplicateFields(candidates: VehicleIdentity[], existing: VehicleIdentity[] = []) {
  return markDuplicates(candidates, existing).map(({ duplicateField }) => duplicateField);
}

test.each(['GT 482 LM', 'gt482lm', 'GT–482–LM'])('%s duplicates the plate GT-482-LM', (plate) => {
  const fields = getDuplicateFields([{ plate, vin: null }], [{ plate: 'GT-482-LM', vin: null }]);

  expect(fields).toEqual(['plate']);
});

test('K AB 123 and KA B 123 are two vehicles', () => {
  const fields = getDuplicateFields([
    { plate: 'K AB 123', vin: null },
    { plate: 'KA B 123', vin: null },
  ]);

  expect(fields).toEqual([null, null]);
});

test('the second of two candidates with one VIN is the duplicate', () => {
  const fields = getDuplicateFields([
    { plate: 'GT-482-LM', vin: VIN },
    { plate: '2-KDR-615', vin: VIN },
  ]);

  expect(fields).toEqual([null, 'vin']);
});
