import { callables, type CallableName } from '@/domain';
import {
  createTestCallers,
  listAllowedCallers,
  type TestCallers,
} from '@/test/support/emulator/createTestCallers';
import { disableClientEmails } from '@/test/support/emulator/disableClientEmails';
import { SIGNED_IN_CALLERS, type AccessCase, type AccessTable } from './accessCase';
import { DISPATCH_ACCESS } from './dispatchAccess';
import { INVOICE_ACCESS } from './invoiceAccess';
import { MISSION_ACCESS } from './missionAccess';
import { ORGANIZATION_ACCESS } from './organizationAccess';
import { PLACE_ACCESS } from './placeAccess';
import { PRICING_ACCESS } from './pricingAccess';
import { VEHICLE_ACCESS } from './vehicleAccess';

const ACCESS_TABLE: AccessTable<typeof callables> = {
  getServerTime: [{ subject: 'for any app', allowed: SIGNED_IN_CALLERS, arrangeInput: () => ({}) }],
  reportErrors: [
    {
      subject: 'for the caller’s app',
      allowed: SIGNED_IN_CALLERS,
      arrangeInput: () => ({ reports: [{ source: 'test', description: 'Sent by the test.' }] }),
    },
  ],
  ...DISPATCH_ACCESS,
  ...INVOICE_ACCESS,
  ...MISSION_ACCESS,
  ...ORGANIZATION_ACCESS,
  ...PLACE_ACCESS,
  ...PRICING_ACCESS,
  ...VEHICLE_ACCESS,
};

let sharedCallers: TestCallers;
beforeAll(async () => {
  sharedCallers = await createTestCallers();
  await disableClientEmails(sharedCallers.company);
});

test('the table has every callable', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.keys(callables).sort());
});

describe.each(Object.keys(ACCESS_TABLE) as CallableName[])('%s', (name) => {
  test.each<AccessCase>(ACCESS_TABLE[name])(
    '$subject is allowed only to $allowed',
    async (accessCase) => {
      const { allowed, arrangeInput, shouldIsolateCallers } = accessCase;
      const callers = shouldIsolateCallers ? await createTestCallers() : sharedCallers;
      let input = await arrangeInput(callers);

      const allowedCallers = await listAllowedCallers(callers, async (user) => {
        await user.call(name, input);
        // After a success, the same input would be a replay for the next caller.
        input = await arrangeInput(callers);
      });

      expect(allowedCallers).toEqual(allowed);
    },
  );
});
