import { screen } from '@testing-library/react-native';
import type { DriverDetails } from '@/domain';
import { buildDriverProfile } from '@/test/support/planBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

async function openOwnProfile() {
  const { services } = await renderApp({ signedInAs: MEMBERS.driver });
  await pressControl('Settings', 'tab');
  await pressControl(/Driver profile/);
  return (details: Partial<DriverDetails>) =>
    expect(services.functions.call).toHaveBeenCalledWith(
      'saveDriverProfile',
      expect.objectContaining({ driverId: 'driver-1', details: expect.objectContaining(details) }),
    );
}

test('a driver sets a home town', async () => {
  const expectSaved = await openOwnProfile();
  await pressControl('Home town: Choose');
  await fillField('Search towns', 'kortrijk');
  await pressControl('Kortrijk');

  await pressControl('Save');

  expectSaved({ homeTown: { name: 'Kortrijk', lat: 50.83, lng: 3.26 } });
});

test('a driver sets a weekly day off', async () => {
  const expectSaved = await openOwnProfile();
  await pressControl('Sun', 'checkbox');

  await pressControl('Save');

  expectSaved({ weekdaysOff: [0] });
});

test('a driver adds a day off', async () => {
  const expectSaved = await openOwnProfile();
  await pressControl('Add days off');
  await pressControl('Add these days');

  await pressControl('Save');

  expectSaved({ absences: [{ firstDate: expect.any(String), lastDate: expect.any(String) }] });
});

test('a dispatcher opens a driver’s profile from their lane', async () => {
  await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: {
      memberships: [MEMBERS.driver],
      driverProfiles: [buildDriverProfile({ licenceExpiryDate: '2020-01-01' })],
    },
  });
  await pressControl('Plan', 'tab');
  await pressControl('Tomas Verbeke: Licence expired');

  await pressControl('Days off and licence');

  expect(await screen.findByText('This licence has expired.')).toBeOnTheScreen();
});
