import { SaveFailureNotice } from '../../components/driver/SaveFailureNotice';
import { HomeSectionList } from '../../components/driverHome/HomeSectionList';
import { findMissionToResume } from '../../components/driverHome/homeSections';
import { ResumeBanner } from '../../components/driverHome/ResumeBanner';
import { ActionBar, AppHeader, QueryBoundary, Screen } from '../../components/ui';
import { UnreadableItemsNotice } from '../../components/uploads/UnreadableItemsNotice';
import { UploadsBanner } from '../../components/uploads/UploadsBanner';
import { useDriverMissions } from '../../hooks/driver/useDriverMissions';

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
    </Screen>
  );
}
