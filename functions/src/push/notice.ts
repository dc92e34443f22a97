import type { Household } from '../../../domain/family/household';
import type { Notification } from '../../../domain/reminders/notification';
import type { Day } from '../../../domain/time/days';
import type { Time } from '../../../domain/time/zones';
import type { Amount, Unit } from '../../../domain/wallet/amount';
import type { AmountWithUnit } from '../../../domain/words/amountText';
import type { TextKey } from '../../../domain/words/catalogues';

export interface Phrase {
  kind: 'phrase';
  key: TextKey;
  values: Record<string, Wording | number>;
}

/** Something to say, in no language yet. A string is what a family typed, and is never translated. */
export type Wording =
  | string
  | Phrase
  | ({ kind: 'amount' } & AmountWithUnit)
  | { kind: 'day'; day: Day; today: Day }
  | { kind: 'time'; time: Time }
  | { kind: 'names'; names: string[] }
  | { kind: 'lines'; lines: Wording[] };

/** A push before it is put into its recipient's words. */
export interface Notice extends Omit<Notification, 'title' | 'body'> {
  title: Wording;
  body: Wording;
}

export function phrase(key: TextKey, values: Phrase['values'] = {}): Wording {
  return { kind: 'phrase', key, values };
}

export function amountIn({ currency }: Household, amount: Amount, unit: Unit): Wording {
  return { kind: 'amount', amount, unit, currency };
}
