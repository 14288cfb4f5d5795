import type { Mission } from '@/domain';
import type { ListQuery } from '@/src/services/Database';

type MissionIds = Pick<Mission, 'id' | 'logisticsOrgId' | 'clientOrgId'>;

/** More than the amounts of any one mission. */
const MAX_AMOUNT_COUNT = 500;

/** A client has at most its own card, and a logistics organization one of each kind. */
export function queryRateCards(
  logisticsOrgId: string,
  organizationId: string,
): ListQuery<'rateCards'> {
  return {
    collection: 'rateCards',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['organizationId', '==', organizationId],
    ],
    limit: 2,
  };
}

/** For the mission's client and its dispatchers. */
export function queryMissionCharges(mission: MissionIds): ListQuery<'clientCharges'> {
  return {
    collection: 'clientCharges',
    filters: [
      ['logisticsOrgId', '==', mission.logisticsOrgId],
      ['clientOrgId', '==', mission.clientOrgId],
      ['missionId', '==', mission.id],
    ],
    limit: MAX_AMOUNT_COUNT,
  };
}
