import { undoneStatuses } from '../../../domain/chores/occurrence';
import { sortBy } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import { parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { buildCharts, chartSpan, type Charts } from '../../../domain/premium/charts';
import { chartsRequestSchema } from '../../../domain/reports';
import { loadCaller } from '../core/caller';
import { activeMembers } from '../core/members';
import { todayIn, type Run, type SignIn } from '../core/scope';
import { requirePremium } from './requirePremium';

export async function getCharts(
  { database, now }: Run,
  data: unknown,
  signIn: SignIn,
): Promise<Charts> {
  const { householdId } = parseInput(chartsRequestSchema, data);
  const { household, caller } = await loadCaller(database, signIn, householdId);
  requirePremium({ household, now });

  const today = todayIn({ household, now });
  const { from, through } = chartSpan(today, household.weekStart);
  const [members, tallies, undone] = await Promise.all([
    isParent(caller) ? activeMembers(database, householdId) : [caller],
    database.list(paths.tallies(householdId), (query) =>
      query.where('day', '>=', from).where('day', '<=', through),
    ),
    database.list(paths.occurrences(householdId), (query) =>
      query
        .where('status', 'in', undoneStatuses)
        .where('dueDate', '>=', from)
        .where('dueDate', '<=', today),
    ),
  ]);
  const memberIds = sortBy(members, ({ joinedAt }) => joinedAt).map(({ id }) => id);
  return buildCharts(
    household,
    from,
    memberIds,
    tallies,
    undone.filter(({ dueAt, isOptional }) => dueAt <= now && !isOptional),
  );
}
