import type { Day } from '../time/days';
import type { Unit } from '../wallet/amount';

/** A household's currency, and what its changes have left behind. Most have never made one. */
export interface CurrencyState {
  currency: string;
  /** Oldest first. After a change from yen to pounds on 3 February, yen has `endedOn` the 3rd. */
  formerCurrencies?: { currency: string; endedOn: Day }[];
  /** Goes up with each change that clears the prices. */
  priceVersion?: number;
}

/** Whether a price is in money, and was set before the prices were last cleared. */
export function isVoidPrice(
  unit: Unit | null | undefined,
  setInVersion: number,
  { priceVersion = 0 }: CurrencyState,
): boolean {
  return unit === 'money' && setInVersion < priceVersion;
}

/** The day of a change belongs to the new currency. */
export function currencyOn({ currency, formerCurrencies = [] }: CurrencyState, day: Day): string {
  return formerCurrencies.find(({ endedOn }) => day < endedOn)?.currency ?? currency;
}

/**
 * After yen to pounds and pounds to euros, both on 3 February, no day was in pounds: only yen is
 * kept.
 */
export function withCurrencyEnded(
  { currency, formerCurrencies = [] }: CurrencyState,
  day: Day,
): CurrencyState['formerCurrencies'] {
  const hadADay = formerCurrencies.every(({ endedOn }) => endedOn < day);
  return hadADay ? [...formerCurrencies, { currency, endedOn: day }] : formerCurrencies;
}
