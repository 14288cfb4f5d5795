import { randomUUID } from 'node:crypto';
import type { missionCallables } from '@/domain/missions/missionCallables';
import { buildMissionRequest, buildSignature } from '@/test/support/builders';
import { storeReassignedMission } from '@/test/support/emulator/createTestCallers';
import { buildCustodyReport, buildProblemSummary } from '@/test/support/missionBuilders';
import { storePhoto } from '../media/mediaFixtures';
import { buildCustodyInput, createEventIds } from '../missions/missionFixtures';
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
      subject: 'for a failed email',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers, { flags: ['email_failed'] });
        return { missionId: mission.id, flag: 'email_failed' };
      },
    },
  ],
  correctFee: [
    {
      subject: 'for an accepted mission',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers);
        return { missionId: mission.id, priceCents: 16_000, reason: 'A longer route.' };
      },
    },
  ],
  acknowledgeChanges: [
    {
      subject: 'for an accepted mission',
      allowed: ['dispatcher', 'driver', 'replacedDriver'],
      arrangeInput: async (callers) => {
        const { id, assignmentId } = await storeReassignedMission(callers);
        return { missionId: id, assignmentId, revision: 0 };
      },
    },
  ],
  reportArrival: [
    {
      subject: 'for an accepted mission',
      allowed: ['driver', 'replacedDriver'],
      arrangeInput: async (callers) => ({
        ...createEventIds(await storeReassignedMission(callers)),
        stopKind: 'pickup',
        position: null,
        occurredAt: Date.now(),
      }),
    },
  ],
  reportCustody: [
    {
      subject: 'for the assignment of a cancelled mission',
      allowed: ['driver'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers, { status: 'cancelled' });
        return buildCustodyInput(mission);
      },
    },
  ],
  settleCustody: [
    {
      subject: 'for an open report',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => {
        const report = buildCustodyReport({ driverId: callers.users.driver.id });
        const mission = await storeReassignedMission(callers, { custodyReports: [report] });
        const { assignmentId } = report;
        return { ...createEventIds(mission), assignmentId, decision: 'keep', amountCents: null };
      },
    },
  ],
  replyToProblem: [
    {
      subject: 'for an open problem',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => ({
        ...createEventIds(
          await storeReassignedMission(callers, { problems: [buildProblemSummary()] }),
        ),
        problemId: 'problem-1',
        message: 'A tow truck is on its way.',
      }),
    },
  ],
  markProblemHandled: [
    {
      subject: 'for an open problem',
      allowed: ['dispatcher'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers, {
          problems: [buildProblemSummary()],
        });
        return { missionId: mission.id, problemId: 'problem-1' };
      },
    },
  ],
  upgradeMission: [
    {
      subject: 'for a version 1 mission',
      allowed: ['dispatcher', 'driver', 'replacedDriver', 'client', 'clientAdmin'],
      arrangeInput: async (callers) => {
        const mission = await storeReassignedMission(callers, { formatVersion: 1 });
        return { missionId: mission.id };
      },
    },
  ],
};
