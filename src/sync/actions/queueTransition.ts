import {
  findTransition,
  getCurrentStep,
  getMissionProgressId,
  type InspectionKind,
} from '@/domain';
import type { RootState } from '@/src/createStore';
import type { DriverMission } from '../missions/driverMissionSelectors';
import type { CommandInput, DriverAction, TransitionCommand } from '../outbox/command';
import { selectDriverId } from '../outbox/outboxSelectors';
import { commandRetried, commandsQueued } from '../outbox/outboxSlice';
import { createInspectionChange } from './inspectionActions';
import {
  createWriteCommands,
  queueRecordChanges,
  type DriverThunk,
  type RecordChange,
} from './queueRecordChanges';

const COMPLETED_INSPECTIONS: Partial<Record<DriverAction, InspectionKind>> = {
  pick_up: 'departure',
  deliver: 'arrival',
};

export function createStepChange(
  state: RootState,
  missionId: string,
  currentStep: number,
): RecordChange {
  const id = getMissionProgressId(missionId, selectDriverId(state));
  return { collection: 'missionProgress', fields: { id, currentStep } };
}

/** Returns the change to the inspection that `action` completes, if it completes one. */
function createCompletedInspectionChanges(
  state: RootState,
  missionId: string,
  action: DriverAction,
  completedAt: number,
): RecordChange[] {
  const kind = COMPLETED_INSPECTIONS[action];
  return kind ? [createInspectionChange(state, missionId, kind, { completedAt })] : [];
}

/** Returns the change to the step that `action` opens, if it opens one. */
function createNextStepChanges(
  state: RootState,
  { mission, currentStep }: DriverMission,
  action: DriverAction,
): RecordChange[] {
  const nextStatus = findTransition(mission, action)?.to ?? mission.status;
  const nextStep = getCurrentStep(nextStatus, currentStep);
  return nextStep > currentStep ? [createStepChange(state, mission.id, nextStep)] : [];
}

/** Queues `transition` and its writes in one dispatch, since each dispatch recomputes the mission. */
export function queueTransition(
  driverMission: DriverMission,
  transition: CommandInput<TransitionCommand>,
): DriverThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { missionId, action, queuedAt } = transition;
    const inspectionChanges = createCompletedInspectionChanges(state, missionId, action, queuedAt);
    const inspectionWrites = createWriteCommands(state, missionId, inspectionChanges);
    if (!Array.isArray(inspectionWrites)) return inspectionWrites;
    const stepWrites = createWriteCommands(
      state,
      missionId,
      createNextStepChanges(state, driverMission, action),
    );
    if (!Array.isArray(stepWrites)) return stepWrites;

    dispatch(commandsQueued([...inspectionWrites, transition, ...stepWrites]));
    return null;
  };
}

/** Does not write `currentStep`, because the driver can have passed it before the refusal. */
export function retryTransition({ id, missionId, action }: TransitionCommand): DriverThunk {
  return (dispatch, getState) => {
    const changes = createCompletedInspectionChanges(getState(), missionId, action, Date.now());
    dispatch(queueRecordChanges(missionId, changes));
    dispatch(commandRetried({ id }));
    return null;
  };
}
