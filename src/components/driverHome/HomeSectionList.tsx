import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissMission } from '../../sync/actions';
import type { DriverMissionSummary } from '../../sync/missions/driverMissionSelectors';
import { InterruptionCard } from '../driver/InterruptionCard';
import { EmptyState, Section } from '../ui';
import { getHomeSections } from './homeSections';
import { OfferCard } from './OfferCard';
import { ScheduleRow } from './ScheduleRow';

function HomeItem({ summary, isOverdue }: { summary: DriverMissionSummary; isOverdue: boolean }) {
  const dispatch = useAppDispatch();
  const { mission, price, interruption } = summary;
  if (interruption) {
    return (
      <InterruptionCard
        mission={mission}
        interruption={interruption}
        onDismiss={() => dispatch(dismissMission(mission.id))}
      />
    );
  }
  if (mission.status === 'assigned') return <OfferCard mission={mission} price={price} />;
  return <ScheduleRow mission={mission} price={price} isOverdue={isOverdue} />;
}

export function HomeSectionList({ summaries }: { summaries: readonly DriverMissionSummary[] }) {
  const now = useNow();
  if (summaries.length === 0) {
    return (
      <EmptyState
        title="No missions right now"
        message="When dispatch offers you a mission, it appears here and you get an email."
      />
    );
  }

  return getHomeSections(summaries, now).map((section) => {
    const isOverdue = section.title === 'Overdue';
    return (
      <Section key={section.title} title={section.title} color={isOverdue ? 'danger' : undefined}>
        {section.summaries.map((summary) => (
          <HomeItem key={summary.mission.id} summary={summary} isOverdue={isOverdue} />
        ))}
      </Section>
    );
  });
}
