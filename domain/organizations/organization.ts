import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  currencySchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
  optionalPhoneSchema,
  timestampSchema,
} from '../common';

export const organizationKindSchema = z.enum(['logistics', 'client']);
export type OrganizationKind = z.infer<typeof organizationKindSchema>;

export const organizationDetailsSchema = z.object({
  name: createRequiredTextSchema('Enter the company name.'),
  taxId: createOptionalTextSchema(),
  phone: optionalPhoneSchema,
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  timeZone: createRequiredTextSchema('Choose a time zone.'),
  defaultCurrency: currencySchema,
});

export const organizationSchema = organizationDetailsSchema.extend({
  id: idSchema,
  kind: organizationKindSchema,
  /** The logistics organization that serves this one. A logistics organization holds its own id. */
  logisticsOrgId: idSchema,
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Organization = z.infer<typeof organizationSchema>;
