import { screen } from '@testing-library/react-native';
import type { MissionEvent } from '@/domain';
import { buildMission } from '@/test/support/builders';
import { openMissionAction, renderStep } from '@/test/support/driverScreens';
import { buildProblemEvent, buildProblemSummary } from '@/test/support/missionBuilders';
import { buildEventFields } from '@/test/support/missionDetailBuilders';
import { pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const PROBLEM = buildProblemEvent();
const REPLY: MissionEvent = {
  ...buildEventFields('A tow truck is on its way.'),
  type: 'problem_replied',
  problemId: PROBLEM.id,
};

function renderReply() {
  return renderStep('dropNavigation', {
    mission: { problems: [buildProblemSummary()] },
    documents: { missionEvents: [PROBLEM, REPLY] },
  });
}

test('a report needs a problem type', async () => {
  await renderStep('pickupNavigation');
  await openMissionAction('Report a problem');

  await pressControl('Send report');

  expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
});

test('a problem reported offline is listed when the form is opened again', async () => {
  const services = await renderStep('pickupNavigation');
  await runInAct(() => services.network.isNetworkConnected.setValue(false));
  await openMissionAction('Report a problem');
  await pressControl('Breakdown', 'radio');
  await pressControl('Send report');

  await openMissionAction('Report a problem');

  expect(await screen.findByText('Already reported')).toBeOnTheScreen();
});

describe('a problem', () => {
  test('reported offline is shown as not sent', async () => {
    const services = await renderStep('dropNavigation');
    await runInAct(() => services.network.isNetworkConnected.setValue(false));
    await openMissionAction('Report a problem');
    await pressControl('Breakdown', 'radio');

    await pressControl('Send report');

    expect(await screen.findByText('Breakdown · Not sent yet')).toBeOnTheScreen();
  });

  test('that the server has is shown as received', async () => {
    await renderStep('dropNavigation', {
      mission: { problems: [buildProblemSummary()] },
      documents: { missionEvents: [PROBLEM] },
    });

    expect(await screen.findByText('Dispatch has your report')).toBeOnTheScreen();
  });

  test('shows the dispatcher’s reply', async () => {
    await renderReply();

    expect(await screen.findByText(REPLY.reason)).toBeOnTheScreen();
  });

  test('whose reply was hidden stays hidden after the mission’s next snapshot', async () => {
    const { database } = await renderReply();
    await pressControl('Hide this message');
    const missions = [
      buildMission({ status: 'in_transit', problems: [buildProblemSummary()], notes: 'Gate 4' }),
    ];

    await runInAct(() => database.storeDocuments({ missions }));

    expect(await screen.findByText('Gate 4')).toBeOnTheScreen();
    expect(screen.queryByText(REPLY.reason)).toBeNull();
  });

  test('shows a newer reply after one was hidden', async () => {
    const { database } = await renderReply();
    await pressControl('Hide this message');
    const newerReply = {
      ...REPLY,
      id: 'reply-2',
      reason: 'Ten minutes.',
      recordedAt: REPLY.recordedAt + 1,
    };

    await runInAct(() => database.storeDocuments({ missionEvents: [newerReply] }));

    expect(await screen.findByText('Ten minutes.')).toBeOnTheScreen();
  });

  test('that was handled is absent from a new report', async () => {
    const problems = [buildProblemSummary({ handledAt: Date.now() })];
    await renderStep('dropNavigation', {
      mission: { problems },
      documents: { missionEvents: [PROBLEM] },
    });

    await openMissionAction('Report a problem');

    expect(await screen.findByText('Send report')).toBeOnTheScreen();
    expect(screen.queryByText('Already reported')).toBeNull();
  });

  test('that is still a draft is named before completion', async () => {
    await renderStep('complete');
    await openMissionAction('Report a problem');
    await pressControl('Accident', 'radio');
    await pressControl('Close');

    await pressControl('Complete mission');

    expect(
      await screen.findByText(/You haven’t finished a problem report\. Completing/),
    ).toBeOnTheScreen();
  });
});
