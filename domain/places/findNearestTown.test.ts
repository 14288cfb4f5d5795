import { getPlaceList } from '../../src/components/request/place/placeList';
import { findNearestTown } from './findNearestTown';

test('a spot nearer to a suburb’s centre than to its own city’s is still in the city', () => {
  const eiffelTower = { lat: 48.8584, lng: 2.2945 };

  expect(findNearestTown(getPlaceList(), eiffelTower)?.name).toBe('Paris');
});

test('the centre of a suburb is in that suburb', () => {
  const lesquinTownHall = { lat: 50.589, lng: 3.111 };

  expect(findNearestTown(getPlaceList(), lesquinTownHall)?.name).toBe('Lesquin');
});

test('an airport is never the nearest town', () => {
  const schiphol = { lat: 52.31, lng: 4.76 };

  expect(findNearestTown(getPlaceList(), schiphol)?.airportCode).toBeNull();
});

test('the open sea has no town', () => {
  expect(findNearestTown(getPlaceList(), { lat: 45, lng: -30 })).toBeNull();
});
