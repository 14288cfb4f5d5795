import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import {
  addWaitingAmounts,
  createMissionRecord,
  findById,
  getMissionRecordId,
  isMissionBillable,
  listWaitingPeriods,
  replaceById,
  settleAccounts,
  type DocumentOf,
  type Mission,
  type MissionAccounts,
  type WaitingPeriod,
} from '@/domain';
import {
  findDocument,
  firestore,
  getCollection,
  listDocuments,
  requireDocument,
} from '../common/firestore';
import { replaceLedgerRecord } from './ledgerStore';

type AmountCollection = 'clientCharges' | 'missionPrices' | 'expenses' | 'expenseReviews';

async function readAccounts(transaction: Transaction, mission: Mission): Promise<MissionAccounts> {
  const listAmounts = <Name extends AmountCollection>(name: Name) =>
    listDocuments(getCollection(name).where('missionId', '==', mission.id), transaction);
  const [charges, listedFees, ownFee, expenses, reviews, receipts] = await Promise.all([
    listAmounts('clientCharges'),
    listAmounts('missionPrices'),
    // A format version 1 fee has no stored `missionId`.
    findDocument('missionPrices', mission.id, transaction),
    listAmounts('expenses'),
    listAmounts('expenseReviews'),
    listDocuments(
      getCollection('photos').where('missionId', '==', mission.id).where('angle', '==', 'receipt'),
      transaction,
    ),
  ]);
  const fees = replaceById(listedFees, mission.id, ownFee ?? null);
  return { mission, charges, fees, expenses, reviews, receipts };
}

async function readWaitingPeriods(mission: Mission): Promise<WaitingPeriod[]> {
  const events = await listDocuments(
    getCollection('missionEvents')
      .where('missionId', '==', mission.id)
      .where('type', '==', 'arrived'),
  );
  if (events.length === 0) return [];
  const photos = await listDocuments(getCollection('photos').where('missionId', '==', mission.id));
  return listWaitingPeriods(mission, { events, photos });
}

function writeChangedDocuments<Name extends AmountCollection>(
  transaction: Transaction,
  name: Name,
  storedDocuments: readonly DocumentOf<Name>[],
  documents: readonly DocumentOf<Name>[],
): void {
  const collection = firestore.collection(name);
  for (const { id } of storedDocuments) {
    if (!findById(documents, id)) transaction.delete(collection.doc(id));
  }
  for (const document of documents) {
    const storedDocument = findById(storedDocuments, document.id);
    // `create` fails rather than replace a document that was skipped as unreadable.
    if (!storedDocument) transaction.create(collection.doc(document.id), document);
    else if (!isDeepStrictEqual(storedDocument, document)) {
      transaction.set(collection.doc(document.id), document);
    }
  }
}

/** A rejected expense has no `invoiceId` field, which hides it from the query for uninvoiced ones. */
function writeRejections(transaction: Transaction, stored: MissionAccounts, next: MissionAccounts) {
  for (const { id, decision } of next.reviews) {
    const isRejected = decision === 'rejected';
    if (isRejected === (findById(stored.reviews, id)?.decision === 'rejected')) continue;
    const invoiceId = isRejected ? FieldValue.delete() : null;
    transaction.update(firestore.collection('expenses').doc(id), { invoiceId });
  }
}

/**
 * Applies `change` to a mission's amounts, derives what follows from them, and updates the ledger,
 * in one transaction. Without `change` it is idempotent, so any event may repeat it.
 */
export function settleMission(
  missionId: string,
  change?: (accounts: MissionAccounts, transaction: Transaction) => Promise<MissionAccounts>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const mission = await requireDocument('missions', missionId, transaction);
    const [stored, storedRecord, { timeZone }] = await Promise.all([
      readAccounts(transaction, mission),
      findDocument('ledgerRecords', getMissionRecordId(missionId), transaction),
      requireDocument('organizations', mission.logisticsOrgId),
    ]);

    let accounts = stored;
    // Waiting is calculated once, so that an amount which a dispatcher removes does not return.
    if (isMissionBillable(mission) && !storedRecord?.isTransfer) {
      accounts = addWaitingAmounts(accounts, await readWaitingPeriods(mission));
    }
    accounts = settleAccounts(accounts);
    if (change) accounts = settleAccounts(await change(accounts, transaction));

    writeChangedDocuments(transaction, 'clientCharges', stored.charges, accounts.charges);
    writeChangedDocuments(transaction, 'missionPrices', stored.fees, accounts.fees);
    writeChangedDocuments(transaction, 'expenseReviews', stored.reviews, accounts.reviews);
    writeRejections(transaction, stored, accounts);
    replaceLedgerRecord(transaction, storedRecord ?? null, createMissionRecord(accounts, timeZone));
  });
}

/** An open mission's expenses and fees are in no total yet. */
export async function settleIfEnded(missionId: string): Promise<void> {
  const mission = await findDocument('missions', missionId);
  if (mission && mission.endedAt !== null) await settleMission(missionId);
}
