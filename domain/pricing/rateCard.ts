import { z } from 'zod';
import { currencySchema, idSchema, revisionFieldsSchema } from '../common';

const rateCentsSchema = z
  .int()
  .min(0, 'The amount can’t be negative.')
  .max(10_000_000, 'The amount can’t be more than 100,000.');

/** What waiting at a stop costs, or pays, once `graceMinutes` have passed. */
export const waitingRateSchema = z.object({
  waitingPerHourCents: rateCentsSchema,
  graceMinutes: z.int().min(0).max(1440, 'Use at most 1,440 minutes, which is one day.'),
});
export type WaitingRate = z.infer<typeof waitingRateSchema>;

/** Amounts are net of VAT. */
export const ratesSchema = waitingRateSchema.extend({
  currency: currencySchema,
  baseCents: rateCentsSchema,
  perKmCents: z.int().min(0).max(100_000, 'The amount can’t be more than 1,000.'),
  minimumCents: rateCentsSchema,
  wastedTripCents: rateCentsSchema,
  /** Has no effect on a `driver` rate card. */
  isRebillingExpenses: z.boolean(),
});
export type Rates = z.infer<typeof ratesSchema>;

/**
 * A `client` card of a client organization holds its own prices, and that of the logistics
 * organization the default ones. Only a logistics organization has a `driver` card.
 */
export const rateCardKeySchema = z.object({
  kind: z.enum(['client', 'driver']),
  organizationId: idSchema,
});
export type RateCardKey = z.infer<typeof rateCardKeySchema>;

/** Only dispatchers read it. */
export const rateCardSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  ...rateCardKeySchema.shape,
  ...ratesSchema.shape,
  ...revisionFieldsSchema.shape,
});
export type RateCard = z.infer<typeof rateCardSchema>;

export function getRateCardId({ kind, organizationId }: RateCardKey): string {
  return `${kind}_${organizationId}`;
}
