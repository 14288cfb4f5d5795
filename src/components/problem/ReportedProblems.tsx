import { PROBLEM_TYPE_LABELS, type MissionEvent } from '../../../domain';
import { formatShortDateTime } from '../../formatting/dates';
import { ListCard, ListRow, Section, Text } from '../ui';

export function ReportedProblems({ events }: { events: readonly MissionEvent[] }) {
  const problems = events
    .filter((event) => event.type === 'problem_reported')
    .sort((first, second) => second.occurredAt - first.occurredAt);
  if (problems.length === 0) return null;

  return (
    <Section title="Already reported">
      <ListCard>
        {problems.map(({ id, problemType, reason, occurredAt }) => (
          <ListRow
            key={id}
            title={PROBLEM_TYPE_LABELS[problemType]}
            subtitle={reason}
            trailing={
              <Text variant="label" color="textMuted">
                {formatShortDateTime(occurredAt)}
              </Text>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
