import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  formatMoneyShort,
  getExpectedPickupTime,
  getOpenProblems,
  hasUnacknowledgedChanges,
  PROBLEM_TYPE_LABELS,
} from '@/domain';
import { Button, EmptyState, formatDraftList, Section, Text } from '@/src/components/ui';
import { formatDay, formatShortDateTime, formatTime } from '@/src/formatting/dates';
import { useOpenDrafts } from '@/src/hooks/driver/useDraft';
import { useNow } from '@/src/hooks/useNow';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';
import { InterruptionCard } from '../InterruptionCard';
import { MissionRow, type RowNote } from '../MissionRow';
import { getHomeSections } from './homeSections';
import { OfferCard } from './OfferCard';

const PAGE_SIZE = 10;

interface HomeItemProps {
  summary: DriverMissionSummary;
  isOverdue: boolean;
}

function ScheduleRow({ summary: { mission, price }, isOverdue }: HomeItemProps) {
  const navigation = useNavigation();
  const now = useNow();
  const drafts = useOpenDrafts(mission.id);
  const { deadline, pickup, drop } = mission;
  const pickupTime = getExpectedPickupTime(mission);
  const problem = getOpenProblems(mission).at(-1);

  const notes: RowNote[] = [];
  if (isOverdue)
    notes.push({ text: `Was due ${formatShortDateTime(deadline, now, drop)}`, color: 'danger' });
  if (problem) {
    const status = problem.repliedAt ? 'Dispatch replied' : 'Dispatch has it';
    notes.push({
      text: `${PROBLEM_TYPE_LABELS[problem.problemType]} · ${status}`,
      color: 'warning',
    });
  }
  if (hasUnacknowledgedChanges(mission))
    notes.push({ text: 'Changed by dispatch', color: 'warning' });
  if (drafts.length > 0)
    notes.push({ text: `Draft: ${formatDraftList(drafts)}`, color: 'warning' });

  return (
    <MissionRow
      mission={mission}
      dateLines={[formatTime(pickupTime, pickup), formatDay(pickupTime, pickup)]}
      trailing={
        price && (
          <Text variant="bodyStrong">{formatMoneyShort(price.priceCents, price.currency)}</Text>
        )
      }
      notes={notes}
      onPress={() => navigation.navigate('MissionRun', { missionId: mission.id })}
    />
  );
}

function HomeItem({ summary, isOverdue }: HomeItemProps) {
  const navigation = useNavigation();
  const { mission, interruption } = summary;
  if (interruption) return <InterruptionCard summary={summary} interruption={interruption} />;
  if (mission.status !== 'assigned') return <ScheduleRow summary={summary} isOverdue={isOverdue} />;
  return (
    <OfferCard
      summary={summary}
      onOpen={() => navigation.navigate('MissionRun', { missionId: mission.id })}
    />
  );
}

function HomeSection({
  title,
  summaries,
}: {
  title: string;
  summaries: readonly DriverMissionSummary[];
}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = summaries.length - visibleCount;
  const isOverdue = title === 'Overdue';
  return (
    <Section
      title={title}
      count={summaries.length > PAGE_SIZE ? summaries.length : undefined}
      color={isOverdue ? 'danger' : undefined}
    >
      {summaries.slice(0, visibleCount).map((summary) => (
        <HomeItem key={summary.mission.id} summary={summary} isOverdue={isOverdue} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          variant="link"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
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
  return getHomeSections(summaries, now).map((section) => (
    <HomeSection key={section.title} {...section} />
  ));
}
