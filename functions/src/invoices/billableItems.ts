import {
  getClientItems,
  getDriverItems,
  getCounterpartyId,
  getLineId,
  MAX_INVOICE_LINE_COUNT,
  type BillableItem,
  type Invoice,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { getCollection, listReadableDocuments, readDocumentsById } from '../common/firestore';
import { requireManagedInvoice, type InvoiceScope } from './invoiceStore';

interface BillableItemList {
  items: BillableItem[];
  unreadableCount: number;
}

const DRIVER_FIELDS = {
  missionPrices: 'driverId',
  expenses: 'ownerId',
};

function queryUninvoiced<Name extends keyof typeof DRIVER_FIELDS>(
  name: Name,
  logisticsOrgId: string,
  driverId: string | null,
) {
  const query = getCollection(name)
    .where('logisticsOrgId', '==', logisticsOrgId)
    .where('invoiceId', '==', null);
  return driverId ? query.where(DRIVER_FIELDS[name], '==', driverId) : query;
}

/** Each branch is a whole chain, which lets the release test check its index. */
function queryBillableCharges(logisticsOrgId: string, clientOrgId: string | null) {
  return clientOrgId
    ? getCollection('clientCharges')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('invoiceId', '==', null)
        .where('clientOrgId', '==', clientOrgId)
        .where('billableAt', '>', 0)
    : getCollection('clientCharges')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('invoiceId', '==', null)
        .where('billableAt', '>', 0);
}

function countUnreadable(results: { unreadableIds: string[] }[]): number {
  return results.flatMap((result) => result.unreadableIds).length;
}

async function listDriverItems(
  { logisticsOrgId, driverId }: InvoiceScope,
  timeZone: string,
): Promise<BillableItemList> {
  const [prices, expenses] = await Promise.all([
    listReadableDocuments(queryUninvoiced('missionPrices', logisticsOrgId, driverId)),
    listReadableDocuments(queryUninvoiced('expenses', logisticsOrgId, driverId)),
  ]);
  const [missions, reviews, receipts] = await Promise.all([
    readDocumentsById(
      'missions',
      [...prices.documents, ...expenses.documents].map(({ missionId }) => missionId),
    ),
    readDocumentsById(
      'expenseReviews',
      expenses.documents.map(({ id }) => id),
    ),
    readDocumentsById(
      'photos',
      expenses.documents.map(({ receiptPhotoId }) => receiptPhotoId),
    ),
  ]);

  const records = {
    prices: prices.documents,
    // An unreadable review could be a rejection.
    expenses: expenses.documents.filter(({ id }) => !reviews.unreadableIds.includes(id)),
    missions: missions.documents,
    reviews: reviews.documents,
    receipts: receipts.documents,
  };
  return {
    items: getDriverItems(records, timeZone),
    unreadableCount: countUnreadable([prices, expenses, missions, reviews, receipts]),
  };
}

async function listClientItems(
  { logisticsOrgId, clientOrgId }: InvoiceScope,
  timeZone: string,
): Promise<BillableItemList> {
  const charges = await listReadableDocuments(queryBillableCharges(logisticsOrgId, clientOrgId));
  const [missions, expenses] = await Promise.all([
    readDocumentsById(
      'missions',
      charges.documents.map(({ missionId }) => missionId),
    ),
    readDocumentsById(
      'expenses',
      charges.documents.flatMap(({ expenseId }) => expenseId ?? []),
    ),
  ]);
  const receiptIds = Array.from(
    expenses.documents.values(),
    ({ receiptPhotoId }) => receiptPhotoId,
  );
  const receipts = await readDocumentsById('photos', receiptIds);

  const records = {
    charges: charges.documents,
    missions: missions.documents,
    expenses: expenses.documents,
    receipts: receipts.documents,
  };
  return {
    items: getClientItems(records, timeZone),
    unreadableCount: countUnreadable([charges, missions, expenses, receipts]),
  };
}

/**
 * Lists what is on no invoice yet, oldest first. It reads nothing that is already invoiced, and no
 * membership, so it also finds the work of removed and deleted drivers.
 */
export function listBillableItems(scope: InvoiceScope, timeZone: string) {
  return scope.kind === 'driver'
    ? listDriverItems(scope, timeZone)
    : listClientItems(scope, timeZone);
}

/** Lists the counterparty's uninvoiced items in the currency of `draft`, up to its period's end. */
export async function listAddableItems(draft: Invoice): Promise<BillableItem[]> {
  const { kind, logisticsOrgId, periodEnd } = draft;
  const counterpartyId = getCounterpartyId(draft);
  const scope = { kind, logisticsOrgId, driverId: counterpartyId, clientOrgId: counterpartyId };
  const { items } = await listBillableItems(scope, draft.timeZone);
  return items.filter(
    ({ currency, line, payableDate }) =>
      currency === draft.currency && (line.date <= periodEnd || payableDate <= periodEnd),
  );
}

export const listUninvoicedLines = defineCallable(
  'listUninvoicedLines',
  async ({ invoiceId }, { userId }) => {
    const { invoice } = await requireManagedInvoice(invoiceId, userId);
    const addableItems = await listAddableItems(invoice);
    const items = addableItems.slice(0, MAX_INVOICE_LINE_COUNT);
    return {
      lines: items.map((item) => item.line),
      isTruncated: items.length < addableItems.length,
      heldLineIds: items.filter((item) => item.needsApproval).map((item) => getLineId(item.line)),
    };
  },
);
