import {
  getBillingSettingsId,
  getClientTerms,
  getVatTerms,
  toInvoiceParty,
  type BilledOrganization,
  type DraftPlan,
  type Invoice,
  type InvoiceParty,
} from '@/domain';
import { findDocument, getCollection, listDocuments, requireDocument } from '../common/firestore';

function findBillingSettings(logisticsOrgId: string, partyId: string) {
  return findDocument('billingSettings', getBillingSettingsId(logisticsOrgId, partyId));
}

async function readBilledOrganization(
  logisticsOrgId: string,
  organizationId: string,
): Promise<BilledOrganization> {
  const [organization, settings] = await Promise.all([
    requireDocument('organizations', organizationId),
    findBillingSettings(logisticsOrgId, organizationId),
  ]);
  return { organization, settings };
}

export async function readClientTerms(logisticsOrgId: string, clientOrgId: string) {
  const [company, client] = await Promise.all([
    readBilledOrganization(logisticsOrgId, logisticsOrgId),
    readBilledOrganization(logisticsOrgId, clientOrgId),
  ]);
  return getClientTerms(company, client);
}

const UNKNOWN_DETAILS = {
  billingName: null,
  address: null,
  countryCode: null,
  taxId: null,
  email: null,
};

/** `driver` is `undefined` once the driver has deleted their account. */
export async function readDriverTerms(logisticsOrgId: string, driverId: string) {
  const [company, user, settings] = await Promise.all([
    readBilledOrganization(logisticsOrgId, logisticsOrgId),
    findDocument('users', driverId),
    findBillingSettings(logisticsOrgId, driverId),
  ]);
  const driver: InvoiceParty | undefined = user && {
    ...UNKNOWN_DETAILS,
    name: user.fullName,
    billingName: user.billingName,
    address: user.billingAddress,
    taxId: user.taxId,
  };
  return { company: toInvoiceParty(company), driver, ...getVatTerms(settings, 0) };
}

/** Returns `invoice` with its parties' current details and terms. It leaves the totals unchanged. */
export async function applyCurrentTerms(invoice: Invoice): Promise<Invoice> {
  if (invoice.kind === 'client') {
    return { ...invoice, ...(await readClientTerms(invoice.logisticsOrgId, invoice.clientOrgId)) };
  }
  const terms = await readDriverTerms(invoice.logisticsOrgId, invoice.driverId);
  return { ...invoice, ...terms, driver: terms.driver ?? invoice.driver };
}

function findNameInMissions({ counterpartyId: driverId, items }: DraftPlan): string | undefined {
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
      .where('driverId', '==', plan.counterpartyId)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  if (latestInvoice) return latestInvoice.driver;
  return { ...UNKNOWN_DETAILS, name: findNameInMissions(plan) ?? 'Former driver' };
}
