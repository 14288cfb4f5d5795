import {
  getBillableItems,
  MAX_INVOICE_LINE_COUNT,
  parseDocument,
  type BillableItem,
  type Invoice,
  type Mission,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments } from '../common/firestore';
import { requireManagedInvoice } from './requireInvoice';

interface BillingScope {
  logisticsOrgId: string;
  timeZone: string;
  /** `null` selects every driver. */
  driverId: string | null;
}

const DRIVER_FIELDS = { missionPrices: 'driverId', expenses: 'ownerId' };

function listUninvoiced<Name extends keyof typeof DRIVER_FIELDS>(name: Name, scope: BillingScope) {
  const query = getCollection(name)
    .where('logisticsOrgId', '==', scope.logisticsOrgId)
    .where('invoiceId', '==', null);
  return listDocuments(
    scope.driverId ? query.where(DRIVER_FIELDS[name], '==', scope.driverId) : query,
  );
}

async function readMissions(missionIds: readonly string[]): Promise<Mission[]> {
  if (missionIds.length === 0) return [];
  const references = [...new Set(missionIds)].map((id) => firestore.doc(`missions/${id}`));
  const snapshots = await firestore.getAll(...references);
  return snapshots.map((snapshot) => parseDocument('missions', snapshot.data()));
}

/**
 * Lists what is on no invoice yet, oldest first. It reads nothing that is already invoiced, and no
 * membership, so it also finds the work of removed and deleted drivers.
 */
export async function listBillableItems(scope: BillingScope): Promise<BillableItem[]> {
  const [prices, expenses] = await Promise.all([
    listUninvoiced('missionPrices', scope),
    listUninvoiced('expenses', scope),
  ]);
  const missions = await readMissions([
    ...prices.map((price) => price.id),
    ...expenses.map((expense) => expense.missionId),
  ]);
  return getBillableItems({ missions, prices, expenses }, scope.timeZone);
}

/** Lists the driver's uninvoiced items in the currency of `draft`, up to the end of its period. */
export async function listAddableItems(draft: Invoice): Promise<BillableItem[]> {
  const items = await listBillableItems(draft);
  return items.filter(
    ({ currency, line, missionEndDate }) =>
      currency === draft.currency &&
      (line.date <= draft.periodEnd || missionEndDate <= draft.periodEnd),
  );
}

export const listUninvoicedLines = defineCallable(
  'listUninvoicedLines',
  async ({ invoiceId }, { userId }) => {
    const items = await listAddableItems(await requireManagedInvoice(invoiceId, userId));
    return { lines: items.slice(0, MAX_INVOICE_LINE_COUNT).map((item) => item.line) };
  },
);
