import { createSelector } from '@reduxjs/toolkit';
import {
  getExpectedPickupTime,
  getFullAddress,
  getVehicleName,
  hasStatus,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Mission,
} from '@/domain';
import type { AppStartListening, AppThunk, RootState } from '@/src/createStore';
import type { LocalNotification } from '@/src/services/deviceServices';
import { selectDriverMissions } from './missions/driverMissionSelectors';
import { selectIsOutboxRestored, selectSaveState } from './outbox/outboxSelectors';
import { retryRequested } from './queue/attemptsSlice';
import { selectHasSendableWork, selectQueueCounts } from './queue/selectQueueCounts';
import { startSerialListener } from './startSerialListener';

/** Android stops a task after 10 minutes, and iOS can stop it at any time. Sending then resumes. */
const MAX_SYNC_DURATION_MS = 4 * MINUTE_MS;
const PICKUP_REMINDER_LEAD_MS = HOUR_MS;
const UNSENT_WORK_DELAY_MS = 30 * MINUTE_MS;
/** iOS keeps 64 scheduled notifications. */
const MAX_PICKUP_REMINDER_COUNT = 60;

function selectIsQueueDrained(state: RootState): boolean {
  if (!state.session.isRestored) return false;
  if (!state.session.user) return true;
  return (
    selectIsOutboxRestored(state) &&
    !selectHasSendableWork(state) &&
    selectSaveState(state) !== 'saving'
  );
}

/** The body of the sync task. It keeps the runtime alive while the store's workers send. */
export function sendQueuedWork(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { backgroundSync }) => {
    dispatch(retryRequested());
    const endsAt = Date.now() + MAX_SYNC_DURATION_MS;
    while (!selectIsQueueDrained(getState())) {
      if (Date.now() >= endsAt) return false;
      await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
    }
    await backgroundSync.cancel();
    return true;
  };
}

function toPickupReminder(mission: Mission): LocalNotification {
  return {
    title: `Pickup in one hour: ${getVehicleName(mission.vehicle)}`,
    body: getFullAddress(mission.pickup),
    showAt: getExpectedPickupTime(mission) - PICKUP_REMINDER_LEAD_MS,
  };
}

const selectPickupReminders = createSelector([selectDriverMissions], (driverMissions) =>
  driverMissions
    .filter(({ mission, interruption }) => mission.status === 'accepted' && !interruption)
    .map(({ mission }) => toPickupReminder(mission))
    .sort((first, second) => first.showAt - second.showAt),
);
const selectPickupRemindersKey = createSelector([selectPickupReminders], (reminders) =>
  JSON.stringify(reminders),
);

/** Unsent work is normal during a drive, so it raises no notification until the delivery. */
function selectShouldWarnOfUnsentWork(state: RootState): boolean {
  const { itemCount, heldCount } = selectQueueCounts(state);
  if (itemCount === heldCount) return false;
  return !selectDriverMissions(state).some(({ mission }) =>
    hasStatus(mission, ['picked_up', 'in_transit']),
  );
}

function listNotifications(state: RootState, now: number): LocalNotification[] {
  const reminders = selectPickupReminders(state)
    .filter(({ showAt }) => showAt > now)
    .slice(0, MAX_PICKUP_REMINDER_COUNT);
  const unsentWorkWarning = {
    title: 'Your work hasn’t been sent yet',
    body: 'It’s safe on this phone. Open Keyroute where you have signal.',
    showAt: now + UNSENT_WORK_DELAY_MS,
  };
  return selectShouldWarnOfUnsentWork(state) ? [...reminders, unsentWorkWarning] : reminders;
}

/** Schedules what must happen while the app is closed: the sync task and the local notifications. */
export function startBackgroundWorkListeners(startListening: AppStartListening): void {
  startSerialListener(startListening, {
    selectors: [selectHasSendableWork],
    effect: async ({ extra, getState }) => {
      if (selectHasSendableWork(getState())) await extra.backgroundSync.schedule();
    },
  });

  let hasRequestedPermission = false;
  startSerialListener(startListening, {
    selectors: [selectIsOutboxRestored, selectPickupRemindersKey, selectShouldWarnOfUnsentWork],
    effect: async ({ extra: { notifications }, getState }) => {
      if (!hasRequestedPermission && listNotifications(getState(), Date.now()).length > 0) {
        hasRequestedPermission = true;
        await notifications.requestPermission();
      }
      await notifications.replaceScheduled(listNotifications(getState(), Date.now()));
    },
  });
}
