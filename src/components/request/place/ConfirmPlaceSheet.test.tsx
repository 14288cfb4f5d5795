import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderWithProviders } from '@/test/support/renderApp';
import { ConfirmPlaceSheet } from './ConfirmPlaceSheet';

const PIN = { lat: 51.9071, lng: 4.4889, precision: 'exact' } as const;
const DRAFT = { pin: PIN, address: 'Wilhelminakade 12, Rotterdam', locality: 'Rotterdam' };
const AMSTERDAM = { lat: 52.37, lng: 4.89, precision: 'locality', locality: 'Amsterdam' };

async function confirmAfterTyping(label: string, ...texts: string[]) {
  const onConfirm = jest.fn();
  await renderWithProviders(
    <ConfirmPlaceSheet title="Drop-off" draft={DRAFT} onConfirm={onConfirm} onClose={jest.fn()} />,
  );
  for (const text of texts) await fillField(label, text);
  await pressControl('Use this place');
  return onConfirm;
}

test('an address in another town moves the pin to that town', async () => {
  const onConfirm = await confirmAfterTyping('Address', 'Damrak 1, Amsterdam');

  expect(onConfirm).toHaveBeenCalledWith(expect.objectContaining(AMSTERDAM));
});

test('a moved pin is no longer described as exact', async () => {
  await confirmAfterTyping('Address', 'Damrak 1, Amsterdam');

  expect(screen.queryByText(/navigates to this pin/)).toBeNull();
});

test('retyping the town moves the pin to that town', async () => {
  const onConfirm = await confirmAfterTyping('Town', 'Amsterdam');

  expect(onConfirm).toHaveBeenCalledWith(expect.objectContaining(AMSTERDAM));
});

test('another street in the same town drops the exact pin', async () => {
  const onConfirm = await confirmAfterTyping('Address', 'Coolsingel 40, Rotterdam');

  expect(onConfirm).toHaveBeenCalledWith(expect.objectContaining({ precision: 'locality' }));
});

test('adding a gate to the address keeps the pin', async () => {
  const onConfirm = await confirmAfterTyping('Address', `Gate 3, ${DRAFT.address}`);

  expect(onConfirm).toHaveBeenCalledWith(expect.objectContaining(PIN));
});

test('undoing an edit restores the pin and the town', async () => {
  const onConfirm = await confirmAfterTyping('Address', 'Amsterdam', DRAFT.address);

  expect(onConfirm).toHaveBeenCalledWith(
    expect.objectContaining({ ...PIN, locality: 'Rotterdam' }),
  );
});
