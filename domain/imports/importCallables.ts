import { z } from 'zod';
import { idSchema } from '../common';
import { vehicleInputSchema } from '../vehicles/vehicle';
import { IMPORT_FORMATS, MAX_IMPORT_COLUMN_COUNT } from './importFields';
import {
  importedTransferSchema,
  importOptionsSchema,
  importPreviewSchema,
  mappedHeadingSchema,
  transferDefaultsSchema,
} from './importPreview';

const previewInputSchema = importOptionsSchema.extend({
  organizationId: idSchema,
  fileName: z.string(),
  contentBase64: z.string(),
});

const importInputSchema = z.object({
  /** Receives the new vehicles. */
  fleetId: idSchema,
  /** Remembered for the organization's next import. */
  columns: z.array(mappedHeadingSchema).max(MAX_IMPORT_COLUMN_COUNT).default([]),
});

const vehiclesSchema = z.array(vehicleInputSchema).max(IMPORT_FORMATS.vehicle.maxRowCount);
const transfersSchema = z.array(importedTransferSchema).max(IMPORT_FORMATS.transfer.maxRowCount);

/** An import takes the `items` of its preview, so that it stores what the user reviewed. */
export const importCallables = {
  previewVehicleImport: {
    input: previewInputSchema,
    output: importPreviewSchema.extend({ items: vehiclesSchema }),
  },
  importVehicles: {
    input: importInputSchema.extend({ vehicles: vehiclesSchema }),
    output: z.object({ importedCount: z.int(), updatedCount: z.int() }),
  },
  previewTransferImport: {
    input: previewInputSchema.extend({ defaults: transferDefaultsSchema.prefault({}) }),
    output: importPreviewSchema.extend({ items: transfersSchema }),
  },
  importTransfers: {
    input: importInputSchema.extend({ transfers: transfersSchema }),
    output: z.object({ importedCount: z.int() }),
  },
};
