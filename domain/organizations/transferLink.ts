import { z } from 'zod';
import { idSchema } from '../common';
import { appRoleSchema } from './membership';

/** Repeats `scheme` in `app.config.js`. */
const APP_URL_PREFIX = 'keyroute://';

const PATH_PATTERN = /^open\/([^/]+)\/([^/]+)\/transfers\/([^/?#]+)/;

/** A mission, with the organization and the role in which the link's recipient sees it. */
const transferLinkSchema = z.object({
  organizationId: idSchema,
  appRole: appRoleSchema,
  missionId: idSchema,
});
export type TransferLink = z.infer<typeof transferLinkSchema>;

export function getTransferLinkPath({ organizationId, appRole, missionId }: TransferLink): string {
  return `open/${organizationId}/${appRole}/transfers/${missionId}`;
}

export function parseTransferLinkPath(path: string): TransferLink | null {
  const [, organizationId, appRole, missionId] = PATH_PATTERN.exec(path) ?? [];
  return transferLinkSchema.safeParse({ organizationId, appRole, missionId }).data ?? null;
}

export function getTransferAppUrl(link: TransferLink): string {
  return APP_URL_PREFIX + getTransferLinkPath(link);
}

export function parseTransferAppUrl(url: string): TransferLink | null {
  return parseTransferLinkPath(url.replace(APP_URL_PREFIX, ''));
}
