import {
  getMembershipId,
  type MemberAccess,
  type Membership,
  type Organization,
  type User,
} from '@/domain';
import { getOrganizationCopy } from './updateOrganization';

export function buildActiveMembership(
  organization: Organization,
  user: User,
  { role, canDrive }: MemberAccess,
): Membership {
  return {
    ...getOrganizationCopy(organization),
    id: getMembershipId(organization.id, user.id),
    userId: user.id,
    role,
    canDrive,
    status: 'active',
    inviteCode: null,
    inviteExpiresAt: null,
    fullName: user.fullName,
    email: user.email,
    phone: user.phone,
    createdAt: Date.now(),
  };
}
