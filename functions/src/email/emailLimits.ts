import { createHash } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError, DAY_MS, MAX_UNVERIFIED_ADDRESS_COUNT, type Invite } from '@/domain';
import { listActiveMembers } from '../common/authorization';
import { checkRateLimit } from '../common/checkRateLimit';
import { firestore, requireDocument } from '../common/firestore';
import type { Notification } from './notification';

// Like `checkRateLimit`, each check rejects or resolves to the function that records the usage.

type RecordUsage = () => void;

/** The limit of `getUsers`. */
const MAX_USER_LOOKUP_COUNT = 100;

const addressUsageSchema = z.object({ addressHashes: z.array(z.string()), windowEndsAt: z.int() });

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Asks Firebase Auth, because an ID token's `email_verified` claim can be an hour old. */
async function hasVerifiedUser(userIds: string[]): Promise<boolean> {
  const identifiers = userIds.slice(0, MAX_USER_LOOKUP_COUNT).map((uid) => ({ uid }));
  const { users } = await getAuth().getUsers(identifiers);
  return users.some((user) => user.emailVerified);
}

/** Limits the distinct addresses of a day, unless `isVerified` resolves to true. */
async function checkAddressLimit(
  transaction: Transaction,
  senderId: string,
  addresses: string[],
  isVerified: () => Promise<boolean>,
): Promise<RecordUsage> {
  const reference = firestore.doc(`rateLimits/addressesBySender_${senderId}`);
  const storedUsage = addressUsageSchema
    .optional()
    .parse((await transaction.get(reference)).data());

  const now = Date.now();
  const isWindowOpen = storedUsage !== undefined && storedUsage.windowEndsAt > now;
  const usage = isWindowOpen ? storedUsage : { addressHashes: [], windowEndsAt: now + DAY_MS };
  const addressHashes = [...new Set([...usage.addressHashes, ...addresses.map(hashText)])];
  if (addressHashes.length <= MAX_UNVERIFIED_ADDRESS_COUNT) {
    return () => transaction.set(reference, { ...usage, addressHashes });
  }
  if (await isVerified()) return () => {};
  const message = `Unverified sender ${senderId} would reach ${addressHashes.length} addresses.`;
  throw new AppError('email_unverified', message);
}

async function combineChecks(checks: Promise<RecordUsage>[]): Promise<RecordUsage> {
  const recorders = await Promise.all(checks);
  return () => recorders.forEach((recordUsage) => recordUsage());
}

export function checkInviteLimits(
  transaction: Transaction,
  senderId: string,
  invites: Invite[],
): Promise<RecordUsage> {
  const addresses = invites.map((invite) => invite.email);
  return combineChecks([
    checkAddressLimit(transaction, senderId, addresses, () => hasVerifiedUser([senderId])),
    checkRateLimit(transaction, 'inviteEmailsBySender', senderId, invites.length),
    ...invites.map(({ id }) => checkRateLimit(transaction, 'inviteEmailsByInvite', id)),
  ]);
}

/**
 * Counts against the transport company's founder, so that a second company adds no allowance. The
 * company is verified once any of its dispatchers is.
 */
export async function checkOutsideEmailLimits(
  transaction: Transaction,
  { logisticsOrgId, missionId, invoiceId }: Notification,
  address: string,
): Promise<RecordUsage> {
  const { createdBy } = await requireDocument('organizations', logisticsOrgId);
  const topicId = hashText([logisticsOrgId, missionId, invoiceId, address].join('/'));
  const isVerified = async () => {
    const dispatchers = await listActiveMembers(logisticsOrgId, 'admin');
    return hasVerifiedUser(dispatchers.flatMap(({ userId }) => userId ?? []));
  };
  return combineChecks([
    checkAddressLimit(transaction, createdBy, [address], isVerified),
    checkRateLimit(transaction, 'outsideEmailsBySender', createdBy),
    checkRateLimit(transaction, 'outsideEmailsByTopic', topicId),
  ]);
}
