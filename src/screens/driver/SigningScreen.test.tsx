import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { Signature } from '@/domain';
import { buildInspection, buildSignature } from '@/test/support/builders';
import { drawStroke, readServerDocuments, renderStep } from '@/test/support/driverScreens';
import type { FakeServices } from '@/test/support/fakes/createFakeServices';
import { fillField, pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const VERTICAL_STROKE = [
  { x: 100, y: 20 },
  { x: 100, y: 280 },
];

const INSPECTIONS_WITH_LOSSES = [
  buildInspection({ keyCount: 2, hasPapers: true }),
  buildInspection({ kind: 'arrival', keyCount: 1, hasPapers: false, notes: 'Warning light on.' }),
];

async function renderReviewPage() {
  const services = await renderStep('signatures', {
    documents: { signatures: [buildSignature()], inspections: INSPECTIONS_WITH_LOSSES },
  });
  await pressControl('Hand to recipient');
  return services;
}

async function renderSigningPage() {
  const services = await renderReviewPage();
  await pressControl('Continue to sign');
  return services;
}

async function signAndConfirm(buttonName = 'Confirm delivery') {
  await fillField('Your full name', ' Lotte Claes ');
  await drawStroke(VERTICAL_STROKE);
  await pressControl(buttonName);
}

function waitForSignature(services: FakeServices, fields: object) {
  return waitFor(() =>
    expect(readServerDocuments(services, 'signatures')).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}

describe('the review page', () => {
  test.each(['1 key lost', 'Papers missing', 'Warning light on.'])('shows "%s"', async (text) => {
    await renderReviewPage();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('does not say that all is well beside a loss', async () => {
    await renderReviewPage();

    expect(screen.queryByText('No new damage')).not.toBeOnTheScreen();
  });

  test('does not show the fee', async () => {
    await renderReviewPage();

    expect(screen.queryByText(/€/)).not.toBeOnTheScreen();
  });

  test('asks for the driver before it is left', async () => {
    await renderReviewPage();

    await pressControl('Back');

    expect(await screen.findByText('Hand the phone back')).toBeOnTheScreen();
  });
});

describe('the signing page', () => {
  test('names the losses in its sentence', async () => {
    await renderSigningPage();

    expect(
      screen.getByText(/^I received.*1 of its 2 keys missing, its papers missing/),
    ).toBeOnTheScreen();
  });

  test('returns to the review page', async () => {
    await renderSigningPage();

    await pressControl('Back');

    expect(screen.getByText('Check the car')).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await renderSigningPage();
    await drawStroke(VERTICAL_STROKE);

    await pressControl('Confirm delivery');

    expect(screen.getByText('Enter your full name.')).toBeOnTheScreen();
  });

  test('refuses a malformed email address', async () => {
    await renderSigningPage();
    await fillField('Email for a copy (optional)', 'lotte@');

    await signAndConfirm();

    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  test('stores the name, email address, remarks and strokes', async () => {
    const services = await renderSigningPage();
    await fillField('Email for a copy (optional)', ' Lotte@Example.com');
    await fillField('Remarks (optional)', 'Muddy mats');

    await signAndConfirm();

    await waitForSignature(services, {
      signerName: 'Lotte Claes',
      signerEmail: 'lotte@example.com',
      remarks: 'Muddy mats',
      strokesSvg: 'M100 20L100 280',
    } satisfies Partial<Signature>);
  });

  test('stores the list that was signed', async () => {
    const services = await renderSigningPage();

    await signAndConfirm();

    const lines: unknown = expect.arrayContaining(['Note at arrival: Warning light on.']);
    await waitForSignature(services, { statement: expect.objectContaining({ lines }) as unknown });
  });

  test('keeps the recipient’s remarks when the client signs remotely meanwhile', async () => {
    const services = await renderSigningPage();
    await fillField('Remarks (optional)', 'Deep dent on the boot');
    const signatures = [buildSignature({ role: 'recipient', ownerId: 'client-1' })];
    await runInAct(() => services.database.storeDocuments({ signatures }));

    await signAndConfirm();

    await waitForSignature(services, { remarks: 'Deep dent on the boot' });
  });
});

describe('after the recipient has signed', () => {
  test('the hardware back button asks for the driver', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSigningPage();
    await signAndConfirm();
    const pressHardwareBack = addBackListener.mock.lastCall![1] as () => void;

    await runInAct(pressHardwareBack);

    expect(screen.getByText('Hand the phone back')).toBeOnTheScreen();
  });

  test('the driver continues with one tap', async () => {
    await renderSigningPage();
    await signAndConfirm();

    await pressControl('I’m the driver');

    expect(await screen.findByText('Step 7 of 7')).toBeOnTheScreen();
  });
});

describe('at the pickup', () => {
  test('the releaser signs on the same two pages', async () => {
    const services = await renderStep('startTransfer');
    await pressControl('Hand over to sign');
    await pressControl('Continue to sign');

    await signAndConfirm('Confirm handover');

    await waitForSignature(services, { role: 'releaser', signerName: 'Lotte Claes' });
  });

  test('a signature that was not confirmed is pointed out before the transfer starts', async () => {
    await renderStep('startTransfer');
    await pressControl('Hand over to sign');
    await pressControl('Continue to sign');
    await fillField('Remarks (optional)', 'Chipped windscreen');
    await pressControl('Back');
    await pressControl('Back');

    await pressControl('I’m the driver');

    expect(await screen.findByText(/haven’t confirmed it yet/)).toBeOnTheScreen();
  });

  test.each([
    ['Nobody to sign', 'nobody'],
    ['Refused to sign', 'refused'],
  ])('"%s" is recorded with one tap', async (buttonName, unsignedReason) => {
    const services = await renderStep('startTransfer');

    await pressControl(buttonName);

    await waitForSignature(services, { role: 'releaser', unsignedReason });
  });
});
