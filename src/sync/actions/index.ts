export { retryRequested } from '../queue/attemptsSlice';
export { deleteLocalWork } from './deleteLocalWork';
export { addDraftPhoto, discardDraft, removeDraftPhoto, updateDraft } from './draftActions';
export { deleteExpense, saveExpense } from './expenseActions';
export {
  addInspectionPhoto,
  deleteDamage,
  deletePhoto,
  saveDamage,
  updateInspection,
} from './inspectionActions';
export {
  acknowledgeChanges,
  dismissMission,
  hideAlert,
  reportArrival,
  setMissionStep,
  transitionMission,
} from './missionActions';
export { discardQueueItem, retryQueueItem } from './queueActions';
export { reportProblem } from './reportProblem';
export { saveSignature } from './saveSignature';
