import { data as currencies } from 'currency-codes';
import * as v from 'valibot';
import { because } from '../input';

/** ISO 4217 codes with their English names. Hermes cannot list or name them itself. */
export const currencyNames = new Map(currencies.map(({ code, currency }) => [code, currency]));

export const currencySchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.check((code) => currencyNames.has(code), because('currencyUnknown')),
);
