import Big from 'big.js';

export const units = ['money', 'points'] as const;
export type Unit = (typeof units)[number];

/** A decimal string: two places for money and none for points. */
export type Amount = string;

export function toAmount(
  value: Big.BigSource,
  unit: Unit,
  rounding: Big.RoundingMode = Big.roundHalfUp,
): Amount {
  return new Big(value).toFixed(unit === 'money' ? 2 : 0, rounding);
}

export function sum(amounts: readonly Amount[], unit: Unit): Amount {
  return toAmount(
    amounts.reduce((total, amount) => total.plus(amount), new Big(0)),
    unit,
  );
}

export function negated(amount: Amount, unit: Unit): Amount {
  return toAmount(new Big(0).minus(amount), unit);
}

export function difference(amount: Amount, less: Amount, unit: Unit): Amount {
  return toAmount(new Big(amount).minus(less), unit);
}

export function notBelowZero(amount: Amount, unit: Unit): Amount {
  return toAmount(isPositive(amount) ? amount : 0, unit);
}

export function leastOf(first: Amount, ...others: Amount[]): Amount {
  return others.reduce((least, amount) => (exceeds(least, amount) ? amount : least), first);
}

export function magnitude(amount: Amount, unit: Unit): Amount {
  return toAmount(new Big(amount).abs(), unit);
}

export function exceeds(amount: Amount, other: Amount): boolean {
  return new Big(amount).gt(other);
}

export function isZero(amount: Amount): boolean {
  return new Big(amount).eq(0);
}

export function isPositive(amount: Amount): boolean {
  return exceeds(amount, '0');
}

/** How far the amount has come towards a target above zero, from 0 to 1. */
export function shareOf(amount: Amount, target: Amount): number {
  return Math.min(1, Math.max(0, new Big(amount).div(target).toNumber()));
}
