import { DAYS_AHEAD } from '../../../domain/chores/planning/plan';
import type { Household } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { addDays, type Day } from '../../../domain/time/days';
import { todayIn, type Run } from '../core/scope';
import { feedTokensPath, tokenInPath, type FeedToken } from './feedTokens';

const DAYS_BACK = 30;

/** One request for a feed: whose it is, and the days that it shows. */
export interface FeedFetch extends Run {
  token: FeedToken;
  household: Household;
  member: Member;
  from: Day;
  through: Day;
}

/** Null if the token in this URL path is unknown or has been reset. */
export async function startFetch(run: Run, path: string): Promise<FeedFetch | null> {
  const { database, now } = run;
  const tokenId = tokenInPath(path);
  const token = tokenId === null ? null : await database.get(feedTokensPath, tokenId);
  if (!token) return null;
  const [household, member] = await Promise.all([
    database.get(paths.households, token.householdId),
    database.get(paths.members(token.householdId), token.memberId),
  ]);
  if (!household || !member?.active) return null;

  const today = todayIn({ household, now });
  const [from, through] = [addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD)];
  return { ...run, token, household, member, from, through };
}
