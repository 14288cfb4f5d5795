export { deleteRateCard, getClientRates, saveRateCard } from './rateCards';
