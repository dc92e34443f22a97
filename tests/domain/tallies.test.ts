import { totalOfTallies, type Tally } from '../../domain/chores/tally';

const tallies: Tally[] = [
  { id: 'first', memberId: 'sam', day: '2027-02-01', done: 2, money: 50000, points: 300 },
  { id: 'second', memberId: 'sam', day: '2027-02-02', done: 1, money: 150, points: 0 },
  { id: 'third', memberId: 'sam', day: '2027-02-03', done: 0, money: 25, points: 100 },
];
const yen = { currency: 'JPY', endedOn: '2027-02-02' };

test('tallies add up to what was done and earned', () => {
  expect(totalOfTallies(tallies, { currency: 'GBP' })).toEqual({
    done: 3,
    money: '501.75',
    points: '4',
  });
});

test('money of a former currency is left out, and its work and points are not', () => {
  expect(totalOfTallies(tallies, { currency: 'GBP', formerCurrencies: [yen] })).toEqual({
    done: 3,
    money: '1.75',
    points: '4',
  });
});

test('money counts again once its currency is back', () => {
  const formerCurrencies = [yen, { currency: 'GBP', endedOn: '2027-02-03' }];
  expect(totalOfTallies(tallies, { currency: 'JPY', formerCurrencies }).money).toBe('500.25');
});
