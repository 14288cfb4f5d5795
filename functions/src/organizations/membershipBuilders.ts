import { createHash, randomInt } from 'node:crypto';
import {
  DAY_MS,
  getMembershipId,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALIDITY_DAYS,
  normalizeInviteCode,
  type Invite,
  type MemberAccess,
  type Membership,
  type Organization,
  type Role,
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

/** The id is derived, so an address has at most one invite to each organization. */
function getInviteId(organizationId: string, email: string): string {
  return `invite-${createHash('sha256').update(`${organizationId}/${email}`).digest('hex')}`;
}

function generateInviteCode(): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  return normalizeInviteCode(characters.join(''));
}

export function buildInvite(organization: Organization, email: string, role: Role): Invite {
  const now = Date.now();
  return {
    ...getOrganizationCopy(organization),
    id: getInviteId(organization.id, email),
    userId: null,
    role,
    canDrive: role === 'driver',
    status: 'invited',
    inviteCode: generateInviteCode(),
    inviteExpiresAt: now + INVITE_VALIDITY_DAYS * DAY_MS,
    fullName: email,
    email,
    phone: null,
    createdAt: now,
  };
}
