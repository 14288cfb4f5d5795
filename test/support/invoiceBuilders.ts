import {
  applyCreditNote,
  billingFieldsSchema,
  getBillingSettingsId,
  getCreditLineFields,
  getLineFields,
  type BillingSettings,
  type ClientInvoice,
  type DriverInvoice,
  type ExpenseLine,
  type FeeLine,
  type InvoiceLine,
  type InvoiceParty,
  type InvoiceStatus,
  type ManualLine,
} from '@/domain';

const LINE_DEFAULTS = {
  missionId: 'mission-1',
  missionReference: 'KR-1001',
  clientReference: null,
  routeName: 'Lille to Antwerp',
  plate: 'GT-482-LM',
  date: '2027-01-12',
  correction: null,
};

export function buildFeeLine(overrides: Partial<FeeLine> = {}): FeeLine {
  return {
    ...LINE_DEFAULTS,
    kind: 'fee',
    sourceId: overrides.missionId ?? LINE_DEFAULTS.missionId,
    amountCents: 15_000,
    feeKind: 'transfer',
    outcome: null,
    waitingMinutes: null,
    ...overrides,
  };
}

export function buildFeeLines(lineCount: number, overrides: Partial<FeeLine> = {}): FeeLine[] {
  return Array.from({ length: lineCount }, (_, index) =>
    buildFeeLine({
      missionId: `mission-${index + 1}`,
      missionReference: `KR-${1001 + index}`,
      ...overrides,
    }),
  );
}

export function buildExpenseLine(overrides: Partial<ExpenseLine> = {}): ExpenseLine {
  return {
    ...LINE_DEFAULTS,
    kind: 'expense',
    sourceId: 'expense-1',
    amountCents: 2000,
    category: 'fuel',
    receiptPhotoId: 'receipt-1',
    isReceiptMissing: false,
    ...overrides,
  };
}

export function buildManualLine(overrides: Partial<ManualLine> = {}): ManualLine {
  return {
    kind: 'manual',
    sourceId: 'manual-1',
    date: '2027-01-31',
    description: 'Valet cleaning',
    amountCents: 4000,
    isTaxable: true,
    ...overrides,
  };
}

export function buildInvoiceParty(overrides: Partial<InvoiceParty> = {}): InvoiceParty {
  return {
    name: 'Tomas Verbeke',
    billingName: null,
    address: 'Vlasmarkt 7, 9000 Ghent',
    countryCode: null,
    taxId: 'BE0987654394',
    email: null,
    ...overrides,
  };
}

function buildSharedFields(status: InvoiceStatus) {
  return {
    id: 'invoice-1',
    logisticsOrgId: 'logistics-org',
    revision: 0,
    lastEdit: null,
    company: buildInvoiceParty({
      name: 'Nordvia Transfers',
      address: 'Havenlaan 86, 1000 Brussels',
      countryCode: 'BE',
      taxId: 'BE0123456749',
    }),
    timeZone: 'Europe/Brussels',
    status,
    periodStart: '2027-01-01',
    periodEnd: '2027-01-31',
    currency: 'EUR',
    isReverseCharge: false,
    adjustmentCents: 0,
    credit: null,
    creditedLineIds: [],
    creditNotes: [],
    pdfKey: null,
    createdAt: Date.now(),
    issuedAt: status === 'draft' ? null : Date.now(),
    paidAt: status === 'paid' ? Date.now() : null,
  };
}

const DEFAULT_LINES = [buildFeeLine(), buildExpenseLine()];

/** Builds a driver's draft by default. Its totals follow from `lines`, and its dates from `status`. */
export function buildInvoice(overrides: Partial<DriverInvoice> = {}): DriverInvoice {
  const { status = 'draft', lines = DEFAULT_LINES, vatRatePercent = 0 } = overrides;
  const terms = { kind: 'driver', vatRatePercent } as const;
  return {
    ...buildSharedFields(status),
    ...terms,
    ...getLineFields(lines, terms),
    driverId: 'driver-1',
    driver: buildInvoiceParty(),
    invoiceNumber: status === 'draft' ? null : 'INV-0001',
    ...overrides,
  };
}

/** Like `buildInvoice`, for a client and with 21% VAT. */
export function buildClientInvoice(overrides: Partial<ClientInvoice> = {}): ClientInvoice {
  const { status = 'draft', lines = DEFAULT_LINES, vatRatePercent = 21 } = overrides;
  const terms = { kind: 'client', vatRatePercent } as const;
  const lineFields = getLineFields(lines, terms);
  return {
    ...buildSharedFields(status),
    ...terms,
    ...lineFields,
    clientOrgId: 'client-org',
    client: buildInvoiceParty({
      name: 'Delcourt Motors',
      address: 'Dok-Noord 4, 9000 Ghent',
      countryCode: 'BE',
      taxId: 'BE0555123483',
      email: 'accounts@delcourt.example',
    }),
    invoiceNumber: status === 'draft' ? null : '2027-0001',
    paymentTermDays: 30,
    iban: 'BE71096123456769',
    legalMentions: null,
    dueDate: status === 'draft' ? null : '2199-03-03',
    dueCents: status === 'issued' ? lineFields.totalCents : 0,
    remindedAt: null,
    ...overrides,
  };
}

/** Returns a credit note for `lines` of an issued `invoice`, and the invoice as it is afterwards. */
export function buildCreditNote(invoice: ClientInvoice, lines: readonly InvoiceLine[]) {
  const creditNote: ClientInvoice = {
    ...invoice,
    ...getCreditLineFields(invoice, lines),
    id: `${invoice.id}-credit-${invoice.creditNotes.length + 1}`,
    status: 'credited',
    invoiceNumber: '2027-0002',
    dueDate: null,
    dueCents: 0,
    creditedLineIds: [],
    creditNotes: [],
    credit: {
      invoiceId: invoice.id,
      invoiceNumber: invoice.invoiceNumber!,
      issuedAt: invoice.issuedAt!,
      reason: 'Delivered a day late',
      isBillableAgain: false,
    },
  };
  return { creditNote, creditedInvoice: applyCreditNote(invoice, creditNote) as ClientInvoice };
}

/** The company's own settings by default. */
export function buildBillingSettings(overrides: Partial<BillingSettings> = {}): BillingSettings {
  const { logisticsOrgId = 'logistics-org', partyId = logisticsOrgId } = overrides;
  return {
    ...billingFieldsSchema.parse({}),
    id: getBillingSettingsId(logisticsOrgId, partyId),
    logisticsOrgId,
    partyId,
    revision: 1,
    lastEdit: null,
    countryCode: 'BE',
    taxId: 'BE0123456749',
    vatRatePercent: 21,
    iban: 'BE71096123456769',
    ...overrides,
  };
}
