import { randomUUID } from 'node:crypto';
import type { Occurrence } from '../../../domain/chores/occurrence';
import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import {
  advanced,
  closesAt,
  countsTowards,
  LATE_TICKS_WAIT,
  type Challenge,
} from '../../../domain/premium/challenge';
import { permit, Refusal, requireRoom } from '../../../domain/refusal';
import { before } from '../../../domain/time/durations';
import { endOfDay } from '../../../domain/time/zones';
import { requireMember } from '../core/members';
import { todayIn, type CommandScope, type HouseholdScope } from '../core/scope';
import { eachInATransaction, spreadJob } from '../core/spreadJob';
import { matching } from '../database/documents';
import { appendLedgerEntry } from '../wallet/ledger';
import { requirePremium } from './requirePremium';

export async function startChallenge(
  scope: CommandScope,
  input: CommandInput<'startChallenge'>,
): Promise<{ challengeId: string }> {
  const { transaction, household, caller, now } = scope;
  permit(may(caller, 'editWallet'));
  requirePremium(scope);
  if (input.lastDay < todayIn(scope)) throw new Refusal('dateInPast', { field: 'lastDay' });
  await requireMember(scope, input.memberId);
  const path = paths.challenges(household.id);
  requireRoom(
    await transaction.count(path, { status: 'active' }),
    limits.activeChallenges,
    'challengeLimit',
  );

  const id = randomUUID();
  const endsAt = endOfDay(input.lastDay, household.timeZone);
  transaction.set(path, {
    ...input,
    id,
    householdId: household.id,
    currency: household.currency,
    approvedCount: 0,
    startsAt: now,
    endsAt,
    status: 'active',
  });
  return { challengeId: id };
}

export async function cancelChallenge(
  { transaction, household, caller }: CommandScope,
  { challengeId }: CommandInput<'cancelChallenge'>,
): Promise<void> {
  permit(may(caller, 'editWallet'));
  const challenge = await transaction.get(paths.challenges(household.id), challengeId);
  if (challenge?.status !== 'active') throw new Refusal('challengeOver');
  transaction.delete(paths.challenges(household.id), challengeId);
}

/** Counts newly approved work, and pays the bonus of any challenge that it wins. */
export async function advanceChallenges(
  scope: CommandScope,
  occurrence: Occurrence,
): Promise<void> {
  const { transaction, household, caller } = scope;
  // A household that has never had premium has no challenges, and its ticks are spared the query.
  if (household.premiumUntil === null) return;
  const path = paths.challenges(household.id);
  const running = await transaction.list(
    path,
    matching({ memberId: occurrence.assigneeId, status: 'active' }),
  );

  const today = todayIn(scope);
  for (const counted of running.filter((one) => countsTowards(one, occurrence))) {
    const challenge = advanced(counted, today);
    transaction.set(path, challenge);
    if (challenge.status !== 'won') continue;
    transaction.update(paths.households, household.id, { lastChallengeWonOn: today });
    const { id, memberId, bonusAmount, unit } = challenge;
    await appendLedgerEntry(scope, {
      kind: 'bonus',
      memberId,
      amount: bonusAmount,
      unit,
      refId: id,
      reason: null,
      createdBy: caller.id,
    });
  }
}

export async function rescheduleChallenges({
  transaction,
  household,
}: HouseholdScope): Promise<void> {
  const path = paths.challenges(household.id);
  for (const { id, lastDay } of await transaction.list(path, matching({ status: 'active' }))) {
    transaction.update(path, id, { endsAt: endOfDay(lastDay, household.timeZone) });
  }
}

async function expireIfOver(
  { transaction, household, now }: HouseholdScope,
  id: string,
): Promise<void> {
  const challenge = await transaction.get(paths.challenges(household.id), id);
  if (challenge?.status !== 'active' || closesAt(challenge) > now) return;
  const submitted = await transaction.list(
    paths.occurrences(household.id),
    matching({ assigneeId: challenge.memberId, status: 'submitted' }),
  );
  const awaitsReview = submitted.some((occurrence) => countsTowards(challenge, occurrence));
  if (!awaitsReview) transaction.update(paths.challenges(household.id), id, { status: 'expired' });
}

export const expireChallenges = spreadJob({
  name: 'expireChallenges',
  findDue: ({ database, now }) => [
    database
      .everywhere<Challenge>('challenges')
      .where('status', '==', 'active')
      .where('endsAt', '<=', before(now, LATE_TICKS_WAIT)),
  ],
  work: eachInATransaction(expireIfOver),
});
