import type { ExpenseCategory } from '../../../domain';
import type { IconName } from '../ui';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'water-outline',
  toll: 'ticket-outline',
  parking: 'car-outline',
  transport_back: 'train-outline',
  other: 'ellipsis-horizontal',
};
