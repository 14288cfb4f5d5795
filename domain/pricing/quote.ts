import { estimateRoadKm } from '../dispatch/roadEstimate';
import type { Mission } from '../missions/mission';
import type { Coordinates } from '../places/coordinates';
import type { Rates } from './rateCard';

interface Route {
  pickup: Coordinates;
  drop: Coordinates;
}

/** Whole kilometres, so that a price can be checked against the distance shown beside it. */
export function getPricedDistanceKm({ pickup, drop }: Route): number {
  return Math.round(estimateRoadKm(pickup, drop));
}

export function getDistancePriceCents(rates: Rates, distanceKm: number): number {
  return Math.max(rates.minimumCents, rates.baseCents + rates.perKmCents * distanceKm);
}

export function getQuote(rates: Rates, route: Route) {
  const distanceKm = getPricedDistanceKm(route);
  return { distanceKm, priceCents: getDistancePriceCents(rates, distanceKm) };
}

/** Returns `null` without `rates`, or if they are in another currency than the mission's fee. */
export function getDriverFeeCents(
  rates: Rates | null,
  mission: Route & Pick<Mission, 'currency'>,
): number | null {
  return rates?.currency === mission.currency ? getQuote(rates, mission).priceCents : null;
}

/** Returns the margin as a whole percentage of the revenue, or `null` without revenue. */
export function getMarginPercent(revenueCents: number, costCents: number): number | null {
  return revenueCents > 0 ? Math.round(((revenueCents - costCents) / revenueCents) * 100) : null;
}
