import { isPicture } from '../../domain/pictures';

test.each(['🧸', '🛏️', '👍🏽', '👨‍👩‍👧‍👦', '🇬🇧', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', '7️⃣', '👩🏽‍❤️‍💋‍👨🏿'])('%s is a picture', (text) => {
  expect(isPicture(text)).toBe(true);
});

test.each(['', 'a', '7', '🧸🧸', '🧸 bear', `🧸${'\u0301'.repeat(50)}`])('“%s” is none', (text) => {
  expect(isPicture(text)).toBe(false);
});
