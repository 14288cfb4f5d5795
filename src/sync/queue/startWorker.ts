import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS, SECOND_MS, toAppErrorData, type ErrorCode } from '@/domain';
import type { AppStartListening, AppThunk, RootState } from '@/src/createStore';
import {
  connectionRestored,
  networkChanged,
  requestFailed,
} from '@/src/store/connectivity/connectivitySlice';
import { selectIsAuthenticated } from '@/src/store/session/sessionSlice';
import { selectSaveState } from '../outbox/outboxSelectors';
import {
  attemptFailed,
  attemptSettled,
  attemptStarted,
  backoffEnded,
  isBackoffReset,
} from './attemptsSlice';

const FIRST_RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS];
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

const isConnectionChange = isAnyOf(connectionRestored, networkChanged);

export interface Worker<Task extends { id: string }> {
  selectConcurrency: (state: RootState) => number;
  /** The tasks that are due, in order. Tasks that share an `id` never run concurrently. */
  selectTasks: (state: RootState) => readonly Task[];
  /**
   * Must take the task out of `selectTasks`, or reject to have it retried. `signal` aborts when the
   * connection that the task started on is gone.
   */
  runTask: (task: Task, signal: AbortSignal) => AppThunk<Promise<void>>;
}

/** Returns `null` if repeating the request that failed with `error` can succeed. */
export function getRefusalCode(error: unknown, state: RootState): ErrorCode | null {
  const { code, isRetryable } = toAppErrorData(error);
  // The server refuses every request of an expired session, so the request itself may be valid.
  const isAuthenticationError = code === 'unauthenticated' || !selectIsAuthenticated(state);
  return isRetryable || isAuthenticationError || code === 'rate_limited' ? null : code;
}

export function startWorker<Task extends { id: string }>(
  startListening: AppStartListening,
  { selectConcurrency, selectTasks, runTask }: Worker<Task>,
): void {
  let runningCount = 0;

  function findNextTask(state: RootState): Task | undefined {
    // Work is saved before it is sent. If saving fails, sending is the only way to keep it.
    if (selectSaveState(state) === 'saving') return undefined;
    if (runningCount >= selectConcurrency(state)) return undefined;
    return selectTasks(state).find(({ id }) => (state.attempts[id]?.phase ?? 'idle') === 'idle');
  }

  startListening({
    predicate: (_action, state) => findNextTask(state) !== undefined,
    effect: async (_action, { dispatch, extra, getState, take }) => {
      const task = findNextTask(getState());
      if (!task) return;

      // Probes can fail repeatedly on a saturated connection, so only `networkChanged` aborts a retry.
      const isRetry = task.id in getState().attempts;
      const controller = new AbortController();
      const abortTask = () => controller.abort();
      take(isRetry ? networkChanged.match : isConnectionChange).then(abortTask, abortTask);

      runningCount += 1;
      dispatch(attemptStarted(task.id));
      const error = await dispatch(runTask(task, controller.signal)).then(
        () => null,
        (cause: unknown) => {
          extra.errorReporter.reportError(cause, 'queue');
          return toAppErrorData(cause);
        },
      );
      runningCount -= 1;
      if (!error) {
        dispatch(attemptSettled(task.id));
        return;
      }
      if (controller.signal.aborted) {
        dispatch(backoffEnded(task.id));
        return;
      }

      const failureCount = getState().attempts[task.id]?.failureCount ?? 0;
      dispatch(attemptFailed({ taskId: task.id, code: error.code }));
      if (error.isRetryable) dispatch(requestFailed());
      await take(isBackoffReset, FIRST_RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS);
      dispatch(backoffEnded(task.id));
    },
  });
}
