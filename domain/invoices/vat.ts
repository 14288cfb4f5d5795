import { z } from 'zod';

export interface TaxedAmount {
  netCents: number;
  vatRatePercent: number;
}

export const vatSubtotalSchema = z.object({
  vatRatePercent: z.number(),
  netCents: z.int(),
  vatCents: z.int(),
});
export type VatSubtotal = z.infer<typeof vatSubtotalSchema>;

/**
 * Rounds half up, in integers, because a rate such as 8.1 has no exact binary form. A negative
 * amount mirrors the positive one, so that a credit note cancels its invoice to the cent.
 */
function getVatCents({ netCents, vatRatePercent }: TaxedAmount): number {
  const partsPerMillion = BigInt(Math.round(vatRatePercent * 10_000));
  const halfCent = BigInt(Math.sign(netCents) * 500_000);
  return Number((BigInt(netCents) * partsPerMillion + halfCent) / 1_000_000n);
}

/** Calculates VAT once on the sum of each rate's lines. Rates come in order of first appearance. */
export function getVatBreakdown(lines: readonly TaxedAmount[]): VatSubtotal[] {
  const netCentsByRate = new Map<number, number>();
  for (const { netCents, vatRatePercent } of lines) {
    netCentsByRate.set(vatRatePercent, (netCentsByRate.get(vatRatePercent) ?? 0) + netCents);
  }
  return Array.from(netCentsByRate, ([vatRatePercent, netCents]) => ({
    vatRatePercent,
    netCents,
    vatCents: getVatCents({ netCents, vatRatePercent }),
  }));
}
