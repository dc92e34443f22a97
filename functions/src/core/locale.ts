import type { Member } from '../../../domain/family/member';
import { DEFAULT_LOCALE } from '../../../domain/words/translator';

/** Mail goes to an address, which need not be a member's. */
type Addressee = Member | { email: string };

/** The locale in which the server writes to someone. Nobody can choose one yet. */
export const localeOf: (recipient: Addressee) => string = () => DEFAULT_LOCALE;
