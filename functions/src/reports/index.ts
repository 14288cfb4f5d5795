export { prepareConditionReport } from './conditionReportStore';
export { sendSignerCopy } from './signerCopies';
