import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { CallableInput, CallableName, Organization } from '@/domain';
import type { organizationCallables } from '@/domain/organizations/organizationCallables';
import { buildMembership } from '@/test/support/builders';
import { storeMission } from '@/test/support/emulator/createTestCompany';
import { createUniqueEmail } from '@/test/support/emulator/createTestUser';
import { buildInvite } from '@/test/support/organizationBuilders';
import { storeFailedEmail } from '../email/emailFixtures';
import { ORGANIZATION_DETAILS } from '../organizations/organizationFixtures';
import {
  CLIENT_ORG_ADMINS,
  CLIENT_ORG_USERS,
  SIGNED_IN_CALLERS,
  type AccessCase,
  type AccessTable,
} from './accessCase';

/** A dispatcher manages both kinds of organization, and a client's admin only their own. */
function createManagementCases<Name extends CallableName>(
  arrangeInput: (organization: Organization) => CallableInput<Name> | Promise<CallableInput<Name>>,
): [AccessCase<Name>, AccessCase<Name>] {
  return [
    {
      subject: 'for a logistics organization',
      allowed: ['dispatcher'],
      arrangeInput: ({ company }) => arrangeInput(company.logisticsOrg),
    },
    {
      subject: 'for a client organization',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: ({ company }) => arrangeInput(company.clientOrg),
    },
  ];
}

function getAdminFields({ id, kind, logisticsOrgId }: Organization) {
  return { organizationId: id, organizationKind: kind, logisticsOrgId, role: 'admin' } as const;
}

async function storeAdmin(organization: Organization) {
  const membership = buildMembership({ ...getAdminFields(organization), userId: randomUUID() });
  await storeDocuments('memberships', [membership]);
  return { membershipId: membership.id };
}

async function storeInvite(organization: Organization, email = createUniqueEmail()) {
  const invite = buildInvite({ ...getAdminFields(organization), id: randomUUID(), email });
  await storeDocuments('memberships', [invite]);
  return { inviteId: invite.id, inviteCode: invite.inviteCode };
}

const FAILED_EMAIL_CASE: AccessCase<'resendEmail' | 'dismissEmail'> = {
  subject: 'for an email of the company',
  allowed: ['dispatcher'],
  arrangeInput: async ({ company }) => ({ emailId: await storeFailedEmail(company) }),
};

export const ORGANIZATION_ACCESS: AccessTable<typeof organizationCallables> = {
  createLogisticsOrganization: [
    {
      subject: 'with a new id',
      allowed: SIGNED_IN_CALLERS,
      arrangeInput: () => ({ ...ORGANIZATION_DETAILS, id: randomUUID() }),
      shouldIsolateCallers: true,
    },
  ],
  createClientOrganization: [
    {
      subject: 'with a new id',
      allowed: ['dispatcher'],
      arrangeInput: ({ company }) => ({
        ...ORGANIZATION_DETAILS,
        id: randomUUID(),
        logisticsOrgId: company.logisticsOrg.id,
      }),
    },
  ],
  updateOrganization: createManagementCases((organization) => organization),
  archiveClient: [
    {
      subject: 'for a client organization',
      allowed: ['dispatcher'],
      arrangeInput: ({ company }) => ({ organizationId: company.clientOrg.id, isArchived: false }),
    },
  ],
  resendEmail: [FAILED_EMAIL_CASE],
  dismissEmail: [FAILED_EMAIL_CASE],
  inviteMembers: createManagementCases(({ id }) => ({
    organizationId: id,
    emails: [createUniqueEmail()],
    role: 'admin',
  })),
  resendInvite: createManagementCases(storeInvite),
  revokeInvite: createManagementCases(storeInvite),
  acceptInvite: [
    {
      subject: 'with the code of an invite to nonMember',
      allowed: ['nonMember'],
      arrangeInput: ({ company, users }) =>
        storeInvite(company.logisticsOrg, users.nonMember.email),
      shouldIsolateCallers: true,
    },
  ],
  updateMember: createManagementCases(async (organization) => ({
    ...(await storeAdmin(organization)),
    role: 'admin',
    canDrive: true,
  })),
  removeMember: createManagementCases(storeAdmin),
  shareTrackingLink: [
    {
      subject: 'for an open mission',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: async ({ company }) => ({ missionId: (await storeMission(company)).id }),
    },
  ],
  revokeTrackingLink: [
    {
      subject: 'for an open mission',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: async ({ company }) => ({
        missionId: (await storeMission(company)).id,
        token: 'token',
      }),
    },
  ],
  deleteAccount: [
    {
      subject: 'for the caller’s own account',
      allowed: SIGNED_IN_CALLERS,
      arrangeInput: async ({ company, otherCompany }) => {
        // An organization's last admin cannot leave it.
        await Promise.all([company.logisticsOrg, otherCompany.logisticsOrg].map(storeAdmin));
        return {};
      },
      shouldIsolateCallers: true,
    },
  ],
};
