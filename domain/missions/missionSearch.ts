import { toSearchKey } from '../common';
import { getPlateLabel, getVehicleName } from '../vehicles/vehicle';
import type { Mission } from './mission';

export const MIN_SEARCH_KEY_LENGTH = 2;
const MAX_SEARCH_KEY_LENGTH = 20;
const MAX_SEARCH_WORD_COUNT = 5;

/** Converts typed text to the value to look up in `Mission.searchKeys`. */
export function toMissionSearchKey(text: string): string {
  return toSearchKey(text).slice(0, MAX_SEARCH_KEY_LENGTH);
}

function getPrefixes(key: string): string[] {
  return Array.from(key, (_, index) => key.slice(0, index + 1)).slice(MIN_SEARCH_KEY_LENGTH - 1);
}

/** A search may start at any word: `GT-482-LM` is found by `gt4`, `482` and `lm`. */
function getTextSearchKeys(text: string): string[] {
  const words = text.split(/[\s/-]+/).slice(0, MAX_SEARCH_WORD_COUNT);
  return words.flatMap((_, index) => getPrefixes(toMissionSearchKey(words.slice(index).join(''))));
}

export function getMissionSearchKeys(
  mission: Pick<Mission, 'reference' | 'clientReference' | 'vehicle' | 'pickup' | 'drop'>,
): string[] {
  const texts = [
    mission.reference,
    mission.clientReference ?? '',
    getPlateLabel(mission.vehicle),
    getVehicleName(mission.vehicle),
    mission.pickup.locality,
    mission.drop.locality,
  ];
  return [...new Set(texts.flatMap(getTextSearchKeys))];
}
