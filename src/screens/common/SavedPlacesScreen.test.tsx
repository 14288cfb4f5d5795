import { screen } from '@testing-library/react-native';
import { buildSavedPlace } from '@/test/support/buildSavedPlace';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const PLACE = buildSavedPlace();

async function openSavedPlaces(savedPlaces = [PLACE]) {
  const { services } = await renderApp({ signedInAs: MEMBERS.client, documents: { savedPlaces } });
  await screen.findByText('No transfers yet');
  await pressControl('New request');
  await pressControl(/^Pickup:/);
  await pressControl('Manage saved places');
  return services;
}

test('an organization without saved places is told what they are for', async () => {
  await openSavedPlaces([]);

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

test('a new place needs an address', async () => {
  await openSavedPlaces();
  await pressControl('Add a place');

  await pressControl('Save place');

  expect(screen.getByText('Choose the address.')).toBeOnTheScreen();
});

test('editing a contact saves the same place with that contact', async () => {
  const { functions } = await openSavedPlaces();
  await pressControl(/Lille depot/);
  await fillField('Contact name', 'Inès Roux');

  await pressControl('Save place');

  expect(functions.call.mock.lastCall).toMatchObject([
    'savePlace',
    { id: PLACE.id, stop: { ...PLACE.stop, contactName: 'Inès Roux' } },
  ]);
});

test('a place is deleted after confirmation', async () => {
  const { functions } = await openSavedPlaces();
  await pressControl(/Lille depot/);
  await pressControl('Delete place');

  await pressControl('Delete');

  expect(functions.call).toHaveBeenCalledWith('deletePlace', { placeId: PLACE.id });
});

test('deleting an edited place returns to the list without asking about the edits', async () => {
  await openSavedPlaces();
  await pressControl(/Lille depot/);
  await fillField('Place name', 'Old depot');
  await pressControl('Delete place');

  await pressControl('Delete');

  expect(await screen.findByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
});
