import { screen } from '@testing-library/react-native';
import { getTransferAppUrl, type Membership } from '@/domain';
import { buildMission } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const MISSION = buildMission({ status: 'requested' });
const CLIENT_URL = getTransferAppUrl({
  organizationId: 'client-org',
  appRole: 'client',
  missionId: MISSION.id,
});
const DRIVERS_CLIENT_MEMBERSHIP = { ...MEMBERS.client, userId: 'driver-1' };

function launchWithLink(signedInAs: Membership | undefined, memberships: Membership[] = []) {
  const services = createFakeServices();
  services.links.receiveUrl(CLIENT_URL);
  return renderApp({ signedInAs, services, documents: { missions: [MISSION], memberships } });
}

function findMissionDetail() {
  return screen.findByText('Tracking link');
}

test('a link that launches the app opens its transfer', async () => {
  await launchWithLink(MEMBERS.client);

  expect(await findMissionDetail()).toBeOnTheScreen();
});

test('a link to another organization switches to it', async () => {
  const { store } = await launchWithLink(MEMBERS.driver, [DRIVERS_CLIENT_MEMBERSHIP]);

  await findMissionDetail();

  expect(store.getState().session.selection).toEqual({
    organizationId: 'client-org',
    appRole: 'client',
  });
});

test('a link opens its transfer after sign-in, without the picker', async () => {
  const { services } = await launchWithLink(undefined, [MEMBERS.client]);
  const { userId: id, email, fullName } = MEMBERS.client;
  services.auth.signIn.mockResolvedValue({ id, email, fullName });
  await fillField('Email', email);
  await fillField('Password', 'correct-horse');

  await pressControl('Sign in');

  expect(await findMissionDetail()).toBeOnTheScreen();
});

test('a link asks before a switch that would discard an open screen', async () => {
  const documents = { memberships: [DRIVERS_CLIENT_MEMBERSHIP] };
  const { services } = await renderApp({ signedInAs: MEMBERS.driver, documents });
  await pressControl('Your profile');

  await runInAct(() => services.links.receiveUrl(CLIENT_URL));

  expect(await screen.findByText('Switch to Belvoie Rental?')).toBeOnTheScreen();
});

test('a link for a user who is not a member says so', async () => {
  await launchWithLink(MEMBERS.driver);

  expect(await screen.findByText(/this account isn’t in/)).toBeOnTheScreen();
});
