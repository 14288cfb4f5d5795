import { buildMission } from '../../test/support/builders';
import { getMissionSearchKeys, toMissionSearchKey } from './missionSearch';

describe('getMissionSearchKeys', () => {
  const searchKeys = getMissionSearchKeys(buildMission({ clientReference: 'PO/88213' }));

  test.each(['GT-482-LM', 'gt 48', '482', 'kr-1001', '1001', '88213', 'Peugeot 308', 'antw'])(
    'matches the search text %j',
    (text) => {
      expect(searchKeys).toContain(toMissionSearchKey(text));
    },
  );

  test('does not match another reference', () => {
    expect(searchKeys).not.toContain(toMissionSearchKey('KR-1002'));
  });
});
