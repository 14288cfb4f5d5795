import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { SavedPlace } from '@/domain';
import { buildSavedPlace } from '../buildSavedPlace';
import type { TestCompany } from './createTestCompany';

export function buildCompanyPlace(company: TestCompany, overrides: Partial<SavedPlace> = {}) {
  return buildSavedPlace({
    id: randomUUID(),
    organizationId: company.clientOrg.id,
    logisticsOrgId: company.logisticsOrg.id,
    createdBy: company.client.id,
    ...overrides,
  });
}

export async function storeSavedPlace(company: TestCompany, overrides: Partial<SavedPlace> = {}) {
  const place = buildCompanyPlace(company, overrides);
  await storeDocuments('savedPlaces', [place]);
  return place;
}
