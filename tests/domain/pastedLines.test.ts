import { itemsInText } from '../../domain/lists/pastedLines';

test.each([
  ['1. Milk', 'Milk'],
  ['2) Eggs', 'Eggs'],
  ['-Ham', 'Ham'],
  ['– Oats', 'Oats'],
  ['▢ 2 onions', '2 onions'],
  [' • 2 eggs ', '2 eggs'],
  ['- [ ] Jam', 'Jam'],
  ['1.5 kg flour', '1.5 kg flour'],
  ['-18° peas', '-18° peas'],
  ['🍌', '🍌'],
])('“%s” becomes “%s”', (line, text) => {
  expect(itemsInText(line)).toEqual([{ text, done: false }]);
});

test.each(['[x] Tea', '- [X] Tea', '☑️ Tea'])('“%s” is ticked', (line) => {
  expect(itemsInText(line)).toEqual([{ text: 'Tea', done: true }]);
});

test('rules, bare marks and blank lines are no items', () => {
  expect(itemsInText('---\r\n\r\n• \n[ ]\n===\n\u200b')).toEqual([]);
});
