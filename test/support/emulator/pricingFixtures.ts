import { adminFirestore, readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import {
  getMissionRecordId,
  getMoneyTotals,
  type ClientCharge,
  type CollectionName,
  type DocumentOf,
  type Mission,
  type RateCard,
} from '@/domain';
import { buildClientCharge, buildRateCard } from '../pricingBuilders';
import type { TestCompany } from './createTestCompany';
import { storeEndedMission } from './invoiceFixtures';

export async function storeRateCard(
  { logisticsOrg }: TestCompany,
  overrides: Partial<RateCard> = {},
): Promise<void> {
  await storeDocuments('rateCards', [
    buildRateCard({ logisticsOrgId: logisticsOrg.id, ...overrides }),
  ]);
}

/** Resolves to the document once a trigger has written it so that `isReady` holds. */
export function waitForDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  isReady: (document: DocumentOf<Name>) => boolean = () => true,
): Promise<DocumentOf<Name>> {
  return waitUntil(async () => {
    const document = await readStoredDocument(collection, id);
    return document && isReady(document) ? document : undefined;
  });
}

/**
 * Stores a mission of March 2026 with a fee of 150 EUR and a price of 200 EUR, and waits until
 * `settleChangedMission` has added it to the ledger.
 */
export async function storeSettledMission(
  company: TestCompany,
  overrides: Partial<Mission> = {},
  chargeOverrides: Partial<ClientCharge> = {},
): Promise<Mission> {
  const mission = await storeEndedMission(company, overrides);
  const { id: missionId, logisticsOrgId, clientOrgId } = mission;
  await storeDocuments('clientCharges', [
    buildClientCharge({ missionId, logisticsOrgId, clientOrgId, ...chargeOverrides }),
  ]);
  await adminFirestore.doc(`missions/${missionId}`).update({ updatedAt: mission.updatedAt + 1 });
  await waitForDocument('ledgerRecords', getMissionRecordId(missionId));
  return mission;
}

/** Resolves to the revenue and the cost that the Money tab shows for `month`, in EUR. */
export async function readMonthFigures({ logisticsOrg }: TestCompany, month = '2026-03') {
  const totals = await readStoredDocument('monthlyTotals', `${logisticsOrg.id}_${month}`);
  return getMoneyTotals(Object.values(totals?.clients ?? {}), 'EUR');
}
