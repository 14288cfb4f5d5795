import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildMission, buildOrganization } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { buildClientInvoice } from '@/test/support/invoiceBuilders';
import { openRoute } from '@/test/support/openRoute';
import { buildMonthlyTotals, buildRateCard } from '@/test/support/pricingBuilders';
import { MEMBERS, renderApp } from '@/test/support/renderApp';

async function renderClientPage(documents: DocumentsByCollection) {
  await renderApp({ signedInAs: MEMBERS.dispatcher, documents });
  await openRoute('ClientDetail', { organizationId: 'client-org' });
}

test('the page shows this month’s on-time rate', async () => {
  await renderClientPage({ monthlyTotals: [buildMonthlyTotals(dayjs().format('YYYY-MM'))] });

  expect(await screen.findByText('90%')).toBeOnTheScreen();
});

test('the amount due adds up the unpaid invoices only', async () => {
  const clientInvoices = (['issued', 'issued', 'paid'] as const).map((status, index) => ({
    ...buildClientInvoice({ id: `invoice-${index}`, status }),
    dueCents: 12_000,
  }));

  await renderClientPage({ clientInvoices });

  expect(await screen.findByText('€240')).toBeOnTheScreen();
});

test('the page lists the client’s transfers', async () => {
  await renderClientPage({ missions: [buildMission({ status: 'completed', endedAt: 1 })] });

  expect(await screen.findByText('Lille to Antwerp')).toBeOnTheScreen();
});

test('a client without a rate card shows the default prices', async () => {
  await renderClientPage({ rateCards: [buildRateCard()] });

  expect(await screen.findByRole('button', { name: /Default prices/ })).toBeOnTheScreen();
});

test('an archived client has no New request button', async () => {
  const client = buildOrganization({ id: 'client-org', kind: 'client', archivedAt: 1 });

  await renderClientPage({ organizations: [client] });

  await screen.findByText('Archived');
  expect(screen.queryByRole('button', { name: 'New request' })).toBeNull();
});
