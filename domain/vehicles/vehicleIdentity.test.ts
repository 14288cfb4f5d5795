import { buildVehicle } from '@/test/support/builders';
import { findDuplicateField, getMissingDetails, type VehicleIdentity } from './vehicleIdentity';

const VIN = 'WVWZZZ1KZAW123456';
const OTHER_VIN = 'ZFA31200000123456';

function compareVehicles(first: Partial<VehicleIdentity>, second: Partial<VehicleIdentity>) {
  const unknown = { plate: null, plateCountry: null, vin: null };
  return findDuplicateField({ ...unknown, ...first }, { ...unknown, ...second });
}

test.each(['GT 482 LM', 'gt482lm', 'GT–482–LM'])('%s duplicates the plate GT-482-LM', (plate) => {
  expect(compareVehicles({ plate }, { plate: 'GT-482-LM' })).toBe('plate');
});

test('two plates with one VIN are one vehicle', () => {
  expect(compareVehicles({ plate: 'GT-482-LM', vin: VIN }, { plate: '2-KDR-615', vin: VIN })).toBe(
    'vin',
  );
});

test('an identical plate with another VIN is a duplicate', () => {
  expect(
    compareVehicles({ plate: 'AB-123-CD', vin: VIN }, { plate: 'AB-123-CD', vin: OTHER_VIN }),
  ).toBe('plate');
});

test.each([
  ['K AB 123 and KA B 123', { plate: 'K AB 123' }, { plate: 'KA B 123' }],
  [
    'AB-123-CD and AB 123 CD with different VINs',
    { plate: 'AB-123-CD', vin: VIN },
    { plate: 'AB 123 CD', vin: OTHER_VIN },
  ],
  [
    'equal plates of two countries',
    { plate: 'AB123CD', plateCountry: 'F' },
    { plate: 'AB123CD', plateCountry: 'I' },
  ],
  ['two VINs without plates', { vin: VIN }, { vin: OTHER_VIN }],
])('%s are two vehicles', (_description, first, second) => {
  expect(compareVehicles(first, second)).toBeNull();
});

test('missing details exclude the fields that a vehicle already has', () => {
  const vehicle = buildVehicle({ vin: null, color: 'Silver', energyType: 'other' });
  const source = buildVehicle({ vin: VIN, color: 'Red', energyType: 'diesel' });

  expect(getMissingDetails(vehicle, source)).toEqual({ vin: VIN, energyType: 'diesel' });
});
