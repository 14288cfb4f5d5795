import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getLineId, type InvoiceStatus } from '@/domain';
import type { invoiceCallables } from '@/domain/invoices/invoiceCallables';
import type { CallerKind, TestCallers } from '@/test/support/emulator/createTestCallers';
import { BILLING_PERIOD, storeEndedMission } from '@/test/support/emulator/invoiceFixtures';
import { buildFeeLine, buildInvoice } from '@/test/support/invoiceBuilders';
import type { AccessTable } from './accessCase';

/** Stores an invoice with two fees. Each callable ignores the fields that it does not declare. */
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
    lines: missions.map(({ id }) =>
      buildFeeLine({ missionId: id, date: BILLING_PERIOD.periodEnd }),
    ),
  });
  await storeDocuments('invoices', [invoice]);

  const missionId = missions[0].id;
  const lineId = getLineId({ kind: 'fee', sourceId: missionId });
  const correction = { priceCents: 18_000, reason: 'Waited at pickup' };
  return { invoiceId: invoice.id, missionId, lineId, lineIds: [lineId], ...correction };
}

const DISPATCHERS: CallerKind[] = ['dispatcher'];
const DRAFT_CASE = { subject: 'for a draft', allowed: DISPATCHERS, arrangeInput: storeInvoice };

export const INVOICE_ACCESS: AccessTable<typeof invoiceCallables> = {
  generateInvoices: [
    {
      subject: 'for one driver',
      allowed: DISPATCHERS,
      arrangeInput: ({ company }) => ({
        ...BILLING_PERIOD,
        logisticsOrgId: company.logisticsOrg.id,
        driverId: company.driver.id,
      }),
    },
  ],
  listUninvoicedLines: [DRAFT_CASE],
  addInvoiceLines: [DRAFT_CASE],
  removeInvoiceLine: [DRAFT_CASE],
  correctInvoicePrice: [DRAFT_CASE],
  deleteInvoice: [DRAFT_CASE],
  issueInvoice: [DRAFT_CASE],
  markInvoicePaid: [
    {
      subject: 'for an issued invoice',
      allowed: DISPATCHERS,
      arrangeInput: (callers) => storeInvoice(callers, 'issued'),
    },
  ],
  prepareInvoicePdf: [
    DRAFT_CASE,
    {
      subject: 'for an issued invoice',
      allowed: ['dispatcher', 'driver'],
      arrangeInput: (callers) => storeInvoice(callers, 'issued'),
    },
    {
      subject: 'for a removed driver’s paid invoice',
      allowed: ['dispatcher', 'removedDriver'],
      arrangeInput: (callers) => storeInvoice(callers, 'paid', 'removedDriver'),
    },
  ],
  exportInvoiceLines: [
    {
      subject: 'for a period',
      allowed: DISPATCHERS,
      arrangeInput: async (callers) => {
        await storeInvoice(callers);
        const logisticsOrgId = callers.company.logisticsOrg.id;
        return { ...BILLING_PERIOD, logisticsOrgId, decimalSeparator: '.' };
      },
    },
  ],
};
