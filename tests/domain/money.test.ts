import fc from 'fast-check';
import { fromHundredths, toHundredths } from '../../domain/chores/tally';
import { sum } from '../../domain/wallet/amount';
import { formatMoney } from '../../domain/wallet/formatMoney';
import { readAmount } from '../../domain/wallet/typedAmount';
import { shownUnits } from '../../domain/wallet/wallet';
import { seeded } from './arbitraries';

test.each([
  ['1,5', '1.50'],
  [' 1.50 ', '1.50'],
  ['£1.50', '1.50'],
  ['.5', '0.50'],
  ['2.', '2.00'],
  ['1,50 €', '1.50'],
  ['gbp 3', '3.00'],
  ['CHF 1’200.50', '1200.50'],
  ['R$ 5', '5.00'],
  ['20 kr', '20.00'],
  ['1\u00a0500', '1500.00'],
  ['1,500.25', '1500.25'],
  ['1.500,25', '1500.25'],
  ['1,000,000', '1000000.00'],
  ['１２．５', '12.50'],
  ['١٢٫٥', '12.50'],
])('“%s” is read as %s', (typed, amount) => {
  expect(readAmount(typed, 'money', 'aboveZero')).toEqual({ amount });
});

test.each([
  ['1,500', 'amountAmbiguous'],
  ['1.505', 'amountAmbiguous'],
  ['0.505', 'amountTooPrecise'],
  ['1e3', 'amountNotNumber'],
  ['abc', 'amountNotNumber'],
  ['50p', 'amountNotNumber'],
  ['1 50', 'amountNotNumber'],
  ['1.2.3', 'amountNotNumber'],
  ['5²', 'amountNotNumber'],
  ['-1', 'amountNegative'],
  ['0', 'amountZero'],
  ['', 'required'],
  ['1000000.01', 'amountTooLarge'],
])('“%s” is refused as %s', (typed, problem) => {
  expect(readAmount(typed, 'money', 'aboveZero')).toEqual({ problem });
});

test('points are whole numbers', () => {
  expect(readAmount('2.5', 'points', 'aboveZero')).toEqual({ problem: 'pointsNotWhole' });
});

test.each(['-£2', '£-2', '− 2'])('the debit “%s” keeps its sign', (typed) => {
  expect(readAmount(typed, 'money', 'notZero')).toEqual({ amount: '-2.00' });
});

const hundredths = fc.integer({ min: -100_000_000, max: 100_000_000 });

test('sums agree with whole-number arithmetic', () => {
  fc.assert(
    fc.property(fc.array(hundredths), (values) => {
      const total = sum(
        values.map((value) => fromHundredths(value, 'money')),
        'money',
      );
      expect(toHundredths(total)).toBe(values.reduce((first, second) => first + second, 0));
    }),
    seeded,
  );
});

test('an amount that the form has cleaned is read the same by the server', () => {
  fc.assert(
    fc.property(hundredths.filter(Boolean), (value) => {
      const amount = fromHundredths(value, 'money');
      expect(readAmount(amount, 'money', 'notZero')).toEqual({ amount });
    }),
    seeded,
  );
});

test.each([
  ['500.00', 'JPY', '¥500'],
  ['500.50', 'JPY', '¥500.50'],
  ['1.25', 'KWD', 'KWD\u00a01.250'],
  ['0.00', 'GBP', '£0.00'],
])('%s %s shows as %s', (amount, currency, text) => {
  expect(formatMoney(amount, currency, 'en-US')).toBe(text);
});

test('a change of reward mode hides no balance that is not zero', () => {
  expect(shownUnits({ id: 'sam', money: '0.00', points: '4' }, 'money')).toEqual([
    'money',
    'points',
  ]);
});
