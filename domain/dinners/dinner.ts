import type { Day } from '../time/days';
import { folded } from '../typedText';

/** Its id is its day. */
export interface Dinner {
  id: string;
  day: Day;
  title: string;
}

export interface Dish {
  title: string;
  /** One to a line. */
  ingredients: string;
}

/** The dinners that a household has had, the latest first. One document, so one read. */
export interface Cookbook {
  id: string;
  dishes: Dish[];
}

export const COOKBOOK_ID = 'family';

export function dishNamed(dishes: readonly Dish[], title: string): Dish | undefined {
  return dishes.find((dish) => folded(dish.title) === folded(title));
}
