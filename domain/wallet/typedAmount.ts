import Big from 'big.js';
import * as v from 'valibot';
import { limits } from '../limits';
import type { InputReason } from '../refusal';
import { plainlyTyped, withoutThousandsMarks } from '../typedText';
import { toAmount, units, type Amount, type Unit } from './amount';
import { currencyCodes } from './currencies';

export type AmountRange = 'aboveZero' | 'zeroOrMore' | 'notZero';
type Reading = { amount: Amount } | { problem: InputReason };

const LONGEST_TEXT = 40;

// Signs of whole units only. "50p" and "50¢" mean a hundredth as much, so they are not dropped.
const SIGN = '(?:[A-Z]{0,2}[$£¥￥฿\\u20A0-\\u20BF]|kr\\.?|zł|Kč|Ft|lei|Rs\\.?|Rp|RM|R|Fr\\.?)';
const SIGN_AT_AN_END = new RegExp(`^([+-]?)\\s*${SIGN}|${SIGN}$`, 'i');

/** Ways to write a number, by what separates its thousands. No text fits two with different values. */
const NOTATIONS = [
  { pattern: /^(\d+[.,]?|\d*[.,]\d+)$/, separators: /^$/ },
  { pattern: /^\d{1,3}([\s'’]\d{3})+([.,]\d+)?$/, separators: /[\s'’]/g },
  { pattern: /^\d{1,3}((,\d{3})+\.\d+|(,\d{3}){2,})$/, separators: /,/g },
  { pattern: /^\d{1,3}((\.\d{3})+,\d+|(\.\d{3}){2,})$/, separators: /\./g },
];

/** One and a half in some countries, and fifteen hundred in others. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** As on a price tag, where `5,-` is five and no cents. */
const DASH_FOR_NO_FRACTION = /(\d[.,])--?$/;

function withoutCurrency(text: string): string {
  const withoutCode = text.replace(/^[a-z]{3}|[a-z]{3}$/i, (letters) =>
    currencyCodes.includes(letters.toUpperCase()) ? '' : letters,
  );
  return withoutCode.replace(SIGN_AT_AN_END, '$1').trim();
}

function readNumber(typed: string, unit: Unit): Big | InputReason {
  if (typed === '') return 'required';
  if (typed.length > LONGEST_TEXT) return 'amountNotNumber';
  const signed = withoutCurrency(typed).replace(
    DASH_FOR_NO_FRACTION,
    (_, whole: string) => `${whole}00`,
  );
  const unsigned = signed.replace(/^[+-]\s*/, '');
  const digits = unit === 'points' ? withoutThousandsMarks(unsigned) : unsigned;
  if (AMBIGUOUS.test(digits)) return 'amountAmbiguous';
  const notation = NOTATIONS.find(({ pattern }) => pattern.test(digits));
  if (!notation) return 'amountNotNumber';
  const value = new Big(digits.replace(notation.separators, '').replace(',', '.'));
  return signed.startsWith('-') ? new Big(0).minus(value) : value;
}

/** Reads an amount as people type it: a point or a comma, spaces, a currency's sign. */
export function readAmount(typed: string, unit: Unit, range: AmountRange): Reading {
  const value = readNumber(plainlyTyped(typed), unit);
  if (typeof value === 'string') return { problem: value };
  const amount = toAmount(value, unit);
  if (!value.eq(amount))
    return { problem: unit === 'money' ? 'amountTooPrecise' : 'pointsNotWhole' };
  if (value.abs().gt(limits.amount)) return { problem: 'amountTooLarge' };
  if (value.lt(0) && range !== 'notZero') return { problem: 'amountNegative' };
  if (value.eq(0) && range !== 'zeroOrMore') return { problem: 'amountZero' };
  return { amount };
}

export const blankAsZero = v.pipe(
  v.string(),
  v.transform((typed) => plainlyTyped(typed) || '0'),
);

export const unitSchema = v.picklist(units);

/** A step for an object's schema: cleans the amount in one field by the unit in another. */
export function cleanAmount<Input extends Record<string, unknown>>(
  amountField: keyof NoInfer<Input> & string,
  unitField: keyof NoInfer<Input>,
  range: AmountRange,
): v.RawTransformAction<Input, Input> {
  return v.rawTransform(({ dataset: { value: input }, addIssue, NEVER }) => {
    const typed = input[amountField];
    const reading = readAmount(String(typed), v.parse(unitSchema, input[unitField]), range);
    if ('amount' in reading) return { ...input, [amountField]: reading.amount };
    addIssue({
      message: reading.problem,
      path: [{ type: 'object', origin: 'value', input, key: amountField, value: typed }],
    });
    return NEVER;
  });
}

export const priceSchema = v.pipe(
  v.object({ amount: v.string(), unit: unitSchema }),
  cleanAmount('amount', 'unit', 'aboveZero'),
);
