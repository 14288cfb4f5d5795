import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  applyFeeChange,
  applyStatusChange,
  isOutcomePossible,
  type Mission,
  type NewStatusChange,
  type ParsedCallableInput,
} from '@/domain';
import { findDocument } from '../common/firestore';
import { storeClosingCharge } from '../pricing/missionCharges';
import { assertUninvoiced, storeMissionPrice } from './missionFees';
import { storeTransition } from './storeMission';

type CloseCommand = Extract<ParsedCallableInput<'transitionMission'>, { action: 'close' }>;

/** Ends `mission` early. `payCents` replaces its fee, and `chargeCents` its price. */
export async function closeMission(
  transaction: Transaction,
  mission: Mission,
  change: NewStatusChange,
  { outcome, place, reason, payCents, chargeCents }: CloseCommand,
): Promise<Mission> {
  if (!isOutcomePossible(mission, outcome)) {
    const message = `Mission ${mission.id} cannot end as "${outcome}" from "${mission.status}".`;
    throw new AppError('outcome_impossible', message, { field: 'outcome' });
  }
  const [fee, charge] = await Promise.all([
    findDocument('missionPrices', mission.id, transaction),
    findDocument('clientCharges', mission.id, transaction),
  ]);
  assertUninvoiced(fee);
  assertUninvoiced(charge);
  if (!fee && payCents > 0) {
    const message = `Mission ${mission.id} has no driver to receive payCents.`;
    throw new AppError('invalid_input', message, { field: 'payCents' });
  }

  const closure = { outcome, place, reason };
  const closedMission = { ...applyStatusChange(mission, change), closure };
  if (fee && fee.priceCents !== payCents) {
    const feeChange = { revision: mission.revision, priceCents: payCents, reason };
    storeMissionPrice(transaction, applyFeeChange(fee, feeChange));
  }
  await storeClosingCharge(transaction, closedMission, chargeCents);
  await storeTransition(transaction, mission, closedMission);
  return closedMission;
}
