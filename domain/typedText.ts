// Without the `u` flag, so that it sees each half of a pair.
const PAIR_OR_LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

const FULL_WIDTH_OFFSET = 0xfee0;
const GROUPED_IN_THOUSANDS = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*$/;

/** Drops half of a character, as left by a cut through an emoji. Firestore cannot store one. */
export function repaired(text: string): string {
  return text.replace(PAIR_OR_LONE_SURROGATE, '$1');
}

/** Drops direction marks and zero-width characters. Not for free text: emoji and Persian need them. */
export function withoutInvisibles(text: string): string {
  return repaired(text).replace(/\p{Cf}/gu, '');
}

/** Unicode keeps each script's digits together from 0 to 9, and some of these runs adjoin. */
function asciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let first = codePoint;
  while (/\p{Nd}/u.test(String.fromCodePoint(first - 1))) first -= 1;
  return String((codePoint - first) % 10);
}

function halfWidth(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
}

/** A number or a code as an English keyboard would have typed it. */
export function plainlyTyped(text: string): string {
  return (
    withoutInvisibles(text)
      .replace(/(?!\d)\p{Nd}/gu, asciiDigit)
      .replace(/[\uff01-\uff5e]/g, halfWidth)
      // Keyboards and chat apps turn a hyphen into all sorts of dashes.
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // The Arabic marks for a fraction and for thousands.
      .replace(/\u066b/g, '.')
      .replace(/\u066c/g, "'")
      .trim()
  );
}

export function lettersAndDigitsOf(text: string): string {
  return plainlyTyped(text).replace(/[\s\p{P}]/gu, '');
}

/** Only for what has no fraction, where `1,000` and `1.000` can mean nothing but a thousand. */
export function withoutThousandsMarks(digits: string): string {
  return GROUPED_IN_THOUSANDS.test(digits) ? digits.replace(/\D/g, '') : digits;
}

// Hermes has no Intl.Segmenter, so the joins that occur in names and emoji are spelled out.
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const MARK_TONE_OR_TAG = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
const JOINED_EMOJI = '\\u200D.';
const FIRST_CHARACTER = new RegExp(`^(?:${FLAG}|.(?:${MARK_TONE_OR_TAG}|${JOINED_EMOJI})*)`, 'u');

/** As a reader sees it, so never half of an emoji. */
export function firstCharacterOf(text: string): string {
  return FIRST_CHARACTER.exec(text)?.[0] ?? '';
}

/** For telling whether two texts mean the same, whatever their case, accents and spaces. */
export function folded(text: string): string {
  // Only the accents of Latin and Greek letters: in other scripts, a mark makes another letter.
  return withoutInvisibles(text)
    .normalize('NFKD')
    .toUpperCase()
    .replace(/([A-ZΑ-Ω])[\u0300-\u036f]+/g, '$1')
    .replace(/\s/g, '');
}
