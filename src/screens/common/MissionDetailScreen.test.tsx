import { act, screen } from '@testing-library/react-native';
import { AppError, type Membership, type MissionStatus } from '@/domain';
import {
  buildExpense,
  buildInspection,
  buildMission,
  buildMissionPrice,
  buildPhoto,
  buildSignature,
} from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import {
  buildCustodyReport,
  buildProblemEvent,
  buildProblemSummary,
  buildStatusChange,
} from '@/test/support/missionBuilders';
import { buildDeliveredDocuments, buildEventFields } from '@/test/support/missionDetailBuilders';
import { openRoute } from '@/test/support/openRoute';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

async function openDetail(documents: DocumentsByCollection, member: Membership = MEMBERS.client) {
  const app = await renderApp({
    signedInAs: member,
    documents: { missions: [buildMission()], ...documents },
  });
  await openRoute('MissionDetail', { missionId: 'mission-1' });
  await screen.findByRole('radio', { name: 'Timeline' });
  return app;
}

function hasButton(name: string): boolean {
  return screen.queryByRole('button', { name }) !== null;
}

describe('content', () => {
  test('a status change on the server shows at once', async () => {
    const { services } = await openDetail({});

    act(() =>
      services.database.storeDocuments({ missions: [buildMission({ status: 'cancelled' })] }),
    );

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('the dispatcher sees why the driver declined', async () => {
    const decline = buildStatusChange({ action: 'decline', status: 'requested' });
    const mission = buildMission({
      status: 'requested',
      flags: ['declined'],
      statusHistory: [decline],
    });
    const { id: missionId, logisticsOrgId } = mission;
    const reason = {
      id: 'reason-1',
      logisticsOrgId,
      missionId,
      commandId: decline.commandId,
      text: 'Fee too low',
    };

    await openDetail({ missions: [mission], declineReasons: [reason] }, MEMBERS.dispatcher);

    expect(await screen.findByText(/turned it down\. Fee too low/)).toBeOnTheScreen();
  });

  test('a problem’s photo opens from the timeline', async () => {
    const problem = { ...buildEventFields('Flat tyre.'), actorId: 'driver-1' };
    await openDetail(
      {
        missionEvents: [{ ...problem, type: 'problem_reported', problemType: 'breakdown' }],
        photos: [buildPhoto({ angle: 'problem', missionEventId: problem.id })],
      },
      MEMBERS.dispatcher,
    );

    await pressControl('Problem photo 1');

    expect(await screen.findByRole('heading', { name: 'Problem' })).toBeOnTheScreen();
  });

  test('a client sees a problem’s type, and neither its note nor its photo', async () => {
    await openDetail({
      missions: [buildMission({ problems: [buildProblemSummary()] })],
      missionEvents: [buildProblemEvent()],
      photos: [buildPhoto({ angle: 'problem', missionEventId: 'problem-1' })],
    });

    expect(screen.getAllByText('Problem reported: breakdown')).toHaveLength(2);
    expect(screen.queryByText(/Flat tyre/)).toBeNull();
    expect(hasButton('Problem photo 1')).toBe(false);
  });

  test('a version 1 mission is upgraded when it opens', async () => {
    const { services } = await openDetail({ missions: [buildMission({ formatVersion: 1 })] });

    expect(services.functions.call).toHaveBeenCalledWith('upgradeMission', {
      missionId: 'mission-1',
    });
  });

  test('the last of 520 photos is loaded', async () => {
    const photos = Array.from({ length: 520 }, (_, index) =>
      buildPhoto({ id: `photo-${index}`, missionEventId: index === 519 ? 'problem-1' : null }),
    );

    await openDetail({ missionEvents: [buildProblemEvent()], photos }, MEMBERS.dispatcher);

    expect(hasButton('Problem photo 1')).toBe(true);
  });

  test('a client is told of an open custody report', async () => {
    await openDetail({ missions: [buildMission({ custodyReports: [buildCustodyReport()] })] });

    expect(screen.getByText(/^Tomas Verbeke picked up the car before/)).toBeOnTheScreen();
  });

  test('expenses have one total for each currency', async () => {
    await openDetail({ expenses: [buildExpense(), buildExpense({ id: 'toll', currency: 'PLN' })] });

    await pressControl('Expenses', 'radio');

    expect(await screen.findAllByText(/^Total in (EUR|PLN)$/)).toHaveLength(2);
  });

  test('an expense opens its receipt', async () => {
    await openDetail({
      expenses: [buildExpense()],
      photos: [buildPhoto({ id: 'receipt-1', angle: 'receipt' })],
    });
    await pressControl('Expenses', 'radio');

    await pressControl(/Fuel/);

    expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  });

  test('a loss at delivery is named without opening the inspections', async () => {
    await openDetail(
      buildDeliveredDocuments({
        departure: buildInspection({ kind: 'departure', keyCount: 2 }),
        arrival: buildInspection({ kind: 'arrival', keyCount: 1 }),
      }),
    );

    expect(screen.getByText('Recorded: 1 key lost')).toBeOnTheScreen();
  });

  test('a delivery without findings has no condition notice', async () => {
    await openDetail(buildDeliveredDocuments());

    expect(screen.queryByText(/^Recorded:/)).toBeNull();
  });

  test('a signature shows with its remarks', async () => {
    await openDetail({
      ...buildDeliveredDocuments(),
      signatures: [buildSignature({ role: 'recipient', remarks: 'One key is missing.' })],
    });

    expect(screen.getByLabelText('Signature of Lotte Claes')).toBeOnTheScreen();
    expect(screen.getByText('One key is missing.')).toBeOnTheScreen();
  });

  test.each([
    { viewer: 'the dispatcher', member: MEMBERS.dispatcher, driverId: 'driver-1', hasFee: true },
    { viewer: 'the assigned driver', member: MEMBERS.driver, driverId: 'driver-1', hasFee: true },
    { viewer: 'a replaced driver', member: MEMBERS.driver, driverId: 'driver-2', hasFee: false },
    { viewer: 'the client', member: MEMBERS.client, driverId: 'driver-1', hasFee: false },
  ])('the fee shows to $viewer: $hasFee', async ({ member, driverId, hasFee }) => {
    await openDetail(
      { missions: [buildMission({ driverId })], missionPrices: [buildMissionPrice({ driverId })] },
      member,
    );

    expect(screen.queryByText('€150.00') !== null).toBe(hasFee);
  });
});

describe('actions', () => {
  test.each<[string, keyof typeof MEMBERS, MissionStatus, boolean]>([
    ['Cancel transfer', 'client', 'accepted', true],
    ['Cancel transfer', 'client', 'picked_up', false],
    ['Cancel transfer', 'dispatcher', 'requested', true],
    ['Cancel transfer', 'driver', 'accepted', false],
    ['Edit request', 'client', 'assigned', true],
    ['Edit request', 'client', 'accepted', false],
    ['Edit request', 'dispatcher', 'in_transit', true],
    ['End transfer', 'dispatcher', 'accepted', true],
    ['End transfer', 'dispatcher', 'assigned', false],
    ['End transfer', 'client', 'in_transit', false],
    ['Request again', 'client', 'cancelled', true],
    ['Request again', 'driver', 'completed', false],
    ['Answer a fine', 'client', 'completed', true],
    ['Answer a fine', 'client', 'cancelled', false],
    ['Share condition report', 'client', 'accepted', false],
    ['Review and sign', 'client', 'delivered', true],
    ['Review and sign', 'dispatcher', 'delivered', false],
  ])('"%s" is offered to a %s at %s: %s', async (name, role, status, isOffered) => {
    await openDetail({ missions: [buildMission({ status })] }, MEMBERS[role]);

    expect(hasButton(name)).toBe(isOffered);
  });

  test('the main action calls the driver', async () => {
    const { services } = await openDetail({});

    await pressControl('Call Tomas');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+32470004107');
  });

  test('an open transfer without a driver’s phone does not pin "Request again"', async () => {
    await openDetail({ missions: [buildMission({ driverPhone: null })] });

    expect(screen.getAllByRole('button').at(-1)).toHaveAccessibleName('Cancel transfer');
  });

  test('the report is shared under the mission’s reference', async () => {
    const { services } = await openDetail(buildDeliveredDocuments(), MEMBERS.driver);

    await pressControl('Share condition report');

    expect(services.sharing.sharePdf).toHaveBeenCalledWith(
      'memory://missions/mission-1/reports/member.pdf',
      'condition-report-KR-1001.pdf',
    );
  });

  test('a replaced driver is not offered the report', async () => {
    const mission = buildMission({
      status: 'picked_up',
      driverId: 'driver-2',
      departureInspectionId: 'inspection-1',
    });

    await openDetail({ missions: [mission] }, MEMBERS.driver);

    expect(hasButton('Share condition report')).toBe(false);
  });

  test('a report that cannot be prepared shows the reason', async () => {
    const { services } = await openDetail(buildDeliveredDocuments());
    services.functions.call.mockRejectedValue(new AppError('network', 'The request failed.'));

    await pressControl('Share condition report');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('it needs a reason', async () => {
    await openDetail({});
    await pressControl('Cancel transfer');

    await pressControl('Confirm cancellation');

    expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
  });

  test('a retry repeats the command id', async () => {
    const { services } = await openDetail({});
    services.functions.call.mockRejectedValueOnce(
      new AppError('unexpected', 'The reply was lost.'),
    );
    await pressControl('Cancel transfer');
    await fillField('Reason', 'The vehicle was sold.');
    await pressControl('Confirm cancellation');

    await pressControl('Confirm cancellation');

    const [[, firstInput], [, secondInput]] = services.functions.call.mock.calls;
    expect(secondInput.commandId).toBe(firstInput.commandId);
  });
});
