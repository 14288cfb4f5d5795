import polyline from '@mapbox/polyline';
import { toSearchKey } from '../common';
import type { Coordinates } from './coordinates';

/** The format of `assets/places/places.json`, which the README beside it describes. */
export interface EncodedPlaceList {
  names: string;
  details: string;
  positions: string;
  positionDecimals: number;
  regionNames: Record<string, string>;
}

export interface SearchEntry {
  /** One name of the place, as `toPlaceKey` returns it. */
  key: string;
  placeIndex: number;
}

/** Parallel columns in order of descending importance. Only a search's results become objects. */
export interface PlaceList {
  /** An entry is listed under the first character of each word of its key. */
  entriesByInitial: Map<string, SearchEntry[]>;
  nameRows: string[];
  detailRows: string[];
  positions: [lat: number, lng: number][];
  regionNames: Record<string, string>;
}

export interface ListedPlace extends Coordinates {
  name: string;
  /** A town's own name, or the town that an airport serves. */
  locality: string;
  /** The country, after the state in the United States. */
  region: string;
  airportCode: string | null;
}

/** Keeps `;` and line breaks, so that one call converts the whole column of names. */
function toPlaceKeys(names: string): string {
  return names
    .toLowerCase()
    .replace(/[-–'’‘`.()/\u00a0 ]+/g, ' ')
    .replace(/[^\n -~]/g, toSearchKey)
    .replace(/ ([;\n]) ?|([;\n]) /g, '$1$2')
    .replace(/\b(?:sainte|sankt|sint|ste?) /g, 'saint ')
    .replace(/([aou])e/g, '$1');
}

/** Gives spellings of one name the same key: `Köln` and `koeln`, `Saint-Étienne` and `st etienne`. */
export function toPlaceKey(name: string): string {
  return toPlaceKeys(name).trim();
}

function indexEntries(names: string): PlaceList['entriesByInitial'] {
  const entriesByInitial: PlaceList['entriesByInitial'] = new Map();

  function addEntry(entry: SearchEntry) {
    for (const word of entry.key.split(' ')) {
      const entries = entriesByInitial.get(word.charAt(0));
      if (!entries) entriesByInitial.set(word.charAt(0), [entry]);
      else if (entries.at(-1) !== entry) entries.push(entry);
    }
  }

  toPlaceKeys(names)
    .split('\n')
    .forEach((row, placeIndex) => {
      for (const key of row.split(';')) addEntry({ key, placeIndex });
    });
  return entriesByInitial;
}

export function decodePlaceList(encodedList: EncodedPlaceList): PlaceList {
  const names = decodeURIComponent(encodedList.names);
  return {
    entriesByInitial: indexEntries(names),
    nameRows: names.split('\n'),
    detailRows: decodeURIComponent(encodedList.details).split('\n'),
    positions: polyline.decode(encodedList.positions, encodedList.positionDecimals),
    regionNames: encodedList.regionNames,
  };
}

/** Returns the entries that have a word with the same first character as `key`. */
export function getCandidateEntries(list: PlaceList, key: string): SearchEntry[] {
  return list.entriesByInitial.get(key.charAt(0)) ?? [];
}

export function getListedPlace(list: PlaceList, placeIndex: number): ListedPlace {
  const [name] = list.nameRows[placeIndex]?.split(';') ?? [];
  const [regionCode = '', airportCode = null, town] = list.detailRows[placeIndex]?.split(';') ?? [];
  const region = list.regionNames[regionCode];
  const position = list.positions[placeIndex];
  if (!name || !region || !position) {
    throw new RangeError(`The place list has no complete row at placeIndex ${placeIndex}.`);
  }
  return { name, locality: town ?? name, region, airportCode, lat: position[0], lng: position[1] };
}
