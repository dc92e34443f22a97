import type { CommandInput } from '../../../domain/commands';
import { maySetPin } from '../../../domain/family/member';
import { inHousehold } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { after, DAY, MINUTE, minutesUntil } from '../../../domain/time/durations';
import { requireMember, updateMember } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { hashSecret, matchesSecret, type HashedSecret } from '../core/secrets';
import { CountedRefusal } from '../database/database';

const TRIES_PER_LOCK = 5;
const FIRST_LOCK = 5 * MINUTE;
const LONGEST_LOCK = DAY;

/** Its id is the member's. */
interface Pin extends HashedSecret {
  id: string;
  /** Since the PIN was last set or entered correctly. */
  wrongTries: number;
  lockedUntil: Date | null;
}

export const pinsPath = inHousehold<Pin>('pins');

export async function storePin(
  scope: HouseholdScope,
  memberId: string,
  pin: string,
): Promise<void> {
  const hashed = await hashSecret(pin);
  scope.transaction.set(pinsPath(scope.household.id), {
    id: memberId,
    ...hashed,
    wrongTries: 0,
    lockedUntil: null,
  });
  updateMember(scope, memberId, { hasPin: true });
}

export async function setPin(
  scope: CommandScope,
  { memberId, pin }: CommandInput<'setPin'>,
): Promise<void> {
  permit(maySetPin(scope.caller, await requireMember(scope, memberId)));
  await storePin(scope, memberId, pin);
}

export async function checkPin(
  { transaction, household, now }: HouseholdScope,
  memberId: string,
  guess: string,
): Promise<void> {
  const path = pinsPath(household.id);
  const pin = await transaction.get(path, memberId);
  if (!pin) throw new Refusal('pinWrong', { field: 'pin' });
  if (pin.lockedUntil && pin.lockedUntil > now) {
    throw new Refusal('pinLocked', { field: 'pin', minutes: minutesUntil(pin.lockedUntil, now) });
  }
  if (await matchesSecret(guess, pin)) {
    transaction.update(path, memberId, { wrongTries: 0, lockedUntil: null });
    return;
  }

  const wrongTries = pin.wrongTries + 1;
  transaction.update(path, memberId, { wrongTries });
  if (wrongTries % TRIES_PER_LOCK !== 0) throw new CountedRefusal('pinWrong', { field: 'pin' });
  const earlierLocks = wrongTries / TRIES_PER_LOCK - 1;
  const lock = Math.min(FIRST_LOCK * 2 ** earlierLocks, LONGEST_LOCK);
  transaction.update(path, memberId, { lockedUntil: after(now, lock) });
  throw new CountedRefusal('pinLocked', { field: 'pin', minutes: lock / MINUTE });
}
