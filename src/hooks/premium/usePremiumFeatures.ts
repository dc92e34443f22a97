import type { Challenge } from '../../../domain/premium/challenge';
import type { Charts } from '../../../domain/premium/charts';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live } from '../../context/useLive';
import { challengesQuery, chartsSource } from '../../data/resources/premium';
import { usePages, type Pages } from '../sync/usePages';

export function useChallenges(): Pages<Challenge> {
  return usePages(challengesQuery(useFamily().me));
}

/** Never loads without Premium. */
export function useCharts(): Live<Charts> {
  const { me, hasPremium } = useFamily();
  return useLive(hasPremium ? chartsSource(me) : null);
}
