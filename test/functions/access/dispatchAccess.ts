import { randomUUID } from 'node:crypto';
import { EMPTY_DRIVER_DETAILS, type dispatchCallables } from '@/domain';
import { storeMission } from '@/test/support/emulator/createTestCompany';
import type { AccessTable } from './accessCase';

export const DISPATCH_ACCESS: AccessTable<typeof dispatchCallables> = {
  saveDriverProfile: [
    {
      subject: 'for a driver',
      allowed: ['dispatcher', 'driver'],
      arrangeInput: ({ company }) => ({
        logisticsOrgId: company.logisticsOrg.id,
        driverId: company.driver.id,
        details: EMPTY_DRIVER_DETAILS,
      }),
    },
  ],
  offerMissions: [
    {
      subject: 'for a request',
      allowed: ['dispatcher'],
      arrangeInput: async ({ company }) => {
        const { id: missionId } = await storeMission(company, { status: 'requested' });
        return {
          logisticsOrgId: company.logisticsOrg.id,
          commandId: randomUUID(),
          attemptNumber: 1,
          offers: [
            { missionId, expectedRevision: 0, driverId: company.driver.id, priceCents: 100 },
          ],
        };
      },
    },
  ],
  snoozeAttention: [
    {
      subject: 'for a late mission',
      allowed: ['dispatcher'],
      arrangeInput: async ({ company }) => ({
        missionId: (await storeMission(company)).id,
        reason: 'late',
      }),
    },
  ],
  indexMissions: [
    {
      subject: 'for a logistics organization',
      allowed: ['dispatcher'],
      arrangeInput: ({ company }) => ({ organizationId: company.logisticsOrg.id }),
    },
    {
      subject: 'for a client',
      allowed: ['client', 'clientAdmin'],
      arrangeInput: ({ company }) => ({ organizationId: company.clientOrg.id }),
    },
  ],
};
