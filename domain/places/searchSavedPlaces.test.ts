import { buildSavedPlace } from '../../test/support/buildSavedPlace';
import { searchSavedPlaces } from './searchSavedPlaces';

const PLACES = [buildSavedPlace({ name: 'Dépôt Nord' })];

test.each(['', 'depot', 'tisserands', 'delorme', 'lille, nord'])(
  '%j matches the saved place',
  (text) => {
    expect(searchSavedPlaces(PLACES, text)).toEqual(PLACES);
  },
);

test('every typed word must match', () => {
  expect(searchSavedPlaces(PLACES, 'depot sud')).toEqual([]);
});
