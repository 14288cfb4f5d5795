import type { RateCardKey, Rates } from '@/domain';
import { CLIENTS, COMPANIES } from './organizations';

const DEFAULT_RATES: Rates = {
  currency: 'EUR',
  baseCents: 4700,
  perKmCents: 100,
  minimumCents: 8500,
  waitingPerHourCents: 3600,
  graceMinutes: 15,
  wastedTripCents: 7500,
  isRebillingExpenses: true,
};

export const DRIVER_RATES: Rates = {
  ...DEFAULT_RATES,
  baseCents: 2500,
  perKmCents: 60,
  minimumCents: 4500,
  waitingPerHourCents: 2400,
  wastedTripCents: 4000,
  isRebillingExpenses: false,
};

/** Keyed by client organization id. */
const NEGOTIATED_RATES: Record<string, Rates> = {
  [CLIENTS.belvoie.fields.id]: { ...DEFAULT_RATES, baseCents: 4000, perKmCents: 90 },
};

export function getClientRates(clientOrgId: string): Rates {
  return NEGOTIATED_RATES[clientOrgId] ?? DEFAULT_RATES;
}

/** Nordvia's. Rheinlauf has none, to show the app without prices. */
export const RATE_CARDS: (RateCardKey & { rates: Rates })[] = [
  { kind: 'client', organizationId: COMPANIES.nordvia.fields.id, rates: DEFAULT_RATES },
  { kind: 'driver', organizationId: COMPANIES.nordvia.fields.id, rates: DRIVER_RATES },
  ...Object.entries(NEGOTIATED_RATES).map(
    ([organizationId, rates]) => ({ kind: 'client', organizationId, rates }) as const,
  ),
];
