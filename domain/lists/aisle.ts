/** In the order of a walk through a shop. */
export const aisles = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'cupboard',
  'drinks',
  'frozen',
  'household',
] as const;
export type Aisle = (typeof aisles)[number];
