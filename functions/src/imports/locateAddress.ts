import encodedPlaceList from '@/assets/places/places.json';
import {
  decodePlaceList,
  findNearestTown,
  findPlacesByName,
  formatCoordinates,
  getTimeZone,
  isCoordinateText,
  parseCoordinates,
  searchPlaces,
  type ListedPlace,
  type Place,
} from '@/domain';
import { findCountryCode, findPostcode } from './countries';

const placeList = decodePlaceList(encodedPlaceList);

export type AddressLocation =
  | { place: Place }
  /** `townText` is the part of the address that the user is asked about. */
  | { townText: string; candidates: ListedPlace[] };

export function toTownPlace(address: string, { lat, lng, locality }: ListedPlace): Place {
  return { address, lat, lng, locality, precision: 'locality' };
}

function locateCoordinates(text: string): AddressLocation {
  const result = parseCoordinates(text);
  const town = result.isValid ? findNearestTown(placeList, result.value) : null;
  if (!result.isValid || !town) return { townText: text, candidates: [] };
  const address = formatCoordinates(result.value);
  return { place: { ...result.value, address, locality: town.name, precision: 'exact' } };
}

/** House numbers, postcodes with their letters, a state code before a ZIP code, and `Cedex`. */
const NOT_TOWN =
  /,|\b\d{4} ?[A-Z]{2}\b|\b[A-Z]{2} \d{5}\S*|[^\s,]*\d[^\s,]*|\b(?:[Cc]edex|CEDEX)\b/;

/** An address ends with its town, and then perhaps its country. */
function splitTown(address: string) {
  const parts = address.split(',').map((part) => part.trim());
  const countryCode = parts.length > 1 ? findCountryCode(parts.at(-1) ?? '') : null;
  const localAddress = (countryCode ? parts.slice(0, -1) : parts).join(', ');
  const townName =
    localAddress
      .split(NOT_TOWN)
      .map((text) => text.trim())
      .findLast(Boolean) ?? '';
  return { townName, countryCode, postcode: findPostcode(localAddress) };
}

/** `Europe/Paris` gives `Europe`. */
function getContinent(timeZone: string): string | undefined {
  return timeZone.split('/')[0];
}

/**
 * Returns a function that gives an address's place if exactly one listed town fits its name, and its
 * country or its postcode's format, on the continent of `homeTimeZone`. Otherwise it gives towns to
 * choose from.
 */
export function createAddressLocator(homeTimeZone: string) {
  // A lookup scans thousands of names, and a file repeats its towns.
  const townsByName = new Map<string, ListedPlace[]>();

  return (address: string): AddressLocation => {
    if (isCoordinateText(address)) return locateCoordinates(address);

    const { townName, countryCode, postcode } = splitTown(address);
    const namedTowns = townsByName.get(townName) ?? findPlacesByName(placeList, townName);
    townsByName.set(townName, namedTowns);
    if (namedTowns.length === 0) {
      return { townText: address, candidates: searchPlaces(placeList, address) };
    }

    const stateTowns = namedTowns.filter(
      ({ stateCode }) => stateCode && address.includes(` ${stateCode} `),
    );
    const towns = (stateTowns.length > 0 ? stateTowns : namedTowns).filter((town) =>
      countryCode
        ? town.countryCode === countryCode
        : getContinent(getTimeZone(town)) === getContinent(homeTimeZone) &&
          (postcode?.countryCodes.includes(town.countryCode) ?? true),
    );
    const [town] = towns;
    if (town && towns.length === 1) return { place: toTownPlace(address, town) };
    const townText = [postcode?.postcode, townName, countryCode].filter(Boolean).join(' ');
    return { townText, candidates: town ? towns : namedTowns };
  };
}
