import { buildMission, buildStop, buildVehicle } from '@/test/support/builders';
import { getQueryKeys, isSearchMatch } from './missionSearch';

const MISSION = buildMission({
  clientReference: 'PO/88213',
  vehicle: buildVehicle({ make: 'Mercedes-Benz', model: 'Sprinter', vin: 'W1V9076351P123456' }),
  pickup: buildStop({ locality: 'Villeneuve-d’Ascq' }),
  drop: buildStop({ locality: 'Gent' }),
});

function isFound(text: string): boolean {
  const isIndexed = getQueryKeys(text).some((key) => MISSION.searchKeys.includes(key));
  return isIndexed && isSearchMatch(MISSION, text);
}

test.each([
  'GT-482-LM',
  'gt482',
  'gt 48',
  '482',
  'kr-1001',
  '1001',
  '88213',
  'W1V9076351P123456',
  '123456',
  'Mercedes Sprinter',
  'Mercedes-Benz Sprinter',
  'villen',
  'Ascq',
  'Ghent',
  'belvoie',
  'Verbeke',
  'tomas ghent',
])('the search text %j finds the mission', (text) => {
  expect(isFound(text)).toBe(true);
});

test.each(['KR-1002', 'Mercedes Vito', 'g'])('the search text %j does not find it', (text) => {
  expect(isFound(text)).toBe(false);
});
