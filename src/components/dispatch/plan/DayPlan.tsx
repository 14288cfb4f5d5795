import { useState } from 'react';
import { View } from 'react-native';
import {
  formatCount,
  getFirstName,
  MISSION_STATUS_LABELS,
  type DriverDay,
  type Mission,
} from '@/domain';
import { STATUS_STYLES } from '@/src/components/mission/StatusChip';
import { EmptyState, IconButton, QueryList, Text } from '@/src/components/ui';
import { useNow } from '@/src/hooks/useNow';
import { colors } from '@/src/theme/colors';
import { AssignSheet } from '../assign/AssignSheet';
import { useDriverDays, useEndedMissions, useOpenMissions } from '../dispatchHooks';
import { PartialListNotice } from '../PartialListNotice';
import { addDays, findFirstWorkDate, formatPlanDate, getWorkDate, toPlanDay } from '../planDay';
import { DriverDaySheet } from './DriverDaySheet';
import { DriverLane, Hatch, isIdleAbsence, LaneAxis } from './DriverLane';
import { getTimeAxis } from './timeAxis';
import { UnassignedTray } from './UnassignedTray';

const LEGEND_STATUSES = ['completed', 'in_transit', 'accepted', 'assigned'] as const;

function Legend() {
  return (
    <View
      className="flex-row flex-wrap justify-between gap-x-2 gap-y-1 border-t border-divider pt-2"
      aria-hidden
    >
      {LEGEND_STATUSES.map((status) => (
        <View key={status} className="flex-row items-center gap-1">
          <View
            className="h-2 w-2 rounded-sm"
            style={{ backgroundColor: colors[STATUS_STYLES[status].color] }}
          />
          <Text variant="caption" color="textMuted">
            {MISSION_STATUS_LABELS[status]}
          </Text>
        </View>
      ))}
      <View className="flex-row items-center gap-1">
        <View className="w-2.5">
          <Hatch />
        </View>
        <Text variant="caption" color="textMuted">
          Empty
        </Text>
      </View>
    </View>
  );
}

interface DayPagerProps {
  title: string;
  subtitle: string;
  onMove: (dayCount: number) => void;
}

function DayPager({ title, subtitle, onMove }: DayPagerProps) {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-1">
      <IconButton icon="chevron-back" label="Previous day" onPress={() => onMove(-1)} />
      <View className="flex-1">
        <Text variant="bodyStrong" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" className="text-center">
          {subtitle}
        </Text>
      </View>
      <IconButton icon="chevron-forward" label="Next day" onPress={() => onMove(1)} />
    </View>
  );
}

function describeProgress(missionCount: number, requestCount: number): string {
  if (missionCount === 0) return 'No transfers';
  return `${(missionCount - requestCount).toLocaleString()} of ${formatCount(missionCount, 'transfer')} assigned`;
}

/** A lane has room for one name: the first name, or the surname if another driver shares that. */
function getLaneName({ driver }: DriverDay, driverDays: readonly DriverDay[]): string {
  const firstName = getFirstName(driver.fullName);
  const isShared = driverDays.some(
    (other) => other.driver !== driver && getFirstName(other.driver.fullName) === firstName,
  );
  return isShared ? driver.fullName.replace(firstName, '').trim() || firstName : firstName;
}

/** Lists the absent drivers last, unless they have trips that someone must take over. */
function toLanes(driverDays: readonly DriverDay[]) {
  return driverDays
    .map((driverDay) => ({ id: driverDay.driverId, driverDay }))
    .sort(
      (first, second) =>
        Number(isIdleAbsence(first.driverDay)) - Number(isIdleAbsence(second.driverDay)),
    );
}

/** A lane for each driver on one day, above that day's requests. It fills its parent. */
export function DayPlan() {
  const now = useNow();
  const openMissions = useOpenMissions().data;
  const [chosenDate, setChosenDate] = useState<string>();
  const [selectedDriverId, setSelectedDriverId] = useState<string>();
  const [missionToAssign, setMissionToAssign] = useState<Mission>();
  const closeAssignSheet = () => setMissionToAssign(undefined);

  const date = chosenDate ?? findFirstWorkDate(openMissions ?? [], now);
  const result = useDriverDays(date, now);
  const endedMissions = useEndedMissions(date).data ?? [];
  const finishedCount = endedMissions.filter(({ status }) => status !== 'cancelled').length;
  const missions = (openMissions ?? []).filter((mission) => getWorkDate(mission, now) === date);
  const requests = missions.filter(({ status }) => status === 'requested');
  const axis = getTimeAxis(toPlanDay(date), result.data ?? []);
  const lanes = result.data && toLanes(result.data);
  const selectedDay = result.data?.find(({ driverId }) => driverId === selectedDriverId);

  return (
    <>
      <DayPager
        title={formatPlanDate(date, now)}
        subtitle={
          result.data ? describeProgress(missions.length + finishedCount, requests.length) : ' '
        }
        onMove={(dayCount) => setChosenDate(addDays(date, dayCount))}
      />
      {lanes?.length ? <LaneAxis axis={axis} now={now} /> : null}
      <QueryList
        result={{ ...result, data: lanes }}
        subject="the plan"
        isCompact
        header={result.isTruncated ? <PartialListNotice result={result} /> : undefined}
        footer={lanes?.length ? <Legend /> : undefined}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No drivers yet"
            message="Invite drivers in the Manage tab."
          />
        }
        renderItem={({ id, driverDay }) => (
          <DriverLane
            driverDay={driverDay}
            name={getLaneName(driverDay, result.data ?? [])}
            axis={axis}
            now={now}
            onPress={() => setSelectedDriverId(id)}
          />
        )}
      />
      {requests.length > 0 && (
        <UnassignedTray date={date} requests={requests} onSelect={setMissionToAssign} />
      )}
      {selectedDay && (
        <DriverDaySheet
          driverDay={selectedDay}
          now={now}
          onClose={() => setSelectedDriverId(undefined)}
        />
      )}
      {missionToAssign && (
        <AssignSheet
          mission={missionToAssign}
          onAssigned={closeAssignSheet}
          onClose={closeAssignSheet}
        />
      )}
    </>
  );
}
