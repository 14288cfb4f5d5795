import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { InspectionKind } from '@/domain';
import { buildInspection } from '@/test/support/builders';
import { addFormPhoto, readServerDocuments, renderStep } from '@/test/support/driverScreens';
import { buildDamagePhoto } from '@/test/support/missionDetailBuilders';
import { pressControl } from '@/test/support/renderApp';

const DEPARTURE = buildInspection();
const CLOSE_UP = buildDamagePhoto(DEPARTURE);

/** Opens the inspection of `kind` on a mission with a scratch that was recorded at departure. */
function renderWithScratch(kind: InspectionKind) {
  return renderStep(`${kind}Inspection`, {
    documents: { inspections: [DEPARTURE], photos: [CLOSE_UP] },
  });
}

async function describeCrack(zoneLabel = 'Windscreen') {
  await pressControl('Add damage');
  await pressControl('Or choose the part from a list');
  await pressControl(zoneLabel, 'radio');
  await pressControl('Crack', 'radio');
  await pressControl('Severe', 'radio');
}

/** `x` and `y` are in the diagram's view box. */
async function tapDiagram(x: number, y: number) {
  const diagram = await screen.findByLabelText('Car diagram');
  fireEvent(diagram, 'responderRelease', { nativeEvent: { locationX: x, locationY: y } });
}

test.each([
  ['Left rear door', 30, 250],
  ['Left front wheel', 24, 83],
])('a tap on the checklist’s diagram starts damage on the %s', async (zoneLabel, x, y) => {
  await renderStep('departureInspection');

  await tapDiagram(x, y);

  expect(await screen.findByText(zoneLabel)).toBeOnTheScreen();
});

test('a tap elsewhere starts a new damage and leaves the draft in its zone', async () => {
  await renderStep('departureInspection');
  await tapDiagram(100, 70);
  await pressControl('Close');
  await tapDiagram(30, 250);

  await pressControl('Close');

  const rows = await screen.findAllByRole('button', { name: /Unfinished damage/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Bonnet/);
});

test('a tap on a marker opens its damage', async () => {
  await renderWithScratch('departure');

  await tapDiagram(30, 250);

  expect(await screen.findByText('Edit damage')).toBeOnTheScreen();
});

test('an edit that was closed unsaved is marked on its row', async () => {
  await renderWithScratch('departure');
  await pressControl(/Minor scratch/);
  await pressControl('Severe', 'radio');

  await pressControl('Close');

  expect(await screen.findByRole('button', { name: /Minor scratch/ })).toHaveTextContent(/Draft/);
});

test('damage to the interior is chosen from the list', async () => {
  await renderStep('departureInspection');
  await describeCrack('Interior');
  await addFormPhoto();

  await pressControl('Save damage');

  expect(await screen.findByRole('button', { name: /Severe crack/ })).toHaveTextContent(/Interior/);
});

test('damage needs a close-up', async () => {
  await renderStep('departureInspection');
  await describeCrack();

  await pressControl('Save damage');

  expect(screen.getByText('Add a close-up of the damage.')).toBeOnTheScreen();
});

test('the departure damage is shown at arrival', async () => {
  await renderWithScratch('arrival');

  expect(await screen.findByRole('button', { name: /Minor scratch/ })).toHaveTextContent(
    /At pickup/,
  );
});

test('damage added at arrival is marked new', async () => {
  await renderWithScratch('arrival');
  await describeCrack();
  await addFormPhoto();

  await pressControl('Save damage');

  expect(await screen.findByRole('button', { name: /Severe crack/ })).toHaveTextContent(/New/);
});

test('an edit changes the listed damage', async () => {
  await renderWithScratch('departure');
  await pressControl(/Minor scratch/);
  await pressControl('Moderate', 'radio');

  await pressControl('Save damage');

  expect(await screen.findByText('Moderate scratch')).toBeOnTheScreen();
});

test('replacing the only close-up keeps the damage', async () => {
  const services = await renderWithScratch('departure');
  await pressControl(/Minor scratch/);
  await pressControl('Remove photo 1');
  await pressControl('Remove');
  await addFormPhoto();

  await pressControl('Save damage');

  await waitFor(() =>
    expect(readServerDocuments(services, 'photos')).toMatchObject([
      { id: expect.not.stringMatching(CLOSE_UP.id), damage: { id: CLOSE_UP.damage!.id } },
    ]),
  );
});

test('deleting damage deletes its close-ups', async () => {
  const services = await renderWithScratch('departure');
  await pressControl(/Minor scratch/);
  await pressControl('Delete damage');

  await pressControl('Delete');

  await waitFor(() => expect(readServerDocuments(services, 'photos')).toEqual([]));
});
