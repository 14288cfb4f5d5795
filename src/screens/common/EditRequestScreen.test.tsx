import { screen } from '@testing-library/react-native';
import { AppError, missionRequestSchema } from '@/domain';
import { buildMission } from '@/test/support/builders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const MISSION = buildMission({ status: 'requested', clientReference: 'PO-88' });

async function editNotes() {
  const { services } = await renderApp({
    signedInAs: MEMBERS.client,
    documents: { missions: [MISSION] },
  });
  await pressControl(/KR-1001/);
  await pressControl('Edit request');
  await fillField('Notes for the driver', 'Gate code 4821');
  return services;
}

test('saving changes only the edited field', async () => {
  const { functions } = await editNotes();

  await pressControl('Save changes');

  expect(functions.call.mock.lastCall[1].request).toEqual({
    ...missionRequestSchema.parse(MISSION),
    notes: 'Gate code 4821',
  });
});

test('a reply that arrives after the form was closed leaves the transfer open', async () => {
  const { functions } = await editNotes();
  let sendReply = () => {};
  functions.call.mockReturnValue(new Promise((resolve) => (sendReply = () => resolve(null))));
  await pressControl('Save changes');
  await pressControl('Close');

  await runInAct(sendReply);

  expect(screen.getByRole('radio', { name: 'Timeline' })).toBeOnTheScreen();
});

test('a request that was accepted meanwhile says why it can’t be saved', async () => {
  const { functions } = await editNotes();
  functions.call.mockRejectedValue(new AppError('status_changed', 'Status is "accepted".'));

  await pressControl('Save changes');

  expect(screen.getByText(/has moved on/)).toBeOnTheScreen();
});
