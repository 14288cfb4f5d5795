import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
  phoneSchema,
  revisionFieldsSchema,
} from '../common';
import { coordinatesSchema } from './coordinates';

export const placeSchema = coordinatesSchema.extend({
  address: createRequiredTextSchema('Enter the address.', MAX_ADDRESS_LENGTH),
  /** The town, which names the stop in lists: "Lille to Antwerp". */
  locality: createRequiredTextSchema('Enter the town.'),
  /** `locality` means that the coordinates are the town's, not the address's. */
  precision: z.enum(['exact', 'locality']),
});
export type Place = z.infer<typeof placeSchema>;

export const contactSchema = z.object({
  contactName: createRequiredTextSchema('Enter the contact’s name.'),
  contactPhone: phoneSchema,
  contactEmail: createOptionalTextSchema(MAX_ADDRESS_LENGTH).pipe(emailSchema.nullable()),
});
export type Contact = z.infer<typeof contactSchema>;

export const stopSchema = placeSchema.extend(contactSchema.shape);
export type Stop = z.infer<typeof stopSchema>;

export const STOP_KIND_LABELS = { pickup: 'Pickup', drop: 'Drop-off' };
export type StopKind = keyof typeof STOP_KIND_LABELS;

/** For each organization. The app loads all of them, to search on the phone. */
export const MAX_SAVED_PLACE_COUNT = 300;

export const savedPlaceSchema = revisionFieldsSchema.extend({
  id: idSchema,
  organizationId: idSchema,
  logisticsOrgId: idSchema,
  name: createRequiredTextSchema('Enter a name for this place.'),
  stop: stopSchema,
  createdBy: idSchema,
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
