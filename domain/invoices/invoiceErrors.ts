export const invoiceErrors = {
  invoice_not_draft: 'This invoice has been issued, so it can’t be changed.',
  invoice_not_issued: 'Issue this invoice before marking it paid.',
  invoice_empty: 'An invoice needs at least one line. Delete the draft instead.',
  invoice_full: 'An invoice holds at most 500 lines. Generate another one for the rest.',
  invoice_line_unavailable: 'That item has changed or is on another invoice by now.',
  nothing_to_invoice: 'Nothing to invoice. No finished work is left to bill on these dates.',
  nothing_to_export: 'Nothing to export. No invoice has a line on these dates.',
  export_too_large: 'That’s too much for one file. Choose a shorter period.',
};
