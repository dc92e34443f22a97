import * as v from 'valibot';
import { because } from './input';
import { firstCharacterOf } from './typedText';

const STARTS_AS_EMOJI =
  /^(?:\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]{2}|[\d#*]\uFE0F?\u20E3)/u;
/** In code points. The longest emoji, a kiss with two skin tones, has ten. */
const LONGEST = 12;

export function isPicture(text: string): boolean {
  return (
    [...text].length <= LONGEST && STARTS_AS_EMOJI.test(text) && firstCharacterOf(text) === text
  );
}

/** Any one emoji, or none. */
export const pictureSchema = v.nullish(
  v.pipe(v.string(), v.trim(), v.check(isPicture, because('notAnEmoji'))),
  null,
);
