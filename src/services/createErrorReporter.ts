import {
  describeError,
  HOUR_MS,
  isUnexpectedError,
  MAX_ERROR_REPORT_COUNT,
  type ErrorReport,
} from '@/domain';
import type { ErrorReporter, FunctionClient } from './backendServices';
import type { AppStateService } from './deviceServices';

/**
 * Sends unexpected errors to the `reportErrors` callable: each description once an hour, and at most
 * `MAX_ERROR_REPORT_COUNT` an hour. An unsent report is retried when the app next opens.
 */
export function createErrorReporter(
  functions: FunctionClient,
  appState: AppStateService,
): ErrorReporter {
  const recentDescriptions = new Set<string>();
  let windowEndsAt = 0;
  let unsentReports: ErrorReport[] = [];

  function sendReports(): void {
    const reports = unsentReports.splice(0).slice(0, MAX_ERROR_REPORT_COUNT);
    if (reports.length === 0) return;
    functions.call('reportErrors', { reports }).catch(() => {
      unsentReports = [...reports, ...unsentReports];
    });
  }
  appState.watchForeground(sendReports);

  return {
    reportError: (error, source) => {
      if (!isUnexpectedError(error)) return;
      if (Date.now() >= windowEndsAt) {
        recentDescriptions.clear();
        windowEndsAt = Date.now() + HOUR_MS;
      }
      const description = describeError(error);
      if (recentDescriptions.has(description)) return;
      if (recentDescriptions.size >= MAX_ERROR_REPORT_COUNT) return;
      recentDescriptions.add(description);
      unsentReports.push({ source, description });
      sendReports();
    },
  };
}
