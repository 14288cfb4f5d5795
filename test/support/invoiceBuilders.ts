import type { Invoice } from '../../domain';

export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: 'invoice-1',
    driverId: 'driver-1',
    logisticsOrgId: 'logistics-org',
    status: 'draft',
    invoiceNumber: null,
    periodStart: '2027-01-01',
    periodEnd: '2027-01-31',
    currency: 'EUR',
    missionIds: ['mission-1'],
    feesTotalCents: 15_000,
    expensesTotalCents: 2000,
    totalCents: 17_000,
    pdfKey: null,
    createdAt: Date.now(),
    issuedAt: null,
    paidAt: null,
    ...overrides,
  };
}
