import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '@/domain';
import type { AppStartListening } from '@/src/createStore';
import { commandRetried, commandsQueued } from '../outbox/outboxSlice';
import { retryRequested } from './attemptsSlice';

export const EDIT_DEBOUNCE_MS = 4 * SECOND_MS;

interface EditDebounce {
  /** The write of the inspection that the driver is editing. */
  commandId: string | null;
  /** True from the second consecutive edit. The first is sent at once. */
  isHeld: boolean;
}

const initialState: EditDebounce = { commandId: null, isHeld: false };

/**
 * Holds an inspection's write while the driver types, so that a note is not one request for each
 * keystroke. Every keystroke is still saved locally, and any other command releases the write.
 */
export const editDebounceSlice = createSlice({
  name: 'editDebounce',
  initialState,
  reducers: { typingPaused: () => initialState },
  extraReducers: (builder) => {
    builder.addCase(commandsQueued, (state, { payload: [command, ...otherCommands] }) => {
      const isEdit = command?.type === 'write' && command.record.collection === 'inspections';
      if (!isEdit || otherCommands.length > 0) return initialState;
      return { commandId: command.id, isHeld: command.id === state.commandId };
    });
    builder.addMatcher(isAnyOf(commandRetried, retryRequested), () => initialState);
  },
  selectors: { selectHeldCommandId: ({ commandId, isHeld }) => (isHeld ? commandId : null) },
});

export const { selectHeldCommandId } = editDebounceSlice.selectors;

export function startDebounceListener(startListening: AppStartListening): void {
  startListening({
    actionCreator: commandsQueued,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (getState().editDebounce.commandId === null) return;
      await delay(EDIT_DEBOUNCE_MS);
      dispatch(editDebounceSlice.actions.typingPaused());
    },
  });
}
