import {
  getClosingAmountCents,
  getPricedDistanceKm,
  type ClosureOutcome,
  type Mission,
} from '@/domain';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults, type QueryResult } from '@/src/hooks/data/QueryResult';
import { queryMissionPrice, queryMissionProgress } from '@/src/store/queries/missionQueries';
import { useDriverRates, useTransferCharge } from './priceHooks';

export interface ClosingAmounts {
  feeCents: number;
  /** `null` if the mission has no price. */
  priceCents: number | null;
  priceCurrency: string;
  plannedKm: number;
  /** What the tracks of all its drivers add up to. */
  drivenKm: number;
  getPrefill: (outcome: ClosureOutcome) => { payCents: number; chargeCents: number | null };
}

/** For dispatchers: the agreed amounts, and those to suggest when the transfer ends early. */
export function useClosingAmounts(mission: Mission): QueryResult<ClosingAmounts> {
  const result = combineResults({
    charge: useTransferCharge(mission),
    driverRates: useDriverRates(mission.logisticsOrgId),
    fees: useDocuments(queryMissionPrice(mission.id)),
    tracks: useDocuments(queryMissionProgress(mission.id)),
  });
  if (!result.data) return { ...result, data: undefined };

  const { charge, driverRates, fees, tracks } = result.data;
  const feeCents = fees[0]?.priceCents ?? 0;
  const drivenMeters = tracks.reduce((total, track) => total + track.distanceMeters, 0);
  const distances = {
    plannedKm: getPricedDistanceKm(mission),
    drivenKm: Math.round(drivenMeters / 1000),
  };
  const feeRates = driverRates?.currency === mission.currency ? driverRates : null;

  function getPrefill(outcome: ClosureOutcome) {
    const trip = { outcome, ...distances };
    return {
      payCents: getClosingAmountCents({ ...trip, agreedCents: feeCents, rates: feeRates }),
      chargeCents:
        charge &&
        getClosingAmountCents({ ...trip, agreedCents: charge.amountCents, rates: charge.rates }),
    };
  }

  const priceCents = charge?.amountCents ?? null;
  const priceCurrency = charge?.currency ?? mission.currency;
  return { ...result, data: { feeCents, priceCents, priceCurrency, ...distances, getPrefill } };
}
