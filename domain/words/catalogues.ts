import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

/** By language. */
export const catalogues = { en, de, es, fr };

export type Catalogue = typeof en;

/** Every dotted path that ends at a text, or at its forms for one and for many. */
type KeysOf<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeysOf<Table[Key]>}`;
}[keyof Table & string];

export type TextKey = KeysOf<Catalogue>;
