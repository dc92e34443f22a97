import type { Member } from '../../../domain/family/member';
import { unknownLocale, type Locale } from '../../../domain/words/locale';

/** The locale in which the server writes to someone. */
export function localeOf({ locale }: Pick<Member, 'locale'>): Locale {
  return locale ?? unknownLocale;
}
