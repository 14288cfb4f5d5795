export * from './clientCharge';
export * from './quote';
export * from './rateCard';
export * from './waiting';
