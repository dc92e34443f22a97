import { unknownLocale, type Language } from '../../domain/words/locale';
import { phrase, type Wording } from '../../functions/src/push/notice';
import { renderNotice } from '../../functions/src/push/renderNotice';

function bodyIn(language: Language, body: Wording): string {
  const destination = { screen: 'today', householdId: 'home' } as const;
  return renderNotice({ title: '', body, destination }, { ...unknownLocale, language }).body;
}

const tomorrow: Wording = { kind: 'day', day: '2027-02-06', today: '2027-02-05' };

test('a phrase is filled with its day and time', () => {
  const due = phrase('notices.due', { day: tomorrow, time: { kind: 'time', time: '18:00' } });
  expect(bodyIn('en', due)).toBe('Due tomorrow at 18:00');
});

test('a day follows the locale that it is rendered in', () => {
  expect(bodyIn('de', tomorrow)).toBe('morgen');
});

test('an amount follows the locale that it is rendered in', () => {
  const amount: Wording = { kind: 'amount', amount: '1.50', unit: 'money', currency: 'EUR' };
  expect(bodyIn('de', amount)).toBe('1,50\u00a0€');
});

test.each([
  [1, '1 chore to do'],
  [2, '2 chores to do'],
])('a count of %d picks the form “%s”', (count, text) => {
  expect(bodyIn('en', phrase('notices.choresToDo', { count }))).toBe(text);
});

test('what a family typed is not taken for a key', () => {
  expect(bodyIn('en', 'notices.wellDone')).toBe('notices.wellDone');
});

test('dollar signs in a title come through as typed', () => {
  const label = phrase('notices.choreOf', { name: 'Sam', title: 'Save $$ & $1' });
  expect(bodyIn('en', label)).toBe('Sam: Save $$ & $1');
});
