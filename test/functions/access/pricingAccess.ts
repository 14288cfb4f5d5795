import type { pricingCallables } from '@/domain/pricing/pricingCallables';
import type { CallerKind } from '@/test/support/emulator/createTestCallers';
import { buildRates } from '@/test/support/pricingBuilders';
import { CLIENT_ORG_USERS, type AccessTable } from './accessCase';

const DISPATCHERS: CallerKind[] = ['dispatcher'];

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
};
