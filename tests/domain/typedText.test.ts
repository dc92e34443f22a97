import { emailSchema } from '../../domain/accounts/calls';
import { commandSchemas } from '../../domain/commands';
import { codeInInviteLink, codeSchema } from '../../domain/family/codes';
import { initialOf } from '../../domain/family/initial';
import { checkInput, idSchema, parseInput, requiredText } from '../../domain/input';
import { folded } from '../../domain/typedText';

test('an e-mail address loses its case and spaces', () => {
  expect(parseInput(emailSchema, ' Jo@Example.COM ')).toBe('jo@example.com');
});

test.each([
  'jo',
  'jo@gmail',
  'jo@example.com, eve@example.com',
  'jo@example.com\nBcc: eve@example.com',
])('%j is not an address', (typed) => {
  expect(() => parseInput(emailSchema, typed)).toThrow('emailInvalid');
});

test.each(['abcd-2345', ' ABCD 2345 ', 'abcd–2345'])('the code “%s” is ABCD2345', (typed) => {
  expect(parseInput(codeSchema, typed)).toBe('ABCD2345');
});

test.each([
  ['chorelark://join/ABCD2345', 'ABCD2345'],
  ['exp://127.0.0.1:8081/--/join/abcd-2345', 'ABCD2345'],
  ['chorelark://join/short', null],
])('the link %s holds the code %s', (url, code) => {
  expect(codeInInviteLink(url)).toBe(code);
});

test.each([
  ['Zoë', 'Z'],
  ['李明', '李'],
  ['👧 Mia', '👧'],
  ['👧🏽 Mia', '👧🏽'],
  ['👩‍🚀 Ada', '👩‍🚀'],
  ['🇳🇿 Kai', '🇳🇿'],
  ['e\u0301lise', 'E\u0301'],
])('the avatar of %s shows %s', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});

test('an emoji counts as one character', () => {
  expect(parseInput(requiredText(80), '🧹'.repeat(80))).toHaveLength(160);
});

test('a refusal of long text names its field and the limit', () => {
  const checked = checkInput(commandSchemas.addChild, { displayName: 'a'.repeat(31), pin: '1234' });
  expect(checked).toMatchObject({
    refusals: [{ details: { reason: 'tooLong', field: 'displayName', limit: 30 } }],
  });
});

test.each(['../other', 'a/b', '__id__', ''])('“%s” cannot be an id', (id) => {
  expect(() => parseInput(idSchema, id)).toThrow('invalidInput');
});

test.each([
  ['Crème  fraîche ', 'creme fraiche', true],
  ['Süßkartoffel', 'SUSSKARTOFFEL', true],
  ['Ice cream', 'icecream', true],
  ['パン', 'ハン', false],
  ['Milk', 'Oat milk', false],
])('that “%s” and “%s” mean the same is %s', (first, second, isTheSame) => {
  expect(folded(first) === folded(second)).toBe(isTheSame);
});
