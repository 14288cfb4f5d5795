import { toSearchKey } from '@/domain';

const collator = new Intl.Collator();

/** Returns a copy of `items` in the alphabetical order of the device's locale. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => collator.compare(getName(first), getName(second)));
}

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
