import { z } from 'zod';
import { editCommandSchema, idSchema } from '../common';
import { inviteCodeSchema, inviteEmailsSchema } from './invite';
import { appRoleSchema, memberAccessSchema, roleSchema } from './membership';
import { organizationDetailsSchema } from './organization';

/** An organization id prefixes membership ids, so it is short and excludes their separator, `_`. */
const newOrganizationIdSchema = z.string().regex(/^[A-Za-z\d-]{1,64}$/);

const commandIdSchema = editCommandSchema.shape.commandId;

export const organizationCallables = {
  createLogisticsOrganization: {
    input: organizationDetailsSchema.extend({
      ...editCommandSchema.shape,
      id: newOrganizationIdSchema,
      canDrive: z.boolean().default(false),
    }),
    output: z.null(),
  },
  createClientOrganization: {
    input: organizationDetailsSchema.extend({
      ...editCommandSchema.shape,
      id: newOrganizationIdSchema,
      logisticsOrgId: idSchema,
    }),
    output: z.null(),
  },
  updateOrganization: {
    input: organizationDetailsSchema.extend({ ...editCommandSchema.shape, id: idSchema }),
    output: z.null(),
  },
  archiveClient: {
    input: z.object({ organizationId: idSchema, isArchived: z.boolean() }),
    output: z.null(),
  },
  inviteMembers: {
    input: z.object({
      organizationId: idSchema,
      emails: inviteEmailsSchema,
      role: roleSchema,
      commandId: commandIdSchema,
    }),
    output: z.object({
      invites: z.array(z.object({ email: z.string(), inviteCode: z.string() })),
      /** The addresses that got no invite because they belong to active members. */
      memberEmails: z.array(z.string()),
    }),
  },
  resendInvite: {
    input: z.object({ inviteId: idSchema, commandId: commandIdSchema }),
    output: z.null(),
  },
  revokeInvite: { input: z.object({ inviteId: idSchema }), output: z.null() },
  resendEmail: { input: z.object({ emailId: idSchema }), output: z.null() },
  dismissEmail: { input: z.object({ emailId: idSchema }), output: z.null() },
  acceptInvite: {
    input: z.object({ inviteCode: inviteCodeSchema }),
    output: z.object({ organizationId: idSchema, appRole: appRoleSchema }),
  },
  updateMember: {
    input: memberAccessSchema.extend({ ...editCommandSchema.shape, membershipId: idSchema }),
    output: z.null(),
  },
  removeMember: { input: z.object({ membershipId: idSchema }), output: z.null() },
  shareTrackingLink: {
    input: z.object({ missionId: idSchema }),
    output: z.object({ url: z.string() }),
  },
  /** `token` keeps a delayed or repeated request from revoking a newer link. */
  revokeTrackingLink: {
    input: z.object({ missionId: idSchema, token: z.string() }),
    output: z.null(),
  },
  deleteAccount: { input: z.object({}), output: z.null() },
};
