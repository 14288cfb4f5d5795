import { act, screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { signOut } from '@/src/store/session/sessionThunks';
import { buildMission } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const CLIENT_SESSION = { signedInAs: MEMBERS.client, documents: { missions: [buildMission()] } };

/** Loads the client's list once, then restarts the app with mission listeners that only fail. */
async function restartWithFailingListeners(error?: AppError) {
  const firstRun = await renderApp(CLIENT_SESSION);
  await screen.findByText('Peugeot 308');
  screen.unmount();

  const services = { ...createFakeServices(), storage: firstRun.services.storage };
  const { watchDocuments } = services.database;
  const watchSpy = jest.spyOn(services.database, 'watchDocuments');
  watchSpy.mockImplementation((query, onResult, onError) => {
    if (query.collection !== 'missions') return watchDocuments(query, onResult, onError);
    if (error) onError(error);
    return () => {};
  });
  await renderApp({ ...CLIENT_SESSION, services });
  return watchSpy;
}

test('the stored result shows while the server does not answer', async () => {
  await restartWithFailingListeners();

  expect(await screen.findByText('Peugeot 308')).toBeOnTheScreen();
});

test('a refusal by the rules replaces the stored result with an error', async () => {
  await restartWithFailingListeners(new AppError('permission_denied', 'Denied.'));

  expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
});

test('retrying a failed query subscribes again', async () => {
  const watchSpy = await restartWithFailingListeners(new AppError('permission_denied', 'Denied.'));
  watchSpy.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText('Peugeot 308')).toBeOnTheScreen();
});

test('a count is repeated when its list changes during the request', async () => {
  const services = createFakeServices();
  const { countDocuments } = services.database;
  let sendReplies = () => {};
  const replyDelay = new Promise<void>((resolve) => (sendReplies = resolve));
  jest.spyOn(services.database, 'countDocuments').mockImplementation(async (query) => {
    const count = await countDocuments(query);
    await replyDelay;
    return count;
  });
  await renderApp({ ...CLIENT_SESSION, services });
  const mission = buildMission({ id: 'mission-2', status: 'requested', updatedAt: Date.now() + 1 });
  await act(() =>
    services.database.writeDocuments([{ collection: 'missions', id: mission.id, fields: mission }]),
  );

  sendReplies();

  expect(await screen.findByRole('button', { name: 'Requested: 1' })).toBeOnTheScreen();
});

test('signing out deletes the stored results', async () => {
  const { services, store } = await renderApp(CLIENT_SESSION);
  await screen.findByText('Peugeot 308');

  await act(() => store.dispatch(signOut()));

  expect([...services.storage.values.values()].join()).not.toContain('Peugeot');
});
