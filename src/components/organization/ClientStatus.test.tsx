import { screen } from '@testing-library/react-native';
import { buildOrganization } from '@/test/support/builders';
import { MEMBERS, renderApp } from '@/test/support/renderApp';

test.each([
  ['closedAt', /has closed its account/],
  ['archivedAt', /has archived this account/],
])('a client with %s is told so, and is offered no new request', async (field, expectedTitle) => {
  const organizations = [
    buildOrganization({ id: 'client-org', kind: 'client', [field]: Date.now() }),
  ];

  await renderApp({ signedInAs: MEMBERS.client, documents: { organizations } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New request' })).toBeNull();
});
