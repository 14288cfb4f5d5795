import { screen } from '@testing-library/react-native';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { getDraftId } from '@/src/sync/outbox/draft';
import { buildSignature } from '@/test/support/builders';
import { drawStroke, renderStep } from '@/test/support/driverScreens';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { fillField, pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const DOT = { x: 100, y: 20 };

function renderAfterDriverSigned() {
  return renderStep('signatures', { documents: { signatures: [buildSignature()] } });
}

test('a dot is refused as a signature', async () => {
  await renderStep('signatures');
  await drawStroke([DOT]);

  await pressControl('Save my signature');

  expect(screen.getByText(/A dot isn’t a signature/)).toBeOnTheScreen();
});

test('a client’s remote signature counts as the recipient’s', async () => {
  const services = await renderAfterDriverSigned();
  const signatures = [buildSignature({ role: 'recipient', ownerId: 'client-1' })];

  await runInAct(() => services.database.storeDocuments({ signatures }));

  expect(await screen.findByText('Both have signed')).toBeOnTheScreen();
});

test('completing reminds the driver that expenses lock', async () => {
  await renderStep('complete');

  await pressControl('Complete mission');

  expect(await screen.findByText(/including your trip back/)).toBeOnTheScreen();
});

test('completing warns about an expense that is still a draft', async () => {
  await renderStep('complete');
  await pressControl('Add expense');
  await fillField('Amount', '24');
  await pressControl('Close');

  await pressControl('Complete mission');

  expect(await screen.findByText('Complete without your draft?')).toBeOnTheScreen();
});

test('a mission finished later waits on Home', async () => {
  await renderStep('complete');

  await pressControl('Finish later');

  expect(await screen.findByText('Ready to complete')).toBeOnTheScreen();
});

test('a mission completed offline does not claim to have arrived', async () => {
  const services = await renderStep('complete');
  await runInAct(() => services.network.isNetworkConnected.setValue(false));
  await pressControl('Complete mission');

  await pressControl('Yes, complete');

  expect(await screen.findByText('Your part is done')).toBeOnTheScreen();
});

test('an unfinished pickup signature is named before the transfer starts', async () => {
  const services = createFakeServices();
  const draft = {
    missionId: 'mission-1',
    name: 'signature/releaser',
    recordId: 'draft-1',
    values: {},
    photoIds: [],
  };
  services.storage.values.set(
    getUserStorageKey('driver-1', 'outbox', 'drafts', getDraftId(draft)),
    JSON.stringify(draft),
  );
  await renderStep('startTransfer', { services });

  await pressControl('Start transfer');

  expect(await screen.findByText('The pickup signature isn’t finished')).toBeOnTheScreen();
});
