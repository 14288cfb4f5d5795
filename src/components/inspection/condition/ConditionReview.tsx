import { Fragment } from 'react';
import { View } from 'react-native';
import {
  getInspectionStop,
  INSPECTION_KIND_LABELS,
  type ConditionNote,
  type ConditionStatement,
  type InspectionKind,
  type Mission,
  type Photo,
} from '@/domain';
import { Avatar, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import { ConditionHeadline } from './ConditionHeadline';
import { CompareRow, DamageRow, ReadingRow } from './conditionRows';

function NoteBubble({ note: { label, authorName, text } }: { note: ConditionNote }) {
  return (
    <View accessible className="flex-row gap-2">
      <Avatar name={authorName} />
      <View className="flex-1 gap-0.5 rounded-tile rounded-tl-plate bg-field px-3 py-2.5">
        <Text variant="caption" color="textMuted">{`${label} from ${authorName}`}</Text>
        <Text variant="label">{text}</Text>
      </View>
    </View>
  );
}

interface ConditionReviewProps {
  mission: Mission;
  statement: ConditionStatement;
  /** Omit it inside a sheet, which would cover the photo viewer. */
  onOpenPhotos?: (photos: Photo[]) => void;
}

/** Shows the whole statement. Findings, notes, new damage and losses come first. */
export function ConditionReview({ mission, statement, onOpenPhotos }: ConditionReviewProps) {
  const now = useNow();
  const { damages, readings, notes, remarks } = statement;
  const sortedDamages = [...damages].sort((a, b) => Number(b.isNew) - Number(a.isNew));
  const sortedReadings = [...readings].sort((a, b) => Number(!a.finding) - Number(!b.finding));
  const correctedInspections = [statement.departure, statement.arrival].filter(
    (inspection) => inspection && inspection.odometerKm !== inspection.enteredOdometerKm,
  );

  function renderColumnHeader(kind: InspectionKind) {
    const stop = getInspectionStop(mission, kind);
    const completedAt = statement[kind]?.completedAt;
    const timeText = completedAt ? formatShortDateTime(completedAt, now, stop) : null;
    return (
      <>
        <Text variant="captionStrong" color={kind === statement.kind ? 'text' : 'textMuted'}>
          {INSPECTION_KIND_LABELS[kind]}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {[timeText, stop.locality].filter(Boolean).join(' · ')}
        </Text>
      </>
    );
  }

  return (
    <View className="gap-2">
      <ConditionHeadline
        statement={statement}
        vehicle={mission.vehicle}
        onOpenPhotos={onOpenPhotos}
      />
      {[...notes, ...remarks].map((note, index) => (
        <NoteBubble key={index} note={note} />
      ))}
      <View>
        {statement.kind === 'arrival' && (
          <CompareRow statement={statement} renderCell={renderColumnHeader} />
        )}
        {sortedDamages.map((damage) => (
          <Fragment key={damage.number}>
            <DamageRow statement={statement} damage={damage} onOpenPhotos={onOpenPhotos} />
            <View className="h-px bg-divider" />
          </Fragment>
        ))}
        {sortedReadings.map((reading) => (
          <ReadingRow key={reading.item} statement={statement} reading={reading} />
        ))}
        {correctedInspections.length > 0 && (
          <Text variant="caption" color="warning" className="pl-8">
            Dispatch corrected the odometer
          </Text>
        )}
      </View>
    </View>
  );
}
