import { screen } from '@testing-library/react-native';
import * as saveStateHooks from '@/src/hooks/driver/useSaveState';
import { renderStep } from '@/test/support/driverScreens';
import { fillField } from '@/test/support/renderApp';

test('a pending write shows as "Saving"', async () => {
  const services = await renderStep('departureInspection');
  jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

  await fillField('Odometer', '50000');

  expect(await screen.findByText('Saving')).toBeOnTheScreen();
});

test('a failed write shows as "Not saved"', async () => {
  const services = await renderStep('departureInspection');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full.'));

  await fillField('Odometer', '50000');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText('Not saved yet: keep Keyroute open')).toBeOnTheScreen();
});

test('a write shorter than the debounce delay does not re-render the indicator', async () => {
  // The indicator calls this hook on each of its renders.
  const indicatorHook = jest.spyOn(saveStateHooks, 'useDebouncedSaveState');
  await renderStep('departureInspection');
  expect(indicatorHook).toHaveBeenCalled();
  indicatorHook.mockClear();

  await fillField('Odometer', '50000');

  expect(indicatorHook).not.toHaveBeenCalled();
});
