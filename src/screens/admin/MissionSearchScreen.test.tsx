import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, type Mission } from '@/domain';
import { buildMission, buildVehicle } from '@/test/support/builders';
import { openRoute } from '@/test/support/openRoute';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const SPRINTER = buildVehicle({ make: 'Mercedes-Benz', model: 'Sprinter' });
const COMPLETED = { status: 'completed', vehicle: SPRINTER } as const;
const MISSIONS = [
  buildMission({
    ...COMPLETED,
    id: 'a',
    reference: 'KR-1',
    earliestPickup: Date.now() - 2 * DAY_MS,
  }),
  buildMission({
    ...COMPLETED,
    id: 'b',
    reference: 'KR-2',
    earliestPickup: Date.now() - 20 * DAY_MS,
    driverId: 'driver-2',
    driverName: 'Sanne Kuiper',
  }),
  buildMission({
    ...COMPLETED,
    id: 'c',
    reference: 'KR-3',
    vehicle: { ...SPRINTER, model: 'Vito' },
  }),
];

async function searchMissions(text: string, missions: Mission[] = MISSIONS) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: { missions, memberships: [MEMBERS.driver] },
  });
  services.functions.call.mockResolvedValue({ isDone: true });
  await openRoute('MissionSearch', {});
  await fillField('Search transfers', text);
  return services;
}

function expectReferences(references: string[]) {
  return waitFor(() => {
    const texts = screen.queryAllByText(/^KR-/).map((text) => String(text.props.children));
    expect(texts.sort()).toEqual(references);
  });
}

test('every word of a search must match', async () => {
  await searchMissions('Mercedes Sprinter');

  await expectReferences(['KR-1', 'KR-2']);
});

test('a search finds a driver’s name', async () => {
  await searchMissions('kuiper');

  await expectReferences(['KR-2']);
});

test('a search combines with the driver filter', async () => {
  await searchMissions('sprinter');
  await pressControl('All drivers');

  await pressControl('Tomas Verbeke', 'radio');

  await expectReferences(['KR-1']);
});

test('a search combines with a date range', async () => {
  await searchMissions('sprinter');
  await pressControl('All dates');

  await pressControl('Last 7 days');

  await expectReferences(['KR-1']);
});

test('a match beyond the first page is one tap away', async () => {
  const otherMissions = Array.from({ length: 200 }, (_, index) => ({
    ...MISSIONS[2]!,
    id: `newer-${index}`,
  }));
  await searchMissions('mercedes spr', [...otherMissions, { ...MISSIONS[0]!, updatedAt: 1 }]);

  await pressControl('Search older transfers');

  await expectReferences(['KR-1']);
});

test('the first search migrates the search keys until no page remains', async () => {
  const { functions } = await searchMissions('sprinter');
  functions.call.mockResolvedValueOnce({ isDone: false });

  await waitFor(() => {
    expect(functions.call.mock.calls.filter(([name]) => name === 'indexMissions')).toHaveLength(2);
  });
});
