import { z } from 'zod';
import { createRequiredTextSchema, emailSchema, MAX_NOTE_LENGTH } from '../common';
import type { Membership } from './membership';

export const INVITE_VALIDITY_DAYS = 7;
export const MAX_INVITE_COUNT = 50;
/** The number of addresses that a user can email in a day before verifying their own. */
export const MAX_UNVERIFIED_ADDRESS_COUNT = 10;
const MAX_EMAIL_LIST_LENGTH = 10_000;

/** Excludes the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_PATTERN = new RegExp(
  `\\b[${INVITE_CODE_ALPHABET}]{4}-[${INVITE_CODE_ALPHABET}]{4}\\b`,
);

/** Returns `7KQ4-M2XD` for that code in any case and spacing, or for a message that contains it. */
export function normalizeInviteCode(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z\d]/g, '');
  if (characters.length === INVITE_CODE_LENGTH) {
    return `${characters.slice(0, 4)}-${characters.slice(4)}`;
  }
  return INVITE_CODE_PATTERN.exec(text)?.[0] ?? text;
}

export const inviteCodeSchema = createRequiredTextSchema('Enter your invite code.', MAX_NOTE_LENGTH)
  .transform(normalizeInviteCode)
  .pipe(
    z.string().regex(/^[A-Z\d]{4}-[A-Z\d]{4}$/, 'A code has 8 letters and digits, like 7KQ4-M2XD.'),
  );

export const inviteEmailsSchema = z
  .array(emailSchema)
  .min(1, 'Enter at least one email address.')
  .max(MAX_INVITE_COUNT, `Invite up to ${MAX_INVITE_COUNT} people at a time.`)
  .transform((emails) => [...new Set(emails)]);

const QUOTED_NAME = /"[^"]*"\s*(?=<)/g;

/** Outlook writes `Kuiper, Sanne <sanne@…>` without quotes, so that comma is not a separator. */
const LEADING_SURNAME = /(^|[;\n])[^;\n,@<.]+,(?=[^;\n,@<]+<)/g;

function hasAtSign(text: string): boolean {
  return text.includes('@');
}

function extractAddresses(entry: string): string[] {
  const unnamedEntry = entry.replace(/(^|>)[^<>@]*</g, ' ').replace(/[<>"]|mailto:/gi, ' ');
  const words = unnamedEntry.trim().split(/\s+/);
  if (words.every(hasAtSign)) return words;

  const addressCells = entry.split('\t').filter(hasAtSign);
  return addressCells.length > 0 ? addressCells : [entry];
}

/**
 * Splits addresses as typed, or as pasted from a mail program or a spreadsheet. An entry that holds
 * no recognizable address is returned whole, so that validation can name it.
 */
function splitEmailList(text: string): string[] {
  return text
    .replace(QUOTED_NAME, '')
    .replace(LEADING_SURNAME, '$1')
    .split(/[,;\r\n]/)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '')
    .flatMap(extractAddresses);
}

/** Parses pasted text to distinct addresses. The error message names each invalid entry. */
export const emailListSchema = createRequiredTextSchema(
  'Enter at least one email address.',
  MAX_EMAIL_LIST_LENGTH,
)
  .transform((text, context) => {
    const entries = splitEmailList(text);
    const invalidEntries = entries.filter((entry) => !emailSchema.safeParse(entry).success);
    if (invalidEntries.length === 0) return entries;

    const names = invalidEntries.map((entry) => `“${entry}”`).join(', ');
    const problem =
      invalidEntries.length === 1 ? 'isn’t an email address' : 'aren’t email addresses';
    context.addIssue({ code: 'custom', message: `${names} ${problem}.` });
    return z.NEVER;
  })
  .pipe(inviteEmailsSchema);

/** A membership that has not been accepted yet. */
export type Invite = Membership & {
  status: 'invited';
  inviteCode: string;
  inviteExpiresAt: number;
};

export function isInvite(membership: Membership): membership is Invite {
  return membership.status === 'invited';
}

export function isInviteExpired(invite: Invite, now: number): boolean {
  return invite.inviteExpiresAt <= now;
}
