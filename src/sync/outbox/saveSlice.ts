import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_OUTBOX, outboxRestored, type Outbox } from './outboxSlice';

export const saveSlice = createSlice({
  name: 'save',
  initialState: {
    /** The outbox as storage holds it. It is the current one exactly when everything is saved. */
    savedOutbox: EMPTY_OUTBOX,
    hasFailed: false,
  },
  reducers: {
    outboxSaved: (_state, { payload }: PayloadAction<Outbox>) => ({
      savedOutbox: payload,
      hasFailed: false,
    }),
    saveFailed: (state) => {
      state.hasFailed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(outboxRestored, (_state, { payload }) => ({
      savedOutbox: payload,
      hasFailed: false,
    }));
  },
});

export const { outboxSaved, saveFailed } = saveSlice.actions;
