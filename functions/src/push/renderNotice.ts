import type { Notification } from '../../../domain/reminders/notification';
import { daysBetween } from '../../../domain/time/days';
import { amountText } from '../../../domain/words/amountText';
import { translatorFor } from '../../../domain/words/translator';
import type { Notice, Phrase, Wording } from './notice';

function phraseText({ key, values }: Phrase, locale: string): string {
  const texts: Record<string, string | number> = {};
  for (const [name, value] of Object.entries(values)) {
    // A count stays a number, as it picks the form for one or for many.
    texts[name] = typeof value === 'number' ? value : textOf(value, locale);
  }
  return translatorFor(locale)(key, texts);
}

function textOf(wording: Wording, locale: string): string {
  if (typeof wording === 'string') return wording;
  switch (wording.kind) {
    case 'phrase':
      return phraseText(wording, locale);
    case 'amount':
      return amountText(wording, locale);
    case 'day':
      return new Intl.RelativeTimeFormat(locale, { numeric: 'auto' }).format(
        daysBetween(wording.today, wording.day),
        'day',
      );
    case 'time':
      return wording.time;
    case 'lines':
      return wording.lines.map((line) => textOf(line, locale)).join('\n');
  }
}

export function renderNotice({ title, body, ...rest }: Notice, locale: string): Notification {
  return { title: textOf(title, locale), body: textOf(body, locale), ...rest };
}
