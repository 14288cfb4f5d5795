import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Mission } from '@/domain';
import {
  buildMembership,
  buildMission,
  buildMissionProgress,
  buildPhoto,
  buildSignature,
  buildStop,
} from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { buildCustodyReport, buildProblemSummary } from '@/test/support/missionBuilders';
import { buildStatusHistory } from '@/test/support/missionDetailBuilders';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const IN_THREE_DAYS = {
  earliestPickup: Date.now() + 3 * DAY_MS,
  deadline: Date.now() + 4 * DAY_MS,
};
const TO_PARIS = { id: 'paris', drop: buildStop({ locality: 'Paris' }) };
const IN_TRANSIT = buildMission({ status: 'in_transit' });

async function renderBoard(missions: Mission[], documents: DocumentsByCollection = {}) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: { missions, memberships: [MEMBERS.driver], ...documents },
  });
  return services;
}

function renderStalePosition() {
  const lastPoint = { lat: 51, lng: 3.7, speedKmh: 0, recordedAt: Date.now() - 30 * MINUTE_MS };
  return renderBoard([IN_TRANSIT], { missionProgress: [buildMissionProgress({ lastPoint })] });
}

describe('the day', () => {
  test('transfers are grouped by stage, requests first', async () => {
    await renderBoard([
      IN_TRANSIT,
      buildMission({ id: 'a' }),
      buildMission({ id: 'b', status: 'requested' }),
    ]);

    const headings = await screen.findAllByText(/^(To assign|On the road|Scheduled) ·/);

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'To assign · 1',
      'On the road · 1',
      'Scheduled · 1',
    ]);
  });

  test('a day in the strip lists only its own transfers', async () => {
    await renderBoard([
      IN_TRANSIT,
      buildMission({ ...TO_PARIS, ...IN_THREE_DAYS, status: 'requested' }),
    ]);

    await pressControl(/1 transfer, 1 to assign/, 'radio');

    expect(screen.getByText('Lille to Paris')).toBeOnTheScreen();
    expect(screen.queryByText('Lille to Antwerp')).toBeNull();
  });

  test('the driver filter keeps that driver’s transfers', async () => {
    const sanne = buildMembership({ userId: 'driver-2', fullName: 'Sanne Kuiper' });
    await renderBoard([IN_TRANSIT, buildMission({ ...TO_PARIS, driverId: 'driver-2' })], {
      memberships: [MEMBERS.driver, sanne],
    });
    await pressControl('Filter');
    await pressControl('All drivers');

    await pressControl('Sanne Kuiper', 'radio');

    expect(screen.getByText('Lille to Paris')).toBeOnTheScreen();
    expect(screen.queryByText('Lille to Antwerp')).toBeNull();
  });

  test('the client filter keeps that client’s transfers', async () => {
    await renderBoard([IN_TRANSIT, buildMission({ ...TO_PARIS, clientOrgId: 'other-client' })]);
    await pressControl('Filter');
    await pressControl('All clients');

    await pressControl('Belvoie Rental', 'radio');

    expect(screen.getByText('Lille to Antwerp')).toBeOnTheScreen();
    expect(screen.queryByText('Lille to Paris')).toBeNull();
  });

  test('a transfer with a stale position is marked as not live', async () => {
    await renderStalePosition();

    expect(await screen.findByText('Not live')).toBeOnTheScreen();
  });

  test('an unreadable mission costs only its own row', async () => {
    const unreadable = { ...buildMission(TO_PARIS), flags: ['unknown'] } as unknown as Mission;

    await renderBoard([IN_TRANSIT, unreadable]);

    expect(await screen.findByText('Lille to Antwerp')).toBeOnTheScreen();
    expect(screen.getByText(/^1 .*(can’t|couldn’t) be/)).toBeOnTheScreen();
  });
});

describe('needs attention', () => {
  const custody = {
    flags: ['custody_reported' as const],
    custodyReports: [buildCustodyReport({ driverName: 'Jonas Reuter', driverPhone: '+32 470 11' })],
  };

  test('a cancelled mission with a custody report is listed', async () => {
    await renderBoard([buildMission({ status: 'cancelled', ...custody })]);

    expect(await screen.findByText('Check who has the car')).toBeOnTheScreen();
  });

  test('a cancelled mission with a refused transition is listed', async () => {
    await renderBoard([buildMission({ status: 'cancelled', flags: ['transition_refused'] })]);

    expect(await screen.findByText('Check who has the car')).toBeOnTheScreen();
  });

  test('a custody report calls the driver who has the car, not the assigned one', async () => {
    const { links } = await renderBoard([buildMission(custody)]);

    await pressControl('Call Jonas Reuter');

    expect(links.openUrl).toHaveBeenCalledWith('tel:+3247011');
  });

  test('a problem is named by its type', async () => {
    await renderBoard([
      { ...IN_TRANSIT, flags: ['problem_reported'], problems: [buildProblemSummary()] },
    ]);

    expect(await screen.findByText('Problem reported: breakdown')).toBeOnTheScreen();
  });

  test('an unseen change names the driver, and a confirmation by phone acknowledges it', async () => {
    const { functions } = await renderBoard([{ ...IN_TRANSIT, revision: 2 }]);
    await pressControl(/Tomas hasn’t seen a change/);

    await pressControl('The driver confirmed by phone');

    expect(functions.call).toHaveBeenCalledWith('acknowledgeChanges', {
      missionId: 'mission-1',
      assignmentId: 'assignment-1',
      revision: 2,
    });
  });

  test('a stale position offers a call to the driver', async () => {
    const { links } = await renderStalePosition();
    await pressControl(/No position since/);

    await pressControl('Call Tomas Verbeke');

    expect(links.openUrl).toHaveBeenCalledWith('tel:+32470004107');
  });

  test('a stale position can be snoozed', async () => {
    const { functions } = await renderStalePosition();
    await pressControl(/No position since/);

    await pressControl('Hide for an hour');

    expect(functions.call).toHaveBeenCalledWith('snoozeAttention', {
      missionId: 'mission-1',
      reason: 'stale_position',
    });
  });

  test('a delivery that waits for an upload offers to mark the photo as failed', async () => {
    const statusHistory = buildStatusHistory('delivered', Date.now() - 3 * HOUR_MS);
    await renderBoard([buildMission({ status: 'delivered', statusHistory })], {
      photos: [buildPhoto()],
      signatures: [buildSignature(), buildSignature({ role: 'recipient' })],
    });
    await pressControl(/Waiting for 1 photo/);

    await pressControl('Mark photos as failed');

    expect(await screen.findByRole('button', { name: 'Mark 1 photo as failed' })).toBeOnTheScreen();
  });

  test('an unsigned delivery offers to end the transfer', async () => {
    const statusHistory = buildStatusHistory('delivered', Date.now() - HOUR_MS);
    await renderBoard([buildMission({ status: 'delivered', statusHistory })]);

    await pressControl(/Not signed yet/);

    expect(screen.getByRole('button', { name: 'End transfer' })).toBeOnTheScreen();
  });

  test('an open item follows a change to its mission', async () => {
    const { database, functions } = await renderBoard([{ ...IN_TRANSIT, revision: 2 }]);
    await pressControl(/Tomas hasn’t seen a change/);
    act(() =>
      database.storeDocuments({ missions: [{ ...IN_TRANSIT, drop: TO_PARIS.drop, revision: 3 }] }),
    );
    await waitFor(() => expect(screen.getAllByText(/· Lille to Paris$/)).toHaveLength(2));

    await pressControl('The driver confirmed by phone');

    expect(functions.call).toHaveBeenCalledWith(
      'acknowledgeChanges',
      expect.objectContaining({ revision: 3 }),
    );
  });

  test('an item leaves once its cause is gone', async () => {
    const { database } = await renderStalePosition();
    await screen.findByText(/No position since/);

    act(() => database.storeDocuments({ missionProgress: [buildMissionProgress()] }));

    await waitFor(() => expect(screen.queryByText(/No position since/)).toBeNull());
  });

  test('all of 120 flagged missions are counted', async () => {
    const flagged = buildMission({ status: 'completed', flags: ['email_failed'] });

    await renderBoard(Array.from({ length: 120 }, (_, index) => ({ ...flagged, id: `m${index}` })));

    expect(await screen.findByText('117 more need attention')).toBeOnTheScreen();
  });
});
