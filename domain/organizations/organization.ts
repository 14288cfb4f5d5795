import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  CURRENCY_NAMES,
  currencySchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
  optionalPhoneSchema,
  timestampSchema,
} from '../common';

export const organizationKindSchema = z.enum(['logistics', 'client']);
export type OrganizationKind = z.infer<typeof organizationKindSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const organizationDetailsSchema = z.object({
  name: createRequiredTextSchema('Enter the company name.'),
  taxId: createOptionalTextSchema(),
  phone: optionalPhoneSchema,
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone from the list.'),
  defaultCurrency: z.string().pipe(z.enum(Object.keys(CURRENCY_NAMES), 'Choose a currency.')),
});
export type OrganizationDetails = z.infer<typeof organizationDetailsSchema>;

export const organizationSchema = organizationDetailsSchema.extend({
  id: idSchema,
  // A phone must still read a zone or a currency that is newer than its own list.
  timeZone: z.string(),
  defaultCurrency: currencySchema,
  kind: organizationKindSchema,
  /** The logistics organization that serves this one. A logistics organization holds its own id. */
  logisticsOrgId: idSchema,
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Organization = z.infer<typeof organizationSchema>;
