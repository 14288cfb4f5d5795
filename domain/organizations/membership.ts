import { z } from 'zod';
import { idSchema, revisionFieldsSchema, timestampSchema } from '../common';
import {
  organizationDetailsSchema,
  organizationKindSchema,
  type OrganizationKind,
} from './organization';

export const roleSchema = z.enum(['client', 'driver', 'admin']);
export type Role = z.infer<typeof roleSchema>;

/** The roles that each kind of organization has. The first is the default for an invite. */
export const ROLES_BY_KIND: Record<OrganizationKind, readonly [Role, Role]> = {
  logistics: ['driver', 'admin'],
  client: ['client', 'admin'],
};

export const memberAccessSchema = z.object({
  role: roleSchema,
  /** True for every driver, and for a logistics admin who also drives. */
  canDrive: z.boolean(),
});
export type MemberAccess = z.infer<typeof memberAccessSchema>;

export const membershipSchema = memberAccessSchema.extend({
  ...revisionFieldsSchema.shape,
  id: idSchema,
  /** `null` while the status is `invited`. */
  userId: idSchema.nullable(),
  organizationId: idSchema,
  organizationName: z.string(),
  organizationKind: organizationKindSchema,
  logisticsOrgId: idSchema,
  distanceUnit: organizationDetailsSchema.shape.distanceUnit,
  status: z.enum(['invited', 'active', 'removed']),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: timestampSchema.nullable(),
  /** The user who last sent the invite, while the status is `invited`. */
  invitedBy: idSchema.nullable().default(null),
  /** The request that last sent the invite. Its replay sends no second email. */
  inviteCommandId: idSchema.nullable().default(null),
  /** Whether the invite's latest email was not delivered. */
  hasEmailFailed: z.boolean().default(false),
  /** The email address while the status is `invited`. */
  fullName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export function getMembershipId(organizationId: string, userId: string): string {
  return `${organizationId}_${userId}`;
}

/** The capacity in which a member uses the app. It selects their tabs and their mission actions. */
export const appRoleSchema = z.enum(['client', 'driver', 'dispatcher']);
export type AppRole = z.infer<typeof appRoleSchema>;

export function getAppRoles(membership: Membership): [AppRole, ...AppRole[]] {
  if (membership.organizationKind === 'client') return ['client'];
  if (membership.role === 'driver') return ['driver'];
  return membership.canDrive ? ['dispatcher', 'driver'] : ['dispatcher'];
}

export function isDispatcher({ organizationKind, role, status }: Membership): boolean {
  return organizationKind === 'logistics' && role === 'admin' && status === 'active';
}

export function getRoleLabel({
  organizationKind,
  role,
}: Pick<Membership, 'organizationKind' | 'role'>): string {
  if (organizationKind === 'client') return role === 'admin' ? 'Admin' : 'Client';
  return role === 'admin' ? 'Dispatcher' : 'Driver';
}

/** `canDrive` is a choice only for a logistics admin. For other members, the role decides it. */
export function normalizeAccess(
  kind: OrganizationKind,
  { role, canDrive }: MemberAccess,
): MemberAccess {
  return { role, canDrive: role === 'driver' || (kind === 'logistics' && canDrive) };
}

/** Returns the union of two grants, so that an invite never demotes an existing member. */
export function mergeAccess(current: MemberAccess, invited: MemberAccess): MemberAccess {
  return {
    role: current.role === 'admin' ? 'admin' : invited.role,
    canDrive: current.canDrive || invited.canDrive,
  };
}
