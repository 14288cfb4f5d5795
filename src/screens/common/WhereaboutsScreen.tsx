import { useState } from 'react';
import { View } from 'react-native';
import {
  findNearestTown,
  getPlateLabel,
  getRouteName,
  getStatusTime,
  getWhereabouts,
  MINUTE_MS,
  type Mission,
  type TrackPoint,
  type Whereabouts,
} from '@/domain';
import { createVehicleMarker } from '@/src/components/mission/map/mapMarkers';
import { getPlaceList } from '@/src/components/request/place/placeList';
import {
  ActionBar,
  Button,
  Card,
  DateTimeField,
  DetailRow,
  NavHeader,
  QueryBoundary,
  QueryScreen,
  Screen,
  Text,
  useAction,
} from '@/src/components/ui';
import { formatDateTime } from '@/src/formatting/dates';
import { useDocument, useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useServices } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryAdjacentTrackPoint, queryMission } from '@/src/store/queries/missionQueries';

const TITLE = 'Where was the car?';

interface Answer {
  headline: string;
  details: { label: string; value: string }[];
  /** The recorded positions that the map shows. */
  points: TrackPoint[];
}

function describePlace(point: TrackPoint): string {
  const coordinates = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
  const town = findNearestTown(getPlaceList(), point);
  return town ? `Near ${town.name} (${coordinates})` : coordinates;
}

function describeRecordedPoint(label: string, point: TrackPoint | undefined) {
  if (!point) return [];
  return [{ label, value: `${formatDateTime(point.recordedAt, point)}\n${describePlace(point)}` }];
}

function describeWhereabouts(whereabouts: Whereabouts, { pickup, drop }: Mission): Answer {
  switch (whereabouts.kind) {
    case 'never_collected':
      return { headline: 'No pickup is recorded on this transfer', details: [], points: [] };
    case 'before_pickup': {
      const value = formatDateTime(whereabouts.pickedUpAt, pickup);
      const details = [{ label: 'Picked up', value }];
      return { headline: 'The car hadn’t been picked up yet', details, points: [] };
    }
    case 'after_handover': {
      const details = [{ label: 'Ended', value: formatDateTime(whereabouts.handedOverAt, drop) }];
      return { headline: 'The transfer had already ended', details, points: [] };
    }
    case 'tracked': {
      const { driverName, point } = whereabouts;
      const headline = `${driverName ?? 'An earlier driver'} was driving`;
      return { headline, details: describeRecordedPoint('Position', point), points: [point] };
    }
    case 'untracked': {
      const { driverName, previousPoint, nextPoint } = whereabouts;
      return {
        headline: `${driverName ?? 'An earlier driver'} had the car`,
        details: [
          { label: 'Position', value: 'Not recorded at that time' },
          ...describeRecordedPoint('Before', previousPoint),
          ...describeRecordedPoint('After', nextPoint),
        ],
        points: [previousPoint, nextPoint].flatMap((point) => point ?? []),
      };
    }
  }
}

function AnswerView({ answer, mission }: { answer: Answer; mission: Mission }) {
  const { MapView } = useServices();
  const markers = answer.points.map((point) => ({
    ...createVehicleMarker({ position: point, destination: mission.drop }),
    id: point.id,
    accessibilityLabel: `Position at ${formatDateTime(point.recordedAt, point)}`,
  }));
  return (
    <>
      <Card>
        <Text variant="heading" role="heading">
          {answer.headline}
        </Text>
        {answer.details.map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
      {markers.length > 0 && (
        <View className="min-h-56 grow overflow-hidden rounded-card border border-border bg-field">
          <MapView focusPoints={answer.points} markers={markers} />
        </View>
      )}
    </>
  );
}

function WhereaboutsLookup({ mission }: { mission: Mission }) {
  const { sharing } = useServices();
  const [time, setTime] = useState(() => {
    const startedAt = getStatusTime(mission, 'in_transit') ?? mission.earliestPickup;
    return Math.ceil(startedAt / MINUTE_MS) * MINUTE_MS;
  });
  const result = combineResults({
    previous: useDocuments(queryAdjacentTrackPoint(mission.id, time, 'before')),
    next: useDocuments(queryAdjacentTrackPoint(mission.id, time, 'after')),
  });
  const points = result.data && {
    previousPoint: result.data.previous[0],
    nextPoint: result.data.next[0],
  };
  const answer = points && describeWhereabouts(getWhereabouts(mission, points, time), mission);
  const subtitle = `${getPlateLabel(mission.vehicle)} · ${getRouteName(mission)}`;

  const shareAnswer = useAction(({ headline, details }: Answer) =>
    sharing.shareText(
      [
        `${mission.logisticsOrgName}, transfer ${mission.reference}: ${subtitle}`,
        `${formatDateTime(time, mission.pickup)}: ${headline}.`,
        ...details.map(({ label, value }) => `${label}: ${value}`),
      ].join('\n'),
    ),
  );

  return (
    <Screen
      header={<NavHeader title={TITLE} subtitle={subtitle} />}
      footer={
        answer && (
          <ActionBar>
            <Button
              label="Share answer"
              icon="share-outline"
              onPress={() => shareAnswer.run(answer)}
            />
          </ActionBar>
        )
      }
    >
      <DateTimeField
        label={`Time on the fine, in ${mission.pickup.locality}’s time zone`}
        mode="datetime"
        stop={mission.pickup}
        value={time}
        onChange={setTime}
      />
      <QueryBoundary result={{ ...result, data: answer }} subject="the track">
        {(loadedAnswer) => <AnswerView answer={loadedAnswer} mission={mission} />}
      </QueryBoundary>
    </Screen>
  );
}

/** Answers a fine: where an ended transfer's vehicle was at a given time, and who drove it. */
export function WhereaboutsScreen({ route }: ScreenProps<'Whereabouts'>) {
  const result = useDocument(queryMission(route.params.missionId));
  return (
    <QueryScreen title={TITLE} result={result} subject="this transfer">
      {(mission) => <WhereaboutsLookup mission={mission} />}
    </QueryScreen>
  );
}
