import type { Dayjs } from 'dayjs';
import { adminFirestore, readStoredDocument } from '../emulators/adminDatabase';
import { backdateInvoice } from './backdate';
import { COMPANIES } from './samples/organizations';
import { getTimeOnDay } from './samples/sampleTimes';
import { signInOnce } from './signInOnce';
import { TEST_LOGINS } from './testLogins';

/** Days are offsets from today. The other drivers' missions are left to invoice. */
const SAMPLE_INVOICES = [
  { driver: TEST_LOGINS.tomas, firstDay: -11, lastDay: -5, status: 'paid' },
  { driver: TEST_LOGINS.tomas, firstDay: -4, lastDay: -2, status: 'issued' },
  { driver: TEST_LOGINS.sanne, firstDay: -8, lastDay: -2, status: 'draft' },
] as const;

/** Does what `registerExpense` will, since the emulator runs it only after a backlog of emails. */
async function registerExpenses(): Promise<void> {
  const expenses = await adminFirestore.collection('expenses').get();
  for (const expense of expenses.docs) {
    const mission = await readStoredDocument('missions', String(expense.get('missionId')));
    await expense.ref.update({ logisticsOrgId: mission?.logisticsOrgId, invoiceId: null });
  }
}

export async function seedInvoices(now: Dayjs): Promise<void> {
  await registerExpenses();
  const { functions } = await signInOnce(COMPANIES.nordvia.dispatcher);
  const formatDay = (dayOffset: number) => now.add(dayOffset, 'day').format('YYYY-MM-DD');

  for (const { driver, firstDay, lastDay, status } of SAMPLE_INVOICES) {
    const { invoiceIds } = await functions.call('generateInvoices', {
      logisticsOrgId: COMPANIES.nordvia.fields.id,
      driverId: driver.id,
      periodStart: formatDay(firstDay),
      periodEnd: formatDay(lastDay),
    });
    const createdAt = getTimeOnDay(now, lastDay + 1, '09:30');
    const issuedAt = status === 'draft' ? null : createdAt;
    const paidAt = status === 'paid' ? getTimeOnDay(now, lastDay + 3, '11:00') : null;
    for (const invoiceId of invoiceIds) {
      if (issuedAt) await functions.call('issueInvoice', { invoiceId });
      if (paidAt) await functions.call('markInvoicePaid', { invoiceId });
      await backdateInvoice(invoiceId, { createdAt, issuedAt, paidAt });
    }
  }
}
