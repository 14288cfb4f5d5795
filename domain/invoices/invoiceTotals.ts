import type { Invoice } from './invoice';
import { compareLines, sumLineCents, type InvoiceLine } from './invoiceLine';
import { getVatBreakdown, type VatSubtotal } from './vat';

type VatTerms = Pick<Invoice, 'kind' | 'vatRatePercent'>;

/** A driver's expense is reimbursed at the amount of its receipt, so it gains no VAT. */
export function getLineVatRate(line: InvoiceLine, { kind, vatRatePercent }: VatTerms): number {
  const isReimbursement = line.kind === 'expense' && kind === 'driver';
  const isExempt = line.kind === 'manual' && !line.isTaxable;
  return isReimbursement || isExempt ? 0 : vatRatePercent;
}

export function getLineVatBreakdown(lines: readonly InvoiceLine[], terms: VatTerms): VatSubtotal[] {
  return getVatBreakdown(
    lines.map((line) => ({
      netCents: line.amountCents,
      vatRatePercent: getLineVatRate(line, terms),
    })),
  );
}

export function sumVatCents(vatBreakdown: readonly VatSubtotal[]): number {
  return vatBreakdown.reduce((totalCents, { vatCents }) => totalCents + vatCents, 0);
}

export function sumManualLineCents(lines: readonly InvoiceLine[]): number {
  return sumLineCents(lines.filter((line) => line.kind === 'manual'));
}

/** Returns every field of an invoice that follows from its `lines` and its VAT rate. */
export function getLineFields(lines: readonly InvoiceLine[], terms: VatTerms) {
  const sortedLines = [...lines].sort(compareLines);
  const feeLines = sortedLines.filter((line) => line.kind === 'fee');
  const vatBreakdown = getLineVatBreakdown(sortedLines, terms);
  return {
    lines: sortedLines,
    missionIds: [...new Set(feeLines.map((line) => line.missionId))],
    feesTotalCents: sumLineCents(feeLines),
    expensesTotalCents: sumLineCents(lines.filter((line) => line.kind === 'expense')),
    vatBreakdown,
    totalCents: sumLineCents(lines) + sumVatCents(vatBreakdown),
  } satisfies Partial<Invoice>;
}

export interface SummaryRow {
  label: string;
  amountCents: number;
}

/** Returns the rows above an invoice's total: the net amount and the VAT of each rate. */
export function getVatSummaryRows(
  { lines, vatBreakdown, isReverseCharge }: Invoice,
  formatAmount: (amountCents: number) => string,
): SummaryRow[] {
  const netRow = { label: 'Net', amountCents: sumLineCents(lines) };
  if (isReverseCharge) return [netRow, { label: 'VAT, reverse charge', amountCents: 0 }];

  const vatRows = vatBreakdown
    .filter(({ vatRatePercent }) => vatRatePercent > 0)
    .map(({ vatRatePercent, netCents, vatCents }) => {
      const baseText = vatBreakdown.length > 1 ? ` on ${formatAmount(netCents)}` : '';
      return { label: `VAT ${vatRatePercent}%${baseText}`, amountCents: vatCents };
    });
  return vatRows.length > 0 ? [netRow, ...vatRows] : [];
}

const SECTION_TITLES = {
  driver: { fee: 'Missions', expense: 'Expenses', manual: 'Other lines' },
  client: { fee: 'Transfers', expense: 'Rebilled expenses', manual: 'Other lines' },
};

export interface LineSection {
  title: string;
  lines: InvoiceLine[];
}

/** Groups `lines` as the screen and the PDF show them. Empty sections are omitted. */
export function getLineSections(lines: readonly InvoiceLine[], kind: Invoice['kind']) {
  return Object.entries(SECTION_TITLES[kind])
    .map(([lineKind, title]): LineSection => ({
      title,
      lines: lines.filter((line) => line.kind === lineKind),
    }))
    .filter((section) => section.lines.length > 0);
}
