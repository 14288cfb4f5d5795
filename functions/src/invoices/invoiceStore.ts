import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getDueCents,
  INVOICE_COLLECTIONS,
  type Editor,
  type Invoice,
  type InvoiceKind,
} from '@/domain';
import { requireAdminOrDispatcher, requireDispatcher } from '../common/authorization';
import { findDocument, firestore } from '../common/firestore';

/** Selects invoices, or the amounts that go on them. A `null` id selects every driver or client. */
export interface InvoiceScope {
  kind: InvoiceKind;
  logisticsOrgId: string;
  driverId: string | null;
  clientOrgId: string | null;
}

export function getInvoiceReference({ kind, id }: Invoice) {
  return firestore.collection(INVOICE_COLLECTIONS[kind]).doc(id);
}

/** An id is unique across both kinds of invoice. */
export async function findInvoice(
  invoiceId: string,
  transaction?: Transaction,
): Promise<Invoice | undefined> {
  const [driverInvoice, clientInvoice] = await Promise.all([
    findDocument('invoices', invoiceId, transaction),
    findDocument('clientInvoices', invoiceId, transaction),
  ]);
  return driverInvoice ?? clientInvoice;
}

export async function requireInvoice(
  invoiceId: string,
  transaction?: Transaction,
): Promise<Invoice> {
  const invoice = await findInvoice(invoiceId, transaction);
  if (!invoice) throw new AppError('not_found', `Invoice ${invoiceId} does not exist.`);
  return invoice;
}

/** Returns the invoice, with `userId` as its editor, if that user is one of its dispatchers. */
export async function requireManagedInvoice(
  invoiceId: string,
  userId: string,
  transaction?: Transaction,
): Promise<{ invoice: Invoice; editor: Editor }> {
  const invoice = await requireInvoice(invoiceId, transaction);
  const { fullName } = await requireDispatcher(invoice.logisticsOrgId, userId, transaction);
  return { invoice, editor: { userId, fullName } };
}

/** Follows the read rules of both kinds of invoice in `firestore.rules`. */
export async function requireReadableInvoice(invoiceId: string, userId: string): Promise<Invoice> {
  const invoice = await requireInvoice(invoiceId);
  const { logisticsOrgId } = invoice;
  if (invoice.status === 'draft') {
    await requireDispatcher(logisticsOrgId, userId);
  } else if (invoice.kind === 'client') {
    await requireAdminOrDispatcher({ id: invoice.clientOrgId, logisticsOrgId }, userId);
  } else if (invoice.driverId !== userId) {
    await requireDispatcher(logisticsOrgId, userId);
  }
  return invoice;
}

export function storeInvoice(transaction: Transaction, invoice: Invoice): void {
  const derivedFields = invoice.kind === 'client' && { dueCents: getDueCents(invoice) };
  transaction.set(getInvoiceReference(invoice), { ...invoice, ...derivedFields });
}

export function assertDraft({ id, status }: Invoice): void {
  if (status !== 'draft') throw new AppError('invoice_not_draft', `Invoice ${id} is ${status}.`);
}

/** Returns the fields that only an issued invoice has, and rejects a draft. */
export function requireIssueFields({ id, invoiceNumber, issuedAt }: Invoice) {
  if (invoiceNumber !== null && issuedAt !== null) return { invoiceNumber, issuedAt };
  throw new AppError('invoice_not_issued', `Invoice ${id} is a draft.`);
}
