import * as v from 'valibot';
import { range } from '../../domain/collections';
import { catalogues } from '../../domain/words/catalogues';
import { languageSchema } from '../../domain/words/locale';
import { textsOf } from '../texts';

// Tours name controls in English. In another language, each label is translated back to find them.

export const locale = process.env.LOCALE ?? 'en-GB';
export const language = v.parse(languageSchema, locale.slice(0, 2));

const english = textsOf(catalogues.en);
const translations = [...textsOf(catalogues[language])].flatMap(([key, { other = '' }]) => {
  const names = other.match(/%\{\w+\}/g) ?? [];
  const fixedParts = other
    .split(/%\{\w+\}/)
    .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return {
    names: [...names],
    pattern: new RegExp(`^${fixedParts.join('(.+)')}$`, 'u'),
    original: english.get(key)?.other ?? '',
  };
});

const weekdayIn = (tag: string, index: number): string =>
  new Date(2023, 0, 1 + index).toLocaleDateString(tag, { weekday: 'long' });

function wordInEnglish(word: string): string {
  return (
    translations.find(({ names, pattern }) => names.length === 0 && pattern.test(word))?.original ??
    word
  );
}

/** All that a label could stand for. */
export function inEnglish(label: string): string[] {
  const texts = translations.flatMap(({ names, pattern, original }) => {
    const values = pattern.exec(label)?.slice(1);
    return values
      ? original.replace(/%\{\w+\}/g, (name) => wordInEnglish(values[names.indexOf(name)] ?? ''))
      : [];
  });
  const weekdays = range(7)
    .filter((index) => weekdayIn(locale, index) === label)
    .map((index) => weekdayIn('en', index));
  return [label, ...texts, ...weekdays];
}
