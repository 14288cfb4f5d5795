import { MINUTE_MS } from '../common';

export const MEDIA_URL_LIFETIME_MS = 15 * MINUTE_MS;

export type PhotoSize = 'original' | 'thumbnail';

export interface PhotoIds {
  id: string;
  missionId: string;
}

const PHOTO_KEY_PATTERN =
  /^missions\/([\w-]{1,200})\/photos\/([\w-]{1,200})\/(?:original|thumbnail)\.jpg$/;

export function getPhotoKey(photo: PhotoIds, size: PhotoSize = 'original'): string {
  return `missions/${photo.missionId}/photos/${photo.id}/${size}.jpg`;
}

/** Returns `null` if `key` is not a result of `getPhotoKey`. */
export function parsePhotoKey(key: string): PhotoIds | null {
  const [, missionId, id] = PHOTO_KEY_PATTERN.exec(key) ?? [];
  return id && missionId ? { id, missionId } : null;
}

/** A `public` report is for someone without an account. It has no coordinates and no reasons. */
export type ReportAudience = 'member' | 'public';

export function getConditionReportKey(
  missionId: string,
  audience: ReportAudience = 'member',
): string {
  return `missions/${missionId}/reports/${audience}.pdf`;
}

export function getInvoicePdfKey(invoiceId: string): string {
  return `invoices/${invoiceId}/invoice.pdf`;
}

/** Returns the first two segments of `key`. One authorization covers every key in a scope. */
export function getMediaScope(key: string): string {
  return key.split('/', 2).join('/');
}
