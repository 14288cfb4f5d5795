import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { CURRENCY_NAMES, toSearchKey, type DistanceUnit } from '@/domain';
import { sortByName } from '@/src/formatting/names';

/** `America/New_York` gives `New York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}

export function listTimeZones() {
  const options = timeZones.map(({ name, countryName, alternativeName, mainCities }) => ({
    id: name,
    city: getTimeZoneCity(name),
    description: `${countryName} · ${alternativeName}`,
    searchKeys: [name, countryName, alternativeName, ...mainCities].map(toSearchKey),
  }));
  return sortByName(options, (option) => option.city);
}

function findCountryCode(timeZone: string): string | undefined {
  const zone =
    timeZones.find(({ name }) => name === timeZone) ??
    timeZones.find(({ group }) => group.includes(timeZone));
  return zone?.countryCode;
}

/** Returns the currency of the country of `timeZone` if `CURRENCY_NAMES` has it, or else EUR. */
export function getLocalCurrency(timeZone: string): string {
  const countryCode = findCountryCode(timeZone);
  // An ISO 4217 currency code starts with the ISO 3166 code of its country.
  const isLocal = (currency: string) => currency.slice(0, 2) === countryCode;
  return Object.keys(CURRENCY_NAMES).find(isLocal) ?? 'EUR';
}

export function getLocalDistanceUnit(timeZone: string): DistanceUnit {
  const countryCode = findCountryCode(timeZone);
  return countryCode === 'GB' || countryCode === 'US' ? 'mi' : 'km';
}
