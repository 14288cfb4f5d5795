import type { Membership } from '../../../domain';
import { releaseDriverMissions } from '../missions/releaseDriverMissions';

/** Does nothing for a client membership, whose user may still drive for the same company. */
export async function releaseMemberMissions(
  { organizationKind, logisticsOrgId, userId }: Membership,
  actor: { userId: string; fullName: string },
): Promise<void> {
  if (organizationKind !== 'logistics' || !userId) return;
  await releaseDriverMissions({ logisticsOrgId, driverId: userId, actor });
}
