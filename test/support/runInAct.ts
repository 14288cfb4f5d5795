import { act } from '@testing-library/react-native';

/** Runs `change` and waits for the renders that it causes. */
export async function runInAct(change: () => void): Promise<void> {
  await act(() => Promise.resolve(change()));
}
