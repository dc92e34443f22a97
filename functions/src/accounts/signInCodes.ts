import { logger } from 'firebase-functions/logger';
import { accountCalls } from '../../../domain/accounts/calls';
import { parseInput } from '../../../domain/input';
import type { Path } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { after, MINUTE } from '../../../domain/time/durations';
import { translatorFor } from '../../../domain/words/translator';
import { ignoreUnknownUser, tokenFor } from '../core/authUsers';
import { checkHourlyLimit } from '../core/hourlyLimit';
import { localeOf } from '../core/locale';
import { transact, type Run, type TransactionScope } from '../core/scope';
import {
  digestOf,
  hashSecret,
  matchesSecret,
  randomText,
  type HashedSecret,
} from '../core/secrets';
import { CountedRefusal } from '../database/database';
import { startAfresh } from './signingOut';

const LIFETIME_MINUTES = 10;
const WRONG_TRIES_ALLOWED = 5;
const SENDS_PER_HOUR = 5;

/** Its id is the digest of the address. */
interface SignInCode extends HashedSecret {
  id: string;
  wrongTries: number;
  deleteAt: Date;
}

const signInCodesPath: Path<SignInCode> = 'signInCodes';

/** Never looks at accounts, so the reply cannot tell whether the address has one. */
export async function requestSignInCode(run: Run, data: unknown): Promise<void> {
  const { email } = parseInput(accountCalls.requestSignInCode, data);
  const code = randomText('0123456789', 6);
  const hashed = await hashSecret(code);

  await transact(run, async (scope) => {
    const sends = await checkHourlyLimit(scope, email, SENDS_PER_HOUR, 'tooManySignInCodes');
    sends.count();
    const deleteAt = after(run.now, LIFETIME_MINUTES * MINUTE);
    scope.transaction.set(signInCodesPath, {
      id: digestOf(email),
      ...hashed,
      wrongTries: 0,
      deleteAt,
    });
  });

  const t = translatorFor(localeOf({ email }));
  const text = t('mail.signIn.text', { code, minutes: LIFETIME_MINUTES });
  try {
    await run.gateways.mailer.send({ to: email, subject: t('mail.signIn.subject'), text });
  } catch (error) {
    logger.error('A sign-in code was not sent', error);
    throw new Refusal('mailNotSent');
  }
}

async function spendCode(
  { transaction, now }: TransactionScope,
  email: string,
  code: string,
): Promise<void> {
  const stored = await transaction.get(signInCodesPath, digestOf(email));
  if (!stored || stored.deleteAt <= now || stored.wrongTries >= WRONG_TRIES_ALLOWED) {
    throw new Refusal('signInCodeExpired', { field: 'code' });
  }
  if (!(await matchesSecret(code, stored))) {
    transaction.update(signInCodesPath, stored.id, { wrongTries: stored.wrongTries + 1 });
    throw new CountedRefusal('signInCodeWrong', { field: 'code' });
  }
  transaction.delete(signInCodesPath, stored.id);
}

async function confirmedAccountId(
  { auth }: Run,
  email: string,
  callerId: string | null,
): Promise<string> {
  const existing = await auth.getUserByEmail(email).catch(ignoreUnknownUser);
  if (existing?.emailVerified) return existing.uid;
  if (existing?.uid === callerId)
    return (await auth.updateUser(callerId, { emailVerified: true })).uid;
  // Whoever registered this address never proved it was theirs, so their password must not work.
  if (existing) await auth.deleteUser(existing.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export async function confirmSignInCode(
  run: Run,
  data: unknown,
  callerId: string | null,
): Promise<{ token: string }> {
  const { email, code, newPassword } = parseInput(accountCalls.confirmSignInCode, data);
  await transact(run, (scope) => spendCode(scope, email, code));
  const uid = await confirmedAccountId(run, email, callerId);
  if (!newPassword) return tokenFor(run, uid);
  await run.auth.updateUser(uid, { password: newPassword });
  return startAfresh(run, uid, email);
}
