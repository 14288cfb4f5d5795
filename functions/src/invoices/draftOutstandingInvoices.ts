import { getEnclosingPeriod, planDrafts } from '../../../domain';
import { requireDocument } from '../common/firestore';
import { createDraft } from './createDraft';
import { listBillableItems } from './listBillableItems';

/** Drafts everything that the driver is still owed, whatever its date. A repeat adds nothing. */
export async function draftOutstandingInvoices(scope: {
  logisticsOrgId: string;
  driverId: string;
}): Promise<void> {
  const organization = await requireDocument('organizations', scope.logisticsOrgId);
  const items = await listBillableItems({ ...scope, timeZone: organization.timeZone });
  for (const plan of planDrafts(items)) {
    const period = getEnclosingPeriod(plan.items.map((item) => item.line.date));
    await createDraft(organization, plan, period);
  }
}
