import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SubscriptionsState {
  /** One entry for each mounted view of a mission, so an id can repeat. */
  viewedMissionIds: string[];
  /** By serialized query. */
  retryCounts: Record<string, number>;
}

const initialState: SubscriptionsState = { viewedMissionIds: [], retryCounts: {} };

export const subscriptionsSlice = createSlice({
  name: 'subscriptions',
  initialState,
  reducers: {
    missionViewOpened: ({ viewedMissionIds }, { payload: missionId }: PayloadAction<string>) => {
      viewedMissionIds.push(missionId);
    },
    missionViewClosed: ({ viewedMissionIds }, { payload: missionId }: PayloadAction<string>) => {
      viewedMissionIds.splice(viewedMissionIds.indexOf(missionId), 1);
    },
    queriesRetried: ({ retryCounts }, { payload: queryKeys }: PayloadAction<string[]>) => {
      for (const key of queryKeys) retryCounts[key] = (retryCounts[key] ?? 0) + 1;
    },
  },
  selectors: {
    selectViewedMissionIds: (state) => state.viewedMissionIds,
    selectRetryCounts: (state) => state.retryCounts,
  },
});

export const { missionViewClosed, missionViewOpened, queriesRetried } = subscriptionsSlice.actions;
export const { selectRetryCounts, selectViewedMissionIds } = subscriptionsSlice.selectors;
