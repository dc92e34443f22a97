import { logger } from 'firebase-functions/logger';
import { accountCalls } from '../../../domain/accounts/calls';
import { parseInput } from '../../../domain/input';
import { paths, type Path } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { after, DAY, HOUR, MINUTE } from '../../../domain/time/durations';
import { translatorFor } from '../../../domain/words/translator';
import { checkRateLimits, uncount, type RateLimit } from '../core/rateLimit';
import { transact, type Run, type TransactionScope } from '../core/scope';
import {
  digestOf,
  hashSecret,
  matchesSecret,
  randomText,
  type HashedSecret,
} from '../core/secrets';
import { CountedRefusal } from '../database/database';
import { matching } from '../database/documents';

const LIFETIME_MINUTES = 10;
const WRONG_TRIES_PER_CODE = 5;

/** Its id is the digest of the address. */
interface SignInCode extends HashedSecret {
  id: string;
  wrongTries: number;
  deleteAt: Date;
}

const signInCodesPath: Path<SignInCode> = 'signInCodes';

// An address has a low limit on each network and a higher one on all together, so that a stranger
// on one network cannot lock its owner out.

function sendLimits(email: string, network: string): RateLimit[] {
  const hourly = { per: HOUR, reason: 'tooManySignInCodes' } as const;
  return [
    { ...hourly, who: `${email} ${network}`, limit: 5 },
    { ...hourly, who: email, limit: 15 },
    { ...hourly, who: network, limit: 20 },
  ];
}

function guessLimits(email: string, network: string): RateLimit[] {
  const daily = { per: DAY, reason: 'tooManyGuesses' } as const;
  return [
    { ...daily, who: `${email} ${network}`, limit: 10 },
    { ...daily, who: email, limit: 30 },
  ];
}

/** Takes the same steps for every address, so the reply cannot tell whether it has an account. */
export async function requestSignInCode(run: Run, data: unknown, network: string): Promise<void> {
  const { email, locale } = parseInput(accountCalls.requestSignInCode, data);
  const rateLimits = sendLimits(email, network);
  await transact(run, async (scope) => (await checkRateLimits(scope, ...rateLimits)).count());

  const code = randomText('0123456789', 6);
  const hashed = await hashSecret(code);
  const [account] = await run.database.list(paths.users, matching({ email }));
  const t = translatorFor((account?.locale ?? locale).language);
  const text = t('mail.signIn.text', { code, minutes: LIFETIME_MINUTES });
  try {
    await run.gateways.mailer.send({ to: email, subject: t('mail.signIn.subject'), text });
  } catch (error) {
    logger.error('A sign-in code was not sent', error);
    await transact(run, (scope) => uncount(scope, rateLimits));
    throw new Refusal('mailNotSent');
  }

  // Only now, so that a mail that fails leaves the code before it working.
  const id = digestOf(email);
  const deleteAt = after(run.now, LIFETIME_MINUTES * MINUTE);
  await run.database
    .collection(signInCodesPath)
    .doc(id)
    .set({ id, ...hashed, wrongTries: 0, deleteAt });
}

/** Refuses anything but the code that was mailed. It stays usable until it is spent. */
export async function checkSignInCode(
  scope: TransactionScope,
  email: string,
  code: string,
  network: string,
): Promise<{ spend(): void }> {
  const { transaction, now } = scope;
  const wrongGuesses = await checkRateLimits(scope, ...guessLimits(email, network));
  const stored = await transaction.get(signInCodesPath, digestOf(email));
  if (!stored || stored.deleteAt <= now || stored.wrongTries >= WRONG_TRIES_PER_CODE) {
    throw new Refusal('signInCodeExpired', { field: 'code' });
  }
  if (!(await matchesSecret(code, stored))) {
    wrongGuesses.count();
    transaction.update(signInCodesPath, stored.id, { wrongTries: stored.wrongTries + 1 });
    throw new CountedRefusal('signInCodeWrong', { field: 'code' });
  }
  return { spend: () => transaction.delete(signInCodesPath, stored.id) };
}
