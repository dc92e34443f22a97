import seedrandom from 'seedrandom';
import { range } from '../../../domain/collections';

export type Weighted<Item> = [weight: number, item: Item];

/** Every choice of a simulation comes from its seed. */
export function chanceFrom(seed: string) {
  const random = seedrandom(seed);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  return {
    pick,
    happens: (likelihood: number) => random() < likelihood,
    pickWeighted: <Item>(items: Weighted<Item>[]) =>
      pick(items.flatMap(([weight, item]) => range(weight).map(() => item))),
    /** Does nothing if there is none. */
    async withOne<Item>(items: readonly Item[], act: (item: Item) => Promise<unknown>) {
      if (items.length > 0) await act(pick(items));
    },
  };
}
