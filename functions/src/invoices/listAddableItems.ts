import type { BillableItem, Invoice } from '../../../domain';
import { listBillableItems } from './listBillableItems';

/** Lists the driver's uninvoiced items in the currency of `draft`, up to the end of its period. */
export async function listAddableItems(draft: Invoice): Promise<BillableItem[]> {
  const items = await listBillableItems(draft);
  return items.filter(
    ({ currency, line, missionEndDate }) =>
      currency === draft.currency &&
      (line.date <= draft.periodEnd || missionEndDate <= draft.periodEnd),
  );
}
