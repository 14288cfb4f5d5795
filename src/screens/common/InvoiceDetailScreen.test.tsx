import { screen } from '@testing-library/react-native';
import { AppError, type Invoice } from '@/domain';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { buildFeeLine, buildFeeLines, buildInvoice } from '@/test/support/invoiceBuilders';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const ISSUED = { status: 'issued', pdfKey: 'invoices/invoice-1/invoice.pdf' } as const;
const OLDER_LINE = buildFeeLine({ missionId: 'mission-0', date: '2026-12-18' });

async function openInvoice(overrides: Partial<Invoice> = {}, signedInAs = MEMBERS.dispatcher) {
  const services = createFakeServices();
  services.functions.call.mockResolvedValue({ lines: [OLDER_LINE] });
  await renderApp({ signedInAs, services, documents: { invoices: [buildInvoice(overrides)] } });
  await openRoute('InvoiceDetail', { invoiceId: 'invoice-1' });
  return services;
}

test('a driver cannot mark an invoice paid', async () => {
  await openInvoice(ISSUED, MEMBERS.driver);
  await screen.findByText('INV-0001');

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

test('cancelling the confirmation issues nothing', async () => {
  const { functions } = await openInvoice();
  await pressControl('Issue invoice');

  await pressControl('Cancel');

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
