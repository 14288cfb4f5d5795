export { indexMissions } from './indexMissions';
export { offerMissions } from './offerMissions';
export { saveDriverProfile } from './saveDriverProfile';
export { snoozeAttention } from './snoozeAttention';
