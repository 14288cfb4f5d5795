import { View } from 'react-native';
import {
  formatMoney,
  formatMoneyShort,
  getPaidWaitingMinutes,
  getWaitingCents,
  getWaitingStart,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Mission,
  type MissionEventOf,
  type MissionPrice,
} from '@/domain';
import { Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectClockOffsetMs } from '@/src/store/connectivity/serverStatus';

/** `27 min 08 s`, and `1 h 05 min` from the first hour on. */
function Duration({ durationMs }: { durationMs: number }) {
  const [major, minor] =
    durationMs < HOUR_MS
      ? [
          { unit: 'min', unitMs: MINUTE_MS },
          { unit: 's', unitMs: SECOND_MS },
        ]
      : [
          { unit: 'h', unitMs: HOUR_MS },
          { unit: 'min', unitMs: MINUTE_MS },
        ];
  const minorCount = Math.floor((durationMs % major.unitMs) / minor.unitMs);

  return (
    <Text variant="amount" role="timer" isTabular>
      {Math.floor(durationMs / major.unitMs)}
      <Text variant="heading" color="textMuted">{` ${major.unit} `}</Text>
      {String(minorCount).padStart(2, '0')}
      <Text variant="heading" color="textMuted">{` ${minor.unit}`}</Text>
    </Text>
  );
}

/** The grace period in grey, then the paid time in green. */
function WaitingBar({ durationMs, graceMs }: { durationMs: number; graceMs: number }) {
  const segments = [
    { className: 'bg-textMuted', flex: Math.min(durationMs, graceMs) },
    { className: 'bg-success', flex: durationMs - graceMs },
    { className: 'bg-borderStrong', flex: graceMs - durationMs },
  ].filter(({ flex }) => flex > 0);
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-background">
      {segments.map(({ className, flex }) => (
        <View key={className} className={className} style={{ flex }} />
      ))}
    </View>
  );
}

interface WaitingTimerProps {
  mission: Mission;
  price: MissionPrice | null;
  arrival: MissionEventOf<'arrived'>;
  /** The time of the inspection's first photo, which ends the waiting. */
  endedAt: number | null;
}

export function WaitingTimer({ mission, price, arrival, endedAt }: WaitingTimerProps) {
  // The arrival and the photos carry the device's time, so the timer runs on it too.
  const now = useNow(SECOND_MS) - useAppSelector(selectClockOffsetMs);
  const formatStopTime = (time: number) =>
    formatShortDateTime(time, now, mission[arrival.stopKind]);
  const startedAt = getWaitingStart(mission, arrival.stopKind, arrival.occurredAt);
  const durationMs = Math.max(0, (endedAt ?? now) - startedAt);
  const isEarly = startedAt > arrival.occurredAt && durationMs === 0;
  const rate = price?.waitingRate;
  const graceMs = (rate?.graceMinutes ?? 0) * MINUTE_MS;
  const paidMinutes = rate ? getPaidWaitingMinutes(durationMs, rate) : 0;

  return (
    <View className="gap-2">
      <Text variant="overline" color="textMuted">
        {isEarly ? `You’re early · Waiting counts from ${formatStopTime(startedAt)}` : 'Waiting'}
      </Text>
      <View className="-mt-1 flex-row flex-wrap items-end justify-between gap-x-3">
        <Duration durationMs={durationMs} />
        {rate && paidMinutes > 0 && (
          <View className="items-end pb-1">
            <Text variant="heading" color="success">
              {`+${formatMoney(getWaitingCents(paidMinutes, rate), price.currency)}`}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${paidMinutes} min paid at ${formatMoneyShort(rate.waitingPerHourCents, price.currency)} an hour`}
            </Text>
          </View>
        )}
      </View>
      {rate && <WaitingBar durationMs={durationMs} graceMs={graceMs} />}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          variant="caption"
          color="textMuted"
        >{`Arrived ${formatStopTime(arrival.occurredAt)}`}</Text>
        {rate && (
          <Text
            variant="captionStrong"
            color="success"
          >{`Paid from ${formatStopTime(startedAt + graceMs)}`}</Text>
        )}
      </View>
    </View>
  );
}
