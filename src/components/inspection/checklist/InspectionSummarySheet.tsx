import { useState } from 'react';
import { formatDistance, getPlateLabel } from '@/domain';
import {
  BottomSheet,
  Button,
  Notice,
  Section,
  UnfinishedDraftsNotice,
  useDriverAction,
} from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { transitionMission } from '@/src/sync/actions';
import { ConditionReview } from '../condition/ConditionReview';
import { EquipmentFields } from './EquipmentFields';
import type { Checklist } from './getChecklist';
import { useDamageList } from './useDamageList';

const INSPECTION_KINDS = {
  departure: { action: 'pick_up', confirmLabel: 'Confirm pickup' },
  arrival: { action: 'deliver', confirmLabel: 'Confirm arrival' },
} as const;

function hasUncheckedEquipment({ inspection, statement }: Checklist): boolean {
  const hadCable = statement.departure?.hasChargingCable === true;
  return (
    inspection?.keyCount === null ||
    inspection?.hasPapers === null ||
    (hadCable && inspection?.hasChargingCable === null)
  );
}

interface InspectionSummarySheetProps {
  checklist: Checklist;
  onClose: () => void;
}

export function InspectionSummarySheet({ checklist, onClose }: InspectionSummarySheetProps) {
  const { haptics } = useServices();
  const runAction = useDriverAction();
  const { drafts, openDraft } = useDamageList(checklist);
  // Decided once, so that the fields do not disappear under the driver's finger.
  const [shouldOfferEquipment] = useState(hasUncheckedEquipment(checklist));
  const { mission, kind, statement, odometerKm, drivenKm } = checklist;
  const { action, confirmLabel } = INSPECTION_KINDS[kind];
  const isLongDistance = checklist.odometerCheck === 'needs_confirmation';
  const odometerText = formatDistance(odometerKm ?? 0, statement.odometerUnit);
  const distanceText = formatDistance(drivenKm ?? 0, statement.odometerUnit);

  function lockInspection() {
    if (!runAction(transitionMission(mission.id, action))) return;
    haptics.playFeedback('success');
    onClose();
  }

  return (
    <BottomSheet
      title="Is this right?"
      subtitle={`${getPlateLabel(mission.vehicle)} · ${odometerText}\nYou can’t change it later.`}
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
          message="That’s unusually far. Check the odometer before you confirm. If the departure reading is mistyped, ask dispatch to correct it."
        />
      )}
      <UnfinishedDraftsNotice
        drafts={drafts}
        onOpen={(draft) => {
          onClose();
          openDraft(draft);
        }}
      />
      {shouldOfferEquipment && (
        <Section title="Did you check these?">
          <EquipmentFields checklist={checklist} />
        </Section>
      )}
      <ConditionReview mission={mission} statement={statement} />
    </BottomSheet>
  );
}
