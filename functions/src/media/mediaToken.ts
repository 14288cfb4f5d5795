import { defineSecret } from 'firebase-functions/params';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { AppError, MEDIA_URL_LIFETIME_MS } from '@/domain';

export const mediaUrlSecret = defineSecret('MEDIA_URL_SECRET');

const ALGORITHM = 'HS256';

const mediaGrantSchema = z.object({
  scope: z.string(),
  /** Restricts the grant to this user's photos. `null` grants every file in the scope. */
  photoOwnerId: z.string().nullable(),
  /** A problem's photos are for the transport company only. */
  isClient: z.boolean(),
});
export type MediaGrant = z.infer<typeof mediaGrantSchema>;

function getSigningKey(): Uint8Array {
  return new TextEncoder().encode(mediaUrlSecret.value());
}

export function signMediaToken(grant: MediaGrant): Promise<string> {
  return new SignJWT(grant)
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(new Date(Date.now() + MEDIA_URL_LIFETIME_MS))
    .sign(getSigningKey());
}

export async function verifyMediaToken(token: string): Promise<MediaGrant> {
  try {
    const { payload } = await jwtVerify(token, getSigningKey(), { algorithms: [ALGORITHM] });
    return mediaGrantSchema.parse(payload);
  } catch (cause) {
    throw new AppError('permission_denied', 'The media token is invalid or expired.', { cause });
  }
}
