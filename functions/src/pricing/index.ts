export { correctWaiting, overridePrice, reviewExpense } from './amountChanges';
export { backfillLedger } from './backfillLedger';
export { findDuplicateExpenses } from './findDuplicateExpenses';
export { deleteRateCard, getClientRates, saveRateCard } from './rateCards';
export { settleChangedExpense, settleChangedMission } from './settlementTriggers';
export { summarizeOpenAmounts } from './summarizeOpenAmounts';
