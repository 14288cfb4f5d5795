export * from './expense';
export * from './expenseForm';
