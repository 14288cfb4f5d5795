import { useRef, useState } from 'react';
import {
  getDriverFeeCents,
  getPlannedRequests,
  MAX_OFFER_COUNT,
  removeFromRoutes,
  suggestPlan,
  type DriverDay,
  type Mission,
  type Offer,
  type RateCard,
  type Route,
} from '@/domain';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';

export interface PlanInputs {
  requests: Mission[];
  driverDays: DriverDay[];
  rates: RateCard | null;
  now: number;
}

/** Changes whenever a request, or a driver's availability or work, does. */
function getFingerprint({ requests, driverDays }: PlanInputs): string {
  const describeMission = ({ id, revision }: Mission) => `${id}/${revision}`;
  const driverStates = driverDays.map(({ driverId, unavailability, fixedTrips, plannedTrips }) => [
    driverId,
    unavailability,
    [...fixedTrips, ...plannedTrips].map(({ mission }) => describeMission(mission)).sort(),
  ]);
  return JSON.stringify([requests.map(describeMission), driverStates]);
}

function createDraft(inputs: PlanInputs, commandId: string) {
  const { requests, driverDays, now } = inputs;
  return {
    commandId,
    requests,
    fingerprint: getFingerprint(inputs),
    ...suggestPlan(requests, driverDays, now),
  };
}

/** Holds a suggested plan and the dispatcher's changes. It follows `inputs` only on `suggestAgain`. */
export function usePlanDraft(inputs: PlanInputs) {
  const { createId } = useServices();
  const [draft, setDraft] = useState(() => createDraft(inputs, createId()));
  const [hasMoves, setHasMoves] = useState(false);
  const [typedFees, setTypedFees] = useState<Record<string, number>>({});
  const { routes, requests } = draft;
  const placedIds = new Set(routes.flatMap(getPlannedRequests).map(({ id }) => id));
  const getReason = (mission: Mission) =>
    draft.unplaced.find((entry) => entry.mission.id === mission.id)?.reason ?? null;

  return {
    routes,
    commandId: draft.commandId,
    requestCount: requests.length,
    /** A `reason` of `null` means that the dispatcher took the request out. */
    unplaced: requests
      .filter(({ id }) => !placedIds.has(id))
      .map((mission) => ({ mission, reason: getReason(mission) })),
    hasEdits: hasMoves || Object.keys(typedFees).length > 0,
    hasMoves,
    isOutdated: draft.fingerprint !== getFingerprint(inputs),
    getFeeCents: (mission: Mission) =>
      typedFees[mission.id] ?? getDriverFeeCents(inputs.rates, mission),
    setFee: (mission: Mission, feeCents: number) =>
      setTypedFees({ ...typedFees, [mission.id]: feeCents }),

    /** `route` is the new driver's route including `mission`, or `null` to leave it unassigned. */
    moveRequest: (mission: Mission, route: Route | null) => {
      const nextRoutes = removeFromRoutes(routes, mission).map((current) =>
        current.driverDay === route?.driverDay ? route : current,
      );
      setDraft({ ...draft, routes: nextRoutes });
      setHasMoves(true);
    },
    suggestAgain: () => {
      setDraft(createDraft(inputs, createId()));
      setHasMoves(false);
    },
  };
}
export type PlanDraft = ReturnType<typeof usePlanDraft>;

/** Returns a function that sends `offers` and resolves to the number refused. A retry is safe. */
export function useOfferMissions(commandId: string) {
  const { logisticsOrgId } = useActiveRole().membership;
  const offerMissions = useCallable('offerMissions');
  const attemptCountRef = useRef(0);

  return async (offers: Offer[]): Promise<number> => {
    attemptCountRef.current += 1;
    let refusedCount = 0;
    for (let index = 0; index < offers.length; index += MAX_OFFER_COUNT) {
      const { refusedMissionIds } = await offerMissions({
        logisticsOrgId,
        commandId,
        attemptNumber: attemptCountRef.current,
        offers: offers.slice(index, index + MAX_OFFER_COUNT),
      });
      refusedCount += refusedMissionIds.length;
    }
    return refusedCount;
  };
}
