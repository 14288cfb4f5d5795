import { screen } from '@testing-library/react-native';
import { getPeriodPresets } from '@/src/components/invoice/periodPresets';
import { buildInvoice } from '@/test/support/invoiceBuilders';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const INVOICES = [
  buildInvoice(),
  buildInvoice({ id: 'invoice-2', status: 'issued', invoiceNumber: 'INV-0002' }),
  buildInvoice({ id: 'invoice-3', status: 'paid', invoiceNumber: 'INV-0003' }),
];

async function openInvoices(signedInAs = MEMBERS.dispatcher, invoices = INVOICES) {
  const documents = { invoices, memberships: [MEMBERS.driver] };
  const { services } = await renderApp({ signedInAs, documents });
  await pressControl('Invoices', 'tab');
  return services;
}

function findInvoiceCards() {
  return screen.findAllByText('1 mission · 1 expense');
}

test('a driver sees issued and paid invoices, but no drafts', async () => {
  await openInvoices(MEMBERS.driver);

  expect(await findInvoiceCards()).toHaveLength(2);
});

test('a driver without invoices sees the empty state', async () => {
  await openInvoices(MEMBERS.driver, []);

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

test('a removed driver opens an invoice without an active role', async () => {
  const signedInAs = { ...MEMBERS.driver, status: 'removed' } as const;
  await renderApp({ signedInAs, documents: { invoices: INVOICES } });
  await pressControl('Your invoices');

  await pressControl(/INV-0002/);

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});

test('a count tile filters the dispatcher’s list by status', async () => {
  await openInvoices();

  await pressControl('To pay: 1');

  expect(await findInvoiceCards()).toHaveLength(1);
});

test('generating sends the chosen driver and period', async () => {
  const { functions } = await openInvoices();
  functions.call.mockResolvedValue({ invoiceIds: ['invoice-4', 'invoice-5'] });
  await pressControl('Generate invoices');
  await pressControl('Driver: All drivers');
  await pressControl(/Tomas Verbeke/, 'radio');
  await pressControl('This month', 'radio');

  await pressControl('Generate drafts');

  expect(functions.call).toHaveBeenCalledWith('generateInvoices', {
    logisticsOrgId: 'logistics-org',
    driverId: 'driver-1',
    ...getPeriodPresets().thisMonth,
  });
});

test('generating says when there is nothing to invoice', async () => {
  const { functions } = await openInvoices();
  functions.call.mockResolvedValue({ invoiceIds: [] });
  await pressControl('Generate invoices');

  await pressControl('Generate drafts');

  expect(await screen.findByText(/^Nothing to invoice/)).toBeOnTheScreen();
});
