import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { pressControl, renderWithProviders } from '@/test/support/renderApp';
import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';
import { useOverlays } from './OverlayContext';

const CONFIRMATION = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Yes' };

function ParentSheet({ onAnswer }: { onAnswer?: (isConfirmed: boolean) => void }) {
  const { confirm } = useOverlays();
  const [isNestedOpen, setIsNestedOpen] = useState(false);
  return (
    <BottomSheet title="Parent" onClose={jest.fn()}>
      <Button label="Open nested" onPress={() => setIsNestedOpen(true)} />
      <Button label="Delete" onPress={() => void confirm(CONFIRMATION).then(onAnswer)} />
      {isNestedOpen && (
        <BottomSheet title="Nested" onClose={() => setIsNestedOpen(false)}>
          {null}
        </BottomSheet>
      )}
    </BottomSheet>
  );
}

async function pressSystemBack() {
  await act(() => Promise.resolve(void fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')));
}

test('a nested sheet shares its parent’s native modal', async () => {
  await renderWithProviders(<ParentSheet />);

  await pressControl('Open nested');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a nested sheet hides its parent from screen readers', async () => {
  await renderWithProviders(<ParentSheet />);

  await pressControl('Open nested');

  expect(screen.getByRole('heading')).toHaveTextContent('Nested');
});

test('the system back button closes only the top sheet', async () => {
  await renderWithProviders(<ParentSheet />);
  await pressControl('Open nested');

  await pressSystemBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Parent');
});

test('the system back button cancels a dialog that is open over a sheet', async () => {
  const onAnswer = jest.fn();
  await renderWithProviders(<ParentSheet onAnswer={onAnswer} />);
  await pressControl('Delete');

  await pressSystemBack();

  expect(onAnswer).toHaveBeenCalledWith(false);
});
