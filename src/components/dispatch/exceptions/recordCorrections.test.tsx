import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { buildInspection, buildPhoto } from '@/test/support/builders';
import { buildDeliveredDocuments } from '@/test/support/missionDetailBuilders';
import { openRoute } from '@/test/support/openRoute';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

async function openSheet(buttonName: string, documents = buildDeliveredDocuments()) {
  const { services } = await renderApp({ signedInAs: MEMBERS.dispatcher, documents });
  await openRoute('MissionDetail', { missionId: 'mission-1' });
  await pressControl(buttonName);
  return services;
}

async function submitReading(text: string) {
  await fillField('Correct reading', text);
  await fillField('Reason', 'Mistyped.');
  await pressControl('Save correction');
}

test('a correction after a lost reply is sent as the next attempt', async () => {
  const services = await openSheet('Correct odometer');
  services.functions.call.mockRejectedValueOnce(new AppError('timeout', 'The reply was lost.'));
  await submitReading('4990');

  await submitReading('49900');

  expect(services.functions.call).toHaveBeenLastCalledWith(
    'correctOdometer',
    expect.objectContaining({ attemptNumber: 2, odometerKm: 49_900 }),
  );
});

test('a correction is entered in the odometer’s unit', async () => {
  const departure = buildInspection({ odometerUnit: 'mi' });
  const services = await openSheet('Correct odometer', buildDeliveredDocuments({ departure }));

  await submitReading('31,000');

  expect(services.functions.call).toHaveBeenLastCalledWith(
    'correctOdometer',
    expect.objectContaining({ odometerKm: 49_890 }),
  );
});

test('a pending photo is listed with its inspection', async () => {
  const inspectionId = buildInspection({ kind: 'arrival' }).id;
  const extraPhotos = [buildPhoto({ angle: 'interior', inspectionId })];

  await openSheet('Mark photos as failed', buildDeliveredDocuments({ extraPhotos }));

  expect(screen.getByText(/^Arrival inspection · /)).toBeOnTheScreen();
});
