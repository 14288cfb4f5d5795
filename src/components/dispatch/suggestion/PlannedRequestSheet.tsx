import { useState } from 'react';
import { rankDrivers, removeFromRoutes, toAmountText, type Mission } from '@/domain';
import { Button, FormSheet, useAppForm } from '@/src/components/ui';
import { AssignFields, createAssignmentSchema } from '../assign/AssignFields';
import type { PlanDraft } from './usePlanDraft';

interface PlannedRequestSheetProps {
  mission: Mission;
  feeCents: number | null;
  draft: PlanDraft;
  onClose: () => void;
}

/** Changes one request's driver or fee in `draft`. Nothing is sent until the plan is offered. */
export function PlannedRequestSheet({
  mission,
  feeCents,
  draft,
  onClose,
}: PlannedRequestSheetProps) {
  const [options] = useState(() => rankDrivers(mission, removeFromRoutes(draft.routes, mission)));
  const currentRoute = draft.routes.find(({ missions }) => missions.includes(mission));
  const currentDriverId = currentRoute?.driverDay.driverId ?? null;

  const form = useAppForm({
    schema: createAssignmentSchema(mission.currency),
    defaultValues: {
      driverId: currentDriverId,
      priceCents: feeCents === null ? '' : toAmountText(feeCents),
      reason: '',
    },
    onSubmit: ({ driverId, priceCents }) => {
      const option = options.find(({ route }) => route.driverDay.driverId === driverId);
      if (option && driverId !== currentDriverId) draft.moveRequest(mission, option.route);
      if (priceCents !== feeCents) draft.setFee(mission, priceCents);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Change the plan"
      subtitle={`${mission.clientOrgName} · ${mission.reference}`}
      submitLabel="Keep in the plan"
      canSubmitOffline
      hasErrorSummary
      onClose={onClose}
    >
      <AssignFields
        control={form.control}
        mission={mission}
        optionsResult={{ data: options, error: undefined, retry: () => {} }}
      />
      {currentRoute && (
        <Button
          label="Leave unassigned"
          variant="secondary"
          size="small"
          onPress={() => {
            draft.moveRequest(mission, null);
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
