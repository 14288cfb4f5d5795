import { fireEvent, screen } from '@testing-library/react-native';
import type { CallableOutput, PreviewRow } from '@/domain';
import { buildFleet, buildMissionRequest, buildVehicle } from '@/test/support/builders';
import { openRoute } from '@/test/support/openRoute';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const READY_ROW: PreviewRow = {
  rowNumber: 2,
  status: 'new',
  title: 'GT-482-LM',
  description: '',
  problem: null,
};

function buildFuelProblemRow(rowNumber: number): PreviewRow {
  const problem = {
    message: 'Unknown fuel.',
    field: 'energyType',
    text: 'Bensiini',
    questionId: null,
  } as const;
  return {
    rowNumber,
    status: 'problem',
    title: `Vehicle ${rowNumber}`,
    description: problem.message,
    problem,
  };
}

const PREVIEW: CallableOutput<'previewTransferImport'> = {
  columns: [
    { heading: 'Immat', sample: 'GT-482-LM', field: 'plate' },
    { heading: 'Rekisteri', sample: 'AB-1', field: null },
  ],
  questions: [],
  fileError: null,
  rows: [READY_ROW],
  items: [{ vehicle: buildVehicle(), trip: buildMissionRequest() }],
};

/** Returns a function that gives the last input of a callable. */
async function openPreview(overrides: Partial<typeof PREVIEW> = {}, fleets = [buildFleet()]) {
  const { services } = await renderApp({ signedInAs: MEMBERS.clientAdmin, documents: { fleets } });
  const getOutputs = (): Record<string, unknown> => ({
    previewTransferImport: { ...PREVIEW, ...overrides },
    importTransfers: { importedCount: 1 },
    getClientRates: { rates: null },
  });
  services.functions.call.mockImplementation((name: string) =>
    Promise.resolve(getOutputs()[name] ?? null),
  );
  services.documentPicker.pickDocument.mockResolvedValue({
    fileName: 'list.csv',
    sizeBytes: 10,
    readBase64: () => Promise.resolve(''),
  });
  await openRoute('ImportTransfers', undefined);
  await pressControl('Choose a file');
  return (callableName: string) =>
    services.functions.call.mock.calls.findLast(([name]) => name === callableName)?.[1];
}

test('a field that is assigned to another column leaves its first column', async () => {
  const getLastInput = await openPreview();
  await pressControl('Rekisteri: Not imported');

  await pressControl('Plate', 'radio');

  expect(getLastInput('previewTransferImport').columnMapping).toEqual([null, 'plate']);
});

test('an answer is sent with the next preview request', async () => {
  const choices = [{ value: 'day_first', label: '2 March 2027' }];
  const getLastInput = await openPreview({
    questions: [{ id: 'dateOrder', title: 'Which day?', choices }],
  });

  await pressControl('2 March 2027', 'radio');

  expect(getLastInput('previewTransferImport').answers).toEqual({ dateOrder: 'day_first' });
});

test('a correction applies to every row with the same wrong value', async () => {
  const getLastInput = await openPreview({
    rows: [READY_ROW, buildFuelProblemRow(3), buildFuelProblemRow(4)],
  });
  await pressControl(/1 ready/);
  await pressControl('Vehicle 3');
  await fillField('Fuel', 'Petrol');

  await pressControl('Fix this row');

  expect(getLastInput('previewTransferImport').corrections).toEqual([
    { rowNumber: 3, field: 'energyType', value: 'Petrol' },
    { rowNumber: 4, field: 'energyType', value: 'Petrol' },
  ]);
});

test('the screen stays open after an import while rows need attention', async () => {
  await openPreview({ rows: [READY_ROW, buildFuelProblemRow(3)] });

  await pressControl('Import 1 transfer');

  expect(screen.getByText(/1 needs attention/)).toBeOnTheScreen();
});

test('after a partial import, the imported rows are reported as imported, not as skipped', async () => {
  const overrides = { rows: [READY_ROW, buildFuelProblemRow(3)] };
  await openPreview(overrides);
  overrides.rows = [{ ...READY_ROW, status: 'skipped' }, buildFuelProblemRow(3)];

  await pressControl('Import 1 transfer');

  expect(screen.getByText('Fix the remaining rows to import them too.')).toBeOnTheScreen();
  expect(screen.queryByText(/skipped/)).toBeNull();
});

test('the field of an empty column is not remembered', async () => {
  const emptyColumn = { heading: 'Lieferung bis', sample: '', field: 'dropAddress' } as const;
  const getLastInput = await openPreview({ columns: [...PREVIEW.columns, emptyColumn] });

  await pressControl('Import 1 transfer');

  expect(getLastInput('importTransfers').columns).toEqual(PREVIEW.columns);
});

test('an organization without a fleet imports into a new one', async () => {
  const getLastInput = await openPreview({}, []);

  await pressControl('Import 1 transfer');

  expect(getLastInput('importTransfers').fleetId).toBe(getLastInput('saveFleet').id);
});

test('leaving with corrections that are not imported asks first', async () => {
  await openPreview({ rows: [READY_ROW, buildFuelProblemRow(3)] });
  await pressControl(/1 ready/);
  await pressControl('Vehicle 3');
  await pressControl('Fix this row');
  const sheetCloseButton = screen.getAllByRole('button', { name: 'Close' }).at(-1)!;
  await runInAct(() => void fireEvent.press(sheetCloseButton));

  await pressControl('Close');

  expect(await screen.findByText('Leave without importing?')).toBeOnTheScreen();
});
