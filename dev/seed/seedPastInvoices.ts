import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import dayjs, { type Dayjs } from 'dayjs';
import {
  addCalendarDays,
  formatInvoiceNumber,
  getClientItems,
  getClientTerms,
  getDriverItems,
  getDueCents,
  getLineFields,
  INVOICE_COLLECTIONS,
  isItemInPeriod,
  parseDocument,
  planDrafts,
  toInvoiceParty,
  type BillableItem,
  type BillingFields,
  type DraftPlan,
  type Invoice,
  type InvoiceKind,
} from '@/domain';
import {
  adminFirestore,
  readStoredDocument,
  readStoredDocuments,
} from '../emulators/adminDatabase';
import { CLIENTS, COMPANIES } from './samples/organizations';
import { signInOnce } from './signInOnce';

// The real functions would render and email every PDF, so this writes their results. A PDF is
// rendered when it is first shared.

const { fields: company, dispatcher } = COMPANIES.nordvia;
const { belvoie, delcourt, flandre } = CLIENTS;
const DATE_FORMAT = 'YYYY-MM-DD';
const PAST_MONTH_COUNT = 6;

const BILLING_FIELDS: Record<string, Partial<BillingFields>> = {
  [company.id]: {
    legalName: 'Nordvia Transfers SAS',
    countryCode: 'FR',
    email: 'accounts@nordvia.example',
    vatRatePercent: 20,
    iban: 'FR7630006000011234567890189',
    legalMentions:
      'Late payment costs 12% a year, plus 40 EUR for recovery. No early payment discount.',
  },
  [belvoie.fields.id]: { email: 'payables@belvoie.example' },
  [delcourt.fields.id]: { isReverseCharge: true, taxId: delcourt.fields.taxId },
  [flandre.fields.id]: { email: 'invoices@flandre.example', paymentTermDays: 45 },
};

async function readBilledOrganization(id: string) {
  const [settings] = await readStoredDocuments('billingSettings', 'partyId', id);
  const organization = await readStoredDocument('organizations', id);
  assert.ok(organization, `Organization ${id} has not been seeded.`);
  return { organization, settings };
}

async function readKindFields(kind: InvoiceKind, counterpartyId: string) {
  const seller = await readBilledOrganization(company.id);
  if (kind === 'client') {
    const terms = getClientTerms(seller, await readBilledOrganization(counterpartyId));
    return { kind, clientOrgId: counterpartyId, ...terms };
  }
  const user = await readStoredDocument('users', counterpartyId);
  assert.ok(user, `User ${counterpartyId} has not been seeded.`);
  const driver = { ...user, name: user.fullName, address: user.billingAddress, email: null };
  return {
    kind,
    driverId: counterpartyId,
    driver,
    company: toInvoiceParty(seller),
    vatRatePercent: 0,
  };
}

/** Each invoice is issued on the first day after `month`, and paid the day before it is due. */
async function buildInvoice(
  kind: InvoiceKind,
  plan: DraftPlan,
  month: Dayjs,
  sequenceNumber: number,
): Promise<Invoice> {
  const kindFields = await readKindFields(kind, plan.counterpartyId);
  const issueDay = month.add(1, 'month').startOf('month');
  const issueDate = issueDay.format(DATE_FORMAT);
  const termDays = kindFields.kind === 'client' ? kindFields.paymentTermDays : 5;
  const paymentDay = issueDay.add(termDays - 1, 'day');
  // Delcourt is one invoice behind, so that one is overdue.
  const delayDays = plan.counterpartyId === delcourt.fields.id ? 31 : 0;
  const isPaid = paymentDay.add(delayDays, 'day').isBefore(dayjs());

  const invoice = parseDocument(INVOICE_COLLECTIONS[kind], {
    ...kindFields,
    ...getLineFields(
      plan.items.map((item) => item.line),
      kindFields,
    ),
    ...getMonthPeriod(month),
    id: randomUUID(),
    logisticsOrgId: company.id,
    timeZone: company.timeZone,
    currency: plan.currency,
    status: isPaid ? 'paid' : 'issued',
    invoiceNumber: formatInvoiceNumber(kind, sequenceNumber, issueDate),
    pdfKey: null,
    createdAt: issueDay.valueOf() + sequenceNumber,
    issuedAt: issueDay.valueOf(),
    paidAt: isPaid ? paymentDay.add(delayDays, 'day').valueOf() : null,
    dueDate: addCalendarDays(issueDate, termDays),
    dueCents: 0,
    remindedAt: null,
  });
  return invoice.kind === 'client' ? { ...invoice, dueCents: getDueCents(invoice) } : invoice;
}

function getMonthPeriod(month: Dayjs) {
  return {
    periodStart: month.startOf('month').format(DATE_FORMAT),
    periodEnd: month.endOf('month').format(DATE_FORMAT),
  };
}

async function storeInvoices(kind: InvoiceKind, items: BillableItem[], now: Dayjs): Promise<void> {
  const collection = INVOICE_COLLECTIONS[kind];
  const sourceCollection = kind === 'driver' ? 'missionPrices' : 'clientCharges';
  let lastNumber = 0;
  for (let monthOffset = -PAST_MONTH_COUNT; monthOffset < 0; monthOffset += 1) {
    const month = now.add(monthOffset, 'month');
    const batch = adminFirestore.batch();
    for (const plan of planDrafts(
      items.filter((item) => isItemInPeriod(item, getMonthPeriod(month))),
    )) {
      lastNumber += 1;
      const invoice = await buildInvoice(kind, plan, month, lastNumber);
      batch.set(adminFirestore.doc(`${collection}/${invoice.id}`), invoice);
      for (const { sourceId } of invoice.lines) {
        batch.update(adminFirestore.doc(`${sourceCollection}/${sourceId}`), {
          invoiceId: invoice.id,
        });
      }
    }
    batch.set(adminFirestore.doc(`sequenceCounters/${company.id}_${collection}`), { lastNumber });
    await batch.commit();
  }
}

/** Saves Nordvia's billing settings, and invoices every whole month that `seedHistory` stored. */
export async function seedPastInvoices(now: Dayjs): Promise<void> {
  const { functions } = await signInOnce(dispatcher);
  for (const [partyId, fields] of Object.entries(BILLING_FIELDS)) {
    await functions.call('saveBillingSettings', { logisticsOrgId: company.id, partyId, ...fields });
  }

  const [missions, prices, charges] = await Promise.all([
    readStoredDocuments('missions', 'logisticsOrgId', company.id),
    readStoredDocuments('missionPrices', 'logisticsOrgId', company.id),
    readStoredDocuments('clientCharges', 'logisticsOrgId', company.id),
  ]);
  const records = {
    missions: new Map(missions.map((mission) => [mission.id, mission])),
    receipts: new Map<string, never>(),
  };
  const driverRecords = { ...records, prices, expenses: [], reviews: new Map<string, never>() };
  const clientRecords = { ...records, charges, expenses: new Map<string, never>() };
  await storeInvoices('driver', getDriverItems(driverRecords, company.timeZone), now);
  await storeInvoices('client', getClientItems(clientRecords, company.timeZone), now);
}
