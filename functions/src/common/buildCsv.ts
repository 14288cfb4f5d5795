import Papa from 'papaparse';
import { toAmountText } from '@/domain';

export type DecimalSeparator = '.' | ',';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's default pattern misses a formula with a line break, and escapes a negative amount. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d{2}$)[=+\-@\t\r]/;

export function formatCsvAmount(amountCents: number, decimalSeparator: DecimalSeparator): string {
  return toAmountText(amountCents).replace('.', decimalSeparator);
}

/** The first row's keys are the header. Beside a decimal comma, Excel expects semicolons. */
export function buildCsv(rows: object[], decimalSeparator: DecimalSeparator): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
