import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  createCalendarDateFormat,
  formatIban,
  getDueCents,
  getInvoiceTitle,
  isInvoiceOverdue,
  type ClientInvoice,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';
import { queueNotification } from '../email/queueNotification';
import { formatAmount, formatCalendarDate } from './invoiceFormats';
import { requireManagedInvoice, storeInvoice } from './invoiceStore';

const ATTACHMENT_NOTE = 'It is attached as a PDF, and as an XML file for your accounting software.';

function getPaymentDetails(invoice: ClientInvoice) {
  const { dueDate, iban, invoiceNumber, currency } = invoice;
  const details = [
    { label: 'Amount due', value: formatAmount(getDueCents(invoice), currency) },
    { label: 'Due date', value: dueDate && formatCalendarDate(dueDate) },
    { label: 'IBAN', value: iban && formatIban(iban) },
    { label: 'Reference', value: invoiceNumber },
  ];
  return details.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

/** Writes to the client's billing address, or to its admins if it has none. */
function queueClientEmail(
  transaction: Transaction,
  invoice: ClientInvoice,
  { event, heading, paragraph }: { event: string; heading: string; paragraph: string },
): void {
  const { email } = invoice.client;
  queueNotification(transaction, {
    logisticsOrgId: invoice.logisticsOrgId,
    invoiceId: invoice.id,
    audience: email
      ? { type: 'outside', email }
      : { type: 'client_admins', clientOrgId: invoice.clientOrgId },
    event,
    subject: `${invoice.company.name}: ${heading}`,
    content: {
      heading,
      paragraphs: [paragraph, ATTACHMENT_NOTE],
      details: invoice.credit ? [] : getPaymentDetails(invoice),
    },
    attachments: ['invoice'],
  });
}

function describeIssuedInvoice(invoice: ClientInvoice): string {
  const { credit, company, currency } = invoice;
  if (credit) {
    const amount = formatAmount(Math.abs(invoice.totalCents), currency);
    return `${company.name} has credited ${amount} of invoice ${credit.invoiceNumber}. Reason: ${credit.reason}`;
  }
  const period = `${formatCalendarDate(invoice.periodStart)} to ${formatCalendarDate(invoice.periodEnd)}`;
  return `Here is ${company.name}’s invoice to ${invoice.client.name} for ${period}.`;
}

export function queueInvoiceEmail(transaction: Transaction, invoice: ClientInvoice): void {
  queueClientEmail(transaction, invoice, {
    event: invoice.credit ? 'credit_note_issued' : 'invoice_issued',
    heading: getInvoiceTitle(invoice),
    paragraph: describeIssuedInvoice(invoice),
  });
}

/** Sends at most one reminder a day, so a retry or a colleague's tap sends no second one. */
export const sendInvoiceReminder = defineCallable(
  'sendInvoiceReminder',
  ({ invoiceId }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const { invoice } = await requireManagedInvoice(invoiceId, userId, transaction);
      if (invoice.kind !== 'client' || getDueCents(invoice) <= 0) {
        throw new AppError('invoice_not_due', `No client owes anything on invoice ${invoiceId}.`);
      }
      const dateFormat = createCalendarDateFormat(invoice.timeZone);
      const remindedAt = Date.now();
      const today = dateFormat.format(remindedAt);
      if (invoice.remindedAt !== null && dateFormat.format(invoice.remindedAt) === today) return;

      const state = isInvoiceOverdue(invoice, today) ? 'is overdue' : 'is still open';
      queueClientEmail(transaction, invoice, {
        event: 'invoice_reminder',
        heading: `Reminder: invoice ${invoice.invoiceNumber} ${state}`,
        paragraph: `${invoice.company.name} has not received your payment for this invoice yet. If you have paid in the meantime, please ignore this reminder.`,
      });
      storeInvoice(transaction, { ...invoice, remindedAt });
    }),
);
