import iconv from 'iconv-lite';
import { test } from '../support/browser/fixtures';
import { chooseImportFile, openImport } from '../support/browser/fleetActions';
import {
  findButton,
  findText,
  openTab,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import { buildTransferRows, TRANSFER_HEADER } from '../support/importFiles';
import { captureScreen } from './captureScreen';

test('import vehicles', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Fleet');
  await openImport(page);
  await captureScreen(page, 'imports/vehicles');

  await chooseImportFile(page, 'Plate,Make,Malli\nHB-207-RC,Renault,Clio');
  await findText(page, /^The file has no Model column/).waitFor();
  await captureScreen(page, 'imports/vehicles-refused');

  const lines = [
    'Rejestracja;Marka;Model;Kolor;Numer VIN;Oddział',
    'WA 2071K;Renault;Clio;Biały;;Warszawa',
    'GT 482 LM;Peugeot;308;;VF3LBYHYPKS123456;Lille',
    'KR 3481M;Ford;Puma;Szary;WF0123;Kraków',
    'GD 930TA;Škoda;Scala;Czarny;;Gdynia',
    'Razem;4',
  ];
  await chooseImportFile(page, iconv.encode(lines.join('\n'), 'windows-1250'));
  await findButton(page, 'Import 2 vehicles').waitFor();
  await captureScreen(page, 'imports/vehicles-question');

  await pressButton(page, /^2 ready/);
  await captureScreen(page, 'imports/vehicles-rows');

  await pressButton(page, /Ford/);
  await captureScreen(page, 'imports/vehicles-fix');
});

test('import transfers', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, 'Import transfers');
  await pressButton(page, new RegExp(company.clientOrg.name));
  await captureScreen(page, 'imports/transfers');

  const rows = buildTransferRows(30);
  rows[5] = rows[5]!.replace('18 rue des Tisserands, 59000 Lille', '');
  rows[20] = rows[20]!.replace('20:00', '06:00');
  await chooseImportFile(page, [TRANSFER_HEADER, ...rows].join('\n'), 'belvoie-13-jan.csv');
  await findButton(page, 'Import 28 transfers').waitFor();
  await captureScreen(page, 'imports/transfers-columns');

  await findButton(page, /^Default contact/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'imports/transfers-defaults');

  await pressButton(page, 'Import 28 transfers');
  await findText(page, /^Fix the remaining rows/).waitFor();
  await captureScreen(page, 'imports/transfers-partial');

  await chooseImportFile(page, 'Plate,From,To,Date\nGT-482-LM,Lille,Gent,02/03/2099');
  await findText(page, 'Where is “Lille”?').waitFor();
  await setDevSettings(page, { isOffline: true });
  await captureScreen(page, 'imports/transfers-questions-offline');
});
