import { hex as contrast } from 'wcag-contrast';
import { avatarFills, palettes, type ColorName } from '../../src/theme/palette';

const textOnGrounds: [ColorName[], ColorName[]][] = [
  [
    ['ink', 'soft', 'accent', 'success', 'warning', 'danger'],
    ['page', 'card', 'tint'],
  ],
  [['white'], ['fill', 'glow', 'badge']],
  [['ink', 'success'], ['success-tint']],
  [['ink', 'warning'], ['warning-tint']],
  [['ink', 'danger'], ['danger-tint']],
];

test.each(Object.entries(palettes))('in %s, all text has a contrast of 4.5', (_name, palette) => {
  const pairs = textOnGrounds.flatMap(([texts, grounds]) =>
    texts.flatMap((text) => grounds.map((ground) => [text, ground])),
  );
  expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});

test('a white initial can be read on every avatar', () => {
  expect(
    Object.values(avatarFills).filter((fill) => contrast(fill, palettes.light.white) < 4.5),
  ).toEqual([]);
});
