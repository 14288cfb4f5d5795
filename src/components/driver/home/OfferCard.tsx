import { useState } from 'react';
import { Pressable, View } from 'react-native';
import {
  declineFormSchema,
  estimateRoadKm,
  formatDistance,
  formatMoneyShort,
  getRouteName,
  getVehicleName,
  type Mission,
} from '@/domain';
import { RouteSummary } from '@/src/components/mission/RouteSummary';
import { StatusChip } from '@/src/components/mission/StatusChip';
import {
  Button,
  Card,
  FormSheet,
  FormTextField,
  PlateBadge,
  Text,
  useAppForm,
  useDriverAction,
  useOverlays,
} from '@/src/components/ui';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { transitionMission } from '@/src/sync/actions';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';
import { ChangeCard } from '../ChangeCard';
import { OtherCustodyNotice } from '../OtherCustodyNotice';

interface DeclineSheetProps {
  mission: Mission;
  onClose: () => void;
  onDeclined?: () => void;
}

function DeclineSheet({ mission, onClose, onDeclined }: DeclineSheetProps) {
  const { showSuccess } = useOverlays();
  const runAction = useDriverAction();
  const form = useAppForm({
    schema: declineFormSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => {
      if (!runAction(transitionMission(mission.id, 'decline', reason))) return;
      onClose();
      onDeclined?.();
      showSuccess('Mission declined');
    },
  });

  return (
    <FormSheet
      title="Decline this mission?"
      subtitle={`${getRouteName(mission)} goes back to dispatch.`}
      form={form}
      submitLabel="Decline mission"
      submitVariant="danger"
      canSubmitOffline
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="reason"
        label="Reason (optional)"
        placeholder="I can’t get there in time"
        multiline
      />
    </FormSheet>
  );
}

function OfferSummary({ mission, price }: DriverMissionSummary) {
  const distance = formatDistance(estimateRoadKm(mission.pickup, mission.drop), useDistanceUnit());
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <View className="grow basis-1/2 items-start gap-1">
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <PlateBadge vehicle={mission.vehicle} />
            <StatusChip status={mission.status} />
          </View>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
            <Text variant="bodyStrong" numberOfLines={2} className="shrink">
              {getVehicleName(mission.vehicle)}
            </Text>
            <Text variant="label" color="textMuted">{`About ${distance}`}</Text>
          </View>
        </View>
        {price && (
          <View className="items-end">
            <Text variant="display">{formatMoneyShort(price.priceCents, price.currency)}</Text>
            <Text variant="caption" color="textMuted">
              Your fee
            </Text>
          </View>
        )}
      </View>
      <RouteSummary mission={mission} />
    </View>
  );
}

interface OfferCardProps {
  summary: DriverMissionSummary;
  /** Opens the offer's detail. It is absent on that detail. */
  onOpen?: () => void;
  onDeclined?: () => void;
}

export function OfferCard({ summary, onOpen, onDeclined }: OfferCardProps) {
  const { mission } = summary;
  const { showSuccess } = useOverlays();
  const runAction = useDriverAction();
  const [isDeclining, setIsDeclining] = useState(false);

  function acceptMission() {
    if (runAction(transitionMission(mission.id, 'accept'))) showSuccess('Mission accepted');
  }

  return (
    <Card accentColor="accent">
      {onOpen ? (
        <Pressable
          role="button"
          accessibilityHint="Opens the addresses and notes"
          onPress={onOpen}
          className="active:opacity-70"
        >
          <OfferSummary {...summary} />
        </Pressable>
      ) : (
        <OfferSummary {...summary} />
      )}
      <OtherCustodyNotice mission={mission} />
      <ChangeCard summary={summary} />
      <View className="flex-row gap-2 pt-1">
        <Button
          label="Decline"
          variant="secondary"
          className="grow"
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label="Accept"
          icon="checkmark-circle"
          variant="success"
          className="grow-[3]"
          onPress={acceptMission}
        />
      </View>
      {isDeclining && (
        <DeclineSheet
          mission={mission}
          onClose={() => setIsDeclining(false)}
          onDeclined={onDeclined}
        />
      )}
    </Card>
  );
}
