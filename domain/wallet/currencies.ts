import { codes } from 'currency-codes';
import * as v from 'valibot';
import { because } from '../input';

/** Those of ISO 4217, which Hermes cannot list itself. */
export const currencyCodes = codes();

export const currencySchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.check((code) => currencyCodes.includes(code), because('currencyUnknown')),
);
