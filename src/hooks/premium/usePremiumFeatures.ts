import { isRecentWin, type Challenge } from '../../../domain/premium/challenge';
import type { Charts } from '../../../domain/premium/charts';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live } from '../../context/useLive';
import { challengesQuery, chartsSource, recentWinsSource } from '../../data/resources/premium';
import { usePages, type Pages } from '../sync/usePages';

export function useChallenges(): Pages<Challenge> {
  return usePages(challengesQuery(useFamily().me));
}

/** On most days nobody has just won, and this reads nothing. */
export function useRecentWins(): Challenge[] {
  const { me, household, today } = useFamily();
  const hasAny = isRecentWin(household.lastChallengeWonOn, today);
  const { data = [] } = useLive(hasAny ? recentWinsSource(me, today) : null);
  // Offline, these may be the wins that were loaded yesterday.
  return data.filter(({ wonOn }) => isRecentWin(wonOn, today));
}

/** Never loads without Premium. */
export function useCharts(): Live<Charts> {
  const { me, hasPremium } = useFamily();
  return useLive(hasPremium ? chartsSource(me) : null);
}
