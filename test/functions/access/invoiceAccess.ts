import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getLineId, type Invoice, type InvoiceKind, type InvoiceStatus } from '@/domain';
import type { invoiceCallables } from '@/domain/invoices/invoiceCallables';
import type { CallerKind, TestCallers } from '@/test/support/emulator/createTestCallers';
import {
  BILLING_PERIOD,
  storeBillingSettings,
  storeCharge,
  storeEndedMission,
} from '@/test/support/emulator/invoiceFixtures';
import {
  buildClientInvoice,
  buildFeeLine,
  buildInvoice,
  buildManualLine,
} from '@/test/support/invoiceBuilders';
import type { AccessTable } from './accessCase';

/** Each callable ignores the fields that it does not declare. */
function buildInput({ id: invoiceId, lines }: Invoice) {
  const lineId = getLineId(lines[0]!);
  const correction = { priceCents: 18_000, reason: 'Waited at pickup' };
  const credit = { creditNoteId: randomUUID(), isBillableAgain: false };
  return { ...buildManualLine(), invoiceId, lineId, lineIds: [lineId], ...correction, ...credit };
}

async function storeInvoice(
  { company, users }: TestCallers,
  status: InvoiceStatus = 'draft',
  driver: CallerKind = 'driver',
) {
  const missions = await Promise.all([storeEndedMission(company), storeEndedMission(company)]);
  const invoice = buildInvoice({
    id: randomUUID(),
    logisticsOrgId: company.logisticsOrg.id,
    driverId: users[driver].id,
    status,
    lines: missions.map(({ id }) => buildFeeLine({ missionId: id })),
    ...BILLING_PERIOD,
  });
  await storeDocuments('invoices', [invoice]);

  return buildInput(invoice);
}

async function storeClientInvoice({ company }: TestCallers, status: InvoiceStatus = 'draft') {
  await storeBillingSettings(company);
  const missions = await Promise.all([storeEndedMission(company), storeEndedMission(company)]);
  await Promise.all(missions.map((mission) => storeCharge(mission)));
  const invoice = buildClientInvoice({
    id: randomUUID(),
    logisticsOrgId: company.logisticsOrg.id,
    clientOrgId: company.clientOrg.id,
    status,
    lines: missions.map(({ id }) => buildFeeLine({ missionId: id })),
    ...BILLING_PERIOD,
  });
  await storeDocuments('clientInvoices', [invoice]);
  return buildInput(invoice);
}

const DISPATCHERS: CallerKind[] = ['dispatcher'];

const DRAFT_CASES = [
  { subject: 'for a driver’s draft', allowed: DISPATCHERS, arrangeInput: storeInvoice },
  { subject: 'for a client’s draft', allowed: DISPATCHERS, arrangeInput: storeClientInvoice },
] as const;

const DRIVER_INVOICE_CASE = {
  subject: 'for an issued driver invoice',
  allowed: DISPATCHERS,
  arrangeInput: (callers: TestCallers) => storeInvoice(callers, 'issued'),
};

const CLIENT_INVOICE_CASE = {
  subject: 'for an issued client invoice',
  allowed: DISPATCHERS,
  arrangeInput: (callers: TestCallers) => storeClientInvoice(callers, 'issued'),
};

/** The input names the company's own driver and client, which must not give either access. */
function createScopeCase(kind: InvoiceKind) {
  return {
    subject: `for one ${kind}`,
    allowed: DISPATCHERS,
    arrangeInput: async (callers: TestCallers) => {
      await (kind === 'driver' ? storeInvoice(callers) : storeClientInvoice(callers));
      const { logisticsOrg, clientOrg, driver } = callers.company;
      const ids = {
        logisticsOrgId: logisticsOrg.id,
        clientOrgId: clientOrg.id,
        driverId: driver.id,
      };
      return { ...BILLING_PERIOD, ...ids, kind, decimalSeparator: '.' as const };
    },
  };
}

export const INVOICE_ACCESS: AccessTable<typeof invoiceCallables> = {
  generateInvoices: [createScopeCase('driver'), createScopeCase('client')],
  exportInvoiceLines: [createScopeCase('driver'), createScopeCase('client')],
  listUninvoicedLines: [...DRAFT_CASES],
  addInvoiceLines: [...DRAFT_CASES],
  removeInvoiceLine: [...DRAFT_CASES],
  correctInvoicePrice: [...DRAFT_CASES],
  saveManualLine: [...DRAFT_CASES],
  deleteInvoice: [...DRAFT_CASES],
  issueInvoice: [...DRAFT_CASES],
  markInvoicePaid: [DRIVER_INVOICE_CASE, CLIENT_INVOICE_CASE],
  issueCreditNote: [DRIVER_INVOICE_CASE, CLIENT_INVOICE_CASE],
  sendInvoiceReminder: [CLIENT_INVOICE_CASE],
  prepareInvoicePdf: [
    ...DRAFT_CASES,
    { ...DRIVER_INVOICE_CASE, allowed: ['dispatcher', 'driver'] },
    { ...CLIENT_INVOICE_CASE, allowed: ['dispatcher', 'clientAdmin'] },
    {
      subject: 'for a removed driver’s paid invoice',
      allowed: ['dispatcher', 'removedDriver'],
      arrangeInput: (callers) => storeInvoice(callers, 'paid', 'removedDriver'),
    },
  ],
  saveBillingSettings: [
    {
      subject: 'for a client',
      allowed: DISPATCHERS,
      arrangeInput: ({ company }) => ({
        logisticsOrgId: company.logisticsOrg.id,
        partyId: company.clientOrg.id,
      }),
    },
  ],
};
