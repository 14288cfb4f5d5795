export { correctWaiting, overridePrice, reviewExpense } from './amountChanges';
export { backfillLedger } from './backfillLedger';
export { exportTransfers } from './exportTransfers';
export { findDuplicateExpenses } from './findDuplicateExpenses';
export { deleteRateCard, getClientRates, saveRateCard } from './rateCards';
export {
  settleChangedExpense,
  settleChangedMission,
  settleClientInvoice,
  settleDriverInvoice,
} from './settlementTriggers';
export { summarizeOpenAmounts } from './summarizeOpenAmounts';
