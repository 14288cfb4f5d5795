import type { Profile } from '@/domain';
import { TEST_LOGINS } from '../testLogins';

/** By user id. */
export const BILLING_DETAILS: Record<string, Partial<Profile>> = {
  [TEST_LOGINS.tomas.id]: {
    billingName: 'Verbeke Convoy',
    billingAddress: 'Vlasakkerstraat 9, 8500 Kortrijk',
    taxId: 'BE 0999.204.718',
  },
  [TEST_LOGINS.sanne.id]: {
    billingAddress: 'Touwslagerij 31, 4811 Breda',
    taxId: 'NL 0099.47.180.B01',
  },
  [TEST_LOGINS.jonas.id]: {
    billingAddress: 'Tuchmacherweg 5, 52062 Aachen',
    taxId: 'DE 999 392 042',
  },
};
