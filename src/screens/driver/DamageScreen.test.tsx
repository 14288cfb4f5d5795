import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { InspectionKind } from '../../../domain';
import { buildInspection, buildPhoto } from '../../../test/support/builders';
import { addFormPhoto, readServerDocuments, renderStep } from '../../../test/support/driverScreens';
import { pressControl } from '../../../test/support/renderApp';

/** Opens the inspection of `kind` on a mission with a dent that was recorded at departure. */
function renderWithDent(kind: InspectionKind) {
  const inspection = buildInspection();
  const closeUp = buildPhoto({
    id: 'close-up-1',
    angle: 'damage',
    inspectionId: inspection.id,
    damage: {
      id: 'dent-1',
      zone: 'roof',
      type: 'dent',
      severity: 'minor',
      note: '',
      x: 0.5,
      y: 0.6,
    },
  });
  return renderStep(`${kind}Inspection`, {
    documents: { inspections: [inspection], photos: [closeUp] },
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
  await renderWithDent('arrival');

  expect(await screen.findByRole('button', { name: /Minor dent/ })).toHaveTextContent(/At pickup/);
});

test('damage added at arrival is marked new', async () => {
  await renderWithDent('arrival');
  await describeCrack();
  await addFormPhoto();

  await pressControl('Save damage');

  expect(await screen.findByRole('button', { name: /Severe crack/ })).toHaveTextContent(/New/);
});

test('an edit changes the listed damage', async () => {
  await renderWithDent('departure');
  await pressControl(/Minor dent/);
  await pressControl('Moderate', 'radio');

  await pressControl('Save damage');

  expect(await screen.findByText('Moderate dent')).toBeOnTheScreen();
});

test('replacing the only close-up keeps the damage', async () => {
  const services = await renderWithDent('departure');
  await pressControl(/Minor dent/);
  await pressControl('Remove photo 1');
  await pressControl('Remove');
  await addFormPhoto();

  await pressControl('Save damage');

  await waitFor(() =>
    expect(readServerDocuments(services, 'photos')).toMatchObject([
      { id: expect.not.stringMatching('close-up-1'), damage: { id: 'dent-1' } },
    ]),
  );
});

test('deleting damage deletes its close-ups', async () => {
  const services = await renderWithDent('departure');
  await pressControl(/Minor dent/);
  await pressControl('Delete damage');

  await pressControl('Delete');

  await waitFor(() => expect(readServerDocuments(services, 'photos')).toEqual([]));
});
