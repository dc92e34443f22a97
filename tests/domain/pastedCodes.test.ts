import { codeSchema, formatCode, pinSchema, signInCodeSchema } from '../../domain/family/codes';
import { parseInput } from '../../domain/input';
import family from '../../domain/words/en/family.json';
import links from '../../domain/words/en/links.json';

function filledIn(message: string, name: string, code: string): string {
  return message
    .replace('%{name}', name)
    .replace('%{code}', formatCode(code))
    .replace('%{link}', `chorelark://join/${code}`);
}

test.each(['٤٠٧١', '４０７１', '𞥔𞥐𞥗𞥑', '\u200e4071\u200f', '\u2066 4071\u200b \u2069'])(
  'the PIN %j is 4071',
  (typed) => {
    expect(parseInput(pinSchema, typed)).toBe('4071');
  },
);

test.each(['407', '40711', '407¹', '40.71'])('%j is not a PIN', (typed) => {
  expect(() => parseInput(pinSchema, typed)).toThrow('pinFormat');
});

test.each(['۱۲۳ ۴۵۶', '\u202a123–456\u202c', '123456.'])(
  'the sign-in code %j is 123456',
  (typed) => {
    expect(parseInput(signInCodeSchema, typed)).toBe('123456');
  },
);

test.each([
  '\u200eABCD-2345',
  'ABCD-2345.',
  '“abcd 2345”',
  'ABCD-٢٣٤٥',
  'ＡＢＣＤ－２３４５',
  'chorelark://join/ABCD2345',
  'Open exp://127.0.0.1:8081/--/join/ABCD2345.',
  'Mary-Anne says that it is abcd2345!',
  'ABCD-2345, I repeat, ABCD–2345',
])('%j holds the code ABCD2345', (typed) => {
  expect(parseInput(codeSchema, typed)).toBe('ABCD2345');
});

describe.each([
  ['an invitation', family.inviteMessage],
  ['an offer to link', links.shareMessage],
])('%s that is pasted whole', (_, message) => {
  test.each([
    ['The Parkers', 'ABCD2345'],
    ['Mary-Anne', 'ABCDEFGH'],
    ['Andersen', 'ABCDEFGH'],
    ['ANDERSEN', 'ABCDEFGH'],
    ['Team2345', 'ABCDEFGH'],
    ['MARY-ANNE', 'ABCD2345'],
  ])('from %s gives its code %s', (name, code) => {
    expect(parseInput(codeSchema, filledIn(message, name, code))).toBe(code);
  });
});

test('the link settles which of two words is the code', () => {
  const message = filledIn(family.inviteMessage, 'TEAM-2345', 'ABCDEFGH');
  expect(parseInput(codeSchema, message)).toBe('ABCDEFGH');
});

test.each(['ABCD-2345 or EFGH-6789', filledIn(links.shareMessage, 'MARY-ANNE', 'ABCDEFGH')])(
  'no guess is made between the two codes in %j',
  (typed) => {
    expect(() => parseInput(codeSchema, typed)).toThrow('codeAmbiguous');
  },
);

test.each(['', 'ABCD-234', 'ABCD-23456', 'Join Andersen in the Chorelark app'])(
  '%j holds no code',
  (typed) => {
    expect(() => parseInput(codeSchema, typed)).toThrow('codeFormat');
  },
);
