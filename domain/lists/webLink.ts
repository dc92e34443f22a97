import * as v from 'valibot';
import { because } from '../input';
import { textLimits } from '../limits';
import { repaired } from '../typedText';

const WEB_LINK = /^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i;
const WITHOUT_SCHEME = /^[^\s/:]+\.[a-z]{2,}([/?#]|$)/i;

/** Only the web: any other scheme could start a call or another app on someone else's phone. */
export const webLinkSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(textLimits.webLink, because('tooLong')),
  v.transform((typed) => (WITHOUT_SCHEME.test(typed) ? `https://${typed}` : typed)),
  v.check((link) => link === '' || WEB_LINK.test(link), because('webLinkInvalid')),
  // Android finds no app for a scheme in capitals.
  v.transform(
    (link) => repaired(link).replace(/^https?/i, (scheme) => scheme.toLowerCase()) || null,
  ),
);

/** Shown on the link, so that nobody opens a site unawares. */
export function siteOf(link: string): string {
  return link.replace(/^https?:\/\/(www\.)?|[/?#\\].*$/g, '');
}
