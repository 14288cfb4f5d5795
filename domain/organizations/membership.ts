import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { organizationKindSchema } from './organization';

export const roleSchema = z.enum(['client', 'driver', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  /** `null` while the status is `invited`. */
  userId: idSchema.nullable(),
  organizationId: idSchema,
  organizationName: z.string(),
  organizationKind: organizationKindSchema,
  logisticsOrgId: idSchema,
  role: roleSchema,
  /** True for every driver, and for a logistics admin who also drives. */
  canDrive: z.boolean(),
  status: z.enum(['invited', 'active', 'removed']),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: timestampSchema.nullable(),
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
export type AppRole = 'client' | 'driver' | 'dispatcher';

export function getAppRoles(membership: Membership): AppRole[] {
  if (membership.organizationKind === 'client') return ['client'];
  if (membership.role === 'driver') return ['driver'];
  return membership.canDrive ? ['dispatcher', 'driver'] : ['dispatcher'];
}
