import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { stopSchema } from '../places/place';
import { vehicleDetailsSchema } from '../vehicles/vehicle';

function createChangeSchema<Field extends string, Value extends z.ZodType>(
  field: Field,
  valueSchema: Value,
) {
  return z.object({
    field: z.literal(field),
    previousValue: valueSchema,
    newValue: valueSchema,
    /** The mission's revision that the change created. */
    revision: z.int(),
  });
}

export const requestChangeSchema = z.discriminatedUnion('field', [
  createChangeSchema('vehicle', vehicleDetailsSchema).extend({ previousVehicleId: idSchema }),
  createChangeSchema('pickup', stopSchema),
  createChangeSchema('drop', stopSchema),
  createChangeSchema('earliestPickup', timestampSchema),
  createChangeSchema('deadline', timestampSchema),
  createChangeSchema('clientReference', z.string().nullable()),
  createChangeSchema('notes', z.string()),
]);
export type RequestChange = z.infer<typeof requestChangeSchema>;
export type RequestField = RequestChange['field'];

export const REQUEST_FIELD_LABELS: Record<RequestField, string> = {
  vehicle: 'Vehicle',
  pickup: 'Pickup',
  drop: 'Drop-off',
  earliestPickup: 'Pick up from',
  deadline: 'Deliver by',
  clientReference: 'Client reference',
  notes: 'Notes',
};
