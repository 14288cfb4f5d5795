import { useEffect } from 'react';
import {
  getDriverFeeCents,
  getFullAddress,
  getPlateLabel,
  getVehicleName,
  reasonSchema,
  toAmountText,
  type Mission,
} from '@/domain';
import { useDriverRates } from '@/src/components/mission/price/priceHooks';
import { useAppForm, useOverlays, useRevisionGuard } from '@/src/components/ui';
import { formatDateTime } from '@/src/formatting/dates';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { queryMissionPrice } from '@/src/store/queries/missionQueries';
import { createAssignmentSchema } from './AssignFields';

function describeRequest(mission: Mission) {
  const { vehicle, pickup, drop } = mission;
  return {
    Vehicle: `${getVehicleName(vehicle)}, ${getPlateLabel(vehicle)}`,
    Pickup: getFullAddress(pickup),
    'Drop-off': getFullAddress(drop),
    'Earliest pickup': formatDateTime(mission.earliestPickup, pickup),
    Deadline: formatDateTime(mission.deadline, drop),
    Notes: mission.notes,
  };
}

/** Returns the current driver's fee if there is one, and else the rate card's. */
function useSuggestedFeeText(mission: Mission, hasDriver: boolean): string {
  const rates = useDriverRates(mission.logisticsOrgId).data ?? null;
  const price = useDocument(hasDriver ? queryMissionPrice(mission.id) : null).data;
  const feeCents = price?.priceCents ?? getDriverFeeCents(rates, mission);
  return feeCents === null ? '' : toAmountText(feeCents);
}

interface AssignFormOptions {
  /** As it was when the sheet opened, so that the server can refuse a concurrent assignment. */
  openedMission: Mission;
  liveMission: Mission;
  onAssigned: () => void;
}

export function useAssignForm({ openedMission, liveMission, onAssigned }: AssignFormOptions) {
  const { showSuccess } = useOverlays();
  const transitionMission = useCallable('transitionMission');
  const { change, sendCommand } = useRevisionGuard(liveMission, describeRequest);
  const { id: missionId, assignmentId, status, currency } = openedMission;
  const isReassignment = status !== 'requested';
  const schema = createAssignmentSchema(currency);
  const suggestedFeeText = useSuggestedFeeText(liveMission, openedMission.driverId !== null);

  const form = useAppForm({
    schema: isReassignment ? schema.extend({ reason: reasonSchema }) : schema,
    defaultValues: { driverId: null, priceCents: suggestedFeeText, reason: '' },
    onSubmit: async (values) => {
      const action = isReassignment ? 'reassign' : 'assign';
      await sendCommand((command) =>
        transitionMission({
          ...values,
          ...command,
          action,
          missionId,
          assignmentId,
          occurredAt: Date.now(),
        }),
      );
      showSuccess(`${getPlateLabel(liveMission.vehicle)} assigned`);
      onAssigned();
    },
  });

  // The suggestion loads late, and follows a changed route. A fee that the user typed stays.
  const { resetField, getFieldState } = form;
  useEffect(() => {
    if (getFieldState('priceCents').isDirty) return;
    resetField('priceCents', { defaultValue: suggestedFeeText });
  }, [getFieldState, resetField, suggestedFeeText]);

  return { form, change, isReassignment };
}
