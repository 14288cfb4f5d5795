import { screen } from '@testing-library/react-native';
import { DAY_MS, getTransferAppUrl, getAppRoles, type Membership, type Mission } from '@/domain';
import { buildMission } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { buildTrackingLink } from '@/test/support/organizationBuilders';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

async function openDetail(
  signedInAs: Membership,
  mission: Mission = buildMission({ status: 'accepted' }),
) {
  const services = createFakeServices();
  const { organizationId } = signedInAs;
  const appRole = getAppRoles(signedInAs)[0];
  services.links.receiveUrl(getTransferAppUrl({ organizationId, appRole, missionId: mission.id }));
  const documents = { missions: [mission], trackingLinks: [buildTrackingLink(mission)] };
  await renderApp({ signedInAs, services, documents });
  await screen.findByText(mission.reference);
  return services;
}

test('a client shares the link', async () => {
  const { functions, sharing } = await openDetail(MEMBERS.client);
  functions.call.mockResolvedValue({ url: 'https://pages.example/track/token' });
  await pressControl(/^Tracking link/);

  await pressControl('Share link');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://pages.example/track/token'),
  );
});

test('a dispatcher revokes the link that they see', async () => {
  const { functions } = await openDetail(MEMBERS.dispatcher);
  await pressControl(/^Tracking link/);
  await pressControl('Revoke link');

  await pressControl('Revoke');

  expect(functions.call).toHaveBeenCalledWith('revokeTrackingLink', {
    missionId: 'mission-1',
    token: 'token-mission-1',
  });
});

test('a driver is offered no link', async () => {
  await openDetail(MEMBERS.driver);

  expect(screen.queryByText('Tracking link')).toBeNull();
});

test('no link is offered more than a week after the end', async () => {
  await openDetail(
    MEMBERS.client,
    buildMission({ status: 'completed', endedAt: Date.now() - 8 * DAY_MS }),
  );

  expect(screen.queryByText('Tracking link')).toBeNull();
});
