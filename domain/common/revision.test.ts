import { getFirstRevision, listFieldChanges, reviseDocument } from './revision';

const EDITOR = { userId: 'user-1', fullName: 'Nadia Benali' };
const COMMAND = { commandId: 'form-1', attemptNumber: 1, expectedRevision: 0 };
const FLEET = {
  id: 'fleet-1',
  name: 'Vans',
  ...getFirstRevision({ commandId: 'creation', attemptNumber: 1 }, EDITOR),
};
const EDITED_FLEET = reviseDocument(FLEET, { name: 'Crs' }, COMMAND, EDITOR)!;

test('an edit increments the revision and names its editor', () => {
  expect(EDITED_FLEET).toMatchObject({ revision: 1, lastEdit: { editorName: 'Nadia Benali' } });
});

test('an edit that changes nothing writes nothing', () => {
  expect(reviseDocument(FLEET, { name: 'Vans' }, COMMAND, EDITOR)).toBeNull();
});

test('an edit of an outdated revision is refused', () => {
  const command = { ...COMMAND, commandId: 'form-2' };

  expect(() => reviseDocument(EDITED_FLEET, { name: 'Trucks' }, command, EDITOR)).toThrow(
    'revision_conflict',
  );
});

test('a corrected retry after a lost reply is stored as corrected', () => {
  const retry = { ...COMMAND, attemptNumber: 2 };

  expect(reviseDocument(EDITED_FLEET, { name: 'Cars' }, retry, EDITOR)?.name).toBe('Cars');
});

test('a delayed submission does not undo a later one', () => {
  const delayed = { ...COMMAND, attemptNumber: 0 };

  expect(reviseDocument(EDITED_FLEET, { name: 'C' }, delayed, EDITOR)).toBeNull();
});

test('field changes compare nested values by content', () => {
  const changes = listFieldChanges(
    { drop: { lat: 1 }, notes: '' },
    { drop: { lat: 1 }, notes: 'x' },
  );

  expect(changes).toEqual([{ field: 'notes', previousValue: '', value: 'x' }]);
});
