import { screen } from '@testing-library/react-native';
import { AppError, type Rates } from '@/domain';
import { SessionContext } from '@/src/hooks/useSession';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { buildRates } from '@/test/support/pricingBuilders';
import { renderWithProviders } from '@/test/support/renderApp';
import { PricePreview } from './PricePreview';

const session = {
  user: { id: 'client-1', email: 'elise@belvoie.example', fullName: 'Élise Marchand' },
  memberships: [],
  activeRole: null,
};

function renderPreview(getResponse: () => Promise<{ rates: Rates | null }>) {
  const services = createFakeServices();
  services.functions.call.mockImplementation(getResponse);
  return renderWithProviders(
    <SessionContext value={session}>
      <PricePreview
        clientOrgId="client-org"
        pickup={{ lat: 50, lng: 3 }}
        drop={{ lat: 51, lng: 3 }}
      />
    </SessionContext>,
    services,
  );
}

test('the preview shows the price and labels its distance as an estimate', async () => {
  await renderPreview(() => Promise.resolve({ rates: buildRates() }));

  await screen.findByText('€184.00');
  expect(screen.getByText(/estimated 134\skm/)).toBeOnTheScreen();
});

test('a failed request offers a retry', async () => {
  await renderPreview(() => Promise.reject(new AppError('unexpected', 'getClientRates failed.')));

  expect(await screen.findByRole('button', { name: 'Check again' })).toBeOnTheScreen();
});
