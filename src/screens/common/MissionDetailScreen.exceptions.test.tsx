import { fireEvent, screen } from '@testing-library/react-native';
import { AppError, type Mission } from '@/domain';
import { buildMission, buildMissionPrice, buildStop } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import {
  buildCustodyReport,
  buildProblemEvent,
  buildProblemSummary,
  buildStatusChange,
} from '@/test/support/missionBuilders';
import { openRoute } from '@/test/support/openRoute';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

async function openAsDispatcher(fields: Partial<Mission>, documents: DocumentsByCollection = {}) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: {
      missions: [buildMission(fields)],
      missionPrices: [buildMissionPrice()],
      ...documents,
    },
  });
  await openRoute('MissionDetail', { missionId: 'mission-1' });
  await screen.findByRole('radio', { name: 'Timeline' });
  return services;
}

describe('a custody report', () => {
  const REASSIGNED_FIELDS: Partial<Mission> = {
    status: 'assigned',
    driverId: 'driver-2',
    driverName: 'Sanne Kuiper',
    driverPhone: '+31 6 00 00 00 02',
    assignmentId: 'assignment-2',
    flags: ['custody_reported'],
    custodyReports: [buildCustodyReport()],
  };

  test('calls the driver who has the car', async () => {
    const { links } = await openAsDispatcher(REASSIGNED_FIELDS);

    await pressControl('Call Tomas Verbeke');

    expect(links.openUrl).toHaveBeenCalledWith('tel:+32470004107');
  });

  test('replaces the main action that would call the new driver', async () => {
    await openAsDispatcher(REASSIGNED_FIELDS);

    expect(screen.queryByRole('button', { name: 'Call Sanne' })).toBeNull();
  });

  test('is settled by keeping the change, with pay', async () => {
    const { functions } = await openAsDispatcher(REASSIGNED_FIELDS);
    await pressControl('Decide');
    await pressControl(/^Keep the change/, 'radio');
    await fillField('Pay for their part (optional)', '40');

    await pressControl('Keep the change');

    expect(functions.call).toHaveBeenCalledWith(
      'settleCustody',
      expect.objectContaining({
        assignmentId: 'assignment-1',
        decision: 'keep',
        amountCents: 4000,
      }),
    );
  });

  test('cannot be accepted once another driver has picked up', async () => {
    const statusHistory = [
      buildStatusChange({ action: 'pick_up', status: 'picked_up', actorId: 'driver-2' }),
    ];
    await openAsDispatcher({ ...REASSIGNED_FIELDS, status: 'picked_up', statusHistory });

    await pressControl('Decide');

    expect(await screen.findByText('Their work can’t be accepted')).toBeOnTheScreen();
  });
});

describe('a problem', () => {
  const PROBLEM_FIELDS: Partial<Mission> = {
    flags: ['problem_reported'],
    problems: [buildProblemSummary()],
  };

  test('has no notice once it is handled, although a newer one is open', async () => {
    const problems = [
      buildProblemSummary({ handledAt: Date.now() }),
      buildProblemSummary({ id: 'problem-2', problemType: 'other' }),
    ];

    await openAsDispatcher({ ...PROBLEM_FIELDS, problems });

    expect(screen.getAllByRole('button', { name: /^Mark as handled/ })).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Mark as handled: Other' })).toBeOnTheScreen();
  });

  test('takes a corrected reply as a later attempt of the same event', async () => {
    const { functions } = await openAsDispatcher(PROBLEM_FIELDS, {
      missionEvents: [buildProblemEvent()],
    });
    functions.call.mockRejectedValueOnce(new AppError('unexpected', 'The reply was lost.'));
    await pressControl('Reply');
    await fillField('Your reply', 'Hlep is coming.');
    await pressControl('Send reply');
    await fillField('Your reply', 'Help is coming.');

    await pressControl('Send reply');

    const [[, firstInput], [, secondInput]] = functions.call.mock.calls;
    expect(secondInput).toEqual({ ...firstInput, attemptNumber: 2, message: 'Help is coming.' });
  });
});

test('a dispatcher acknowledges a change for a driver whom they have told', async () => {
  const { functions } = await openAsDispatcher({
    revision: 1,
    acknowledgedRevision: 0,
    pendingChanges: [{ field: 'notes', previousValue: 'Bay 12.', newValue: 'Bay 3.', revision: 1 }],
  });

  await pressControl('I’ve told them');

  expect(functions.call).toHaveBeenCalledWith('acknowledgeChanges', {
    missionId: 'mission-1',
    assignmentId: 'assignment-1',
    revision: 1,
  });
});

describe('End transfer', () => {
  function submit() {
    return runInAct(
      () => void fireEvent.press(screen.getAllByRole('button', { name: 'End transfer' }).at(-1)!),
    );
  }

  test('prefills the place and the pay of an unsigned delivery', async () => {
    const { functions } = await openAsDispatcher({ status: 'delivered' });
    await pressControl('End transfer');
    await pressControl('Delivered unsigned', 'radio');
    await fillField(/^Reason/, 'The branch was closed.');

    await submit();

    expect(functions.call).toHaveBeenCalledWith(
      'transitionMission',
      expect.objectContaining({
        action: 'close',
        place: expect.objectContaining({ locality: 'Antwerp' }),
        payCents: 15_000,
        chargeCents: null,
      }),
    );
  });

  test('keeps typed pay when the outcome changes', async () => {
    await openAsDispatcher({ status: 'in_transit' });
    await pressControl('End transfer');
    await fillField('Driver pay', '45');

    await pressControl('Delivered unsigned', 'radio');

    expect(screen.getByDisplayValue('45')).toBeOnTheScreen();
  });

  test('asks where a car at a garage is', async () => {
    await openAsDispatcher({ status: 'in_transit' });
    await pressControl('End transfer');
    await pressControl('Left at a garage', 'radio');

    await submit();

    expect(await screen.findByText('Choose where the car is.')).toBeOnTheScreen();
  });

  test('offers an onward request for a car at a garage', async () => {
    const closure = { outcome: 'left_at_garage', place: buildStop(), reason: 'Towed.' } as const;

    await openAsDispatcher({ status: 'closed', closure });

    expect(screen.getByRole('button', { name: 'Request onward transfer' })).toBeOnTheScreen();
  });
});
