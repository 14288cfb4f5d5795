import { z } from 'zod';
import {
  closureOutcomeSchema,
  createAmountTextSchema,
  createOptionalPriceTextSchema,
  getFullAddress,
  getVehicleName,
  placeSchema,
  priceCentsSchema,
  reasonSchema,
  toAmountText,
  type ClosureOutcome,
  type Mission,
  type Place,
  type StopKind,
} from '@/domain';
import type { ClosingAmounts } from '@/src/components/mission/price/useClosingAmounts';
import { useAppForm, useOverlays, useRevisionGuard } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';

/** A garage is not one of the mission's stops, so the dispatcher searches for it. */
const OUTCOME_STOPS: Record<ClosureOutcome, StopKind | null> = {
  wasted_trip: 'pickup',
  left_at_garage: null,
  returned_to_pickup: 'pickup',
  delivered_unsigned: 'drop',
};

function createClosureSchema(feeCurrency: string, priceCurrency: string) {
  return z.object({
    outcome: closureOutcomeSchema
      .nullable()
      .pipe(z.enum(closureOutcomeSchema.options, 'Choose what happened.')),
    place: placeSchema.nullable().pipe(z.custom<Place>(Boolean, 'Choose where the car is.')),
    payCents: createAmountTextSchema(feeCurrency).pipe(priceCentsSchema),
    chargeCents: createOptionalPriceTextSchema(priceCurrency),
    reason: reasonSchema,
  });
}

function describeMission({ vehicle, pickup, drop }: Mission) {
  return {
    Vehicle: getVehicleName(vehicle),
    Pickup: getFullAddress(pickup),
    'Drop-off': getFullAddress(drop),
  };
}

export function useEndTransferForm(
  mission: Mission,
  amounts: ClosingAmounts | undefined,
  onEnded: () => void,
) {
  const { showSuccess } = useOverlays();
  const transitionMission = useCallable('transitionMission');
  const {
    change,
    seenDocument = mission,
    sendCommand,
  } = useRevisionGuard(mission, describeMission);

  const form = useAppForm({
    schema: createClosureSchema(mission.currency, amounts?.priceCurrency ?? mission.currency),
    defaultValues: {
      outcome: null,
      place: null,
      payCents: mission.driverId ? '' : '0',
      chargeCents: '',
      reason: '',
    },
    onSubmit: async (values) => {
      await sendCommand((command) =>
        transitionMission({
          ...command,
          ...values,
          action: 'close',
          missionId: mission.id,
          assignmentId: seenDocument.assignmentId,
          occurredAt: Date.now(),
        }),
      );
      onEnded();
      showSuccess('Transfer ended');
    },
  });

  /** Prefills what follows from `outcome`, except a field that the dispatcher has edited. */
  function selectOutcome(outcome: ClosureOutcome, { getPrefill }: ClosingAmounts) {
    const stopKind = OUTCOME_STOPS[outcome];
    const { payCents, chargeCents } = getPrefill(outcome);
    const prefill = {
      place: stopKind && placeSchema.parse(mission[stopKind]),
      payCents: toAmountText(mission.driverId ? payCents : 0),
      chargeCents: chargeCents === null ? '' : toAmountText(chargeCents),
    };
    form.setValue('outcome', outcome, { shouldDirty: true });
    form.clearErrors('outcome');
    for (const name of ['place', 'payCents', 'chargeCents'] as const) {
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue: prefill[name] });
    }
  }

  return { form: { ...form, change }, selectOutcome };
}
