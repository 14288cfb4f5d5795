export {
  addInvoiceLines,
  correctInvoicePrice,
  deleteInvoice,
  removeInvoiceLine,
} from './draftEditing';
export { exportInvoiceLines } from './exportInvoiceLines';
export { generateInvoices } from './draftGeneration';
export { issueInvoice, markInvoicePaid } from './invoiceStatus';
export { listUninvoicedLines } from './billableItems';
export { prepareInvoicePdf } from './invoicePdfStore';
export { registerExpense } from './registerExpense';
