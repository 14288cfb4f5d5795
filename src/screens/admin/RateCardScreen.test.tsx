import { screen } from '@testing-library/react-native';
import type { RateCard } from '@/domain';
import { openRoute } from '@/test/support/openRoute';
import { buildRateCard, buildRates } from '@/test/support/pricingBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const CLIENT_KEY = { kind: 'client', organizationId: 'client-org' } as const;

async function renderClientCard(rateCards: RateCard[] = []) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: { rateCards },
  });
  await openRoute('RateCard', CLIENT_KEY);
  return services;
}

test('typed rates are saved in cents, and blank ones as 0', async () => {
  const { functions } = await renderClientCard();
  await fillField('Per km', '€ 0,85');

  await pressControl('Save rates');

  const rates = expect.objectContaining({
    perKmCents: 85,
    baseCents: 0,
    graceMinutes: 15,
  }) as object;
  expect(functions.call).toHaveBeenCalledWith(
    'saveRateCard',
    expect.objectContaining({ ...CLIENT_KEY, rates }),
  );
});

test('a client’s first card starts from the default prices', async () => {
  const { functions } = await renderClientCard([buildRateCard()]);
  await fillField('Base', '40');

  await pressControl('Save rates');

  expect(functions.call).toHaveBeenCalledWith(
    'saveRateCard',
    expect.objectContaining({ rates: buildRates({ baseCents: 4000 }) }),
  );
});

test('a card that prices every transfer at 0 is refused', async () => {
  await renderClientCard();

  await pressControl('Save rates');

  expect(await screen.findByText('Enter a base, a rate per km or a minimum.')).toBeOnTheScreen();
});

test('a rate per km clears the error under the base', async () => {
  await renderClientCard();
  await pressControl('Save rates');
  await screen.findByText('Enter a base, a rate per km or a minimum.');

  await fillField('Per km', '1');

  expect(screen.queryByText('Enter a base, a rate per km or a minimum.')).toBeNull();
});

test('the examples follow the typed rates', async () => {
  await renderClientCard();

  await fillField('Per km', '2');

  expect(await screen.findByText('€300.00')).toBeOnTheScreen();
});

test('removing a card states the revision that the user saw', async () => {
  const { functions } = await renderClientCard([buildRateCard({ ...CLIENT_KEY, revision: 3 })]);
  await pressControl('Remove these rates');

  await pressControl('Remove');

  expect(functions.call).toHaveBeenCalledWith('deleteRateCard', {
    ...CLIENT_KEY,
    expectedRevision: 3,
  });
});
