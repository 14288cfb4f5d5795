import {
  readStoredDocument,
  readStoredDocuments,
  storeDocuments,
} from '@/dev/emulators/adminDatabase';
import {
  getMembershipId,
  isInvite,
  organizationDetailsSchema,
  type Invite,
  type Organization,
  type Role,
} from '@/domain';
import { buildOrganization } from '@/test/support/builders';
import type { TestCompany } from '@/test/support/emulator/createTestCompany';

export const ORGANIZATION_DETAILS = organizationDetailsSchema.parse(buildOrganization());

export function readMembership(organization: Pick<Organization, 'id'>, user: { id: string }) {
  return readStoredDocument('memberships', getMembershipId(organization.id, user.id));
}

export async function readInvite(email: string): Promise<Invite | undefined> {
  return (await readStoredDocuments('memberships', 'email', email)).find(isInvite);
}

/** Invites `email` to the logistics organization of `company`. */
export async function createInvite(
  { dispatcher, logisticsOrg }: TestCompany,
  email: string,
  role: Role = 'driver',
  commandId?: string,
): Promise<Invite> {
  await dispatcher.call('inviteMembers', {
    organizationId: logisticsOrg.id,
    emails: [email],
    role,
    commandId,
  });
  return (await readInvite(email))!;
}

export function expireInvite(invite: Invite): Promise<void> {
  return storeDocuments('memberships', [{ ...invite, inviteExpiresAt: Date.now() - 1 }]);
}
