import {
  EXPENSE_CATEGORY_LABELS,
  findInspectionName,
  getInspectionName,
  PHOTO_ANGLE_LABELS,
  PROBLEM_TYPE_LABELS,
  SIGNATURE_ROLE_LABELS,
  type Expense,
} from '@/domain';
import type { Command, DriverAction, OwnedRecord } from '../outbox/command';

export interface QueueItemLabel {
  title: string;
  /** What a photo belongs to: "Arrival inspection". */
  context?: string;
  amount?: Pick<Expense, 'amountCents' | 'currency'>;
}

const ACTION_TITLES: Record<DriverAction, string> = {
  accept: 'Accept mission',
  decline: 'Decline mission',
  pick_up: 'Confirm pickup',
  start: 'Start transfer',
  deliver: 'Confirm delivery',
  complete: 'Complete mission',
};

function describeRecord({ collection, document }: OwnedRecord): QueueItemLabel {
  switch (collection) {
    case 'expenses':
      return {
        title: `${EXPENSE_CATEGORY_LABELS[document.category]} expense`,
        amount: { amountCents: document.amountCents, currency: document.currency },
      };
    case 'inspections':
      return { title: getInspectionName(document.kind) };
    case 'missionProgress':
      return { title: 'Mission progress' };
    case 'photos':
      return { title: PHOTO_ANGLE_LABELS[document.angle], context: findInspectionName(document) };
    case 'signatures':
      return {
        title:
          document.role === 'driver'
            ? 'Your signature'
            : `${SIGNATURE_ROLE_LABELS[document.role]}’s signature`,
      };
  }
}

export function describeCommand(command: Command): QueueItemLabel {
  switch (command.type) {
    case 'acknowledgement':
      return { title: 'Changes read' };
    case 'arrival':
      return {
        title: command.stopKind === 'pickup' ? 'Arrival at the pickup' : 'Arrival at the drop-off',
      };
    case 'custody':
      return { title: 'Tell dispatch that you took the car' };
    case 'problem':
      return { title: PROBLEM_TYPE_LABELS[command.problemType], context: 'Problem report' };
    case 'track':
      return { title: 'Driven route' };
    case 'transition':
      return { title: ACTION_TITLES[command.action] };
    case 'write': {
      const label = describeRecord(command.record);
      return command.isDeletion ? { ...label, title: `${label.title} (deleted)` } : label;
    }
  }
}
