export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A sorted copy. Later keys break ties, and text compares by code unit, as Firestore's does. */
export function sortBy<Item>(
  items: readonly Item[],
  ...keys: ((item: Item) => string | number | Date)[]
): Item[] {
  return [...items].sort((first, second) => {
    for (const keyOf of keys) {
      if (keyOf(first) < keyOf(second)) return -1;
      if (keyOf(first) > keyOf(second)) return 1;
    }
    return 0;
  });
}

/** The oldest items, which have to go for one more to fit within the limit. */
export function crowdedOut<Item>(
  items: readonly Item[],
  limit: number,
  dateOf: (item: Item) => Date,
): Item[] {
  return sortBy(items, (item) => -dateOf(item).getTime()).slice(limit - 1);
}

export function without<Item>(items: readonly Item[], unwanted: Item): Item[] {
  return items.filter((item) => item !== unwanted);
}

/** Takes the item out if it is there, and otherwise adds it at the end. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? without(items, item) : [...items, item];
}

/** 0, 1, … up to but not including the count. */
export function range(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Each item once, in the order in which it first comes. */
export function union<Item>(...lists: (readonly Item[])[]): Item[] {
  return [...new Set(lists.flat())];
}

export function omit<Source extends object, Field extends string>(
  source: Source,
  fields: readonly Field[],
): Omit<Source, Field> {
  const kept = Object.entries(source).filter(([name]) => !fields.some((field) => field === name));
  return Object.fromEntries(kept) as Omit<Source, Field>;
}

/** One item for each id. A later list wins. */
export function latestById<Item extends { id: string }>(...lists: (readonly Item[])[]): Item[] {
  return [...new Map(lists.flat().map((item) => [item.id, item])).values()];
}
