import {
  contactSchema,
  formatCoordinates,
  getFullAddress,
  MAX_ADDRESS_LENGTH,
  toSearchKey,
  type Place,
  type SavedPlace,
  type Stop,
  type StopKind,
  type TransferDefaults,
} from '@/domain';
import { createFieldError, quoteText } from './importErrors';
import { createAddressLocator, toTownPlace } from './locateAddress';
import type { AskQuestion, ImportRow } from './parseImportFile';

export interface StopContext {
  savedPlaces: readonly SavedPlace[];
  /** The client organization's. */
  timeZone: string;
  defaults: TransferDefaults;
}

const CONTACT_COLUMNS = {
  contactName: 'ContactName',
  contactPhone: 'ContactPhone',
  contactEmail: 'ContactEmail',
} as const;

/** Joins the columns of an address as `street, postcode town, country`. */
function readAddress(row: ImportRow, kind: StopKind): string {
  const town = `${row.getText(`${kind}Postcode`)} ${row.getText(`${kind}Town`)}`.trim();
  return [row.getText(`${kind}Address`), town, row.getText(`${kind}Country`)]
    .filter(Boolean)
    .join(', ');
}

const UNNAMED_CONTACT = 'Site contact';

/** Completes a row's contact from `fallback`, without giving one person's number to another's name. */
function readContact(row: ImportRow, kind: StopKind, fallback: TransferDefaults['contact']) {
  const name = row.getText(`${kind}ContactName`);
  const phone = row.getText(`${kind}ContactPhone`);
  const email = row.getText(`${kind}ContactEmail`);
  if (phone !== '' || !fallback) {
    return {
      contactName: name || (phone && UNNAMED_CONTACT),
      contactPhone: phone,
      contactEmail: email,
    };
  }
  const isOtherPerson = name !== '' && toSearchKey(name) !== toSearchKey(fallback.contactName);
  return {
    contactName: isOtherPerson ? `${fallback.contactName} (for ${name})` : fallback.contactName,
    contactPhone: fallback.contactPhone,
    contactEmail: email || fallback.contactEmail,
  };
}

function parseContact(row: ImportRow, kind: StopKind, fallback: TransferDefaults['contact']) {
  const result = contactSchema.safeParse(readContact(row, kind, fallback));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field =
    `${kind}${CONTACT_COLUMNS[issue?.path[0] as keyof typeof CONTACT_COLUMNS]}` as const;
  throw createFieldError(field, row.getText(field), issue?.message);
}

/** Indexes saved places by name and by address. A key that two places share maps to both. */
function indexSavedPlaces(savedPlaces: readonly SavedPlace[]): Map<string, Stop[]> {
  const stopsByKey = new Map<string, Stop[]>();
  for (const { name, stop } of savedPlaces) {
    for (const key of new Set([name, getFullAddress(stop)].map(toSearchKey))) {
      stopsByKey.set(key, [...(stopsByKey.get(key) ?? []), stop]);
    }
  }
  return stopsByKey;
}

/** Returns a function that reads one stop of a row, and throws `RowError`. */
export function createStopParser(
  { savedPlaces, timeZone, defaults }: StopContext,
  askQuestion: AskQuestion,
) {
  const savedStopsByKey = indexSavedPlaces(savedPlaces);
  const locateAddress = createAddressLocator(timeZone);

  function findSavedStop(row: ImportRow, kind: StopKind): Stop | undefined {
    const address = readAddress(row, kind);
    const stops = savedStopsByKey.get(toSearchKey(address)) ?? [];
    if (stops.length <= 1) return stops[0];
    throw createFieldError(
      `${kind}Address`,
      address,
      'Several saved places match. Choose the address.',
    );
  }

  function parsePlace(row: ImportRow, kind: StopKind): Place {
    const field = `${kind}Address` as const;
    const address = readAddress(row, kind);
    const defaultPlace = defaults[kind];
    if (address === '' && defaultPlace) return defaultPlace;
    if (address === '' || address.length > MAX_ADDRESS_LENGTH) {
      throw createFieldError(field, address, 'That’s too long.');
    }

    const location = locateAddress(address);
    if ('place' in location) return location.place;
    const { townText, candidates } = location;
    if (candidates.length === 0) throw createFieldError(field, address, 'Its town wasn’t found.');
    const question = {
      id: `town ${toSearchKey(townText)}`,
      title: `Where is ${quoteText(townText)}?`,
      choices: candidates.map((town) => ({
        value: formatCoordinates(town),
        label: `${town.name}, ${town.region}`,
      })),
    };
    const answer = askQuestion(question);
    const town = candidates.find((candidate) => formatCoordinates(candidate) === answer);
    if (!town) throw createFieldError(field, address, 'Confirm its town.', question);
    return toTownPlace(address, town);
  }

  return (row: ImportRow, kind: StopKind): Stop => {
    const correctedPlace = row.getPlace(`${kind}Address`);
    const savedStop = correctedPlace ? undefined : findSavedStop(row, kind);
    const place = correctedPlace ?? savedStop ?? parsePlace(row, kind);
    return { ...place, ...parseContact(row, kind, savedStop ?? defaults.contact) };
  };
}
