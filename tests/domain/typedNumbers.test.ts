import { parseInput, typedWholeNumber } from '../../domain/input';
import { plainlyTyped } from '../../domain/typedText';
import { readAmount } from '../../domain/wallet/typedAmount';

const countSchema = typedWholeNumber(1, 5000);

const digitsOfEveryScript = Intl.supportedValuesOf('numberingSystem')
  .map((system) => (9876543210).toLocaleString(`en-u-nu-${system}`, { useGrouping: false }))
  .filter((digits) => /^\p{Nd}+$/u.test(digits));

test('the digits of every script keep their values', () => {
  expect(new Set(digitsOfEveryScript.map(plainlyTyped))).toEqual(new Set(['9876543210']));
});

test.each(['1,000', '1.000', '1 000', '١٬٠٠٠', '\u200f১০০০ '])('the count %j is 1000', (typed) => {
  expect(parseInput(countSchema, typed)).toBe(1000);
});

test.each(['1.5', '1,00', '0.500', '5²', 1.125])('the count %j is not whole', (typed) => {
  expect(() => parseInput(countSchema, typed)).toThrow('notWholeNumber');
});

test.each([
  ['1,000', '1000'],
  ['1.000', '1000'],
  ['-1,500', '-1500'],
  ['๒๕', '25'],
])('%j points are %s', (typed, amount) => {
  expect(readAmount(typed, 'points', 'notZero')).toEqual({ amount });
});

test('0.500 points are a fraction, not five hundred', () => {
  expect(readAmount('0.500', 'points', 'aboveZero')).toEqual({ problem: 'pointsNotWhole' });
});

test.each([
  ['5,-', '5.00'],
  ['5.-', '5.00'],
  ['Fr. 5.–', '5.00'],
  ['5,-- €', '5.00'],
  ['1.500,-', '1500.00'],
  ['١٬٥٠٠', '1500.00'],
  ['\u200f\u200e-2.50\u00a0\u200f₪', '-2.50'],
])('%j as money is %s', (typed, amount) => {
  expect(readAmount(typed, 'money', 'notZero')).toEqual({ amount });
});

test.each([
  ['1,500', 'amountAmbiguous'],
  ['5-', 'amountNotNumber'],
  [',-', 'amountNotNumber'],
  ['5,50,-', 'amountNotNumber'],
  ['\u200e', 'required'],
])('%j as money is refused as %s', (typed, problem) => {
  expect(readAmount(typed, 'money', 'notZero')).toEqual({ problem });
});
