import { z } from 'zod';
import { vehicleDetailsSchema } from './vehicle';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_FILE_BYTES = 2 * 1024 * 1024;

const vehicleFileErrorSchema = z.object({
  /** As a spreadsheet numbers it, from 1. `null` for an error that concerns the whole file. */
  rowNumber: z.int().nullable(),
  message: z.string(),
});
export type VehicleFileError = z.infer<typeof vehicleFileErrorSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(
    z.object({
      vehicle: vehicleDetailsSchema,
      duplicateField: z.enum(['plate', 'vin']).nullable(),
    }),
  ),
  errors: z.array(vehicleFileErrorSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
