import { HomeSectionList } from '@/src/components/driver/home/HomeSectionList';
import { findMissionToResume } from '@/src/components/driver/home/homeSections';
import { ResumeBanner } from '@/src/components/driver/home/ResumeBanner';
import { UnreadableItemsNotice } from '@/src/components/driver/uploads/UnreadableItemsNotice';
import { UploadsBanner } from '@/src/components/driver/uploads/UploadsBanner';
import {
  ActionBar,
  AppHeader,
  IconText,
  QueryBoundary,
  SaveFailureNotice,
  Screen,
} from '@/src/components/ui';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { retryFailedQueries } from '@/src/store/api/retryFailedQueries';
import {
  selectDriverMissions,
  type DriverMissionSummary,
} from '@/src/sync/missions/driverMissionSelectors';
import {
  selectIsOpenListTruncated,
  selectOpenMissionsResult,
} from '@/src/sync/missions/snapshotSelectors';

/** The driver's open missions, and the interrupted ones not yet dismissed, by pickup time. */
function useDriverMissions(): QueryResult<DriverMissionSummary[]> {
  const dispatch = useAppDispatch();
  const missions = useAppSelector(selectDriverMissions);
  const listResult = useAppSelector(selectOpenMissionsResult);
  const isTruncated = useAppSelector(selectIsOpenListTruncated);
  return {
    data: missions.length > 0 || listResult?.documents ? missions : undefined,
    error: listResult?.error,
    unreadableCount: listResult?.unreadableIds?.length,
    isTruncated,
    retry: () => dispatch(retryFailedQueries()),
  };
}

export function DriverHomeScreen() {
  const result = useDriverMissions();
  const missionToResume = findMissionToResume(result.data ?? []);

  return (
    <Screen
      header={<AppHeader title="Missions" />}
      footer={
        missionToResume && (
          <ActionBar variant="plain">
            <ResumeBanner summary={missionToResume} />
          </ActionBar>
        )
      }
    >
      <SaveFailureNotice />
      <UnreadableItemsNotice />
      <UploadsBanner />
      <QueryBoundary result={result} subject="your missions">
        {(summaries) => <HomeSectionList summaries={summaries} />}
      </QueryBoundary>
      {result.isTruncated && (
        <IconText
          icon="information-circle-outline"
          text="You have more missions. The later ones appear as you finish these."
        />
      )}
    </Screen>
  );
}
