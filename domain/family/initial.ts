// Hermes has no Intl.Segmenter, so the joins that occur in names are spelled out.
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const MARK_TONE_OR_TAG = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
const JOINED_EMOJI = '\\u200D.';
const FIRST_CHARACTER = new RegExp(`^(?:${FLAG}|.(?:${MARK_TONE_OR_TAG}|${JOINED_EMOJI})*)`, 'u');

/** The first character of a name as a reader sees it, never half of an emoji. */
export function initialOf(name: string): string {
  return (FIRST_CHARACTER.exec(name.trim())?.[0] ?? '').toUpperCase();
}
