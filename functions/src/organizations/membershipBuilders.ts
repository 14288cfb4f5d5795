import { createHash, randomInt } from 'node:crypto';
import {
  DAY_MS,
  getMembershipId,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALIDITY_DAYS,
  isInviteExpired,
  normalizeInviteCode,
  type Invite,
  type MemberAccess,
  type Membership,
  type Organization,
  type Role,
  type User,
} from '@/domain';
import type { ManagedOrganization } from './organizationAccess';
import { getOrganizationCopy } from './updateOrganization';

export function buildActiveMembership(
  organization: Organization,
  user: User,
  { role, canDrive }: MemberAccess,
): Membership {
  return {
    ...getOrganizationCopy(organization),
    revision: 0,
    lastEdit: null,
    id: getMembershipId(organization.id, user.id),
    userId: user.id,
    role,
    canDrive,
    status: 'active',
    inviteCode: null,
    inviteExpiresAt: null,
    invitedBy: null,
    inviteCommandId: null,
    hasEmailFailed: false,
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

/** Keeps the code of a valid `pendingInvite`, because the admin may already have shared it. */
export function buildInvite(
  { organization, admin }: ManagedOrganization,
  { email, role, commandId }: { email: string; role: Role; commandId: string | null },
  pendingInvite: Invite | undefined,
): Invite {
  const now = Date.now();
  const canKeepCode = pendingInvite?.role === role && !isInviteExpired(pendingInvite, now);
  return {
    ...getOrganizationCopy(organization),
    revision: 0,
    lastEdit: null,
    id: getInviteId(organization.id, email),
    userId: null,
    role,
    canDrive: role === 'driver',
    status: 'invited',
    inviteCode: canKeepCode ? pendingInvite.inviteCode : generateInviteCode(),
    inviteExpiresAt: now + INVITE_VALIDITY_DAYS * DAY_MS,
    invitedBy: admin.userId,
    inviteCommandId: commandId,
    hasEmailFailed: false,
    fullName: email,
    email,
    phone: null,
    createdAt: now,
  };
}
