import { screen } from '@testing-library/react-native';
import type { RouteParams } from '@/src/navigation/Stack';
import {
  buildInspection,
  buildMission,
  buildPhoto,
  buildSignature,
  buildStop,
  buildVehicle,
} from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { buildStatusChange } from '@/test/support/missionBuilders';
import {
  buildDamagePhoto,
  buildDeliveredDocuments,
  buildEventFields,
} from '@/test/support/missionDetailBuilders';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const departure = buildInspection({ kind: 'departure' });
const arrival = buildInspection({ kind: 'arrival' });
const damagedOnTheWay = buildDeliveredDocuments({ extraPhotos: [buildDamagePhoto(arrival)] });

async function openInspections(
  initialTab: RouteParams['Inspections']['initialTab'],
  documents: DocumentsByCollection,
) {
  await renderApp({ signedInAs: MEMBERS.client, documents });
  await openRoute('Inspections', { missionId: 'mission-1', initialTab });
  await screen.findByRole('radio', { name: 'Compare' });
}

describe('one inspection', () => {
  test('a corrected odometer shows with the driver’s own reading', async () => {
    const correction = {
      ...buildEventFields('Mistyped.'),
      type: 'odometer_corrected',
      inspectionKind: 'departure',
      previousOdometerKm: 50_000,
      odometerKm: 49_000,
    } as const;

    await openInspections('departure', {
      ...buildDeliveredDocuments(),
      missionEvents: [correction],
    });

    expect(screen.getByText('49,000 km')).toBeOnTheScreen();
    expect(screen.getByText(/The driver entered 50,000 km/)).toBeOnTheScreen();
  });

  test('an electric vehicle has a battery level', async () => {
    const missions = [buildMission({ vehicle: buildVehicle({ energyType: 'electric' }) })];

    await openInspections('departure', { missions, inspections: [departure] });

    expect(screen.getByText('Battery')).toBeOnTheScreen();
  });

  test('an inspection that is not locked says that it can change', async () => {
    await openInspections('departure', { missions: [buildMission()], inspections: [departure] });

    expect(screen.getByText('Not finished')).toBeOnTheScreen();
  });

  test.each([
    { uploadState: 'pending', expected: 'Waiting to upload' },
    { uploadState: 'failed', expected: 'Marked as failed' },
  ] as const)('a $uploadState photo reads "$expected"', async ({ uploadState, expected }) => {
    const photo = buildPhoto({ angle: 'interior', inspectionId: departure.id, uploadState });

    await openInspections('departure', buildDeliveredDocuments({ extraPhotos: [photo] }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the departure does not list damage found at arrival', async () => {
    await openInspections('departure', damagedOnTheWay);

    expect(screen.getByText('No damage recorded')).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  test('it gives the odometer and fuel differences', async () => {
    await openInspections('compare', buildDeliveredDocuments());

    expect(screen.getByText('+125 km')).toBeOnTheScreen();
    expect(screen.getByText('−10%')).toBeOnTheScreen();
  });

  test('damage from the departure is not new', async () => {
    const extraPhotos = [buildDamagePhoto(departure)];

    await openInspections('compare', buildDeliveredDocuments({ extraPhotos }));

    expect(screen.getByText('No new damage')).toBeOnTheScreen();
  });

  test('the angle with new damage comes first', async () => {
    await openInspections('compare', damagedOnTheWay);

    const [firstPhoto] = screen.getAllByLabelText(/ at arrival/);

    expect(firstPhoto).toHaveAccessibleName('Left at arrival, new damage');
  });

  test('it points out a key that went missing', async () => {
    const documents = buildDeliveredDocuments({
      departure: { ...departure, keyCount: 2 },
      arrival: { ...arrival, keyCount: 1 },
    });

    await openInspections('compare', documents);

    expect(screen.getByText('1 key lost')).toBeOnTheScreen();
  });

  test('it offers the report beside new damage', async () => {
    await openInspections('compare', damagedOnTheWay);

    expect(screen.getByRole('button', { name: 'Share condition report' })).toBeOnTheScreen();
  });

  test('it waits until the arrival inspection is locked', async () => {
    const missions = [buildMission({ status: 'in_transit', departureInspectionId: departure.id })];

    await openInspections('compare', { missions, inspections: [departure, arrival] });

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  test('the photo after a departure photo is the same angle at arrival', async () => {
    await openInspections('compare', buildDeliveredDocuments());
    await pressControl('Rear at departure');

    await pressControl('Next');

    expect(screen.getByRole('heading', { name: 'Rear' })).toBeOnTheScreen();
    expect(screen.getByText('Arrival inspection')).toBeOnTheScreen();
  });

  test('a photo’s time is in the time zone of its stop', async () => {
    const photo = { ...buildDamagePhoto(arrival), takenAt: Date.UTC(2027, 0, 12, 0, 30) };
    const documents = buildDeliveredDocuments({ extraPhotos: [photo] });
    const drop = buildStop({ lat: 35.68, lng: 139.69 });
    const missions = documents.missions.map((mission) => ({ ...mission, drop }));
    await openInspections('compare', { ...documents, missions });

    await pressControl(/Minor scratch/);

    expect(await screen.findByText(/2027, 09:30/)).toBeOnTheScreen();
  });

  test('a close-up shows its damage note', async () => {
    await openInspections('compare', damagedOnTheWay);

    await pressControl(/Minor scratch/);

    expect(await screen.findByText('About 15 cm, paint only.')).toBeOnTheScreen();
  });
});

describe('a mission that was reassigned while its first driver was offline', () => {
  async function openDetail() {
    const mission = buildMission({
      driverId: 'driver-2',
      driverName: 'Sofia Ricci',
      driverIds: ['driver-1', 'driver-2'],
      statusHistory: [buildStatusChange()],
    });
    const documents = {
      missions: [mission],
      inspections: [departure, arrival].map((inspection) => ({ ...inspection, completedAt: 1 })),
      signatures: [buildSignature({ role: 'recipient', remarks: 'Deep dent on the boot' })],
    };
    await renderApp({ signedInAs: MEMBERS.dispatcher, documents });
    await openRoute('MissionDetail', { missionId: mission.id });
    await pressControl('Inspections', 'radio');
  }

  test('shows the dispatcher that driver’s inspections under their name', async () => {
    await openDetail();

    expect(await screen.findByText('Recorded by Tomas Verbeke')).toBeOnTheScreen();
  });

  test('opens that driver’s inspection', async () => {
    await openDetail();

    await pressControl(/^Arrival inspection/);

    expect(await screen.findByText('50,125 km')).toBeOnTheScreen();
  });

  test('shows the signature that the driver collected, with its remarks', async () => {
    await openDetail();

    expect(await screen.findByText(/collected by Tomas Verbeke \(replaced\)/)).toBeOnTheScreen();
    expect(screen.getByText('Deep dent on the boot')).toBeOnTheScreen();
  });
});
