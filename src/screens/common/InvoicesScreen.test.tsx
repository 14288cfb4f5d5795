import { screen } from '@testing-library/react-native';
import { buildClientInvoice, buildInvoice } from '@/test/support/invoiceBuilders';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const DOCUMENTS = {
  invoices: [
    buildInvoice(),
    buildInvoice({ id: 'invoice-2', status: 'issued', invoiceNumber: 'INV-0002' }),
    buildInvoice({ id: 'invoice-3', status: 'paid', invoiceNumber: 'INV-0003' }),
  ],
  clientInvoices: [buildClientInvoice(), buildClientInvoice({ id: 'invoice-4', status: 'issued' })],
};

test.each([
  ['driver', 2],
  ['clientAdmin', 1],
] as const)(
  'a %s sees their %i issued invoices, but no drafts',
  async (memberName, invoiceCount) => {
    await renderApp({ signedInAs: MEMBERS[memberName], documents: DOCUMENTS });

    await pressControl('Invoices', 'tab');

    expect(await screen.findAllByText('January 2027')).toHaveLength(invoiceCount);
  },
);

test('a client’s admin sees when an unpaid invoice is due', async () => {
  await renderApp({ signedInAs: MEMBERS.clientAdmin, documents: DOCUMENTS });

  await pressControl('Invoices', 'tab');

  expect(await screen.findByText(/^Due .*2199$/)).toBeOnTheScreen();
});

test('a client member who is no admin has no Invoices tab', async () => {
  await renderApp({ signedInAs: MEMBERS.client });
  await screen.findByRole('tab', { name: 'Settings' });

  expect(screen.queryByRole('tab', { name: 'Invoices' })).toBeNull();
});

test('a driver without invoices sees the empty state', async () => {
  await renderApp({ signedInAs: MEMBERS.driver });

  await pressControl('Invoices', 'tab');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

test('a removed driver opens an invoice without an active role', async () => {
  await renderApp({ signedInAs: { ...MEMBERS.driver, status: 'removed' }, documents: DOCUMENTS });
  await pressControl('Your invoices');

  await pressControl(/INV-0002/);

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});
