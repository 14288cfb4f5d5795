import type { IdQuery, ListQuery } from '@/src/services/Database';

export function queryUser(userId: string): IdQuery<'users'> {
  return { collection: 'users', id: userId };
}

export function queryUserMemberships(userId: string): ListQuery<'memberships'> {
  return { collection: 'memberships', filters: [['userId', '==', userId]], limit: 200 };
}

export function queryOrganization(organizationId: string): IdQuery<'organizations'> {
  return { collection: 'organizations', id: organizationId };
}
