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

async function describeCrack() {
  await pressControl('Add damage');
  await pressControl('Or choose the part from a list');
  await pressControl('Windscreen', 'radio');
  await pressControl('Crack', 'radio');
  await pressControl('Severe', 'radio');
}

test('a tap on the checklist’s diagram starts damage in that zone', async () => {
  await renderStep('departureInspection');
  const diagram = await screen.findByLabelText('Car diagram');

  fireEvent(diagram, 'responderRelease', { nativeEvent: { locationX: 30, locationY: 250 } });

  expect(await screen.findByText('Left rear door')).toBeOnTheScreen();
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
