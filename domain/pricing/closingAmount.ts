import type { ClosureOutcome } from '../missions/closure';
import { getDistancePriceCents } from './quote';
import type { Rates } from './rateCard';

interface ClosingTerms {
  outcome: ClosureOutcome;
  /** The fee or the price of the whole transfer. */
  agreedCents: number;
  rates: Rates | null;
  plannedKm: number;
  drivenKm: number;
}

/**
 * Suggests the driver's pay or the client's charge for a transfer that ends early. A partial trip
 * counts the distance driven, at least as a wasted trip and at most as the whole transfer.
 */
export function getClosingAmountCents(terms: ClosingTerms): number {
  const { outcome, agreedCents, rates, plannedKm, drivenKm } = terms;
  if (outcome === 'delivered_unsigned') return agreedCents;
  if (outcome === 'wasted_trip') return rates?.wastedTripCents ?? 0;

  const partialCents = rates
    ? Math.max(getDistancePriceCents(rates, drivenKm), rates.wastedTripCents)
    : Math.round((agreedCents * drivenKm) / Math.max(plannedKm, 1));
  return Math.min(partialCents, agreedCents);
}
