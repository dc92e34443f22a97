import { amountText } from '../../domain/words/amountText';
import { unknownLocale } from '../../domain/words/locale';
import { listOf, translatorFor } from '../../domain/words/translator';

test.each([
  ['en', '1', '1 point'],
  ['en', '-1', '-1 point'],
  ['en', '0', '0 points'],
  ['en', '1000', '1,000 points'],
  ['de', '0', '0 Punkte'],
  ['de', '1', '1 Punkt'],
  ['fr', '0', '0 point'],
  ['es', '1000000', '1.000.000 puntos'],
] as const)('in %s, %s in points reads “%s”', (language, amount, text) => {
  expect(
    amountText({ amount, unit: 'points', currency: 'GBP' }, { ...unknownLocale, language }),
  ).toBe(text);
});

test.each([
  ['en', ['Sam'], 'Sam'],
  ['de', ['Sam', 'Mia', 'Ida'], 'Sam, Mia und Ida'],
  ['fr', ['Sam', 'Mia'], 'Sam et Mia'],
  ['es', ['Isabel', 'Ana'], 'Isabel y Ana'],
  ['es', ['Ana', 'Isabel'], 'Ana e Isabel'],
] as const)('in %s, %j reads “%s”', (language, names, text) => {
  expect(listOf(names, translatorFor(language))).toBe(text);
});

test.each([
  ['en', 'Friday', /the last Friday/],
  ['de', 'Freitag', /letzten Freitag/],
  ['es', 'viernes', /el último viernes/],
  ['fr', 'vendredi', /le dernier vendredi/],
] as const)('in %s, the last %s of the month is inflected', (language, weekday, text) => {
  expect(translatorFor(language)('chores.nthWeekday.-1', { weekday })).toMatch(text);
});
