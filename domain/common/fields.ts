import { parseIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTE_LENGTH = 2000;

/** A document id. The pattern excludes `/`, so an id never addresses another path. */
export const idSchema = z.string().regex(/^[\w-]{1,200}$/);

/** An instant, in milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(Date.UTC(2200, 0));

/** A `YYYY-MM-DD` date, which is the same in every time zone. */
export const calendarDateSchema = z.iso.date('Choose a date.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, like name@company.com.').max(254, 'That’s too long.'));

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createRequiredTextSchema(requiredMessage: string, maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength).min(1, requiredMessage);
}

/** Text that may be omitted or left blank, which both give `null`. */
export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** Returns an international number in E.164, and the digits of a national one. */
export function toDialableNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.number ?? parseIncompletePhoneNumber(phone);
}

/** Checks no country's length, because a national number does not name its country. */
function isPhoneNumber(text: string): boolean {
  return !/\p{L}/u.test(text) && /^\+?\d{4,17}$/.test(toDialableNumber(text));
}

const MAX_PHONE_LENGTH = 40;
const PHONE_MESSAGE = 'Enter a phone number, like +33 6 12 34 56 78.';

export const phoneSchema = createTextSchema(MAX_PHONE_LENGTH).refine(isPhoneNumber, PHONE_MESSAGE);

export const optionalPhoneSchema = createOptionalTextSchema(MAX_PHONE_LENGTH).refine(
  (phone) => phone === null || isPhoneNumber(phone),
  PHONE_MESSAGE,
);

/** The fields of every document that a driver writes. Rules never let `revision` decrease. */
export const ownedDocumentSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  ownerId: idSchema,
  revision: z.int().min(0),
});
