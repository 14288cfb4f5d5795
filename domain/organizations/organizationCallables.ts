import { z } from 'zod';
import { createRequiredTextSchema, emailSchema, idSchema } from '../common';
import { roleSchema } from './membership';
import { organizationDetailsSchema } from './organization';

export const organizationCallables = {
  createLogisticsOrganization: {
    input: organizationDetailsSchema.extend({ id: idSchema, canDrive: z.boolean().default(false) }),
    output: z.null(),
  },
  createClientOrganization: {
    input: organizationDetailsSchema.extend({ id: idSchema, logisticsOrgId: idSchema }),
    output: z.null(),
  },
  inviteMembers: {
    input: z.object({
      organizationId: idSchema,
      emails: z.array(emailSchema).min(1).max(50),
      role: roleSchema,
    }),
    output: z.object({ invites: z.array(z.object({ email: z.string(), inviteCode: z.string() })) }),
  },
  acceptInvite: {
    input: z.object({ inviteCode: createRequiredTextSchema('Enter your invite code.') }),
    output: z.object({ organizationId: idSchema }),
  },
};
