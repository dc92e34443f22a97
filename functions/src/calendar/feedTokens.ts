import { randomBytes, randomUUID } from 'node:crypto';
import type { CommandInput } from '../../../domain/commands';
import { looksAfter } from '../../../domain/family/member';
import type { Path } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import { requireMember } from '../core/members';
import type { CommandScope, HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';

/** Its id is the secret in the feed's URL. */
export interface FeedToken {
  id: string;
  householdId: string;
  memberId: string;
  /** Changes with the household's events. An older token has none until then. */
  version?: string;
}

export const feedTokensPath: Path<FeedToken> = 'calendarTokens';

export function tokenInPath(path: string): string | null {
  return /\/([0-9a-f]{48})\.ics$/.exec(path)?.[1] ?? null;
}

export function revokeFeed(
  { transaction, household }: HouseholdScope,
  memberId: string,
): Promise<void> {
  return transaction.deleteMatching(feedTokensPath, { householdId: household.id, memberId });
}

/** Has each of the household's feeds read its events again. */
export async function outdateFeeds({ transaction, household }: HouseholdScope): Promise<void> {
  const tokens = await transaction.list(feedTokensPath, matching({ householdId: household.id }));
  for (const { id } of tokens) transaction.update(feedTokensPath, id, { version: randomUUID() });
}

/** A member has no feed until someone first asks for it. */
export async function getCalendarFeed(
  scope: CommandScope,
  { memberId }: CommandInput<'getCalendarFeed'>,
): Promise<{ url: string }> {
  const { transaction, household, caller, gateways } = scope;
  permit(looksAfter(caller, await requireMember(scope, memberId)));
  const owner = { householdId: household.id, memberId };
  const [existing] = await transaction.list(feedTokensPath, matching(owner));
  const token = existing?.id ?? randomBytes(24).toString('hex');
  if (!existing) transaction.set(feedTokensPath, { ...owner, id: token, version: randomUUID() });
  return { url: `${gateways.calendarFeedUrl}/${token}.ics` };
}

export async function resetCalendarFeed(
  scope: CommandScope,
  input: CommandInput<'resetCalendarFeed'>,
): Promise<{ url: string }> {
  await revokeFeed(scope, input.memberId);
  // This checks the caller's right, and a refusal undoes the line above.
  return getCalendarFeed(scope, input);
}
