import { create } from 'xmlbuilder2';
import {
  createCalendarDateFormat,
  getLegalName,
  getLineDescription,
  getLineVatRate,
  isMissionLine,
  parseVatNumber,
  REVERSE_CHARGE_MENTION,
  sumLineCents,
  sumVatCents,
  toAmountText,
  type ClientInvoice,
  type InvoiceLine,
  type InvoiceParty,
} from '@/domain';

// UBL 2.1 fixes the order of elements. xmlbuilder2 omits an element whose value is null or undefined.

const NAMESPACE_PREFIX = 'urn:oasis:names:specification:ubl:schema:xsd';
const EN_16931_ID = 'urn:cen.eu:en16931:2017';
const TYPE_CODES = { invoice: 380, creditNote: 381 };
const CREDIT_TRANSFER_CODE = 30;
const UNIT_CODE = 'C62';
const VAT_SCHEME = { 'cbc:ID': 'VAT' };

/** A UBL credit note states the credited amounts as positive ones. */
function toDocumentCents({ credit }: ClientInvoice, amountCents: number): number {
  return credit ? 0 - amountCents : amountCents;
}

function buildAmount(currency: string, amountCents: number) {
  return { '@currencyID': currency, '#': toAmountText(amountCents) };
}

function buildDocumentAmount(invoice: ClientInvoice, amountCents: number) {
  return buildAmount(invoice.currency, toDocumentCents(invoice, amountCents));
}

/** `AE` is reverse charge, `S` a standard rate and `Z` a zero rate. */
function buildTaxCategory({ isReverseCharge }: ClientInvoice, vatRatePercent: number) {
  const rateCategory = vatRatePercent > 0 ? 'S' : 'Z';
  return { 'cbc:ID': isReverseCharge ? 'AE' : rateCategory, 'cbc:Percent': vatRatePercent };
}

/** A tax id without a country prefix is not a VAT identifier, so it is given as a registration. */
function buildParty(party: InvoiceParty) {
  const vatNumber = parseVatNumber(party.taxId)?.compactNumber;
  return {
    'cac:Party': {
      'cac:PartyName': { 'cbc:Name': party.name },
      'cac:PostalAddress': {
        'cac:AddressLine': party.address && { 'cbc:Line': party.address },
        'cac:Country': { 'cbc:IdentificationCode': party.countryCode },
      },
      'cac:PartyTaxScheme': party.taxId && {
        'cbc:CompanyID': vatNumber ?? party.taxId,
        'cac:TaxScheme': vatNumber ? VAT_SCHEME : { 'cbc:ID': 'TAX' },
      },
      'cac:PartyLegalEntity': {
        'cbc:RegistrationName': getLegalName(party),
        'cbc:CompanyID': vatNumber ? null : party.taxId,
      },
      'cac:Contact': party.email && { 'cbc:ElectronicMail': party.email },
    },
  };
}

function buildTaxTotal(invoice: ClientInvoice) {
  const exemption = invoice.isReverseCharge && {
    'cbc:TaxExemptionReasonCode': 'VATEX-EU-AE',
    'cbc:TaxExemptionReason': REVERSE_CHARGE_MENTION,
  };
  return {
    'cbc:TaxAmount': buildDocumentAmount(invoice, sumVatCents(invoice.vatBreakdown)),
    'cac:TaxSubtotal': invoice.vatBreakdown.map(({ vatRatePercent, netCents, vatCents }) => ({
      'cbc:TaxableAmount': buildDocumentAmount(invoice, netCents),
      'cbc:TaxAmount': buildDocumentAmount(invoice, vatCents),
      'cac:TaxCategory': {
        ...buildTaxCategory(invoice, vatRatePercent),
        ...exemption,
        'cac:TaxScheme': VAT_SCHEME,
      },
    })),
  };
}

function describeMission(line: InvoiceLine): string | null {
  if (!isMissionLine(line)) return null;
  const orderText = line.clientReference && `order ${line.clientReference}`;
  return [line.missionReference, line.plate, orderText, line.date].filter(Boolean).join(', ');
}

/** A price cannot be negative, so a discount has a quantity of -1. */
function buildLine(invoice: ClientInvoice, line: InvoiceLine, index: number) {
  const amountCents = toDocumentCents(invoice, line.amountCents);
  const quantityName = invoice.credit ? 'cbc:CreditedQuantity' : 'cbc:InvoicedQuantity';
  return {
    'cbc:ID': index + 1,
    [quantityName]: { '@unitCode': UNIT_CODE, '#': amountCents < 0 ? -1 : 1 },
    'cbc:LineExtensionAmount': buildAmount(invoice.currency, amountCents),
    'cac:Item': {
      'cbc:Description': describeMission(line),
      'cbc:Name': getLineDescription(line),
      'cac:ClassifiedTaxCategory': {
        ...buildTaxCategory(invoice, getLineVatRate(line, invoice)),
        'cac:TaxScheme': VAT_SCHEME,
      },
    },
    'cac:Price': { 'cbc:PriceAmount': buildAmount(invoice.currency, Math.abs(amountCents)) },
  };
}

function buildPaymentFields({ credit, iban, invoiceNumber, paymentTermDays }: ClientInvoice) {
  if (credit)
    return { 'cac:PaymentTerms': { 'cbc:Note': `Credits invoice ${credit.invoiceNumber}` } };
  return {
    'cac:PaymentMeans': iban && {
      'cbc:PaymentMeansCode': CREDIT_TRANSFER_CODE,
      'cbc:PaymentID': invoiceNumber,
      'cac:PayeeFinancialAccount': { 'cbc:ID': iban },
    },
    'cac:PaymentTerms': { 'cbc:Note': `Payable within ${paymentTermDays} days` },
  };
}

/**
 * xmlbuilder2 decodes the entities in its input once, and then writes whatever resembles an entity
 * unescaped, which makes `R&D;` invalid XML. Escaping twice keeps every text as it was typed.
 */
function escapeAmpersands(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('&', '&amp;amp;') : value;
}

/** Returns an issued client invoice or credit note as an EN 16931 document in UBL 2.1. */
export function buildInvoiceUbl(invoice: ClientInvoice): string {
  const { credit } = invoice;
  const rootName = credit ? 'CreditNote' : 'Invoice';
  const dateFormat = createCalendarDateFormat(invoice.timeZone);
  const netAmount = buildDocumentAmount(invoice, sumLineCents(invoice.lines));
  const totalAmount = buildDocumentAmount(invoice, invoice.totalCents);
  const note = [credit?.reason, invoice.legalMentions].filter(Boolean).join('\n');

  const root = {
    '@xmlns': `${NAMESPACE_PREFIX}:${rootName}-2`,
    '@xmlns:cac': `${NAMESPACE_PREFIX}:CommonAggregateComponents-2`,
    '@xmlns:cbc': `${NAMESPACE_PREFIX}:CommonBasicComponents-2`,
    'cbc:CustomizationID': EN_16931_ID,
    'cbc:ID': invoice.invoiceNumber,
    'cbc:IssueDate': invoice.issuedAt && dateFormat.format(invoice.issuedAt),
    'cbc:DueDate': invoice.dueDate,
    [`cbc:${rootName}TypeCode`]: credit ? TYPE_CODES.creditNote : TYPE_CODES.invoice,
    // EN 16931 reads three letters between two # as a subject code, so the note starts with its own.
    'cbc:Note': note ? `#AAI#${note}` : null,
    'cbc:DocumentCurrencyCode': invoice.currency,
    'cac:InvoicePeriod': credit
      ? null
      : { 'cbc:StartDate': invoice.periodStart, 'cbc:EndDate': invoice.periodEnd },
    'cac:BillingReference': credit && {
      'cac:InvoiceDocumentReference': {
        'cbc:ID': credit.invoiceNumber,
        'cbc:IssueDate': dateFormat.format(credit.issuedAt),
      },
    },
    'cac:AccountingSupplierParty': buildParty(invoice.company),
    'cac:AccountingCustomerParty': buildParty(invoice.client),
    ...buildPaymentFields(invoice),
    'cac:TaxTotal': buildTaxTotal(invoice),
    'cac:LegalMonetaryTotal': {
      'cbc:LineExtensionAmount': netAmount,
      'cbc:TaxExclusiveAmount': netAmount,
      'cbc:TaxInclusiveAmount': totalAmount,
      'cbc:PayableAmount': totalAmount,
    },
    [`cac:${rootName}Line`]: invoice.lines.map((line, index) => buildLine(invoice, line, index)),
  };
  // XML cannot hold control characters, which pasted text can contain.
  const options = { version: '1.0', encoding: 'UTF-8', invalidCharReplacement: ' ' } as const;
  const json = JSON.stringify({ [rootName]: root }, escapeAmpersands);
  return `${create(options, json).end({ prettyPrint: true })}\n`;
}
