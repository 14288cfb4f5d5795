import type { DraftPlan, InvoiceParty, Organization } from '@/domain';
import { findDocument, getCollection, listDocuments } from '../common/firestore';

export function toCompanyParty({ name, address, taxId }: Organization): InvoiceParty {
  return { name, billingName: null, address, taxId };
}

/** Resolves to `undefined` once the driver has deleted their account. */
export async function findDriverParty(driverId: string): Promise<InvoiceParty | undefined> {
  const user = await findDocument('users', driverId);
  if (!user) return undefined;
  const { fullName, billingName, billingAddress, taxId } = user;
  return { name: fullName, billingName, address: billingAddress, taxId };
}

function findNameInMissions({ driverId, items }: DraftPlan): string | undefined {
  const missions = items.map((item) => item.mission);
  const changes = missions.flatMap((mission) => mission.statusHistory);
  return (
    missions.find((mission) => mission.driverId === driverId)?.driverName ??
    changes.find((change) => change.actorId === driverId)?.actorName
  );
}

/** A deleted account leaves its details on earlier invoices, and its name on its missions. */
export async function recoverDriverParty(
  logisticsOrgId: string,
  plan: DraftPlan,
): Promise<InvoiceParty> {
  const [latestInvoice] = await listDocuments(
    getCollection('invoices')
      .where('logisticsOrgId', '==', logisticsOrgId)
      .where('driverId', '==', plan.driverId)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  if (latestInvoice) return latestInvoice.driver;
  const name = findNameInMissions(plan) ?? 'Former driver';
  return { name, billingName: null, address: null, taxId: null };
}
