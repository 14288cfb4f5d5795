import { z } from 'zod';
import { createAmountTextSchema, currencySchema, idSchema, timestampSchema } from '../common';
import { waitingRateSchema } from '../pricing/rateCard';
import { missionStatusSchema } from './missionStatus';

export const priceCentsSchema = z
  .int()
  .min(0, 'The price can’t be negative.')
  .max(100_000_000, 'The price can’t be more than 1,000,000.');

/** Parses the text of a price that may be left blank, which gives `null`. */
export function createOptionalPriceTextSchema(currency: string) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createAmountTextSchema(currency).pipe(priceCentsSchema).nullable());
}

const feeChangeSchema = z.object({
  /** The mission's revision that the change created. */
  revision: z.int(),
  previousPriceCents: priceCentsSchema,
  priceCents: priceCentsSchema,
  reason: z.string(),
});
export type FeeChange = z.infer<typeof feeChangeSchema>;

/**
 * An amount that a driver is owed, which clients cannot read. The current assignment's fee has the
 * mission's id and the kind `transfer`, and is payable once the mission is completed or closed.
 */
export const missionPriceSchema = z
  .object({
    id: idSchema,
    missionId: idSchema.optional(),
    logisticsOrgId: idSchema,
    driverId: idSchema,
    kind: z.enum(['transfer', 'ended_assignment', 'waiting']).default('transfer'),
    priceCents: priceCentsSchema,
    currency: currencySchema,
    feeChanges: z.array(feeChangeSchema).default([]),
    /** What the invoice line prints about an amount that differs from the agreed one. */
    correction: z
      .object({ originalAmountCents: z.int(), reason: z.string() })
      .nullable()
      .default(null),
    waitingRate: waitingRateSchema.nullable().default(null),
    waitingMinutes: z.int().nullable().default(null),
    /** `null` for the kind `transfer`, which follows the mission's `endedAt`. */
    payableAt: timestampSchema.nullable().default(null),
    invoiceId: idSchema.nullable(),
  })
  .transform((price) => ({ ...price, missionId: price.missionId ?? price.id }));
export type MissionPrice = z.infer<typeof missionPriceSchema>;

/** The server's copy of an assignment that was cancelled or replaced, from which it is restored. */
export const endedAssignmentSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  logisticsOrgId: idSchema,
  /** The mission's status just before the assignment ended. */
  status: missionStatusSchema,
  fee: missionPriceSchema,
  endedAt: timestampSchema,
});
export type EndedAssignment = z.infer<typeof endedAssignmentSchema>;

/** The id of an `EndedAssignment`, and of the `MissionPrice` that pays for it. */
export function getEndedAssignmentId(missionId: string, assignmentId: string): string {
  return `${missionId}_${assignmentId}`;
}

/** Returns the amount of `fee` when its mission was at `revision`. */
export function getFeeAtRevision(fee: MissionPrice, revision: number): number {
  const laterChange = fee.feeChanges.find((change) => change.revision > revision);
  return laterChange?.previousPriceCents ?? fee.priceCents;
}

export function applyFeeChange(
  fee: MissionPrice,
  change: Omit<FeeChange, 'previousPriceCents'>,
): MissionPrice {
  const { priceCents, reason } = change;
  const originalAmountCents = fee.correction?.originalAmountCents ?? fee.priceCents;
  return {
    ...fee,
    priceCents,
    feeChanges: [...fee.feeChanges, { ...change, previousPriceCents: fee.priceCents }],
    correction: priceCents === originalAmountCents ? null : { originalAmountCents, reason },
  };
}
