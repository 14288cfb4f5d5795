import type { pricingCallables } from '@/domain/pricing/pricingCallables';
import type { CallerKind, TestCallers } from '@/test/support/emulator/createTestCallers';
import {
  BILLING_PERIOD,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';
import { storeSettledMission } from '@/test/support/emulator/pricingFixtures';
import { buildRates } from '@/test/support/pricingBuilders';
import { CLIENT_ORG_USERS, type AccessTable } from './accessCase';

const DISPATCHERS: CallerKind[] = ['dispatcher'];

/** Each callable ignores the fields that it does not declare. */
async function storeAmounts({ company }: TestCallers) {
  const mission = await storeEndedMission(company);
  const expense = await storeExpense(mission);
  return { missionId: mission.id, expenseId: expense.id, reason: 'Agreed by phone' };
}

async function arrangeExport({ company }: TestCallers, audience: 'client' | 'dispatcher') {
  await storeSettledMission(company);
  return {
    ...BILLING_PERIOD,
    logisticsOrgId: company.logisticsOrg.id,
    audience,
    clientOrgId: company.clientOrg.id,
    driverId: null,
    decimalSeparator: '.',
    distanceUnit: 'km',
  } as const;
}

const COMPANY_CASE = {
  subject: 'for the company',
  allowed: DISPATCHERS,
  arrangeInput: ({ company }: TestCallers) => ({ logisticsOrgId: company.logisticsOrg.id }),
};

export const PRICING_ACCESS: AccessTable<typeof pricingCallables> = {
  saveRateCard: [
    {
      subject: 'for a client',
      allowed: DISPATCHERS,
      arrangeInput: ({ company }) => ({
        kind: 'client',
        organizationId: company.clientOrg.id,
        rates: buildRates(),
      }),
    },
  ],
  deleteRateCard: [
    {
      subject: 'for driver pay',
      allowed: DISPATCHERS,
      arrangeInput: ({ company }) => ({ kind: 'driver', organizationId: company.logisticsOrg.id }),
    },
  ],
  getClientRates: [
    {
      subject: 'for a client',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: ({ company }) => ({ clientOrgId: company.clientOrg.id }),
    },
  ],
  overridePrice: [
    {
      subject: 'for a mission without a price',
      allowed: DISPATCHERS,
      arrangeInput: async (callers) => ({
        ...(await storeAmounts(callers)),
        expectedAmountCents: null,
        amountCents: 20_000,
      }),
    },
  ],
  correctWaiting: [
    {
      subject: 'for a completed mission',
      allowed: DISPATCHERS,
      arrangeInput: async (callers) => ({
        ...(await storeAmounts(callers)),
        expectedChargeCents: 0,
        expectedPayCents: 0,
        chargeCents: 1800,
        payCents: 1200,
      }),
    },
  ],
  reviewExpense: [
    {
      subject: 'for a pending expense',
      allowed: DISPATCHERS,
      arrangeInput: async (callers) => ({
        ...(await storeAmounts(callers)),
        expectedAmountCents: 2000,
        expectedRebilledCents: null,
        approvedAmountCents: 2000,
        rebilledCents: null,
      }),
    },
  ],
  findDuplicateExpenses: [
    { subject: 'for an expense', allowed: DISPATCHERS, arrangeInput: storeAmounts },
  ],
  summarizeOpenAmounts: [COMPANY_CASE],
  backfillLedger: [COMPANY_CASE],
  exportTransfers: [
    {
      subject: 'with fees and margins',
      allowed: DISPATCHERS,
      arrangeInput: (callers) => arrangeExport(callers, 'dispatcher'),
    },
    {
      subject: 'with one client’s prices',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: (callers) => arrangeExport(callers, 'client'),
    },
    {
      subject: 'with every client’s prices',
      allowed: DISPATCHERS,
      arrangeInput: async (callers) => ({
        ...(await arrangeExport(callers, 'client')),
        clientOrgId: null,
      }),
    },
  ],
};
