/** The locale of emails and PDFs, whose readers' own locale the server does not know. */
export const DOCUMENT_LOCALE = 'en-GB';

/** Formats an instant in `timeZone`: `12 Jan 2027, 09:30 CET`. */
export function formatDateTime(timestamp: number, timeZone: string): string {
  return new Date(timestamp).toLocaleString(DOCUMENT_LOCALE, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'short',
  });
}
