import polyline from '@mapbox/polyline';
import { toSearchKey } from '../common';
import type { Coordinates } from './coordinates';

/** The format of `assets/places/places.json`, which the README beside it describes. */
export interface EncodedPlaceList {
  names: string;
  keys: string;
  details: string;
  positions: string;
  positionDecimals: number;
  index: Record<string, string>;
  regionNames: Record<string, string>;
}

export interface SearchEntry {
  /** One name of the place, as `toPlaceKey` returns it. */
  key: string;
  placeIndex: number;
}

/** Parallel columns in order of descending importance. Only a search's results become objects. */
export interface PlaceList extends Pick<EncodedPlaceList, 'index' | 'regionNames'> {
  nameRows: string[];
  keyRows: string[];
  detailRows: string[];
  positions: [lat: number, lng: number][];
}

export interface ListedPlace extends Coordinates {
  name: string;
  /** A town's own name, or the town that an airport serves. */
  locality: string;
  /** The country, after the state in the United States and the nearest city for a repeated name. */
  region: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  stateCode: string | null;
  airportCode: string | null;
}

/** Gives spellings of one name the same key: `Köln` and `koeln`, `Saint-Étienne` and `st etienne`. */
export function toPlaceKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/[-–'’‘`.()/\s]+/g, ' ')
    .replace(/[^ -~]/g, toSearchKey)
    .replace(/\b(?:sainte|sankt|sint|ste?) /g, 'saint ')
    .replace(/([aou])e/g, '$1')
    .trim();
}

/** Only splits the columns: the generator has already normalized and indexed the names. */
export function decodePlaceList(encodedList: EncodedPlaceList): PlaceList {
  return {
    nameRows: encodedList.names.split('\n'),
    keyRows: encodedList.keys.split('\n'),
    detailRows: encodedList.details.split('\n'),
    positions: polyline.decode(encodedList.positions, encodedList.positionDecimals),
    index: encodedList.index,
    regionNames: encodedList.regionNames,
  };
}

function getFields(rows: readonly string[], placeIndex: number): string[] {
  return decodeURIComponent(rows[placeIndex] ?? '').split(';');
}

function getKeys(list: PlaceList, placeIndex: number): string[] {
  return list.keyRows[placeIndex]
    ? getFields(list.keyRows, placeIndex)
    : getFields(list.nameRows, placeIndex).map((name) => name.toLowerCase());
}

/** Returns the entries of each place that has a word with the same first character as `key`. */
export function getCandidateEntries(list: PlaceList, key: string): SearchEntry[] {
  const deltas = list.index[key.charAt(0)]?.split(',') ?? [];
  let placeIndex = 0;
  return deltas.flatMap((delta) => {
    placeIndex += Number(delta);
    return getKeys(list, placeIndex).map((entryKey) => ({ key: entryKey, placeIndex }));
  });
}

export function getListedPlace(list: PlaceList, placeIndex: number): ListedPlace {
  const [name] = getFields(list.nameRows, placeIndex);
  const [regionCode = '', qualifier, airportCode = null, town] = getFields(
    list.detailRows,
    placeIndex,
  );
  const [countryCode = '', stateCode = null] = regionCode.split('-');
  const regionName = list.regionNames[regionCode];
  const position = list.positions[placeIndex];
  if (!name || !regionName || !position) {
    throw new RangeError(`The place list has no complete row at placeIndex ${placeIndex}.`);
  }
  const [lat, lng] = position;
  const region = qualifier ? `${qualifier}, ${regionName}` : regionName;
  return { name, locality: town ?? name, region, countryCode, stateCode, airportCode, lat, lng };
}
