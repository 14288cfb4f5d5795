import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import {
  AppError,
  findOpenCustodyReport,
  getMembershipId,
  type CustodyAction,
  type Mission,
  type MissionStatus,
} from '@/domain';
import type { TestCompany } from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import {
  assignDriver,
  buildCustodyInput,
  createEventIds,
  editRequest,
  reassignDriver,
  settleCustody,
} from './missionFixtures';

const NEXT_ACTIONS: Partial<Record<MissionStatus, 'accept' | CustodyAction>> = {
  assigned: 'accept',
  accepted: 'pick_up',
  picked_up: 'start',
  in_transit: 'deliver',
  delivered: 'complete',
};

/** The state of one random sequence of commands on one mission. */
export interface Walk {
  company: TestCompany;
  drivers: readonly [TestUser, TestUser];
  mission: Mission;
  /** Each earlier state that had a driver, as that driver's offline phone would hold it. */
  snapshots: Mission[];
  /** What the dispatcher has paid for ended assignments. */
  payments: { driverId: string; amountCents: number }[];
}

function getDriver({ drivers }: Walk, { driverId }: Mission): TestUser {
  return drivers.find(({ id }) => id === driverId) ?? drivers[0];
}

export async function keepChange(walk: Walk, amountCents: number): Promise<void> {
  const report = findOpenCustodyReport(walk.mission);
  if (!report) return;
  const reportedMission = { ...walk.mission, assignmentId: report.assignmentId };
  await settleCustody(walk.company.dispatcher, reportedMission, 'keep', { amountCents });
  walk.payments.push({ driverId: report.driverId, amountCents });
}

/** `value` is a random positive integer, from which a step takes its amount or its choice. */
const STEPS = {
  advance: (walk: Walk) => {
    const { company, drivers, mission } = walk;
    const action = NEXT_ACTIONS[mission.status];
    if (!action) return assignDriver(company.dispatcher, mission, drivers[0]);
    return sendTransition(getDriver(walk, mission), mission, { action });
  },
  decline: (walk: Walk) =>
    sendTransition(getDriver(walk, walk.mission), walk.mission, { action: 'decline' }),
  cancel: ({ company, mission }: Walk) =>
    sendTransition(company.client, mission, { action: 'cancel' }),
  reassign: ({ company, drivers, mission }: Walk) =>
    reassignDriver(
      company.dispatcher,
      mission,
      drivers[mission.driverId === drivers[0].id ? 1 : 0],
    ),
  editDrop: ({ company, mission }: Walk, value: number) =>
    editRequest(company.dispatcher, mission, {
      drop: { ...mission.drop, address: `Meir ${value}` },
    }),
  correctFee: ({ company, mission }: Walk, value: number) =>
    company.dispatcher.call('correctFee', {
      missionId: mission.id,
      expectedRevision: mission.revision,
      priceCents: value,
      reason: 'Agreed by phone.',
    }),
  reportProblem: (walk: Walk) =>
    getDriver(walk, walk.mission).call('reportProblem', {
      ...createEventIds(walk.mission),
      problemType: 'breakdown',
      note: '',
      occurredAt: Date.now(),
    }),
  reportCustody: (walk: Walk, value: number) => {
    const snapshot = walk.snapshots[value % walk.snapshots.length];
    return snapshot && getDriver(walk, snapshot).call('reportCustody', buildCustodyInput(snapshot));
  },
  acceptWork: ({ company, mission }: Walk) => {
    const report = findOpenCustodyReport(mission);
    return (
      report &&
      settleCustody(company.dispatcher, { ...mission, assignmentId: report.assignmentId }, 'accept')
    );
  },
  keepChange,
  removeAndReinvite: async (walk: Walk) => {
    const { dispatcher, logisticsOrg } = walk.company;
    const membershipId = getMembershipId(logisticsOrg.id, getDriver(walk, walk.mission).id);
    const membership = await readStoredDocument('memberships', membershipId);
    await dispatcher.call('removeMember', { membershipId });
    await storeDocuments('memberships', [membership!]);
  },
};
export type StepName = keyof typeof STEPS;
export const STEP_NAMES = Object.keys(STEPS) as StepName[];

/** A refusal is a valid result, because the steps are chosen without regard to the state. */
export async function runStep(walk: Walk, name: StepName, value: number): Promise<void> {
  if (walk.mission.assignmentId !== null) walk.snapshots.push(walk.mission);
  try {
    await STEPS[name](walk, value);
  } catch (error) {
    const isRefusal =
      error instanceof AppError && !error.isRetryable && error.code !== 'unexpected';
    if (!isRefusal) throw error;
  }
}
