import isEqual from 'fast-deep-equal';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { textsOf } from '../../dev/texts';
import { union, without } from '../../domain/collections';
import { catalogues } from '../../domain/words/catalogues';
import { languages } from '../../domain/words/locale';

const english = textsOf(catalogues.en);

const placeholdersIn = (text: string) => union(text.match(/%\{\w+\}/g) ?? []).sort();

describe.each(languages)('the catalogue for %s', (language) => {
  const texts = textsOf(catalogues[language]);

  test('has every key, and no other', () => {
    expect([...texts.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('has every placeholder, and no other', () => {
    const faulty = [...texts].flatMap(([key, forms]) =>
      Object.entries(forms).flatMap(([form, text]) => {
        const original = english.get(key)?.[form] ?? english.get(key)?.other ?? '';
        // A singular can spell its number out.
        const needed = (some: string) =>
          without(placeholdersIn(some), form === 'other' ? '' : '%{count}');
        return isEqual(needed(text), needed(original)) ? [] : `${key}.${form}`;
      }),
    );
    expect(faulty).toEqual([]);
  });

  test('has a singular wherever English has one', () => {
    expect([...english].filter(([key, { one }]) => one && !texts.get(key)?.one)).toEqual([]);
  });
});

test('every key is used', () => {
  const source = ['src', 'domain', 'functions/src']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
    )
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const words = new Set(source.match(/-?\w+/g));
  // Such as `wallet.units.${unit}`. What fills it in has to be a word of the source too.
  const templates = [...source.matchAll(/`((?:\w+\.)+\$\{[^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '([\\w-]+)')}$`),
  );
  const isUsed = (key: string) =>
    source.includes(`'${key}'`) ||
    templates.some((template) =>
      template
        .exec(key)
        ?.slice(1)
        .every((part) => words.has(part)),
    );
  expect([...english.keys()].filter((key) => !isUsed(key))).toEqual([]);
});
