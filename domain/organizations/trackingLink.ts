import { z } from 'zod';
import { DAY_MS, idSchema, timestampSchema } from '../common';

export const TRACKING_LINK_VALIDITY_DAYS = 7;

/** A mission's public link. Its id is the mission's, and revoking it deletes the document. */
export const trackingLinkSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  clientOrgId: idSchema,
  token: z.string(),
  createdAt: timestampSchema,
});
export type TrackingLink = z.infer<typeof trackingLinkSchema>;

export function isTrackingLinkExpired({ endedAt }: { endedAt: number | null }, now: number) {
  return endedAt !== null && now > endedAt + TRACKING_LINK_VALIDITY_DAYS * DAY_MS;
}
