export { prepareConditionReport } from './conditionReportStore';
