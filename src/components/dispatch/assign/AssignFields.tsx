import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  createAmountTextSchema,
  estimateMissionMs,
  estimateRoadKm,
  formatDistance,
  getFirstName,
  getVehicleName,
  HOUR_MS,
  MINUTE_MS,
  parseAmountCents,
  priceCentsSchema,
  type DriverOption,
  type Mission,
} from '@/domain';
import { MarginBlock } from '@/src/components/mission/price/MarginBlock';
import {
  FieldError,
  InlineLabelField,
  Notice,
  PlateBadge,
  QueryBoundary,
  Section,
  Text,
} from '@/src/components/ui';
import { formatShortDateTime, formatTime } from '@/src/formatting/dates';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { PartialListNotice } from '../PartialListNotice';
import { describeConflict, RankedDriverList } from './RankedDriverList';

const DURATION_STEP_MS = 5 * MINUTE_MS;

export function createAssignmentSchema(currency: string) {
  return z.object({
    driverId: z.string().nullable().pipe(z.string('Choose a driver.')),
    priceCents: createAmountTextSchema(currency).pipe(priceCentsSchema),
    reason: z.string(),
  });
}
type AssignmentSchema = ReturnType<typeof createAssignmentSchema>;
type AssignmentControl = Control<z.input<AssignmentSchema>, unknown, z.output<AssignmentSchema>>;

/** Returns the form's current choice. `feeCents` is `null` while its text is not an amount. */
export function useAssignment(control: AssignmentControl, options: DriverOption[] | undefined) {
  const [driverId, feeText] = useWatch({ control, name: ['driverId', 'priceCents'] });
  const fee = parseAmountCents(feeText);
  return {
    option: options?.find(({ route }) => route.driverDay.driverId === driverId),
    feeCents: fee.isValid ? fee.value : null,
  };
}

/** `1 h 55 min` */
function formatEstimate(durationMs: number): string {
  const roundedMs = Math.round(durationMs / DURATION_STEP_MS) * DURATION_STEP_MS;
  const hours = Math.floor(roundedMs / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

function TripOutline({ mission }: { mission: Mission }) {
  const distanceUnit = useDistanceUnit();
  const { pickup, drop, earliestPickup, deadline } = mission;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="bodyStrong" className="shrink" numberOfLines={1}>
          {getVehicleName(mission.vehicle)}
        </Text>
        <PlateBadge vehicle={mission.vehicle} />
      </View>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-full border-2 border-accent" />
          <Text variant="labelStrong" className="shrink" numberOfLines={1}>
            {pickup.locality}
          </Text>
          <View className="h-px min-w-2 grow bg-borderStrong" />
          <Text variant="labelStrong" color="textSecondary" className="shrink-0">
            {formatDistance(estimateRoadKm(pickup, drop), distanceUnit)}
          </Text>
          <View className="h-px min-w-2 grow bg-borderStrong" />
          <Text variant="labelStrong" className="max-w-[34%] shrink-0" numberOfLines={1}>
            {drop.locality}
          </Text>
          <View className="h-2.5 w-2.5 rounded-sm bg-text" />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="textMuted">
            From {formatTime(earliestPickup, pickup)}
          </Text>
          <Text variant="caption" color="textMuted">
            About {formatEstimate(estimateMissionMs(mission))}
          </Text>
          <Text variant="caption" color="textMuted">
            By {formatShortDateTime(deadline, earliestPickup, drop)}
          </Text>
        </View>
      </View>
    </View>
  );
}

function ConflictNotice({ option }: { option: DriverOption }) {
  const message = describeConflict(option);
  if (!message) return null;
  const name = getFirstName(option.route.driverDay.driver.fullName);
  return (
    <Notice
      color="warning"
      icon="warning"
      title={`${name}: ${message}`}
      message="You can still choose this driver."
    />
  );
}

interface AssignFieldsProps {
  control: AssignmentControl;
  mission: Mission;
  optionsResult: QueryResult<DriverOption[]>;
}

/** The fee comes before the drivers, so that no list can push it out of view. */
export function AssignFields({ control, mission, optionsResult }: AssignFieldsProps) {
  const fee = useController({ control, name: 'priceCents' });
  const driver = useController({ control, name: 'driverId' });
  const { option, feeCents } = useAssignment(control, optionsResult.data);
  const { ref: feeRef, value: feeText, onChange: setFeeText } = fee.field;

  return (
    <>
      <TripOutline mission={mission} />
      <View className="flex-row gap-4">
        <View className="min-w-[160px] flex-1">
          <InlineLabelField
            ref={feeRef}
            label="Driver fee"
            size="large"
            inputMode="decimal"
            enterKeyHint="done"
            value={feeText}
            error={fee.fieldState.error?.message}
            placeholder={`In ${mission.currency}`}
            onChangeText={(text) => setFeeText(text)}
          />
        </View>
        <MarginBlock mission={mission} feeCents={feeCents} />
      </View>
      <Section title="Drivers · best match first">
        <FieldError message={driver.fieldState.error?.message} />
        <PartialListNotice result={optionsResult} />
        <QueryBoundary result={optionsResult} subject="drivers">
          {(options) => (
            <RankedDriverList
              options={options}
              driverId={driver.field.value}
              onChange={driver.field.onChange}
            />
          )}
        </QueryBoundary>
        {option && <ConflictNotice option={option} />}
      </Section>
    </>
  );
}
