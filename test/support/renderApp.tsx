import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { getAppRoles, type Membership } from '@/domain';
import { AppProviders } from '@/src/AppProviders';
import { createStore, type AppStore } from '@/src/createStore';
import { RootNavigator } from '@/src/navigation/RootNavigator';
import { appStopped } from '@/src/store/lifecycle';
import { SESSION_STORAGE_KEY } from '@/src/store/storageKeys';
import { buildMembership, buildOrganization, buildUser } from './builders';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import type { DocumentsByCollection } from './fakes/createMemoryDatabase';
import { runInAct } from './runInAct';

const CLIENT_FIELDS = {
  userId: 'client-1',
  fullName: 'Élise Marchand',
  email: 'elise@belvoie.example',
  organizationId: 'client-org',
  organizationName: 'Belvoie Rental',
  organizationKind: 'client',
} as const;

/** The memberships that match the builders' default ids. */
export const MEMBERS = {
  client: buildMembership({ ...CLIENT_FIELDS, role: 'client' }),
  clientAdmin: buildMembership({ ...CLIENT_FIELDS, role: 'admin' }),
  driver: buildMembership(),
  dispatcher: buildMembership({
    userId: 'dispatcher-1',
    role: 'admin',
    fullName: 'Nadia Benali',
    email: 'nadia@nordvia.example',
  }),
};

const runningStores: AppStore[] = [];
afterEach(() => runningStores.splice(0).forEach((store) => store.dispatch(appStopped())));

function storeSession(services: FakeServices, membership: Membership) {
  const user = { id: membership.userId!, email: membership.email, fullName: membership.fullName };
  const selection = {
    organizationId: membership.organizationId,
    appRole: getAppRoles(membership)[0],
  };
  const session = { user, selection, lastSelection: selection };
  services.storage.values.set(SESSION_STORAGE_KEY, JSON.stringify(session));
  services.auth.userId.setValue(user.id);
  services.database.storeDocuments({
    users: [buildUser(user)],
    memberships: [membership],
    organizations: [
      buildOrganization(),
      buildOrganization({ id: 'client-org', name: 'Belvoie Rental', kind: 'client' }),
    ],
  });
}

/** Renders `element` with the real store and providers, outside any navigator. */
export async function renderWithProviders(element: ReactElement, services = createFakeServices()) {
  const store = createStore(services);
  runningStores.push(store);
  render(
    <AppProviders services={services} store={store}>
      {element}
    </AppProviders>,
  );
  await act(() => Promise.resolve());
  return { services, store };
}

interface RenderAppOptions {
  /** Omit it to start signed out. */
  signedInAs?: Membership;
  documents?: DocumentsByCollection;
  services?: FakeServices;
}

/** Renders the whole app on fake services. */
export function renderApp({
  signedInAs,
  documents = {},
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  if (signedInAs) storeSession(services, signedInAs);
  services.database.storeDocuments(documents);
  return renderWithProviders(<RootNavigator />, services);
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await runInAct(() => void fireEvent.press(control));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runInAct(() => void fireEvent.changeText(field, text));
}
