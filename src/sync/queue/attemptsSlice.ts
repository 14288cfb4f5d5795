import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@/domain';
import { connectionRestored } from '@/src/store/connectivity/connectivitySlice';
import { signedIn } from '@/src/store/session/sessionSlice';

export interface Attempt {
  phase: 'running' | 'backoff' | 'idle';
  failureCount: number;
  errorCode: ErrorCode | null;
}

/** By task id. It is not persisted, so a restart retries everything at once. */
const initialState: Record<string, Attempt> = {};

/** The driver's "Try again now". */
export const retryRequested = createAction('attempts/retryRequested');

export const isBackoffReset = isAnyOf(connectionRestored, retryRequested, signedIn);

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {
    attemptStarted: (attempts, { payload: taskId }: PayloadAction<string>) => {
      const failureCount = attempts[taskId]?.failureCount ?? 0;
      attempts[taskId] = { phase: 'running', failureCount, errorCode: null };
    },
    attemptFailed: (attempts, { payload }: PayloadAction<{ taskId: string; code: ErrorCode }>) => {
      const failureCount = (attempts[payload.taskId]?.failureCount ?? 0) + 1;
      attempts[payload.taskId] = { phase: 'backoff', failureCount, errorCode: payload.code };
    },
    attemptSettled: (attempts, { payload: taskId }: PayloadAction<string>) => {
      delete attempts[taskId];
    },
    backoffEnded: (attempts, { payload: taskId }: PayloadAction<string>) => {
      const attempt = attempts[taskId];
      if (attempt) attempt.phase = 'idle';
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isBackoffReset, (attempts) => {
      for (const attempt of Object.values(attempts)) attempt.failureCount = 0;
    });
  },
});

export const { attemptFailed, attemptSettled, attemptStarted, backoffEnded } =
  attemptsSlice.actions;
