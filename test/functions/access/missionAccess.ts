import { randomUUID } from 'node:crypto';
import type { missionCallables } from '@/domain/missions/missionCallables';
import { buildMissionRequest, buildSignature } from '@/test/support/builders';
import { storeReassignedMission } from '@/test/support/emulator/createTestCallers';
import { storePhoto } from '../media/mediaFixtures';
import { createEventIds } from '../missions/missionFixtures';
import { CLIENT_ORG_USERS, type AccessTable } from './accessCase';
import { storeRecordedMission } from './storeRecordedMission';
import { TRANSITION_ACCESS } from './transitionAccess';

export const MISSION_ACCESS: AccessTable<typeof missionCallables> = {
  createMission: [
    {
      subject: 'for a client’s vehicle',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: ({ company }) => ({
        id: randomUUID(),
        request: buildMissionRequest({ vehicleId: company.vehicle.id }),
      }),
    },
  ],
  updateMissionRequest: [
    {
      subject: 'for an assigned mission',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: async (callers) => ({
        ...createEventIds(await storeReassignedMission(callers, { status: 'assigned' })),
        request: buildMissionRequest({ vehicleId: callers.company.vehicle.id }),
      }),
    },
  ],
  transitionMission: TRANSITION_ACCESS,
  reportProblem: [
    {
      subject: 'for an accepted mission',
      allowed: ['driver', 'replacedDriver'],
      arrangeInput: async (callers) => ({
        ...createEventIds(await storeReassignedMission(callers)),
        problemType: 'breakdown',
        note: 'Flat tyre.',
        occurredAt: Date.now(),
      }),
    },
  ],
  correctOdometer: [
    {
      subject: 'for a locked inspection',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => ({
        ...createEventIds(await storeRecordedMission(callers, 'in_transit')),
        inspectionKind: 'departure',
        odometerKm: 49_990,
        reason: 'Mistyped.',
      }),
    },
  ],
  markPhotosFailed: [
    {
      subject: 'for a pending photo',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers);
        const photo = await storePhoto(mission, callers.users.driver);
        return { ...createEventIds(mission), photoIds: [photo.id], reason: 'The phone is lost.' };
      },
    },
  ],
  signDelivery: [
    {
      subject: 'for a delivered mission',
      allowed: ['client', 'clientAdmin'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers, { status: 'delivered' });
        const { signerName, strokesSvg, remarks } = buildSignature({ role: 'recipient' });
        return { ...createEventIds(mission), signerName, strokesSvg, remarks };
      },
    },
  ],
  prepareConditionReport: [
    {
      subject: 'for a delivered mission',
      allowed: ['dispatcher', 'driver', 'client', 'clientAdmin'],
      arrangeInput: async (callers) => {
        const mission = await storeRecordedMission(callers, 'delivered');
        return { missionId: mission.id };
      },
    },
  ],
  clearMissionFlag: [
    {
      subject: 'for a reported problem',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers, { flags: ['problem_reported'] });
        return { missionId: mission.id, flag: 'problem_reported' };
      },
    },
  ],
};
