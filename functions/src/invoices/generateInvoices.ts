import { isItemInPeriod, planDrafts } from '../../../domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { requireDocument } from '../common/firestore';
import { createDraft } from './createDraft';
import { listBillableItems } from './listBillableItems';

/** Each draft is one transaction, so repeating an interrupted request creates the missing drafts. */
export const generateInvoices = defineCallable(
  'generateInvoices',
  async ({ logisticsOrgId, driverId, ...period }, { userId }) => {
    await requireDispatcher(logisticsOrgId, userId);
    const organization = await requireDocument('organizations', logisticsOrgId);
    const { timeZone } = organization;

    const items = await listBillableItems({ logisticsOrgId, driverId, timeZone });
    const plans = planDrafts(items.filter((item) => isItemInPeriod(item, period)));
    const invoiceIds = await Promise.all(
      plans.map((plan) => createDraft(organization, plan, period)),
    );
    return { invoiceIds: invoiceIds.filter((invoiceId) => invoiceId !== null) };
  },
  { memory: '1GiB', concurrency: 4, timeoutSeconds: 300 },
);
