import { buildFeeLine, buildInvoice } from '../../test/support/invoiceBuilders';
import { MAX_NAME_LENGTH } from '../common';
import {
  correctFeeLine,
  countFittingLines,
  getLineId,
  MAX_INVOICE_LINE_COUNT,
} from './invoiceLine';

describe('correctFeeLine', () => {
  const correctedLine = correctFeeLine(buildFeeLine(), { priceCents: 18_000, reason: 'Waited' });

  it('keeps the agreed price through a second correction', () => {
    expect(correctFeeLine(correctedLine, { priceCents: 20_000, reason: 'Detour' })).toMatchObject({
      amountCents: 20_000,
      correction: { originalAmountCents: 15_000, reason: 'Detour' },
    });
  });

  it('clears the correction on a return to the agreed price', () => {
    const line = correctFeeLine(correctedLine, { priceCents: 15_000, reason: 'Mistake' });

    expect(line).toEqual(buildFeeLine());
  });
});

test('countFittingLines keeps an invoice with the longest texts within one Firestore document', () => {
  const threeByteLetter = '東';
  const line = buildFeeLine({
    missionId: 'm'.repeat(200),
    clientReference: threeByteLetter.repeat(MAX_NAME_LENGTH),
    routeName: threeByteLetter.repeat(2 * MAX_NAME_LENGTH),
    plate: threeByteLetter.repeat(MAX_NAME_LENGTH),
    correction: { originalAmountCents: 100_000_000, reason: threeByteLetter.repeat(120) },
  });
  const lines = Array.from({ length: MAX_INVOICE_LINE_COUNT }, () => line);
  const fittingLines = lines.slice(0, countFittingLines(lines));

  const invoice = buildInvoice({
    lines: fittingLines,
    creditedLineIds: fittingLines.map(getLineId),
  });

  expect(fittingLines.length).toBeGreaterThan(MAX_INVOICE_LINE_COUNT / 2);
  expect(Buffer.byteLength(JSON.stringify(invoice))).toBeLessThan(2 ** 20);
});
