import { z } from 'zod';
import {
  createOptionalTextSchema,
  emailSchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
  revisionFieldsSchema,
  type ParseResult,
} from '../common';
import { BILLING_COUNTRY_NAMES } from './billingCountries';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;
const MAX_LEGAL_MENTIONS_LENGTH = 600;

/** Checks the length and the ISO 7064 check digits. */
function isIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) return false;
  const rearrangedIban = iban.slice(4) + iban.slice(0, 4);
  const digits = rearrangedIban.replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return BigInt(digits) % 97n === 1n;
}

const ibanSchema = createOptionalTextSchema()
  .transform((text) => text && text.toUpperCase().replace(/^IBAN:?|[\s-]/g, ''))
  .refine((iban) => iban === null || isIban(iban), 'That isn’t a valid IBAN. Check for a typo.');

/** Writes an IBAN in groups of four. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}

/** Accepts `21`, `5,5` and `8.1 %`. Blank text gives `null`. */
export function parseVatRate(text: string): ParseResult<number | null> {
  const rate = text.replace(/[\s%]/g, '').replace(',', '.');
  if (rate === '') return { isValid: true, value: null };
  if (!/^\d{1,2}(\.\d{1,3})?$/.test(rate)) return { isValid: false, code: 'vat_rate_invalid' };
  return { isValid: true, value: Number(rate) };
}

/** Accepts `30` and `30 days`. Blank text gives `null`. */
export function parsePaymentTermDays(text: string): ParseResult<number | null> {
  if (text.trim() === '') return { isValid: true, value: null };
  const [, dayCount] = /^(\d{1,3})\s*(?:days?)?$/i.exec(text.trim()) ?? [];
  if (!dayCount) return { isValid: false, code: 'payment_term_invalid' };
  return { isValid: true, value: Number(dayCount) };
}

/** `null` falls back to the organization's own details, and for a client to the company's terms. */
export const billingFieldsSchema = z.object({
  legalName: createOptionalTextSchema(),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  countryCode: z
    .string()
    .refine((countryCode) => countryCode in BILLING_COUNTRY_NAMES, 'Choose a country.')
    .nullable()
    .default(null),
  taxId: createOptionalTextSchema(),
  email: createOptionalTextSchema(254).pipe(emailSchema.nullable()),
  vatRatePercent: z.number().min(0).lt(100).nullable().default(null),
  isReverseCharge: z.boolean().default(false),
  paymentTermDays: z.int().min(0).max(999).nullable().default(null),
  iban: ibanSchema,
  legalMentions: createOptionalTextSchema(MAX_LEGAL_MENTIONS_LENGTH),
});
export type BillingFields = z.infer<typeof billingFieldsSchema>;

/** How a logistics organization bills one party: itself as the seller, a client or a driver. */
export const billingSettingsSchema = revisionFieldsSchema.extend({
  ...billingFieldsSchema.shape,
  // A phone must still read a country that is newer than its own list.
  countryCode: z.string().nullable(),
  id: z.string(),
  logisticsOrgId: idSchema,
  /** The id of the logistics organization itself, of a client organization or of a driver. */
  partyId: idSchema,
});
export type BillingSettings = z.infer<typeof billingSettingsSchema>;

/** No id contains a colon, so two pairs of ids never give the same result. */
export function getBillingSettingsId(logisticsOrgId: string, partyId: string): string {
  return `${logisticsOrgId}:${partyId}`;
}
