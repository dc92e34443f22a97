import { crowdedOut } from '../../../domain/collections';
import { CODE_ALPHABET, CODE_LENGTH } from '../../../domain/family/codes';
import type { GrantableRole } from '../../../domain/family/commands';
import { limits } from '../../../domain/limits';
import { paths, type Path } from '../../../domain/paths';
import type { Reason } from '../../../domain/refusal';
import { after, DAY, HOUR, MINUTE } from '../../../domain/time/durations';
import { CountedRefusal } from '../database/database';
import { matching } from '../database/documents';
import { checkRateLimits } from './rateLimit';
import type { CommandScope, HouseholdScope, TransactionScope } from './scope';
import { digestOf, randomText } from './secrets';

type Grant =
  | { kind: 'invite'; role: GrantableRole }
  | { kind: 'link' }
  | { kind: 'pairing'; memberId: string }
  | { kind: 'board'; memberIds: string[] };
type Kind = Grant['kind'];

/** Its id is the digest of its kind and text. */
type Code = Grant & {
  id: string;
  householdId: string;
  createdBy: string;
  usedBy: string | null;
  expiresAt: Date;
  deleteAt: Date;
};

export const codesPath: Path<Code & { memberId?: string }> = 'codes';

const lifetimes: Record<Kind, number> = {
  invite: 7 * DAY,
  link: 7 * DAY,
  pairing: 10 * MINUTE,
  board: 10 * MINUTE,
};

/** An old code is kept for a while, so that its holder hears "expired" and not "wrong". */
const KEPT_FOR = 30 * DAY;

/** Past the limit, the household's oldest gives way, as one commit may have to end them all. */
export async function issueCode(
  { transaction, household, caller, now }: CommandScope,
  grant: Grant,
): Promise<{ code: string }> {
  const earlier = await transaction.list(codesPath, matching({ householdId: household.id }));
  for (const { id } of crowdedOut(earlier, limits.codes, ({ deleteAt }) => deleteAt))
    transaction.delete(codesPath, id);

  const code = randomText(CODE_ALPHABET, CODE_LENGTH);
  transaction.set(codesPath, {
    ...grant,
    id: digestOf(`${grant.kind} ${code}`),
    householdId: household.id,
    createdBy: caller.id,
    usedBy: null,
    expiresAt: after(now, lifetimes[grant.kind]),
    deleteAt: after(now, KEPT_FOR),
  });
  return { code };
}

export function findCode<Wanted extends Kind>(
  { transaction }: TransactionScope,
  kind: Wanted,
  text: string,
): Promise<(Code & { kind: Wanted }) | null> {
  return transaction.get(codesPath as Path<Code & { kind: Wanted }>, digestOf(`${kind} ${text}`));
}

/** A code that is unused, or was used by `user`, and its household. Anything else counts as a wrong guess. */
export async function checkCode<Wanted extends Kind>(
  scope: TransactionScope,
  kind: Wanted,
  text: string,
  guesser: string,
  user: string | null = null,
): Promise<{ code: Code & { kind: Wanted }; household: HouseholdScope['household'] }> {
  const wrongGuesses = await checkRateLimits(scope, {
    who: guesser,
    limit: limits.wrongCodesPerHour,
    per: HOUR,
    reason: 'tooManyWrongCodes',
  });
  function refuse(reason: Reason): never {
    wrongGuesses.count();
    throw new CountedRefusal(reason, { field: 'code' });
  }

  const code = await findCode(scope, kind, text);
  const household = code && (await scope.transaction.get(paths.households, code.householdId));
  if (!code || !household) refuse('codeWrong');
  if (code.usedBy !== null && code.usedBy !== user) refuse('codeUsed');
  if (code.expiresAt <= scope.now) refuse('codeExpired');
  return { code, household };
}

export function markCodeUsed({ transaction }: TransactionScope, code: Code, usedBy: string): void {
  transaction.update(codesPath, code.id, { usedBy });
}
