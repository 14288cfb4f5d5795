import type { Organization } from '../organizations/organization';
import { parseVatNumber } from './billingCountries';
import { DEFAULT_PAYMENT_TERM_DAYS, type BillingFields } from './billingSettings';
import type { ClientInvoice, Invoice, InvoiceParty } from './invoice';

/** An organization with its billing settings, if a dispatcher has saved any. */
export interface BilledOrganization {
  organization: Organization;
  settings: BillingFields | undefined;
}

export function toInvoiceParty({ organization, settings }: BilledOrganization): InvoiceParty {
  return {
    name: organization.name,
    billingName: settings?.legalName ?? null,
    address: settings?.address ?? organization.address,
    countryCode: settings?.countryCode ?? null,
    taxId: settings?.taxId ?? organization.taxId,
    email: settings?.email ?? null,
  };
}

/** `settings` are the client's or the driver's. */
export function getVatTerms(settings: BillingFields | undefined, defaultRatePercent: number) {
  const isReverseCharge = settings?.isReverseCharge ?? false;
  const vatRatePercent = isReverseCharge ? 0 : (settings?.vatRatePercent ?? defaultRatePercent);
  return { vatRatePercent, isReverseCharge } satisfies Partial<Invoice>;
}

/** Returns the fields of a client invoice that follow from both parties' settings. */
export function getClientTerms(company: BilledOrganization, client: BilledOrganization) {
  const seller = toInvoiceParty(company);
  const buyer = toInvoiceParty(client);
  const countryCode =
    buyer.countryCode ?? parseVatNumber(buyer.taxId)?.countryCode ?? seller.countryCode;
  return {
    company: seller,
    client: { ...buyer, countryCode },
    ...getVatTerms(client.settings, company.settings?.vatRatePercent ?? 0),
    paymentTermDays:
      client.settings?.paymentTermDays ??
      company.settings?.paymentTermDays ??
      DEFAULT_PAYMENT_TERM_DAYS,
    iban: company.settings?.iban ?? null,
    legalMentions: company.settings?.legalMentions ?? null,
  } satisfies Partial<ClientInvoice>;
}

/** Returns why `draft` cannot be issued, or `null`. EN 16931 requires these details. */
export function getIssueRefusal(draft: Invoice) {
  if (draft.totalCents < 0) return 'invoice_total_negative';
  if (draft.kind === 'driver') return null;
  if (!draft.company.countryCode || !draft.company.taxId) return 'billing_details_missing';
  return draft.isReverseCharge && !draft.client.taxId ? 'client_vat_number_missing' : null;
}

/** EN 16931 accepts an invoice without the buyer's address, but most VAT law does not. */
export function isClientAddressMissing(draft: Invoice): boolean {
  return draft.kind === 'client' && draft.client.address === null;
}

export const REVERSE_CHARGE_MENTION =
  'Reverse charge: the customer accounts for the VAT (Article 196, Directive 2006/112/EC).';
