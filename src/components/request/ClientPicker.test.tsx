import { screen } from '@testing-library/react-native';
import { buildOrganization, buildVehicle } from '../../../test/support/builders';
import { createFakeServices } from '../../../test/support/fakes/createFakeServices';
import {
  fillField,
  MEMBERS,
  pressControl,
  renderWithProviders,
} from '../../../test/support/renderApp';
import { SessionContext } from '../../hooks/useSession';
import { requestRoutes } from '../../navigation/routes/requestRoutes';
import { StackContainer } from '../../navigation/StackContainer';
import { SESSION_STORAGE_KEY } from '../../store/storageKeys';

function renderDispatcherRequest() {
  const membership = MEMBERS.dispatcher;
  const user = { id: membership.userId!, email: membership.email, fullName: membership.fullName };
  const services = createFakeServices();
  services.storage.values.set(
    SESSION_STORAGE_KEY,
    JSON.stringify({ user, selection: null, lastSelection: null }),
  );
  services.auth.userId.setValue(user.id);
  services.database.storeDocuments({
    organizations: [
      buildOrganization({ id: 'client-org', name: 'Belvoie Rental', kind: 'client' }),
      buildOrganization({ id: 'other-client-org', name: 'Étoile Motors', kind: 'client' }),
    ],
    vehicles: [
      buildVehicle(),
      buildVehicle({ id: 'vehicle-2', organizationId: 'other-client-org', plate: 'GW-930-TA' }),
    ],
  });
  return renderWithProviders(
    <SessionContext
      value={{ user, memberships: [membership], activeRole: { membership, appRole: 'dispatcher' } }}
    >
      <StackContainer>{requestRoutes}</StackContainer>
    </SessionContext>,
    services,
  );
}

test('a dispatcher finds a client by typing its name without accents', async () => {
  await renderDispatcherRequest();

  await fillField('Search clients', 'etoile');

  expect(await screen.findByText(/Motors|Rental/)).toHaveTextContent('Étoile Motors');
});

test('the form offers only the chosen client’s vehicles', async () => {
  await renderDispatcherRequest();
  await pressControl(/Étoile Motors/);

  await pressControl(/Choose a vehicle/);

  expect(await screen.findByText(/^G\w-\d{3}-\w\w$/)).toHaveTextContent('GW-930-TA');
});
