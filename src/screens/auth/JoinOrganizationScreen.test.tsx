import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

function renderInviteScreen(formerMember = MEMBERS.client) {
  return renderApp({ signedInAs: { ...formerMember, status: 'removed' } });
}

test('joining opens the organization without the picker', async () => {
  const { services } = await renderInviteScreen();
  services.functions.call.mockImplementation(() => {
    services.database.storeDocuments({ memberships: [{ ...MEMBERS.driver, userId: 'client-1' }] });
    return Promise.resolve({ organizationId: 'logistics-org', appRole: 'driver' });
  });
  await fillField('Invite code', '7kq4 m2xd');

  await pressControl('Join organization');

  expect(await screen.findByRole('tab', { name: 'Missions' })).toBeOnTheScreen();
});

test('Paste extracts the code from a copied message', async () => {
  const { services } = await renderInviteScreen();
  services.clipboard.getText.mockResolvedValue('Your Keyroute invite code is 7KQ4-M2XD.');

  await pressControl('Paste');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('7KQ4-M2XD');
});

test('a refused code shows the reason', async () => {
  const { services } = await renderInviteScreen();
  services.functions.call.mockRejectedValue(new AppError('invite_expired', 'Expired.'));
  await fillField('Invite code', '7KQ4-M2XD');

  await pressControl('Join organization');

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
});

test('a user without a membership can reach account deletion', async () => {
  await renderInviteScreen();

  await pressControl('Your account');

  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
});

test('a removed member is told which organization they have lost', async () => {
  await renderInviteScreen(MEMBERS.driver);

  expect(await screen.findByText(/no longer have access to Nordvia Transfers/)).toBeOnTheScreen();
});

test('a removed driver is offered their invoices', async () => {
  await renderInviteScreen(MEMBERS.driver);

  expect(await screen.findByRole('button', { name: 'Your invoices' })).toBeOnTheScreen();
});

describe('setting up a company', () => {
  async function fillCompanyForm() {
    const { services } = await renderInviteScreen();
    await pressControl('Set up a transport company');
    await fillField('Company name', 'Alpenroute Convoy');
    return services.functions.call;
  }

  test('defaults to the device’s time zone', async () => {
    const callFunction = await fillCompanyForm();

    await pressControl('Create company');

    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    expect(callFunction).toHaveBeenCalledWith(
      'createLogisticsOrganization',
      expect.objectContaining({ timeZone }),
    );
  });

  test('sends the chosen time zone and currency', async () => {
    const callFunction = await fillCompanyForm();
    await pressControl(/^Time zone/);
    await fillField('Search city or country', 'switzerland');
    await pressControl(/^Zurich/, 'radio');
    await pressControl(/^Currency/);
    await pressControl(/^CHF/, 'radio');

    await pressControl('Create company');

    expect(callFunction.mock.lastCall[1]).toMatchObject({
      timeZone: 'Europe/Zurich',
      defaultCurrency: 'CHF',
    });
  });

  test('a retry repeats the id and the command id, so it creates no second company', async () => {
    const callFunction = await fillCompanyForm();
    callFunction.mockRejectedValueOnce(new AppError('unexpected', 'The reply was lost.'));
    await pressControl('Create company');

    await pressControl('Create company');

    const [[, firstInput], [, secondInput]] = callFunction.mock.calls;
    expect(secondInput).toEqual({ ...firstInput, attemptNumber: 2 });
  });
});
