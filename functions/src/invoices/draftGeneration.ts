import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { ZodError } from 'zod';
import {
  getEnclosingPeriod,
  getLineFields,
  isItemInPeriod,
  planDrafts,
  type DraftPlan,
  type InvoiceKind,
  type InvoicePeriod,
  type Organization,
} from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, requireDocument } from '../common/firestore';
import { listBillableItems } from './billableItems';
import { storeInvoice } from './invoiceStore';
import { readClientTerms, readDriverTerms, recoverDriverParty } from './invoiceTerms';
import { lockAvailableLines, setSourceInvoiceId } from './lineSources';

/** Resolves to the fields that differ between the two kinds of draft. */
async function readKindFields(kind: InvoiceKind, logisticsOrgId: string, plan: DraftPlan) {
  if (kind === 'client') {
    const clientOrgId = plan.counterpartyId;
    const terms = await readClientTerms(logisticsOrgId, clientOrgId);
    return { kind, clientOrgId, ...terms, dueDate: null, dueCents: 0, remindedAt: null };
  }
  const driverId = plan.counterpartyId;
  const terms = await readDriverTerms(logisticsOrgId, driverId);
  const driver = terms.driver ?? (await recoverDriverParty(logisticsOrgId, plan));
  return { kind, driverId, ...terms, driver };
}

/** Resolves to the draft's id, or to `null` if a concurrent request took every item of `plan`. */
async function createDraft(
  kind: InvoiceKind,
  organization: Organization,
  plan: DraftPlan,
  { periodStart, periodEnd }: InvoicePeriod,
): Promise<string | null> {
  const id = randomUUID();
  const kindFields = await readKindFields(kind, organization.id, plan);

  return firestore.runTransaction(async (transaction) => {
    const lines = await lockAvailableLines(transaction, kind, plan.items);
    if (lines.length === 0) return null;

    setSourceInvoiceId(transaction, kind, lines, id);
    storeInvoice(transaction, {
      ...kindFields,
      ...getLineFields(lines, kindFields),
      id,
      logisticsOrgId: organization.id,
      revision: 0,
      lastEdit: null,
      timeZone: organization.timeZone,
      status: 'draft',
      invoiceNumber: null,
      periodStart,
      periodEnd,
      currency: plan.currency,
      adjustmentCents: 0,
      credit: null,
      creditedLineIds: [],
      creditNotes: [],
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
  async (input, { userId }) => {
    await requireDispatcher(input.logisticsOrgId, userId);
    const organization = await requireDocument('organizations', input.logisticsOrgId);
    const { items, unreadableCount } = await listBillableItems(input, organization.timeZone);
    const periodItems = items.filter((item) => isItemInPeriod(item, input));
    const plans = planDrafts(periodItems.filter((item) => !item.needsApproval));

    // An unreadable profile or billing setting costs only the drafts that need it.
    let skippedPlanCount = 0;
    const invoiceIds = await Promise.all(
      plans.map((plan) =>
        createDraft(input.kind, organization, plan, input).catch((error: unknown) => {
          if (!(error instanceof ZodError)) throw error;
          logger.error('Unreadable invoice party', { counterpartyId: plan.counterpartyId });
          skippedPlanCount += 1;
          return null;
        }),
      ),
    );
    return {
      invoiceIds: invoiceIds.filter((invoiceId) => invoiceId !== null),
      heldExpenseCount: periodItems.filter((item) => item.needsApproval).length,
      unreadableCount: unreadableCount + skippedPlanCount,
    };
  },
  { memory: '1GiB', concurrency: 4, timeoutSeconds: 300 },
);

/** Drafts everything that the driver is still owed, whatever its date. A repeat adds nothing. */
export async function draftOutstandingInvoices(driver: {
  logisticsOrgId: string;
  driverId: string;
}): Promise<void> {
  const organization = await requireDocument('organizations', driver.logisticsOrgId);
  const scope = { ...driver, kind: 'driver', clientOrgId: null } as const;
  const { items } = await listBillableItems(scope, organization.timeZone);
  for (const plan of planDrafts(items.filter((item) => !item.needsApproval))) {
    const period = getEnclosingPeriod(plan.items.map((item) => item.line.date));
    await createDraft('driver', organization, plan, period);
  }
}
