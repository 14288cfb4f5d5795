import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';
import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';
import { SHIELD_DURATION_MS } from './TapShield';

const listShields = () => screen.queryAllByTestId('tap-shield', { includeHiddenElements: true });

function tapAccept() {
  const button = screen.getByRole('button', { name: 'Accept' });
  return runInAct(() => void fireEvent.press(button, { nativeEvent: { pageY: 700 } }));
}

const acceptButton = <Button label="Accept" onPress={() => {}} />;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tapped area is covered for the whole interval of a double tap', async () => {
  await renderWithProviders(acceptButton);
  await tapAccept();

  await runInAct(() => jest.advanceTimersByTime(450));

  expect(listShields()[0]).toHaveStyle({ top: 644, height: 112 });
});

test('the area takes touches again afterwards', async () => {
  await renderWithProviders(acceptButton);
  await tapAccept();

  await runInAct(() => jest.advanceTimersByTime(SHIELD_DURATION_MS));

  expect(listShields()).toEqual([]);
});

test('a tap in a sheet covers both the sheet and the screen under it', async () => {
  await renderWithProviders(
    <BottomSheet title="Offer" onClose={() => {}}>
      {acceptButton}
    </BottomSheet>,
  );

  await tapAccept();

  expect(listShields()).toHaveLength(2);
});

test('a repeatable button covers nothing', async () => {
  await renderWithProviders(<Button label="Accept" isRepeatable onPress={() => {}} />);

  await tapAccept();

  expect(listShields()).toEqual([]);
});
