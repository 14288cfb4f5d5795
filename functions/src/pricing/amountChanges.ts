import {
  applyExpenseReview,
  applyPriceOverride,
  applyWaitingCorrection,
  type MissionAccounts,
} from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { settleMission } from './accountStore';

function changeAmounts<Command extends { missionId: string }>(
  applyCommand: (accounts: MissionAccounts, command: Command) => MissionAccounts,
) {
  return (command: Command, { userId }: { userId: string }) =>
    settleMission(command.missionId, async (accounts, transaction) => {
      await requireDispatcher(accounts.mission.logisticsOrgId, userId, transaction);
      return applyCommand(accounts, command);
    });
}

export const overridePrice = defineCallable('overridePrice', changeAmounts(applyPriceOverride));
export const correctWaiting = defineCallable(
  'correctWaiting',
  changeAmounts(applyWaitingCorrection),
);
export const reviewExpense = defineCallable('reviewExpense', changeAmounts(applyExpenseReview));
