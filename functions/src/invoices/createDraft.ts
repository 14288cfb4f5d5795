import { randomUUID } from 'node:crypto';
import {
  getLineFields,
  type DraftPlan,
  type InvoicePeriod,
  type Organization,
} from '../../../domain';
import { firestore, getCollection } from '../common/firestore';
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
