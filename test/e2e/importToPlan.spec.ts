import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { offerSuggestedPlan } from '../support/browser/dispatchActions';
import { expect, test } from '../support/browser/fixtures';
import { chooseImportFile } from '../support/browser/fleetActions';
import { findText, pressButton } from '../support/browser/pageActions';
import { createTestMember } from '../support/emulator/createTestCompany';
import { buildTransferCsv } from '../support/importFiles';

const ROW_COUNT = 30;
const DRIVER_COUNT = 10;
const MAX_TAP_COUNT = 25;
/** Picking the file in the system's dialog and focusing the fee field, which Playwright does without a tap. */
const UNOBSERVED_TAP_COUNT = 2;

test('a 30-row file becomes 30 offered transfers in at most 25 taps', async ({
  company,
  openAppAs,
}) => {
  await Promise.all(
    Array.from({ length: DRIVER_COUNT }, (_, index) =>
      createTestMember(company.logisticsOrg, { role: 'driver', fullName: `Driver ${index + 1}` }),
    ),
  );
  const page = await openAppAs(company.dispatcher);
  let tapCount = UNOBSERVED_TAP_COUNT;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate('document.addEventListener("pointerdown", () => countTap(), true)');

  await pressButton(page, 'Import transfers');
  await pressButton(page, new RegExp(company.clientOrg.name));
  await chooseImportFile(page, buildTransferCsv(ROW_COUNT));
  await pressButton(page, 'Import 30 transfers');
  await findText(page, '30 transfers requested').waitFor();
  await offerSuggestedPlan(page, '120');

  const missions = await readStoredDocuments('missions', 'clientOrgId', company.clientOrg.id);
  expect(missions.filter(({ status }) => status === 'assigned')).toHaveLength(ROW_COUNT);
  expect(tapCount).toBeGreaterThan(UNOBSERVED_TAP_COUNT);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
