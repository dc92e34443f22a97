import { parseInput } from '../../domain/input';
import { webLinkSchema } from '../../domain/lists/webLink';

test.each([
  [' https://shop.example/kite?size=2 ', 'https://shop.example/kite?size=2'],
  ['Http://shop.example', 'http://shop.example'],
  ['shop.example/kite', 'https://shop.example/kite'],
  ['', null],
])('“%s” is stored as %s', (typed, stored) => {
  expect(parseInput(webLinkSchema, typed)).toBe(stored);
});

test.each([
  'javascript:alert(1)',
  'tel:123',
  'file:///a.txt',
  'chorelark://join/ABCD2345',
  'https://',
  'https://shop.example@other.example',
  'a kite',
])('“%s” is refused', (typed) => {
  expect(() => parseInput(webLinkSchema, typed)).toThrow('webLinkInvalid');
});
