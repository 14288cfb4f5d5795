import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type Invoice } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { requireDocument } from '../common/firestore';

/** Returns the invoice if `userId` is a dispatcher of its organization. */
export async function requireManagedInvoice(
  invoiceId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Invoice> {
  const invoice = await requireDocument('invoices', invoiceId, transaction);
  await requireDispatcher(invoice.logisticsOrgId, userId, transaction);
  return invoice;
}

export function assertDraft({ id, status }: Invoice): void {
  if (status !== 'draft') throw new AppError('invoice_not_draft', `Invoice ${id} is ${status}.`);
}
