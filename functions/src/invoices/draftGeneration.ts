import { randomUUID } from 'node:crypto';
import {
  getEnclosingPeriod,
  getLineFields,
  isItemInPeriod,
  planDrafts,
  type DraftPlan,
  type InvoicePeriod,
  type Organization,
} from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { listBillableItems } from './billableItems';
import { findDriverParty, recoverDriverParty, toCompanyParty } from './invoiceParties';
import { lockAvailableLines, setSourceInvoiceId } from './lineSources';

/** Resolves to the draft's id, or to `null` if a concurrent request took every item of `plan`. */
export async function createDraft(
  organization: Organization,
  plan: DraftPlan,
  { periodStart, periodEnd }: InvoicePeriod,
): Promise<string | null> {
  const id = randomUUID();
  const driver =
    (await findDriverParty(plan.driverId)) ?? (await recoverDriverParty(organization.id, plan));

  return firestore.runTransaction(async (transaction) => {
    const lines = await lockAvailableLines(transaction, plan.items);
    if (lines.length === 0) return null;

    setSourceInvoiceId(transaction, lines, id);
    transaction.create(getCollection('invoices').doc(id), {
      id,
      driverId: plan.driverId,
      logisticsOrgId: organization.id,
      driver,
      company: toCompanyParty(organization),
      timeZone: organization.timeZone,
      status: 'draft',
      invoiceNumber: null,
      periodStart,
      periodEnd,
      currency: plan.currency,
      ...getLineFields(lines),
      pdfKey: null,
      createdAt: Date.now(),
      issuedAt: null,
      paidAt: null,
    });
    return id;
  });
}

/** Each draft is one transaction, so repeating an interrupted request creates the missing drafts. */
export const generateInvoices = defineCallable(
  'generateInvoices',
  async ({ logisticsOrgId, driverId, ...period }, { userId }) => {
    await requireDispatcher(logisticsOrgId, userId);
    const organization = await requireDocument('organizations', logisticsOrgId);
    const { timeZone } = organization;

    const items = await listBillableItems({ logisticsOrgId, driverId, timeZone });
    const plans = planDrafts(items.filter((item) => isItemInPeriod(item, period)));
    const invoiceIds = await Promise.all(
      plans.map((plan) => createDraft(organization, plan, period)),
    );
    return { invoiceIds: invoiceIds.filter((invoiceId) => invoiceId !== null) };
  },
  { memory: '1GiB', concurrency: 4, timeoutSeconds: 300 },
);

/** Drafts everything that the driver is still owed, whatever its date. A repeat adds nothing. */
export async function draftOutstandingInvoices(scope: {
  logisticsOrgId: string;
  driverId: string;
}): Promise<void> {
  const organization = await requireDocument('organizations', scope.logisticsOrgId);
  const items = await listBillableItems({ ...scope, timeZone: organization.timeZone });
  for (const plan of planDrafts(items)) {
    const period = getEnclosingPeriod(plan.items.map((item) => item.line.date));
    await createDraft(organization, plan, period);
  }
}
