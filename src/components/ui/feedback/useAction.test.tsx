import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderWithProviders } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';
import { Button } from '../controls/Button';
import { useAction } from './useAction';

const createPendingAction = () => jest.fn(() => new Promise(() => {}));

function ActionButton({ action }: { action: () => Promise<unknown> }) {
  const { run, isRunning } = useAction(action);
  return <Button label={isRunning ? 'Sending' : 'Send'} onPress={run} />;
}

test('two presses before the next render run the action once', async () => {
  const action = createPendingAction();
  await renderWithProviders(<ActionButton action={action} />);
  const button = screen.getByRole('button', { name: 'Send' });

  await runInAct(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(action).toHaveBeenCalledTimes(1);
});

test('a pending action is reported as running', async () => {
  await renderWithProviders(<ActionButton action={createPendingAction()} />);

  await pressControl('Send');

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

test('an action that was rejected can run again', async () => {
  const action = jest.fn(() => Promise.reject(new Error('Injected by the test.')));
  await renderWithProviders(<ActionButton action={action} />);
  await pressControl('Send');

  await pressControl('Send');

  expect(action).toHaveBeenCalledTimes(2);
});
