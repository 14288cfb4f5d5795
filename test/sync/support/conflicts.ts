import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { getMembershipId, HOUR_MS, type Mission } from '@/domain';
import {
  createSecondDriver,
  editRequest,
  reassignDriver,
} from '@/test/functions/missions/missionFixtures';
import { buildStop } from '@/test/support/builders';
import type { TestCompany } from '@/test/support/emulator/createTestCompany';

const PARIS = buildStop({
  address: '1 rue de Rivoli',
  locality: 'Paris',
  lat: 48.8556,
  lng: 2.3596,
});

/** What a client or a dispatcher can do to a mission without knowing where its driver is. */
export const CONFLICTS = {
  cancellation: ({ client }, mission) => sendTransition(client, mission, { action: 'cancel' }),
  reassignment: async (company, mission) =>
    reassignDriver(company.dispatcher, mission, await createSecondDriver(company)),
  removal: ({ dispatcher, driver, logisticsOrg }) =>
    dispatcher.call('removeMember', { membershipId: getMembershipId(logisticsOrg.id, driver.id) }),
  vehicleEdit: async ({ dispatcher, vehicle }, mission) => {
    const otherVehicle = {
      ...vehicle,
      id: randomUUID(),
      plate: 'HB-910-WX',
      vin: null,
      make: 'BMW',
    };
    await storeDocuments('vehicles', [otherVehicle]);
    return editRequest(dispatcher, mission, { vehicleId: otherVehicle.id });
  },
  dropEdit: ({ dispatcher }, mission) => editRequest(dispatcher, mission, { drop: PARIS }),
  deadlineEdit: ({ dispatcher }, mission) =>
    editRequest(dispatcher, mission, { deadline: mission.deadline + HOUR_MS }),
} satisfies Record<string, (company: TestCompany, mission: Mission) => Promise<unknown>>;
export type ConflictName = keyof typeof CONFLICTS;

export async function reinviteDriver({
  dispatcher,
  driver,
  logisticsOrg,
}: TestCompany): Promise<void> {
  const { invites } = await dispatcher.call('inviteMembers', {
    organizationId: logisticsOrg.id,
    emails: [driver.email],
    role: 'driver',
    commandId: randomUUID(),
  });
  await driver.call('acceptInvite', { inviteCode: invites[0]!.inviteCode });
}
