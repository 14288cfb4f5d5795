import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  CURRENCY_NAMES,
  currencySchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
  optionalPhoneSchema,
  revisionFieldsSchema,
  timestampSchema,
} from '../common';
import { distanceUnitSchema } from '../inspections/distance';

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
  distanceUnit: distanceUnitSchema.default('km'),
});
export type OrganizationDetails = z.infer<typeof organizationDetailsSchema>;

export const organizationSchema = organizationDetailsSchema.extend({
  ...revisionFieldsSchema.shape,
  id: idSchema,
  // A phone must still read a zone or a currency that is newer than its own list.
  timeZone: z.string(),
  defaultCurrency: currencySchema,
  kind: organizationKindSchema,
  /** The logistics organization that serves this one. A logistics organization holds its own id. */
  logisticsOrgId: idSchema,
  createdBy: idSchema,
  createdAt: timestampSchema,
  /** An archived client keeps its history and its invoices, and cannot request transfers. */
  archivedAt: timestampSchema.nullable().default(null),
  /** When the last dispatcher left the logistics organization. Its clients copy the value. */
  closedAt: timestampSchema.nullable().default(null),
});
export type Organization = z.infer<typeof organizationSchema>;

/** Returns why `client` cannot request transfers, or `null` if it can. */
export function getRequestRefusal(client: Organization) {
  if (client.closedAt !== null) return 'company_closed';
  return client.archivedAt === null ? null : 'client_archived';
}
