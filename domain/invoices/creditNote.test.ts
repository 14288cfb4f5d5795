import {
  buildClientInvoice,
  buildCreditNote,
  buildFeeLines,
} from '../../test/support/invoiceBuilders';
import { listCreditableLines } from './creditNote';
import { getDueCents } from './invoice';

// Each line's VAT is 50.7507 EUR, and the invoice's is 50 times that, rounded once.
const lines = buildFeeLines(50, { amountCents: 24_167 });
const invoice = buildClientInvoice({ status: 'issued', lines });

test('a credit note for every line negates the total', () => {
  expect(buildCreditNote(invoice, lines).creditNote.totalCents).toBe(-invoice.totalCents);
});

test('credit notes for one line each add up to the total exactly', () => {
  const { creditNotes } = lines.reduce(
    (creditedInvoice, line) => buildCreditNote(creditedInvoice, [line]).creditedInvoice,
    invoice,
  );

  expect(creditNotes.reduce((sum, note) => sum + note.totalCents, 0)).toBe(-invoice.totalCents);
});

test('a credit note lowers the amount due', () => {
  const { creditedInvoice } = buildCreditNote(invoice, lines.slice(0, 1));

  expect(getDueCents(creditedInvoice)).toBe(invoice.totalCents - 29_242);
});

test('a credited line cannot be credited again', () => {
  const { creditedInvoice } = buildCreditNote(invoice, lines.slice(1));

  expect(listCreditableLines(creditedInvoice)).toEqual(lines.slice(0, 1));
});

test('a credit note cannot be credited', () => {
  expect(listCreditableLines(buildCreditNote(invoice, lines).creditNote)).toEqual([]);
});
