import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEnergyLevelLabel } from '@/domain';
import {
  BottomSheet,
  Button,
  ListCard,
  Notice,
  PlateBadge,
  Text,
  useDriverAction,
} from '@/src/components/ui';
import { formatKilometers } from '@/src/formatting/formatKilometers';
import { useHasDraft } from '@/src/hooks/driver/useDraft';
import { useServices } from '@/src/hooks/useServices';
import { transitionMission } from '@/src/sync/actions';
import { getDamageDraftKey } from '@/src/sync/outbox/draft';
import type { Checklist } from './getChecklist';

const INSPECTION_KINDS = {
  departure: { action: 'pick_up', confirmLabel: 'Confirm pickup', damageLabel: 'Damage' },
  arrival: { action: 'deliver', confirmLabel: 'Confirm arrival', damageLabel: 'New damage' },
} as const;

function SummaryRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View
      accessible
      className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 py-3"
    >
      <Text color="textMuted">{label}</Text>
      {children}
    </View>
  );
}

interface InspectionSummarySheetProps {
  checklist: Checklist;
  onClose: () => void;
}

export function InspectionSummarySheet({ checklist, onClose }: InspectionSummarySheetProps) {
  const { haptics } = useServices();
  const runAction = useDriverAction();
  const { mission, kind, inspection, odometerKm, drivenKm, photos, damages } = checklist;
  const { action, confirmLabel, damageLabel } = INSPECTION_KINDS[kind];
  const damageCount = damages.filter(({ isNew }) => isNew === (kind === 'arrival')).length;
  const hasDamageDraft = useHasDraft(getDamageDraftKey(mission.id, kind));
  const isLongDistance = checklist.odometerCheck === 'needs_confirmation';
  const distanceText = drivenKm === null ? null : formatKilometers(drivenKm);

  function lockInspection() {
    if (!runAction(transitionMission(mission.id, action))) return;
    haptics.playFeedback('success');
    onClose();
  }

  return (
    <BottomSheet
      title="Is this right?"
      subtitle="You can’t change it after you confirm."
      onClose={onClose}
      footer={
        <Button
          label={isLongDistance ? `Yes, I drove ${distanceText}` : confirmLabel}
          onPress={lockInspection}
        />
      }
    >
      {isLongDistance && (
        <Notice
          color="warning"
          icon="warning"
          title={`Did you really drive ${distanceText}?`}
          message="That’s unusually far. Check the odometer before you confirm."
        />
      )}
      {hasDamageDraft && (
        <Notice
          color="warning"
          icon="create"
          title="One damage is still a draft"
          message="It won’t be recorded unless you go back and save it."
        />
      )}
      <ListCard>
        <SummaryRow label="Plate">
          <PlateBadge vehicle={mission.vehicle} />
        </SummaryRow>
        {odometerKm !== null && (
          <SummaryRow label="Odometer">
            <Text variant="title">{formatKilometers(odometerKm)}</Text>
          </SummaryRow>
        )}
        {distanceText !== null && (
          <SummaryRow label="Driven">
            <Text variant="bodyStrong">{distanceText}</Text>
          </SummaryRow>
        )}
        <SummaryRow label={getEnergyLevelLabel(mission.vehicle)}>
          <Text variant="bodyStrong">{`${inspection?.fuelPercent}%`}</Text>
        </SummaryRow>
        <SummaryRow label="Photos">
          <Text variant="bodyStrong">{photos.length}</Text>
        </SummaryRow>
        <SummaryRow label={damageLabel}>
          <Text variant="bodyStrong" color={damageCount > 0 ? 'warning' : 'text'}>
            {damageCount > 0 ? `${damageCount} recorded` : 'None'}
          </Text>
        </SummaryRow>
      </ListCard>
    </BottomSheet>
  );
}
