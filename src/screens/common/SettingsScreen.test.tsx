import { act, screen } from '@testing-library/react-native';
import { AppError, type Membership } from '@/domain';
import { queryUser } from '@/src/store/queries/sessionQueries';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { addInspectionPhoto } from '@/src/sync/actions';
import { buildMission, buildUser } from '@/test/support/builders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

async function openSettings(signedInAs: Membership, documents = {}) {
  const app = await renderApp({ signedInAs, documents });
  await pressControl('Settings', 'tab');
  return app;
}

async function openSettingsWithUnsentPhoto() {
  const missions = [buildMission({ status: 'accepted' })];
  const { services, store } = await openSettings(MEMBERS.driver, { missions });
  jest.spyOn(services.mediaStore, 'put').mockReturnValue(new Promise(() => {}));
  const file = { uri: 'file:///cache/front.jpg' };
  await act(() => store.dispatch(addInspectionPhoto('mission-1', 'departure', 'front', file)));

  const getUserKeys = () =>
    [...services.storage.values.keys()].filter((key) =>
      key.startsWith(getUserStorageKey('driver-1')),
    );
  return { getUserKeys, services };
}

describe('the organization section', () => {
  test('switches to another organization', async () => {
    await openSettings(MEMBERS.driver, {
      memberships: [{ ...MEMBERS.client, userId: 'driver-1' }],
    });
    await pressControl('Switch');

    await pressControl(/^Belvoie Rental/);

    expect(await screen.findByRole('tab', { name: 'Transfers' })).toBeOnTheScreen();
  });

  test('calls a client’s admin Admin in the switcher', async () => {
    await openSettings(MEMBERS.clientAdmin);

    await pressControl('Switch');

    expect(await screen.findByRole('button', { name: 'Current' })).toHaveTextContent(/Admin/);
  });

  test.each(['driver', 'client'] as const)('lets a %s leave', async (role) => {
    const { services } = await openSettings(MEMBERS[role]);
    await pressControl('Leave organization');

    await pressControl('Leave');

    expect(services.functions.call).toHaveBeenCalledWith('removeMember', {
      membershipId: MEMBERS[role].id,
    });
  });

  test('offers a client admin the members', async () => {
    await openSettings(MEMBERS.clientAdmin);

    expect(screen.getByRole('button', { name: 'Members' })).toBeOnTheScreen();
  });

  test('offers other client members the saved places only', async () => {
    await openSettings(MEMBERS.client);

    expect(screen.getByRole('button', { name: 'Saved places' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Members' })).toBeNull();
  });
});

test('the profile saves billing details', async () => {
  const { services } = await openSettings(MEMBERS.driver);
  await pressControl(/^Tomas Verbeke/);
  await fillField('Billing name', ' Verbeke Convoyage ');

  await pressControl('Save profile');

  expect(services.database.runQuery(queryUser('driver-1'))).toMatchObject([
    { billingName: 'Verbeke Convoyage' },
  ]);
});

test('saving the profile keeps a field that changed on another phone', async () => {
  const { services } = await openSettings(MEMBERS.driver);
  await pressControl(/^Tomas Verbeke/);
  await fillField('Billing name', 'Verbeke Convoyage');
  act(() => services.database.storeDocuments({ users: [buildUser({ taxId: 'BE0712345678' })] }));

  await pressControl('Save profile');

  expect(services.database.runQuery(queryUser('driver-1'))).toMatchObject([
    { billingName: 'Verbeke Convoyage', taxId: 'BE0712345678' },
  ]);
});

test('an unedited profile form shows a newer copy from the server', async () => {
  const { services } = await openSettings(MEMBERS.driver);
  await pressControl(/^Tomas Verbeke/);

  act(() => services.database.storeDocuments({ users: [buildUser({ taxId: 'BE0712345678' })] }));

  expect(await screen.findByDisplayValue('BE0712345678')).toBeOnTheScreen();
});

test('the privacy policy opens from Settings', async () => {
  const { services } = await openSettings(MEMBERS.driver);

  await pressControl('Privacy policy');

  expect(services.links.openUrl).toHaveBeenCalledWith(services.privacyPolicyUrl);
});

describe('the email switch', () => {
  test('turns notifications off', async () => {
    const { services } = await openSettings(MEMBERS.client);

    await pressControl('Email updates', 'switch');

    expect(services.database.runQuery(queryUser('client-1'))).toMatchObject([
      { emailNotifications: false },
    ]);
  });

  test('shows a later change from another phone', async () => {
    const { services } = await openSettings(MEMBERS.client);
    await pressControl('Email updates', 'switch');

    await runInAct(
      () =>
        void services.database.writeDocuments([
          { ...queryUser('client-1'), fields: { emailNotifications: true } },
        ]),
    );

    expect(screen.getByRole('switch', { name: 'Email updates' })).toBeChecked();
  });

  test('returns to its stored value when saving fails', async () => {
    const { services } = await openSettings(MEMBERS.client);
    jest
      .spyOn(services.database, 'writeDocuments')
      .mockRejectedValue(new AppError('timeout', 'No reply.'));

    await pressControl('Email updates', 'switch');

    expect(screen.getByRole('switch', { name: 'Email updates' })).toBeChecked();
  });
});

describe('signing out', () => {
  test('needs no confirmation when all work is sent', async () => {
    await openSettings(MEMBERS.driver);

    await pressControl('Sign out');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  test('warns about unsent work', async () => {
    await openSettingsWithUnsentPhoto();

    await pressControl('Sign out');

    expect(await screen.findByText('Sign out with 1 unsent item?')).toBeOnTheScreen();
  });

  test('does not promise a removed driver that unsent work is sent later', async () => {
    const { services } = await openSettingsWithUnsentPhoto();
    act(() =>
      services.database.storeDocuments({ memberships: [{ ...MEMBERS.driver, status: 'removed' }] }),
    );
    await screen.findByText(/no longer have access/);

    await pressControl('Sign out');

    expect(await screen.findByText(/accepts your work for a limited time/)).toBeOnTheScreen();
  });

  test('keeps unsent work on the phone', async () => {
    const { getUserKeys } = await openSettingsWithUnsentPhoto();
    await pressControl('Sign out');

    await pressControl('Sign out anyway');

    expect(getUserKeys()).toContainEqual(expect.stringContaining('captures'));
  });
});

describe('deleting the account', () => {
  async function submitPassword() {
    await pressControl('Delete account');
    await fillField('Password', 'correct-horse');
    await pressControl('Delete my account');
  }

  test('warns about unsent work', async () => {
    await openSettingsWithUnsentPhoto();

    await pressControl('Delete account');

    expect(await screen.findByText('1 unsent item will be lost')).toBeOnTheScreen();
  });

  test('stops at a wrong password', async () => {
    const { services } = await openSettings(MEMBERS.client);
    services.auth.reauthenticate.mockRejectedValue(new AppError('credentials_invalid', 'Refused.'));

    await submitPassword();

    expect(await screen.findByText('Wrong password. Try again.')).toBeOnTheScreen();
    expect(services.functions.call).not.toHaveBeenCalled();
  });

  test('keeps the Auth user when the server refuses', async () => {
    const { services } = await openSettings(MEMBERS.dispatcher);
    services.functions.call.mockRejectedValue(new AppError('last_admin', 'Refused.'));
    await submitPassword();

    await pressControl('Delete for good');

    expect(await screen.findByText(/Make someone else a dispatcher/)).toBeOnTheScreen();
    expect(services.auth.deleteUser).not.toHaveBeenCalled();
  });

  test('resumes after a lost reply and a restart', async () => {
    const { services } = await openSettings(MEMBERS.client);
    services.functions.call.mockRejectedValueOnce(new AppError('timeout', 'No reply.'));
    await submitPassword();
    await pressControl('Delete for good');
    await screen.findByText('It isn’t finished yet');

    await renderApp({ services });

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });

  test('leaves none of the user’s data on the phone', async () => {
    const { getUserKeys } = await openSettingsWithUnsentPhoto();
    await submitPassword();

    await pressControl('Delete for good');

    await screen.findByText('Your account was deleted');
    expect(getUserKeys()).toEqual([]);
  });
});
