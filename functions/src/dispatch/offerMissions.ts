import { AppError, type Offer } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { runTransition } from '../missions/transitionMission';

/** Assigns each mission in its own transaction, so that a refused one does not hold back the others. */
export const offerMissions = defineCallable('offerMissions', async (input, { userId }) => {
  const { logisticsOrgId, commandId, attemptNumber, offers } = input;
  await requireDispatcher(logisticsOrgId, userId);
  const refusedMissionIds: string[] = [];

  async function assignMission(offer: Offer): Promise<void> {
    try {
      await runTransition(
        {
          ...offer,
          action: 'assign',
          commandId: `${commandId}_${offer.missionId}`,
          attemptNumber,
          assignmentId: null,
          reason: null,
          occurredAt: Date.now(),
        },
        userId,
      );
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      refusedMissionIds.push(offer.missionId);
    }
  }

  // One driver's offers run in sequence, because their order of assignment is their route.
  const driverIds = [...new Set(offers.map(({ driverId }) => driverId))];
  await Promise.all(
    driverIds.map(async (driverId) => {
      for (const offer of offers) if (offer.driverId === driverId) await assignMission(offer);
    }),
  );
  return { refusedMissionIds };
});
