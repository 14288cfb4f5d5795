import Papa from 'papaparse';
import {
  EXPENSE_CATEGORY_LABELS,
  INVOICE_STATUS_LABELS,
  toAmountText,
  type Invoice,
  type InvoiceLine,
} from '@/domain';

interface ExportedLine {
  invoice: Invoice;
  line: InvoiceLine;
}

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Where the decimal separator is a comma, Excel expects semicolons between the columns. */
export function buildInvoiceCsv(
  exportedLines: readonly ExportedLine[],
  decimalSeparator: '.' | ',',
): string {
  const rows = exportedLines.map(({ invoice, line }) => ({
    Invoice: invoice.invoiceNumber,
    Status: INVOICE_STATUS_LABELS[invoice.status],
    Driver: invoice.driver.name,
    'Billing name': invoice.driver.billingName,
    'Tax ID': invoice.driver.taxId,
    Date: line.date,
    Type: line.kind === 'fee' ? 'Mission fee' : EXPENSE_CATEGORY_LABELS[line.category],
    Mission: line.missionReference,
    Route: line.routeName,
    Plate: line.plate,
    Amount: toAmountText(line.amountCents).replace('.', decimalSeparator),
    Currency: invoice.currency,
    'Price correction': line.kind === 'fee' ? line.correction?.reason : null,
  }));
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
