import { defineCallable } from '../common/defineCallable';
import { recordMissionEvent } from './recordMissionEvent';

/** Accepts any status and a replaced driver too, since an offline phone reports late. */
export const reportArrival = defineCallable('reportArrival', (input, { userId }) =>
  recordMissionEvent({ input, userId, roles: ['driver'] }, ({ commonFields }) => {
    const { stopKind, position, occurredAt } = input;
    return { ...commonFields, type: 'arrived', reason: '', stopKind, position, occurredAt };
  }),
);
