import type { Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import { recentWinDays, type Challenge } from '../../../domain/premium/challenge';
import type { Charts } from '../../../domain/premium/charts';
import type { PurchaseClaim } from '../../../domain/premium/purchase';
import type { Day } from '../../../domain/time/days';
import { forViewer, ownUnlessParent } from '../live/access';
import { oneTimeSource, querySource, type Query, type Source } from '../live/source';
import type { Backend } from '../server/backend';
import { call } from '../server/calls';

export function challengesQuery(viewer: Member): Query<Challenge> {
  return {
    path: paths.challenges(viewer.householdId),
    access: forViewer(viewer),
    where: ownUnlessParent(viewer, 'memberId'),
    newestFirstBy: 'endsAt',
  };
}

export function recentWinsSource(viewer: Member, today: Day): Source<Challenge[]> {
  const source = querySource({
    path: paths.challenges(viewer.householdId),
    access: forViewer(viewer),
    where: [...ownUnlessParent(viewer, 'memberId'), ['wonOn', 'in', recentWinDays(today)]],
  });
  return { ...source, cacheKey: `recent wins ${viewer.householdId}` };
}

export function chartsSource(viewer: Member): Source<Charts> {
  const { householdId } = viewer;
  return oneTimeSource(`charts ${householdId}`, forViewer(viewer), (backend) =>
    call(backend, 'getCharts', { householdId }),
  );
}

export function verifyPurchase(backend: Backend, claim: PurchaseClaim): Promise<void> {
  return call(backend, 'verifyPurchase', claim);
}
