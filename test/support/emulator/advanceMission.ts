import { continueMission, runMission, type MissionPlan } from '@/dev/seed/missions/runMission';
import type { Mission, MissionRequest, MissionStatus } from '@/domain';
import { buildMissionRequest } from '../builders';
import type { TestCompany } from './createTestCompany';
import type { TestUser } from './createTestUser';

interface AdvanceOptions extends Omit<MissionPlan, 'status'> {
  /** An existing mission to continue. Without it, a new one is created from `request`. */
  missionId?: string;
  request?: Partial<MissionRequest>;
  driver?: TestUser;
}

/** Takes a mission of `company` to `status` through the real functions, rules and media store. */
export function advanceMission(
  company: TestCompany,
  status: MissionStatus,
  { missionId, request, driver = company.driver, ...plan }: AdvanceOptions = {},
): Promise<Mission> {
  const users = { requester: company.client, dispatcher: company.dispatcher, driver };
  if (missionId) return continueMission(users, missionId, { ...plan, status });
  return runMission(users, {
    ...plan,
    status,
    request: buildMissionRequest({ vehicleId: company.vehicle.id, ...request }),
  });
}
