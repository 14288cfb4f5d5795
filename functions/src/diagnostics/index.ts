export { reportErrors } from './reportErrors';
