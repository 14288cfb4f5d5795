import { act, screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { buildSignature } from '@/test/support/builders';
import { drawStroke } from '@/test/support/driverScreens';
import { buildDeliveredDocuments } from '@/test/support/missionDetailBuilders';
import { openRoute } from '@/test/support/openRoute';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

async function openDelivery() {
  const app = await renderApp({ signedInAs: MEMBERS.client, documents: buildDeliveredDocuments() });
  await openRoute('MissionDetail', { missionId: 'mission-1' });
  await screen.findByRole('button', { name: 'Review and sign' });
  return app;
}

async function signAndConfirm() {
  await pressControl('Review and sign');
  await pressControl('Continue to sign');
  await fillField('Your full name', 'Élise Marchand');
  await fillField('Remarks (optional)', 'Left in bay 4.');
  await drawStroke([
    { x: 80, y: 200 },
    { x: 300, y: 90 },
  ]);
  await pressControl('Confirm delivery');
}

test('the signature is sent with the name and the remarks', async () => {
  const { services } = await openDelivery();

  await signAndConfirm();

  expect(services.functions.call).toHaveBeenCalledWith('signDelivery', {
    missionId: 'mission-1',
    eventId: expect.any(String),
    attemptNumber: 1,
    expectedLines: expect.arrayContaining(['Photos: 9 at departure, 9 at arrival']),
    signerEmail: null,
    signerName: 'Élise Marchand',
    remarks: 'Left in bay 4.',
    strokesSvg: 'M80 200L300 90',
  });
});

test('the name is the member’s own at first', async () => {
  await openDelivery();
  await pressControl('Review and sign');

  await pressControl('Continue to sign');

  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Élise Marchand');
});

test('an empty form asks for the name and the signature', async () => {
  await openDelivery();
  await pressControl('Review and sign');
  await pressControl('Continue to sign');
  await fillField('Your full name', '');

  await pressControl('Confirm delivery');

  expect(await screen.findByText('Enter your full name.')).toBeOnTheScreen();
  expect(screen.getByText('Sign in the box with your finger.')).toBeOnTheScreen();
});

describe('a refusal', () => {
  async function submitRefusedSignature() {
    const { services } = await openDelivery();
    services.functions.call.mockRejectedValue(
      new AppError('delivery_already_signed', 'A recipient signature exists.'),
    );
    await signAndConfirm();
  }

  test('shows its reason', async () => {
    await submitRefusedSignature();

    expect(await screen.findByText(/^You’ve already signed/)).toBeOnTheScreen();
  });

  test('keeps the signature', async () => {
    await submitRefusedSignature();

    expect(screen.getByLabelText('Signature pad, signed')).toBeOnTheScreen();
  });
});

test('signing is no longer offered once a recipient has signed', async () => {
  const { services } = await openDelivery();

  act(() =>
    services.database.storeDocuments({ signatures: [buildSignature({ role: 'recipient' })] }),
  );

  await screen.findByLabelText('Signature of Lotte Claes');
  expect(screen.queryByRole('button', { name: 'Review and sign' })).toBeNull();
});
