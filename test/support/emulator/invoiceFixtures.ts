import { randomUUID } from 'node:crypto';
import { adminFirestore, readStoredDocument } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import {
  expenseOwnerFieldsSchema,
  type CallableInput,
  type Expense,
  type Invoice,
  type Mission,
} from '@/domain';
import { buildExpense } from '../builders';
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
): Promise<Expense> {
  const expense = buildExpense({
    id: randomUUID(),
    missionId: mission.id,
    ownerId: mission.driverId!,
    spentAt: '2026-03-12',
    ...overrides,
  });
  const reference = adminFirestore.doc(`expenses/${expense.id}`);
  await reference.set(expenseOwnerFieldsSchema.parse(expense));
  await waitUntil(async () => (await reference.get()).get('invoiceId') === null);
  return expense;
}

export async function readInvoice(invoiceId: string): Promise<Invoice> {
  return (await readStoredDocument('invoices', invoiceId))!;
}

/** Generates for every driver and `BILLING_PERIOD` by default, and resolves to the new drafts. */
export async function generateDrafts(
  { dispatcher, logisticsOrg }: TestCompany,
  overrides: Partial<CallableInput<'generateInvoices'>> = {},
): Promise<Invoice[]> {
  const { invoiceIds } = await dispatcher.call('generateInvoices', {
    logisticsOrgId: logisticsOrg.id,
    driverId: null,
    ...BILLING_PERIOD,
    ...overrides,
  });
  return Promise.all(invoiceIds.map(readInvoice));
}

/** Resolves to a draft of 170 EUR: one mission and its expense. */
export async function createSampleDraft(company: TestCompany) {
  const mission = await storeEndedMission(company);
  const expense = await storeExpense(mission);
  const [draft] = await generateDrafts(company);
  return { invoiceId: draft!.id, missionId: mission.id, expenseId: expense.id };
}
