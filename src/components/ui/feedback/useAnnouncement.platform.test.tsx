import { AccessibilityInfo, Platform } from 'react-native';
import { pressControl, renderWithProviders } from '@/test/support/renderApp';
import { Button } from '../controls/Button';
import { FieldError } from '../fields/fieldParts';
import { useOverlays } from '../overlays/OverlayContext';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const listAnnouncements = () => announce.mock.calls.map(([message]) => message);

/** TalkBack reads `aria-live` regions by itself, and would read an announced text twice. */
const getExpectedAnnouncements = (message: string) => (Platform.OS === 'ios' ? [message] : []);

function SaveButton() {
  const { showSuccess } = useOverlays();
  return <Button label="Save" onPress={() => showSuccess('Saved')} />;
}

beforeEach(() => announce.mockClear());

test('a field error is announced to VoiceOver', async () => {
  await renderWithProviders(<FieldError message="Enter the plate." />);

  expect(listAnnouncements()).toEqual(getExpectedAnnouncements('Enter the plate.'));
});

test('a toast is announced to VoiceOver', async () => {
  await renderWithProviders(<SaveButton />);

  await pressControl('Save');

  expect(listAnnouncements()).toEqual(getExpectedAnnouncements('Saved'));
});
