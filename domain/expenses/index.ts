export * from './expense';
export * from './expenseReview';
