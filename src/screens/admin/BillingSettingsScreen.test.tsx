import { fireEvent, screen } from '@testing-library/react-native';
import { buildOrganization } from '@/test/support/builders';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const COMPANY = buildOrganization({ taxId: 'BE 0123.456.749' });
const CLIENT = buildOrganization({ id: 'client-org', kind: 'client', taxId: null });

async function openSettings(organizationId: string) {
  const documents = { organizations: [COMPANY, CLIENT] };
  const { services } = await renderApp({ signedInAs: MEMBERS.dispatcher, documents });
  await openRoute('BillingSettings', { organizationId });
  return services.functions;
}

test('the company’s first save takes its VAT number and country from its details', async () => {
  const functions = await openSettings(COMPANY.id);
  fireEvent.changeText(await screen.findByLabelText('VAT rate'), '21 %');

  await pressControl('Save');

  expect(functions.call).toHaveBeenCalledWith(
    'saveBillingSettings',
    expect.objectContaining({ taxId: COMPANY.taxId, countryCode: 'BE', vatRatePercent: 21 }),
  );
});

test('the company must state a VAT rate', async () => {
  await openSettings(COMPANY.id);

  await pressControl('Save');

  expect(
    await screen.findByText('Enter your VAT rate, or 0 if you charge none.'),
  ).toBeOnTheScreen();
});

test('reverse charge requires the client’s VAT number', async () => {
  await openSettings(CLIENT.id);
  await pressControl('Reverse charge', 'switch');

  await pressControl('Save');

  expect(
    await screen.findByText('Reverse charge needs the client’s VAT number.'),
  ).toBeOnTheScreen();
});
