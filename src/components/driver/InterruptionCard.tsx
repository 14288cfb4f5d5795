import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getRouteName, getVehicleName, type Mission } from '@/domain';
import { ContactRow } from '@/src/components/mission/ContactRow';
import { Button, Card, Divider, Pill, PlateBadge, Text, useOverlays } from '@/src/components/ui';
import { useOpenDrafts } from '@/src/hooks/driver/useDraft';
import type { Interruption } from '@/src/sync/outbox/storedMission';

const INTERRUPTION_TEXTS: Record<Interruption, { label: string; message: string }> = {
  cancelled: { label: 'Cancelled', message: 'This mission was cancelled.' },
  reassigned: { label: 'Reassigned', message: 'This mission is no longer assigned to you.' },
  removed: { label: 'Withdrawn', message: 'You no longer have access to this mission.' },
};

const DISCARD_CONFIRMATION = {
  title: 'Discard what you haven’t saved?',
  message: 'You left a form unfinished on this mission. Dismissing deletes it and its photos.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

interface InterruptionCardProps {
  mission: Mission;
  interruption: Interruption;
  onDismiss: () => void;
}

export function InterruptionCard({ mission, interruption, onDismiss }: InterruptionCardProps) {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const hasDrafts = useOpenDrafts(mission.id).length > 0;
  const { label, message } = INTERRUPTION_TEXTS[interruption];
  const reason =
    mission.cancelReason ??
    mission.statusHistory.findLast(({ action }) => action === 'reassign')?.reason;

  async function dismissIfConfirmed() {
    if (!hasDrafts || (await confirm(DISCARD_CONFIRMATION))) onDismiss();
  }

  return (
    <Card accentColor="danger">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PlateBadge vehicle={mission.vehicle} />
        <Pill label={label} color="danger" icon="close-circle" />
      </View>
      <View>
        <Text variant="bodyStrong">{message}</Text>
        <Text variant="label" color="textMuted">
          {`${mission.reference} · ${getVehicleName(mission.vehicle)} · ${getRouteName(mission)}`}
        </Text>
      </View>
      {reason ? <Text variant="label">{`“${reason}”`}</Text> : null}
      <Text variant="label" color="textSecondary">
        If you already have the vehicle, call dispatch before you drive on.
      </Text>
      <View className="-mb-2">
        <Divider />
        <ContactRow
          name={mission.logisticsOrgName}
          description="Dispatch"
          phone={mission.dispatchPhone}
        />
      </View>
      <View className="flex-row gap-2">
        {interruption !== 'removed' && (
          <Button
            label="Expenses"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={() => navigation.navigate('Expenses', { missionId: mission.id })}
          />
        )}
        <Button
          label="Dismiss"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={dismissIfConfirmed}
        />
      </View>
    </Card>
  );
}
