import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** One mission id for each mounted view, so an id can repeat. */
const initialState: string[] = [];

export const viewedMissionsSlice = createSlice({
  name: 'viewedMissions',
  initialState,
  reducers: {
    missionViewOpened: (missionIds, { payload: missionId }: PayloadAction<string>) => {
      missionIds.push(missionId);
    },
    missionViewClosed: (missionIds, { payload: missionId }: PayloadAction<string>) => {
      missionIds.splice(missionIds.indexOf(missionId), 1);
    },
  },
  selectors: { selectViewedMissionIds: (missionIds) => missionIds },
});

export const { missionViewClosed, missionViewOpened } = viewedMissionsSlice.actions;
export const { selectViewedMissionIds } = viewedMissionsSlice.selectors;
