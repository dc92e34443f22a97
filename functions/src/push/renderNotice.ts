import type { Notification } from '../../../domain/reminders/notification';
import { daysBetween } from '../../../domain/time/days';
import { amountText } from '../../../domain/words/amountText';
import { clockFor, tagOf, type Locale } from '../../../domain/words/locale';
import { listOf, translatorFor } from '../../../domain/words/translator';
import type { Notice, Phrase, Wording } from './notice';

function phraseText({ key, values }: Phrase, locale: Locale): string {
  const texts: Record<string, string | number> = {};
  for (const [name, value] of Object.entries(values)) {
    // A count stays a number, as it picks the form for one or for many.
    texts[name] = typeof value === 'number' ? value : textOf(value, locale);
  }
  return translatorFor(locale.language)(key, texts);
}

function textOf(wording: Wording, locale: Locale): string {
  if (typeof wording === 'string') return wording;
  switch (wording.kind) {
    case 'phrase':
      return phraseText(wording, locale);
    case 'amount':
      return amountText(wording, locale);
    case 'day':
      return new Intl.RelativeTimeFormat(tagOf(locale), { numeric: 'auto' }).format(
        daysBetween(wording.today, wording.day),
        'day',
      );
    case 'time':
      return clockFor(locale)(wording.time);
    case 'names':
      return listOf(wording.names, translatorFor(locale.language));
    case 'lines':
      return wording.lines.map((line) => textOf(line, locale)).join('\n');
  }
}

export function renderNotice({ title, body, ...rest }: Notice, locale: Locale): Notification {
  return { title: textOf(title, locale), body: textOf(body, locale), ...rest };
}
