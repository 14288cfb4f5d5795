import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getMembershipId,
  isDispatcher,
  type AppRole,
  type Membership,
  type Mission,
  type Organization,
  type Role,
} from '@/domain';
import { findDocument, getCollection, listDocuments, requireDocument } from './firestore';

type OrganizationIds = Pick<Organization, 'id' | 'logisticsOrgId'>;

/** Reads the membership on every request, because an ID token outlives a removal. */
export async function findActiveMembership(
  organizationId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Membership | undefined> {
  const membershipId = getMembershipId(organizationId, userId);
  const membership = await findDocument('memberships', membershipId, transaction);
  return membership?.status === 'active' ? membership : undefined;
}

/** Lists the active members of an organization, or only those who have `role`. */
export function listActiveMembers(organizationId: string, role?: Role): Promise<Membership[]> {
  const query = getCollection('memberships')
    .where('organizationId', '==', organizationId)
    .where('status', '==', 'active');
  return listDocuments(role ? query.where('role', '==', role) : query);
}

export async function requireDispatcher(
  logisticsOrgId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Membership> {
  const membership = await findActiveMembership(logisticsOrgId, userId, transaction);
  if (membership && isDispatcher(membership)) return membership;
  throw new AppError(
    'permission_denied',
    `User ${userId} is not a dispatcher of ${logisticsOrgId}.`,
  );
}

/** Accepts any member of `organization`, or a dispatcher of its logistics organization. */
export async function requireMemberOrDispatcher(
  organization: OrganizationIds,
  userId: string,
  transaction?: Transaction,
): Promise<Membership> {
  const membership = await findActiveMembership(organization.id, userId, transaction);
  return membership ?? requireDispatcher(organization.logisticsOrgId, userId, transaction);
}

/** Accepts an admin of `organization`, or a dispatcher of its logistics organization. */
export async function requireAdminOrDispatcher(
  organization: OrganizationIds,
  userId: string,
  transaction?: Transaction,
): Promise<Membership> {
  const membership = await findActiveMembership(organization.id, userId, transaction);
  if (membership?.role === 'admin') return membership;
  return requireDispatcher(organization.logisticsOrgId, userId, transaction);
}

export interface MissionParticipant {
  userId: string;
  fullName: string;
  /** `driver` includes replaced drivers: compare `userId` with `mission.driverId` to exclude them. */
  roles: AppRole[];
}

/** Returns every role that `userId` has in `mission`, and rejects a user who has none. */
export async function requireMissionParticipant(
  mission: Mission,
  userId: string,
  transaction?: Transaction,
): Promise<MissionParticipant> {
  const [clientMembership, logisticsMembership] = await Promise.all([
    findActiveMembership(mission.clientOrgId, userId, transaction),
    findActiveMembership(mission.logisticsOrgId, userId, transaction),
  ]);
  const roles: AppRole[] = [];
  if (clientMembership) roles.push('client');
  if (logisticsMembership?.role === 'admin') roles.push('dispatcher');
  if (logisticsMembership && mission.driverIds.includes(userId)) roles.push('driver');

  const membership = clientMembership ?? logisticsMembership;
  if (!membership || roles.length === 0) {
    throw new AppError('permission_denied', `User ${userId} has no role in mission ${mission.id}.`);
  }
  return { userId, fullName: membership.fullName, roles };
}

/** Reads a client organization, and rejects unless `userId` is its member or its dispatcher. */
export async function requireClientOrganization(
  organizationId: string,
  userId: string,
  transaction: Transaction,
): Promise<Organization> {
  const organization = await requireDocument('organizations', organizationId, transaction);
  await requireMemberOrDispatcher(organization, userId, transaction);
  if (organization.kind === 'client') return organization;
  throw new AppError('permission_denied', `Organization ${organizationId} is not a client.`);
}
