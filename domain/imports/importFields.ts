import { z } from 'zod';

const VEHICLE_FIELD_LABELS = {
  plate: 'Plate',
  makeAndModel: 'Make and model',
  make: 'Make',
  model: 'Model',
  vin: 'VIN',
  color: 'Colour',
  energyType: 'Fuel',
  plateCountry: 'Plate country',
};

const TRIP_FIELD_LABELS = {
  pickupAddress: 'Pickup address',
  dropAddress: 'Drop-off address',
  earliestPickup: 'Earliest pickup',
  deadline: 'Deadline',
  clientReference: 'Order number',
  notes: 'Notes',
  pickupPostcode: 'Pickup postcode',
  pickupTown: 'Pickup town',
  pickupCountry: 'Pickup country',
  pickupContactName: 'Pickup contact',
  pickupContactPhone: 'Pickup phone',
  pickupContactEmail: 'Pickup email',
  dropPostcode: 'Drop-off postcode',
  dropTown: 'Drop-off town',
  dropCountry: 'Drop-off country',
  dropContactName: 'Drop-off contact',
  dropContactPhone: 'Drop-off phone',
  dropContactEmail: 'Drop-off email',
};

export const IMPORT_FIELD_LABELS = { ...VEHICLE_FIELD_LABELS, ...TRIP_FIELD_LABELS };
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

/** What each import accepts. A transfer's row describes its vehicle too. */
export const IMPORT_FORMATS = {
  vehicle: { fields: Object.keys(VEHICLE_FIELD_LABELS) as ImportField[], maxRowCount: 5000 },
  transfer: { fields: Object.keys(IMPORT_FIELD_LABELS) as ImportField[], maxRowCount: 500 },
};
export type ImportKind = keyof typeof IMPORT_FORMATS;

export const importFieldSchema = z.enum(IMPORT_FORMATS.transfer.fields);

/** The fields that several columns can fill, with the separator that joins their values. */
export const FIELD_SEPARATORS: Partial<Record<ImportField, string>> = {
  pickupAddress: ', ',
  dropAddress: ', ',
  earliestPickup: ' ',
  deadline: ' ',
  notes: '\n',
};

export const MAX_IMPORT_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_IMPORT_COLUMN_COUNT = 200;
