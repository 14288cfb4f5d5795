import { screen, waitFor, within } from '@testing-library/react-native';
import { CHECKLIST_ANGLES, type Inspection, type MissionEvent } from '@/domain';
import { buildInspection, buildMission, buildRequiredPhotos } from '@/test/support/builders';
import { readServerDocuments, renderStep, tapLevelSlider } from '@/test/support/driverScreens';
import { fillField, pressControl } from '@/test/support/renderApp';

/** Opens an arrival inspection that has its required photos. The departure reading is 50,000 km. */
function renderArrival(readings: Partial<Inspection> = {}, missionEvents: MissionEvent[] = []) {
  const inspection = buildInspection({ kind: 'arrival', ...readings });
  const photos = buildRequiredPhotos(inspection);
  return renderStep('arrivalInspection', {
    documents: { inspections: [inspection], photos, missionEvents },
  });
}

test('an inspection without damage takes at most 15 taps', async () => {
  await renderStep('departureInspection');
  const taps = [
    () => pressControl('Take photos'),
    ...CHECKLIST_ANGLES.map(() => () => pressControl('Take photo')),
    () => fillField('Odometer', '50000'),
    tapLevelSlider,
    () => pressControl('Complete inspection'),
    () => pressControl('Confirm pickup'),
  ];

  for (const tap of taps) await tap();

  expect(await screen.findByText('Step 3 of 7')).toBeOnTheScreen();
  expect(taps.length).toBeLessThanOrEqual(15);
});

test('the fuel level has no default', async () => {
  await renderArrival({ fuelPercent: null });

  await pressControl('Complete inspection');

  expect(screen.getByText('Set the fuel level to continue.')).toBeOnTheScreen();
});

test('an electric vehicle has a battery level', async () => {
  const vehicle = { ...buildMission().vehicle, energyType: 'electric' as const };

  await renderStep('departureInspection', { mission: { vehicle } });

  expect(await screen.findByLabelText('Battery level')).toBeOnTheScreen();
});

test('the summary shows a reading typed with a separator as a number', async () => {
  await renderArrival();
  await fillField('Odometer', '50.300');

  await pressControl('Complete inspection');

  expect(screen.getByText('50,300 km')).toBeOnTheScreen();
});

test('an unreadable odometer text does not leave the earlier reading in force', async () => {
  await renderArrival();
  await fillField('Odometer', '50125,5');

  await pressControl('Complete inspection');

  expect(screen.getByText('Enter the odometer to continue.')).toBeOnTheScreen();
});

test('a distance above 2,000 km asks for confirmation', async () => {
  await renderArrival({ odometerKm: 52_001 });

  await pressControl('Complete inspection');

  expect(screen.getByRole('button', { name: 'Yes, I drove 2,001 km' })).toBeOnTheScreen();
});

test('the dispatcher’s correction of the departure reading counts', async () => {
  const correction: MissionEvent = {
    id: 'event-1',
    type: 'odometer_corrected',
    missionId: 'mission-1',
    actorId: 'dispatcher-1',
    actorName: 'Nadia Benali',
    reason: 'Mistyped',
    inspectionKind: 'departure',
    previousOdometerKm: 50_000,
    odometerKm: 40_000,
    occurredAt: 1,
    recordedAt: 1,
  };
  await renderArrival({ odometerKm: 40_125 }, [correction]);

  await pressControl('Complete inspection');

  expect(screen.getByText('+125 km')).toBeOnTheScreen();
});

test('the summary warns about damage that is still a draft', async () => {
  await renderArrival();
  await pressControl('Add damage');
  await pressControl('Dent', 'radio');
  await pressControl('Close');

  await pressControl('Complete inspection');

  expect(screen.getByText('You haven’t finished a new damage')).toBeOnTheScreen();
});

test('the summary names a key that is missing since the departure', async () => {
  const inspection = buildInspection({ kind: 'arrival', keyCount: 1 });
  const inspections = [buildInspection({ keyCount: 2 }), inspection];
  await renderStep('arrivalInspection', {
    documents: { inspections, photos: buildRequiredPhotos(inspection) },
  });

  await pressControl('Complete inspection');

  expect(screen.getByText('1 key lost')).toBeOnTheScreen();
});

test('the summary offers keys and papers that were not checked', async () => {
  await renderArrival();

  await pressControl('Complete inspection');

  const sheet = within(screen.getByLabelText('Is this right?'));
  expect(sheet.getByLabelText('Keys')).toBeOnTheScreen();
});

test('a reading below the departure’s tells the driver to ask dispatch', async () => {
  await renderArrival({ odometerKm: 49_900 });

  await pressControl('Complete inspection');

  expect(screen.getByText(/^Ask dispatch to correct it/)).toBeOnTheScreen();
});

test('photos that were marked as failed must be retaken', async () => {
  const inspection = buildInspection();
  const photos = buildRequiredPhotos(inspection, { uploadState: 'failed' });

  await renderStep('departureInspection', { documents: { inspections: [inspection], photos } });

  expect(await screen.findByText('Retake 9 photos')).toBeOnTheScreen();
  expect(screen.getByText('0 of 8')).toBeOnTheScreen();
});

test('switching the unit at departure reads the typed number as miles', async () => {
  const services = await renderStep('departureInspection');
  await fillField('Odometer', '31,200');

  await pressControl('mi', 'radio');

  await waitFor(
    () =>
      expect(readServerDocuments(services, 'inspections')).toMatchObject([
        { odometerKm: 50_212, odometerUnit: 'mi' },
      ]),
    { timeout: 10_000 },
  );
});
