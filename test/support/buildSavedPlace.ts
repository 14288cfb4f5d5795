import type { SavedPlace } from '@/domain';
import { buildStop } from './builders';

export function buildSavedPlace(overrides: Partial<SavedPlace> = {}): SavedPlace {
  return {
    id: 'place-1',
    organizationId: 'client-org',
    logisticsOrgId: 'logistics-org',
    name: 'Lille depot',
    stop: buildStop(),
    createdBy: 'client-1',
    revision: 0,
    lastEdit: null,
    ...overrides,
  };
}
