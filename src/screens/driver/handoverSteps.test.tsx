import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildSignature } from '@/test/support/builders';
import { drawStroke, readServerDocuments, renderStep } from '@/test/support/driverScreens';
import { fillField, pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const DOT = { x: 100, y: 20 };
const VERTICAL_STROKE = [DOT, { x: 100, y: 280 }];

function renderAfterDriverSigned() {
  return renderStep('signatures', { documents: { signatures: [buildSignature()] } });
}

async function renderRecipientForm() {
  const services = await renderAfterDriverSigned();
  await pressControl('Hand to recipient');
  return services;
}

async function renderRecipientThanks() {
  await renderRecipientForm();
  await fillField('Your full name', 'Lotte Claes');
  await drawStroke(VERTICAL_STROKE);
  await pressControl('Confirm delivery');
}

test('a dot is refused as a signature', async () => {
  await renderStep('signatures');
  await drawStroke([DOT]);

  await pressControl('Save my signature');

  expect(screen.getByText(/A dot isn’t a signature/)).toBeOnTheScreen();
});

test('the recipient must type a name', async () => {
  await renderRecipientForm();
  await drawStroke(VERTICAL_STROKE);

  await pressControl('Confirm delivery');

  expect(screen.getByText('Enter your full name.')).toBeOnTheScreen();
});

test('the recipient’s name, remarks and strokes are stored', async () => {
  const services = await renderRecipientForm();
  await fillField('Your full name', ' Lotte Claes ');
  await fillField('Remarks', 'Muddy mats');
  await drawStroke(VERTICAL_STROKE);

  await pressControl('Confirm delivery');

  await waitFor(() =>
    expect(readServerDocuments(services, 'signatures').at(-1)).toMatchObject({
      signerName: 'Lotte Claes',
      remarks: 'Muddy mats',
      strokesSvg: 'M100 20L100 280',
    }),
  );
});

test('the recipient’s screen does not show the fee', async () => {
  await renderRecipientForm();

  expect(screen.queryByText(/€/)).not.toBeOnTheScreen();
});

test('leaving the recipient’s screen asks for the driver', async () => {
  await renderRecipientForm();

  await pressControl('Back');

  expect(await screen.findByText('Hand the phone back')).toBeOnTheScreen();
});

test('the hardware back button asks for the driver after the recipient has signed', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderRecipientThanks();
  const pressHardwareBack = addBackListener.mock.lastCall![1] as () => void;

  await runInAct(pressHardwareBack);

  expect(screen.getByText('Hand the phone back')).toBeOnTheScreen();
});

test('the driver continues from the thank-you screen with one tap', async () => {
  await renderRecipientThanks();

  await pressControl('I’m the driver');

  expect(await screen.findByText('Step 7 of 7')).toBeOnTheScreen();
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
