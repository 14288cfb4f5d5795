const collator = new Intl.Collator();

/** Returns a copy of `items` in the alphabetical order of the device's locale. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => collator.compare(getName(first), getName(second)));
}
