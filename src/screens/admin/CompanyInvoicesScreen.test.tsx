import { screen } from '@testing-library/react-native';
import { AppError, parseDocument, type CallableOutput } from '@/domain';
import { getPeriodPresets } from '@/src/components/invoice/periodPresets';
import {
  buildClientInvoice,
  buildInvoice,
  buildInvoiceParty,
} from '@/test/support/invoiceBuilders';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const DOCUMENTS = {
  memberships: [MEMBERS.driver],
  invoices: [buildInvoice(), buildInvoice({ id: 'invoice-2', status: 'issued' })],
  clientInvoices: [
    buildClientInvoice({ id: 'draft-1', revision: 3, createdAt: 2 }),
    buildClientInvoice({
      id: 'draft-2',
      client: buildInvoiceParty({ name: 'Flandre Lease' }),
      createdAt: 1,
    }),
    buildClientInvoice({ id: 'due', status: 'issued' }),
    buildClientInvoice({ id: 'overdue', status: 'issued', dueDate: '2020-01-07' }),
  ],
};

async function openInvoices(kind: 'driver' | 'client', status?: 'draft') {
  const { services } = await renderApp({ signedInAs: MEMBERS.dispatcher, documents: DOCUMENTS });
  await openRoute('CompanyInvoices', { kind, status });
  return services.functions;
}

test.each([
  ['driver', 'To pay: 1'],
  ['client', 'Overdue: 1'],
] as const)('the %s list is filtered by its tile %s', async (kind, tileName) => {
  await openInvoices(kind);

  await pressControl(tileName);

  expect(await screen.findAllByText(/January 2027$/)).toHaveLength(1);
});

describe('issuing all drafts', () => {
  it('states the revision of each', async () => {
    const functions = await openInvoices('client', 'draft');
    functions.call.mockResolvedValue(null);
    await pressControl('Issue 2 invoices');

    await pressControl('Issue');

    await screen.findByText('2 invoices issued');
    expect(functions.call.mock.calls.filter(([name]) => name === 'issueInvoice')).toEqual([
      ['issueInvoice', { invoiceId: 'draft-1', expectedRevision: 3 }],
      ['issueInvoice', { invoiceId: 'draft-2', expectedRevision: 0 }],
    ]);
  });

  it('names a draft that was refused', async () => {
    const functions = await openInvoices('client', 'draft');
    await pressControl('Issue 2 invoices');
    functions.call.mockResolvedValueOnce(null);
    functions.call.mockRejectedValueOnce(new AppError('revision_conflict', 'Revision is 1.'));

    await pressControl('Issue');

    expect(
      await screen.findByText('Flandre Lease: It changed after you confirmed.'),
    ).toBeOnTheScreen();
  });
});

describe('generating', () => {
  async function openGenerator(result: Partial<CallableOutput<'generateInvoices'>>) {
    const functions = await openInvoices('driver');
    functions.call.mockResolvedValue({
      invoiceIds: [],
      heldExpenseCount: 0,
      unreadableCount: 0,
      ...result,
    });
    await pressControl('Generate invoices');
    return functions;
  }

  it('sends the chosen driver and period', async () => {
    const functions = await openGenerator({ invoiceIds: ['invoice-4', 'invoice-5'] });
    await pressControl('Driver: All drivers');
    await pressControl(/Tomas Verbeke/, 'radio');
    await pressControl('This month', 'radio');

    await pressControl('Generate drafts');

    expect(functions.call).toHaveBeenCalledWith('generateInvoices', {
      logisticsOrgId: 'logistics-org',
      kind: 'driver',
      driverId: 'driver-1',
      ...getPeriodPresets().thisMonth,
    });
  });

  it.each([
    [{}, /^Nothing to invoice/],
    [{ heldExpenseCount: 2 }, '2 expenses left out'],
    [{ unreadableCount: 1 }, '1 record couldn’t be read'],
  ])('reports the result %j', async (result, expectedText) => {
    await openGenerator(result);

    await pressControl('Generate drafts');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test.each([
  ['CompanyInvoices', { kind: 'client' }],
  ['InvoiceDetail', { kind: 'client', invoiceId: 'due' }],
] as const)('%s offers to send an undelivered invoice email again', async (routeName, params) => {
  const emailLog = parseDocument('emailLogs', {
    id: 'email-1',
    logisticsOrgId: 'logistics-org',
    missionId: null,
    invoiceId: 'due',
    toEmail: 'accounts@delcourt.example',
    event: 'invoice_issued',
    subject: 'Invoice 2027-0001',
    state: 'failed',
    attemptCount: 4,
    createdAt: Date.now(),
    sentAt: null,
  });
  const documents = { ...DOCUMENTS, emailLogs: [emailLog] };
  const { services } = await renderApp({ signedInAs: MEMBERS.dispatcher, documents });
  await openRoute(routeName, params);

  await pressControl(/^Send again/);

  expect(services.functions.call).toHaveBeenCalledWith('resendEmail', { emailId: emailLog.id });
});

test('issuing all drafts warns of a client without a billing address', async () => {
  const client = buildInvoiceParty({ name: 'Autohaus Weber', address: null });
  const documents = { clientInvoices: [buildClientInvoice({ client })] };
  await renderApp({ signedInAs: MEMBERS.dispatcher, documents });
  await openRoute('CompanyInvoices', { kind: 'client', status: 'draft' });

  await pressControl('Issue 1 invoice');

  expect(await screen.findByText(/Autohaus Weber has no billing address/)).toBeOnTheScreen();
});
