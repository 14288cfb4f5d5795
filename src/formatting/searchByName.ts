import { toSearchKey } from '../../domain';
import { sortByName } from './sortByName';

/** Returns the `items` whose name contains `searchText`, in alphabetical order. */
export function searchByName<Item>(
  items: readonly Item[],
  searchText: string,
  getName: (item: Item) => string,
): Item[] {
  const searchKey = toSearchKey(searchText);
  const matches = items.filter((item) => toSearchKey(getName(item)).includes(searchKey));
  return sortByName(matches, getName);
}
