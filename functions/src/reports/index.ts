export { prepareConditionReport } from './prepareConditionReport';
