import { screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { createObservable } from '@/dev/fakes/createObservable';
import { AppError, reviseDocument, type EditCommand, type RevisionFields } from '@/domain';
import { fillField, pressControl, renderWithProviders } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';
import { FormTextField } from './FormTextField';
import { SubmitButton } from './SubmitButton';
import { useEditForm } from './useEditForm';

const schema = z.object({ town: z.string(), notes: z.string() });
type Values = z.infer<typeof schema>;

function createServer() {
  const document = createObservable<Values & RevisionFields & { id: string }>({
    id: 'request-1',
    town: 'Antwerp',
    notes: '',
    revision: 0,
    lastEdit: null,
  });
  function applyEdit(values: Partial<Values>, command: EditCommand, fullName = 'Élise') {
    const revised = reviseDocument(document.getValue(), values, command, { userId: 'u', fullName });
    if (revised) document.setValue(revised);
  }
  return {
    document,
    applyEdit,
    save: jest.fn((values: Values, command: EditCommand) =>
      Promise.resolve().then(() => applyEdit(values, command)),
    ),
    editAsColleague: (values: Partial<Values>) =>
      runInAct(() =>
        applyEdit(values, { commandId: 'other', attemptNumber: 1, expectedRevision: 0 }, 'Marc'),
      ),
  };
}

function RequestForm({ server }: { server: ReturnType<typeof createServer> }) {
  const document = useSyncExternalStore(server.document.subscribe, server.document.getValue);
  const form = useEditForm({
    schema,
    document,
    defaultValues: { town: document.town, notes: document.notes },
    describeDocument: ({ town, notes }) => ({ Town: town, Notes: notes }),
    onSubmit: server.save,
  });
  return (
    <>
      <FormTextField form={form} name="town" label="Town" />
      <FormTextField form={form} name="notes" label="Notes" />
      <SubmitButton form={form} submitLabel="Save" />
    </>
  );
}

async function renderForm() {
  const server = createServer();
  await renderWithProviders(<RequestForm server={server} />);
  return server;
}

async function submitConflictingEdit() {
  const server = await renderForm();
  await fillField('Notes', 'Gate 4');
  await server.editAsColleague({ town: 'Marseille' });
  await pressControl('Save');
  return server;
}

test('an untouched form follows the document', async () => {
  const server = await renderForm();

  await server.editAsColleague({ town: 'Marseille' });

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Marseille');
});

test('a conflict shows who changed which field', async () => {
  await submitConflictingEdit();

  expect(await screen.findByText('Marc changed this meanwhile')).toBeOnTheScreen();
  expect(screen.getByLabelText('Town was Antwerp, and is now Marseille')).toBeOnTheScreen();
});

test('resubmitting after a conflict keeps both edits', async () => {
  const server = await submitConflictingEdit();

  await pressControl('Save my changes');

  expect(server.document.getValue()).toMatchObject({ town: 'Marseille', notes: 'Gate 4' });
});

test('a correction after a lost reply is stored without a conflict', async () => {
  const server = await renderForm();
  server.save.mockImplementationOnce((values, command) => {
    server.applyEdit(values, command);
    return Promise.reject(new AppError('timeout', 'The reply was lost.'));
  });
  await fillField('Notes', 'Gtae 4');
  await pressControl('Save');
  await fillField('Notes', 'Gate 4');

  await pressControl('Save');

  expect(server.document.getValue().notes).toBe('Gate 4');
});
