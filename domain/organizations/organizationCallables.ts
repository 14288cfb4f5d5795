import { z } from 'zod';
import { idSchema } from '../common';
import { inviteCodeSchema, inviteEmailsSchema } from './invite';
import { appRoleSchema, memberAccessSchema, roleSchema } from './membership';
import { organizationDetailsSchema } from './organization';

/** An organization id prefixes membership ids, so it is short and excludes their separator, `_`. */
const newOrganizationIdSchema = z.string().regex(/^[A-Za-z\d-]{1,64}$/);

export const organizationCallables = {
  createLogisticsOrganization: {
    input: organizationDetailsSchema.extend({
      id: newOrganizationIdSchema,
      canDrive: z.boolean().default(false),
    }),
    output: z.null(),
  },
  createClientOrganization: {
    input: organizationDetailsSchema.extend({
      id: newOrganizationIdSchema,
      logisticsOrgId: idSchema,
    }),
    output: z.null(),
  },
  updateOrganization: {
    input: organizationDetailsSchema.extend({ id: idSchema }),
    output: z.null(),
  },
  inviteMembers: {
    input: z.object({ organizationId: idSchema, emails: inviteEmailsSchema, role: roleSchema }),
    output: z.object({
      invites: z.array(z.object({ email: z.string(), inviteCode: z.string() })),
      /** The addresses that got no invite because they belong to active members. */
      memberEmails: z.array(z.string()),
    }),
  },
  resendInvite: { input: z.object({ inviteId: idSchema }), output: z.null() },
  revokeInvite: { input: z.object({ inviteId: idSchema }), output: z.null() },
  acceptInvite: {
    input: z.object({ inviteCode: inviteCodeSchema }),
    output: z.object({ organizationId: idSchema, appRole: appRoleSchema }),
  },
  updateMember: { input: memberAccessSchema.extend({ membershipId: idSchema }), output: z.null() },
  removeMember: { input: z.object({ membershipId: idSchema }), output: z.null() },
  deleteAccount: { input: z.object({}), output: z.null() },
};
