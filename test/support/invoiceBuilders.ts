import {
  getLineFields,
  type ExpenseLine,
  type FeeLine,
  type Invoice,
  type InvoiceParty,
} from '@/domain';

const LINE_DEFAULTS = {
  missionId: 'mission-1',
  missionReference: 'KR-1001',
  routeName: 'Lille to Antwerp',
  plate: 'GT-482-LM',
  date: '2027-01-12',
};

export function buildFeeLine(overrides: Partial<FeeLine> = {}): FeeLine {
  return {
    ...LINE_DEFAULTS,
    kind: 'fee',
    sourceId: overrides.missionId ?? LINE_DEFAULTS.missionId,
    amountCents: 15_000,
    correction: null,
    ...overrides,
  };
}

export function buildFeeLines(lineCount: number): FeeLine[] {
  return Array.from({ length: lineCount }, (_, index) =>
    buildFeeLine({ missionId: `mission-${index + 1}`, missionReference: `KR-${1001 + index}` }),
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
    ...overrides,
  };
}

export function buildInvoiceParty(overrides: Partial<InvoiceParty> = {}): InvoiceParty {
  return {
    name: 'Tomas Verbeke',
    billingName: null,
    address: 'Vlasmarkt 7, 9000 Ghent',
    taxId: 'BE0987654394',
    ...overrides,
  };
}

/** Builds a draft by default. Its totals follow from `lines`, and its dates from `status`. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  const { status = 'draft', lines = [buildFeeLine(), buildExpenseLine()] } = overrides;
  return {
    id: 'invoice-1',
    driverId: 'driver-1',
    logisticsOrgId: 'logistics-org',
    driver: buildInvoiceParty(),
    company: buildInvoiceParty({
      name: 'Nordvia Transfers',
      address: 'Havenlaan 86, 1000 Brussels',
      taxId: 'BE0123456749',
    }),
    timeZone: 'Europe/Brussels',
    status,
    invoiceNumber: status === 'draft' ? null : 'INV-0001',
    periodStart: '2027-01-01',
    periodEnd: '2027-01-31',
    currency: 'EUR',
    ...getLineFields(lines),
    pdfKey: null,
    createdAt: Date.now(),
    issuedAt: status === 'draft' ? null : Date.now(),
    paidAt: status === 'paid' ? Date.now() : null,
    ...overrides,
  };
}
