import type { z } from 'zod';
import type { organizationDetailsSchema, OrganizationDetails } from '../../../domain';
import type { AppForm } from '../ui';

export type OrganizationForm = AppForm<
  z.input<typeof organizationDetailsSchema>,
  OrganizationDetails
>;

export const EMPTY_ORGANIZATION_FIELDS = { name: '', phone: '', address: '', taxId: '' };
