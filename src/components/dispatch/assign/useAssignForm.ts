import { useEffect } from 'react';
import { z } from 'zod';
import {
  createParsedTextSchema,
  parseAmountCents,
  priceCentsSchema,
  reasonSchema,
  toAmountText,
  type Mission,
} from '@/domain';
import { useAppForm, useOverlays } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import { queryMissionPrice } from '@/src/store/queries/missionQueries';

const assignmentSchema = z.object({
  driverId: z.string().nullable().pipe(z.string('Choose a driver.')),
  priceCents: createParsedTextSchema(parseAmountCents).pipe(priceCentsSchema),
  reason: z.string(),
});
const reassignmentSchema = assignmentSchema.extend({ reason: reasonSchema });

export function useAssignForm(mission: Mission, onAssigned: () => void) {
  const { createId } = useServices();
  const { showSuccess } = useOverlays();
  const transitionMission = useCallable('transitionMission');
  const isReassignment = mission.driverId !== null;
  const price = useDocument(isReassignment ? queryMissionPrice(mission.id) : null).data;

  const form = useAppForm({
    schema: isReassignment ? reassignmentSchema : assignmentSchema,
    defaultValues: {
      driverId: null,
      priceCents: price ? toAmountText(price.priceCents) : '',
      reason: '',
    },
    onSubmit: async (values) => {
      await transitionMission({
        ...values,
        action: isReassignment ? 'reassign' : 'assign',
        missionId: mission.id,
        assignmentId: mission.assignmentId,
        expectedRevision: mission.revision,
        // New for each attempt: a replay would report success for a driver chosen since then.
        commandId: createId(),
        occurredAt: Date.now(),
      });
      showSuccess(`${mission.vehicle.plate} assigned`);
      onAssigned();
    },
  });

  // The sheet stays open when it moves on to the next request.
  const { reset } = form;
  useEffect(() => reset(), [reset, mission.id]);

  return form;
}
