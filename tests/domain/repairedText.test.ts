import { emailSchema } from '../../domain/accounts/calls';
import { optionalText, parseInput, requiredText } from '../../domain/input';

test.each([
  ['milk \ud83d', 'milk'],
  ['mi\ude00lk', 'milk'],
  ['\ud83d🥛\ude00', '🥛'],
])('%j loses its half character', (typed, text) => {
  expect(parseInput(requiredText(80), typed)).toBe(text);
});

test('half a character does not fill a required field', () => {
  expect(() => parseInput(requiredText(80), '\ud83d')).toThrow('required');
});

test('half a character leaves an optional field empty', () => {
  expect(parseInput(optionalText(80), '\ud83d')).toBeNull();
});

test.each(['👩\u200d🚀', 'می\u200cخواهم'])('%s keeps its joiner', (text) => {
  expect(parseInput(requiredText(80), text)).toBe(text);
});

test.each(['\u202ajo@example.com\u202c', '\u200e jo@example.com\u200b'])(
  'the address %j loses its invisible marks',
  (typed) => {
    expect(parseInput(emailSchema, typed)).toBe('jo@example.com');
  },
);
