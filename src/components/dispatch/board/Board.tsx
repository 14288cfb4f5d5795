import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Mission } from '@/domain';
import { Button, EmptyState, QueryList, SectionLabel } from '@/src/components/ui';
import { toCalendarDate } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import { isPartyMatch, type PartyFilter } from '@/src/store/queries/missionListQueries';
import { AssignSheet } from '../assign/AssignSheet';
import { useEndedMissions, useOpenMissions } from '../dispatchHooks';
import { PartialListNotice } from '../PartialListNotice';
import { AttentionStrip } from './AttentionStrip';
import { BoardRow } from './BoardRow';
import { DayStrip } from './DayStrip';
import { getBoardDays, getBoardItems, type BoardItem } from './getBoardDays';
import { useAttentionItems } from './useAttentionItems';

function BoardFooter({ date, filter }: { date: string; filter: PartyFilter }) {
  const navigation = useNavigation();
  const completedCount = (useEndedMissions(date).data ?? []).filter(
    (mission) => mission.status === 'completed' && isPartyMatch(mission, filter),
  ).length;
  const openCompleted = () =>
    navigation.navigate('MissionSearch', { ...filter, status: 'completed' });

  return (
    <View className="flex-row flex-wrap gap-2 pt-3">
      <Button
        label="Import transfers"
        icon="document-text-outline"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => navigation.navigate('ImportTransfers')}
      />
      {completedCount > 0 && (
        <Button
          label={`Completed today · ${completedCount.toLocaleString()}`}
          variant="secondary"
          size="small"
          className="grow"
          onPress={openCompleted}
        />
      )}
    </View>
  );
}

function describeEmptyDay(hasOpenMissions: boolean, hasMatches: boolean) {
  if (!hasOpenMissions) {
    return {
      title: 'No open transfers',
      message: 'Your clients’ requests appear here as soon as they send them.',
    };
  }
  return hasMatches
    ? { title: 'Nothing open on this day', message: 'Choose another day above.' }
    : { title: 'No matching transfers', message: 'Nothing open matches these filters.' };
}

interface BoardProps {
  filter: PartyFilter;
  /** Drawn above the day strip. */
  header?: ReactNode;
}

/** One day's open transfers, under what needs attention on any day. It fills its parent. */
export function Board({ filter, header }: BoardProps) {
  const now = useNow();
  const result = useOpenMissions();
  const attentionResult = useAttentionItems(now);
  const [chosenDate, setChosenDate] = useState<string>();
  const [missionToAssign, setMissionToAssign] = useState<Mission>();
  const closeSheet = () => setMissionToAssign(undefined);

  const matches = (result.data ?? []).filter((mission) => isPartyMatch(mission, filter));
  const days = getBoardDays(matches, now);
  const day =
    days.find(({ date }) => date === chosenDate) ??
    days.find(({ missions }) => missions.length > 0);
  const date = day?.date ?? toCalendarDate(now);
  const attentionItems = attentionResult.data?.filter(({ mission }) =>
    isPartyMatch(mission, filter),
  );

  function renderItem(item: BoardItem) {
    if (item.type === 'mission') {
      const { mission } = item;
      return (
        <BoardRow
          mission={mission}
          date={date}
          now={now}
          onAssign={() => setMissionToAssign(mission)}
        />
      );
    }
    return (
      <View className="-mx-1 pt-2">
        <SectionLabel title={item.title} count={item.count} />
      </View>
    );
  }

  return (
    <>
      <QueryList
        result={{ ...result, data: result.data && getBoardItems(day?.missions ?? []) }}
        subject="the board"
        isCompact
        header={
          <>
            {header}
            {result.data && (
              <DayStrip days={days} selectedDate={date} now={now} onSelect={setChosenDate} />
            )}
            <PartialListNotice result={result.isTruncated ? result : attentionResult} />
            <AttentionStrip result={{ ...attentionResult, data: attentionItems }} now={now} />
          </>
        }
        footer={result.data && <BoardFooter date={date} filter={filter} />}
        emptyState={
          <EmptyState {...describeEmptyDay(result.data?.length !== 0, matches.length > 0)} />
        }
        getItemType={(item) => item.type}
        renderItem={renderItem}
      />
      {missionToAssign && (
        <AssignSheet mission={missionToAssign} onAssigned={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
