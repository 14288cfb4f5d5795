export const invoiceErrors = {
  invoice_not_draft: 'This invoice has been issued, so it can’t be changed.',
};
