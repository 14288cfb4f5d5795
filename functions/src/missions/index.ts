export { clearMissionFlag } from './missionFlags';
export { correctOdometer } from './correctOdometer';
export { createMission } from './createMission';
export { markPhotosFailed } from './markPhotosFailed';
export { reportProblem } from './reportProblem';
export { signDelivery } from './signDelivery';
export { transitionMission } from './transitionMission';
export { updateMissionRequest } from './updateMissionRequest';
