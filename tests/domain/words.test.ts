import { amountText } from '../../domain/words/amountText';
import { translatorFor } from '../../domain/words/translator';

test.each(['en', 'en-NZ', 'ja-JP'])('a reader in %s gets the English text', (locale) => {
  const t = translatorFor(locale);
  expect(t('notices.nudge', { name: 'Jo' })).toBe('A friendly nudge from Jo');
});

test.each([
  ['1', '1 point'],
  ['-1', '-1 point'],
  ['0', '0 points'],
  ['1000', '1000 points'],
])('%s in points reads “%s”', (amount, text) => {
  expect(amountText({ amount, unit: 'points', currency: 'GBP' }, 'en')).toBe(text);
});
