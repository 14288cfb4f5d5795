export { getServerTime } from './getServerTime';
export { reportErrors } from './reportErrors';
