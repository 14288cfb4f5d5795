import { randomUUID } from 'node:crypto';
import { adminFirestore, readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import {
  expenseOwnerFieldsSchema,
  type BillingSettings,
  type CallableInput,
  type ClientCharge,
  type Expense,
  type Invoice,
  type Mission,
  type Photo,
} from '@/domain';
import { buildExpense, buildPhoto } from '../builders';
import { buildBillingSettings } from '../invoiceBuilders';
import { buildClientCharge } from '../pricingBuilders';
import { storeMission, type TestCompany } from './createTestCompany';

export const BILLING_PERIOD = { periodStart: '2026-03-01', periodEnd: '2026-03-31' };

/** Stores a mission priced 150 EUR that was completed within `BILLING_PERIOD` by default. */
export function storeEndedMission(
  company: TestCompany,
  overrides: Partial<Mission> = {},
): Promise<Mission> {
  const endedAt = Date.parse('2026-03-12T15:00Z');
  return storeMission(company, { status: 'completed', endedAt, ...overrides });
}

/** Stores 20 EUR with only the fields that a driver writes, and waits for `registerExpense`. */
export async function storeExpense(
  mission: Mission,
  overrides: Partial<Expense> = {},
  uploadState: Photo['uploadState'] = 'uploaded',
): Promise<Expense> {
  const expense = buildExpense({
    id: randomUUID(),
    missionId: mission.id,
    ownerId: mission.driverId!,
    spentAt: '2026-03-12',
    receiptPhotoId: randomUUID(),
    ...overrides,
  });
  const { id: expenseId, missionId, ownerId, receiptPhotoId } = expense;
  await storeDocuments('photos', [
    buildPhoto({
      id: receiptPhotoId,
      angle: 'receipt',
      expenseId,
      missionId,
      ownerId,
      uploadState,
    }),
  ]);
  const reference = adminFirestore.doc(`expenses/${expense.id}`);
  await reference.set(expenseOwnerFieldsSchema.parse(expense));
  await waitUntil(async () => (await reference.get()).get('invoiceId') === null);
  return expense;
}

/** Builds the client's billable price of an ended mission, 200 EUR by default. */
export function buildBillableCharge(
  { id: missionId, clientOrgId, logisticsOrgId, endedAt }: Mission,
  overrides: Partial<ClientCharge> = {},
): ClientCharge {
  const missionFields = { missionId, clientOrgId, logisticsOrgId, billableAt: endedAt };
  return buildClientCharge({ ...missionFields, ...overrides });
}

export async function storeCharge(mission: Mission, overrides: Partial<ClientCharge> = {}) {
  const charge = buildBillableCharge(mission, overrides);
  await storeDocuments('clientCharges', [charge]);
  return charge;
}

/** Stores the company's own settings, with 21% VAT, unless `overrides` name another party. */
export function storeBillingSettings(
  { logisticsOrg }: TestCompany,
  overrides: Partial<BillingSettings> = {},
) {
  const settings = buildBillingSettings({ logisticsOrgId: logisticsOrg.id, ...overrides });
  return storeDocuments('billingSettings', [settings]);
}

export async function readInvoice(invoiceId: string): Promise<Invoice> {
  const driverInvoice = await readStoredDocument('invoices', invoiceId);
  return driverInvoice ?? (await readStoredDocument('clientInvoices', invoiceId))!;
}

/** Generates for every driver and `BILLING_PERIOD` by default. */
export function generateInvoices(
  { dispatcher, logisticsOrg }: TestCompany,
  overrides: Partial<CallableInput<'generateInvoices'>> = {},
) {
  const input = { logisticsOrgId: logisticsOrg.id, ...BILLING_PERIOD, ...overrides };
  return dispatcher.call('generateInvoices', input);
}

/** Like `generateInvoices`, but resolves to the new drafts. */
export async function generateDrafts(
  company: TestCompany,
  overrides: Partial<CallableInput<'generateInvoices'>> = {},
): Promise<Invoice[]> {
  const { invoiceIds } = await generateInvoices(company, overrides);
  return Promise.all(invoiceIds.map(readInvoice));
}

/** Resolves to the fields of a command from a dispatcher who has seen the stored invoice. */
export async function readInvoiceCommand(invoiceId: string) {
  return { invoiceId, expectedRevision: (await readInvoice(invoiceId)).revision };
}

/** Resolves to a driver's draft of 170 EUR: one mission and its expense. */
export async function createSampleDraft(company: TestCompany) {
  const mission = await storeEndedMission(company);
  const expense = await storeExpense(mission);
  const [draft] = await generateDrafts(company);
  return { invoiceId: draft!.id, missionId: mission.id, expenseId: expense.id };
}

/** Resolves to a client's draft of 363 EUR: transfers of 200 and 100 EUR, with 21% VAT. */
export async function createClientDraft(company: TestCompany) {
  await storeBillingSettings(company);
  const charges = [
    await storeCharge(await storeEndedMission(company)),
    await storeCharge(await storeEndedMission(company), { amountCents: 10_000 }),
  ] as const;
  const [draft] = await generateDrafts(company, { kind: 'client' });
  return { invoiceId: draft!.id, charges };
}
