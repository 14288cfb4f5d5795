import { MissionListItem } from '@/src/components/mission/MissionListItem';
import { AppHeader, EmptyState, QueryList, Screen } from '@/src/components/ui';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useActiveRole, useSession } from '@/src/hooks/useSession';
import { queryEndedDriverMissions } from '@/src/store/queries/driverQueries';

export function HistoryScreen() {
  const { user } = useSession();
  const { membership } = useActiveRole();
  const result = usePagedDocuments(queryEndedDriverMissions(membership.organizationId, user.id));

  return (
    <Screen header={<AppHeader title="History" />} isScrollable={false}>
      <QueryList
        result={result}
        subject="your history"
        renderItem={(mission) => <MissionListItem mission={mission} />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title="No past missions yet"
            message="Complete a mission and it’s kept here, with its photos, expenses and signatures."
          />
        }
      />
    </Screen>
  );
}
