export { listUninvoicedLines } from './billableItems';
export { saveBillingSettings } from './billingSettings';
export {
  addInvoiceLines,
  correctInvoicePrice,
  deleteInvoice,
  removeInvoiceLine,
  saveManualLine,
} from './draftEditing';
export { generateInvoices } from './draftGeneration';
export { exportInvoiceLines } from './exportInvoiceLines';
export { sendInvoiceReminder } from './invoiceEmails';
export { prepareInvoicePdf } from './invoicePdfStore';
export { issueInvoice, markInvoicePaid } from './invoiceStatus';
export { issueCreditNote } from './issueCreditNote';
export { registerExpense } from './registerExpense';
