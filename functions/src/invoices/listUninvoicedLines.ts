import { MAX_INVOICE_LINE_COUNT } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { listAddableItems } from './listAddableItems';
import { requireManagedInvoice } from './requireInvoice';

export const listUninvoicedLines = defineCallable(
  'listUninvoicedLines',
  async ({ invoiceId }, { userId }) => {
    const items = await listAddableItems(await requireManagedInvoice(invoiceId, userId));
    return { lines: items.slice(0, MAX_INVOICE_LINE_COUNT).map((item) => item.line) };
  },
);
