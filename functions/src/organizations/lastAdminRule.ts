import type { Transaction } from 'firebase-admin/firestore';
import { AppError, isDispatcher, type Membership, type Organization } from '@/domain';
import { getCollection, listDocuments } from '../common/firestore';
import { queueNotification } from '../email/queueNotification';
import { assertNoOpenMissions } from './organizationAccess';

// Invariant: a logistics organization with members has an admin. These functions read in the transaction
// that makes the change, so of two admins who leave at once, one is refused.

function queryByStatus({ organizationId }: Membership, status: Membership['status']) {
  return getCollection('memberships')
    .where('organizationId', '==', organizationId)
    .where('status', '==', status);
}

async function isLastAdmin(transaction: Transaction, member: Membership): Promise<boolean> {
  if (!isDispatcher(member)) return false;
  const query = queryByStatus(member, 'active').where('role', '==', 'admin').limit(2);
  return (await transaction.get(query)).size === 1;
}

function createLastAdminError({ id, organizationId }: Membership): AppError {
  return new AppError('last_admin', `Membership ${id} is the last admin of ${organizationId}.`);
}

export async function assertCanBeDemoted(
  transaction: Transaction,
  member: Membership,
): Promise<void> {
  if (await isLastAdmin(transaction, member)) throw createLastAdminError(member);
}

function queueClosureEmail(transaction: Transaction, client: Organization, companyName: string) {
  queueNotification(transaction, {
    logisticsOrgId: client.logisticsOrgId,
    audience: { type: 'client_members', clientOrgId: client.id },
    event: 'company_closed',
    subject: `${companyName} no longer takes requests`,
    content: {
      heading: `${companyName} has closed its account`,
      paragraphs: [
        `${client.name} can no longer request transfers from it in the app. Your past transfers, reports and invoices stay there.`,
      ],
    },
  });
}

/**
 * Rejects if `member` would leave other members or open missions without a dispatcher. It resolves
 * to the function that closes the organization if nobody is left, to call after the last read.
 */
export async function checkDeparture(
  transaction: Transaction,
  member: Membership,
): Promise<() => void> {
  if (!(await isLastAdmin(transaction, member))) return () => {};
  const members = await transaction.get(queryByStatus(member, 'active').limit(2));
  if (members.size > 1) throw createLastAdminError(member);
  await assertNoOpenMissions(transaction, 'logisticsOrgId', member.organizationId);

  const [invites, organizations] = await Promise.all([
    transaction.get(queryByStatus(member, 'invited')),
    listDocuments(
      getCollection('organizations').where('logisticsOrgId', '==', member.organizationId),
      transaction,
    ),
  ]);
  return () => {
    for (const { ref } of invites.docs) transaction.delete(ref);
    for (const organization of organizations) {
      const reference = getCollection('organizations').doc(organization.id);
      transaction.update(reference, { closedAt: Date.now() });
      if (organization.kind === 'client' && organization.archivedAt === null) {
        queueClosureEmail(transaction, organization, member.organizationName);
      }
    }
  };
}
