import type { EmailLog, Organization } from '@/domain';
import type { IdQuery, ListQuery, QueryFilter } from '@/src/services/Database';

const MAX_CLIENT_COUNT = 2000;
const MAX_MEMBER_COUNT = 1000;

// These queries are unordered, because Firestore sorts `Élise` after `Zoe`. Use `sortByName`.

/** For dispatchers. */
export function queryClientOrganizations(logisticsOrgId: string): ListQuery<'organizations'> {
  return {
    collection: 'organizations',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['kind', '==', 'client'],
    ],
    limit: MAX_CLIENT_COUNT,
  };
}

/** Active members and pending invites, for the admins who manage `organization`. */
export function queryMembers(
  organization: Pick<Organization, 'id' | 'logisticsOrgId'>,
): ListQuery<'memberships'> {
  return {
    collection: 'memberships',
    filters: [
      ['organizationId', '==', organization.id],
      ['logisticsOrgId', '==', organization.logisticsOrgId],
      ['status', 'in', ['active', 'invited']],
    ],
    limit: MAX_MEMBER_COUNT,
  };
}

/** Everyone who can be assigned a mission, for dispatchers. */
export function queryActiveDrivers(logisticsOrgId: string): ListQuery<'memberships'> {
  return {
    collection: 'memberships',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['status', '==', 'active'],
      ['canDrive', '==', true],
    ],
    limit: MAX_MEMBER_COUNT,
  };
}

/** Each field that is present must match, so `null` selects the emails without that source. */
export type EmailFilter = Partial<Pick<EmailLog, 'missionId' | 'invoiceId' | 'inviteId'>>;

/** For dispatchers. */
export function queryUndeliveredEmails(
  logisticsOrgId: string,
  filter: EmailFilter,
): ListQuery<'emailLogs'> {
  const fields = Object.keys(filter) as (keyof EmailFilter)[];
  return {
    collection: 'emailLogs',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['state', '==', 'failed'],
      ...fields.map((field): QueryFilter<'emailLogs'> => [field, '==', filter[field] ?? null]),
    ],
    limit: 20,
  };
}

export function queryTrackingLink(missionId: string): IdQuery<'trackingLinks'> {
  return { collection: 'trackingLinks', id: missionId };
}
