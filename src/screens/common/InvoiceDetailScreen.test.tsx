import { fireEvent, screen } from '@testing-library/react-native';
import { AppError, getLineId, type ClientInvoice, type DriverInvoice } from '@/domain';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import {
  buildClientInvoice,
  buildExpenseLine,
  buildInvoiceParty,
  buildFeeLine,
  buildFeeLines,
  buildInvoice,
} from '@/test/support/invoiceBuilders';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const ISSUED = { status: 'issued', pdfKey: 'invoices/invoice-1/invoice.pdf' } as const;
const OLDER_LINE = buildFeeLine({ missionId: 'mission-0', date: '2026-12-18' });

async function openInvoice(
  overrides: Partial<DriverInvoice> = {},
  signedInAs = MEMBERS.dispatcher,
) {
  const services = createFakeServices();
  services.functions.call.mockResolvedValue({
    lines: [OLDER_LINE],
    heldLineIds: [],
    isTruncated: false,
  });
  await renderApp({ signedInAs, services, documents: { invoices: [buildInvoice(overrides)] } });
  await openRoute('InvoiceDetail', { kind: 'driver', invoiceId: 'invoice-1' });
  return services;
}

test('a driver cannot mark an invoice paid', async () => {
  await openInvoice(ISSUED, MEMBERS.driver);
  await screen.findByText('Invoice INV-0001');

  expect(screen.queryByText('Mark paid')).toBeNull();
});

test('Print hands the stored PDF to the phone', async () => {
  const { sharing } = await openInvoice(ISSUED, MEMBERS.driver);

  await pressControl('Print');

  expect(sharing.printPdf).toHaveBeenCalledWith(`memory://${ISSUED.pdfKey}`, 'INV-0001.pdf');
});

test('sharing has the server build a missing PDF', async () => {
  const { functions, sharing } = await openInvoice({ status: 'issued', pdfKey: null });
  functions.call.mockResolvedValue({ pdfKey: ISSUED.pdfKey });

  await pressControl('Share PDF');

  expect(sharing.sharePdf).toHaveBeenCalledWith(`memory://${ISSUED.pdfKey}`, 'INV-0001.pdf');
});

test('an invoice of 500 lines renders only the rows near the viewport', async () => {
  await openInvoice({ ...ISSUED, lines: buildFeeLines(500) });

  expect((await screen.findAllByText('Lille to Antwerp')).length).toBeLessThan(50);
});

test('a draft points out older uninvoiced items', async () => {
  await openInvoice();

  expect(await screen.findByText('1 item not invoiced yet')).toBeOnTheScreen();
});

test('a price correction requires a reason', async () => {
  await openInvoice();
  await pressControl(/GT-482-LM/);
  await pressControl('Correct price');

  await pressControl('Save price');

  expect(await screen.findByText('Say why the price changes.')).toBeOnTheScreen();
});

test('closing the confirmation issues nothing', async () => {
  const { functions } = await openInvoice();
  await pressControl('Issue invoice');

  await pressControl('Close');

  expect(functions.call).not.toHaveBeenCalledWith('issueInvoice', expect.anything());
});

test('a refused deletion shows the reason', async () => {
  const { functions } = await openInvoice();
  await pressControl('Delete draft');
  functions.call.mockRejectedValue(new AppError('invoice_not_draft', 'Invoice is issued.'));

  await pressControl('Delete');

  expect(await screen.findByText(/has been issued/)).toBeOnTheScreen();
});

test('issuing is disabled offline', async () => {
  const { network } = await openInvoice();

  await runInAct(() => network.isNetworkConnected.setValue(false));

  expect(await screen.findByRole('button', { name: 'Issue invoice' })).toBeDisabled();
});

describe('a colleague’s correction while the confirmation is open', () => {
  async function issueAfterCorrection() {
    const { functions, database } = await openInvoice();
    await pressControl('Issue invoice');
    const lines = [buildFeeLine({ amountCents: 105_000 }), buildExpenseLine()];
    await runInAct(() =>
      database.storeDocuments({ invoices: [buildInvoice({ revision: 1, lines })] }),
    );
    functions.call.mockRejectedValueOnce(new AppError('revision_conflict', 'Revision is 1.'));
    await pressControl('Issue');
    return functions;
  }

  it('is not confirmed by the first tap', async () => {
    const functions = await issueAfterCorrection();

    expect(functions.call).toHaveBeenLastCalledWith('issueInvoice', {
      invoiceId: 'invoice-1',
      expectedRevision: 0,
    });
  });

  it('asks again, with the new total', async () => {
    await issueAfterCorrection();

    expect(await screen.findByText('Issue this invoice for €1,070.00?')).toBeOnTheScreen();
  });
});

test('adding an expense without a receipt asks first', async () => {
  const services = createFakeServices();
  const line = buildExpenseLine({
    sourceId: 'expense-2',
    category: 'toll',
    isReceiptMissing: true,
  });
  services.functions.call.mockResolvedValue({
    lines: [line],
    heldLineIds: [getLineId(line)],
    isTruncated: false,
  });
  await renderApp({
    signedInAs: MEMBERS.dispatcher,
    services,
    documents: { invoices: [buildInvoice()] },
  });
  await openRoute('InvoiceDetail', { kind: 'driver', invoiceId: 'invoice-1' });
  await pressControl('Review');

  await pressControl(/^Toll/);

  expect(await screen.findByText('Pay this without a receipt?')).toBeOnTheScreen();
});

describe('a client invoice', () => {
  async function openClientInvoice(
    overrides: Partial<ClientInvoice>,
    signedInAs = MEMBERS.dispatcher,
  ) {
    const services = createFakeServices();
    services.functions.call.mockResolvedValue({ lines: [], heldLineIds: [], isTruncated: false });
    const documents = { clientInvoices: [buildClientInvoice(overrides)] };
    await renderApp({ signedInAs, services, documents });
    await openRoute('InvoiceDetail', { kind: 'client', invoiceId: 'invoice-1' });
    return services;
  }

  it('is overdue after its due date', async () => {
    await openClientInvoice({ ...ISSUED, dueDate: '2020-01-07' });

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it.each(['Mark paid', 'Remind', 'Credit note'])(
    'hides %s from the client’s admin',
    async (label) => {
      await openClientInvoice(ISSUED, MEMBERS.clientAdmin);
      await screen.findByRole('button', { name: 'Share PDF' });

      expect(screen.queryByText(label)).toBeNull();
    },
  );

  it('asks for the company’s billing details before it can be issued', async () => {
    await openClientInvoice({ company: buildInvoiceParty({ countryCode: null }) });

    expect(await screen.findByRole('button', { name: 'Add billing details' })).toBeOnTheScreen();
  });

  it('leads to the client’s billing details if it has no address', async () => {
    await openClientInvoice({ client: buildInvoiceParty({ address: null }) });

    await pressControl('Add address');

    expect(await screen.findByLabelText('Billing address')).toBeOnTheScreen();
  });

  it('sends a discount as a negative amount', async () => {
    const { functions } = await openClientInvoice({});
    await pressControl('Add line');
    await pressControl('Discount', 'radio');
    fireEvent.changeText(screen.getByLabelText('Description'), 'Loyalty');
    fireEvent.changeText(screen.getByLabelText('Amount before VAT'), '12,50');

    await pressControl('Save line');

    expect(functions.call).toHaveBeenCalledWith(
      'saveManualLine',
      expect.objectContaining({ amountCents: -1250 }),
    );
  });

  it('credits only the chosen lines', async () => {
    const { functions } = await openClientInvoice(ISSUED);
    await pressControl('Credit note');
    await pressControl(/^What to credit/);
    await pressControl(/^Fuel/, 'checkbox');
    await pressControl('Done');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Late');

    await pressControl('Issue credit note');

    expect(functions.call).toHaveBeenCalledWith(
      'issueCreditNote',
      expect.objectContaining({ lineIds: [getLineId(buildFeeLine())] }),
    );
  });
});
