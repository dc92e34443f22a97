import type { Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { Challenge } from '../../../domain/premium/challenge';
import type { Charts } from '../../../domain/premium/charts';
import type { PurchaseClaim } from '../../../domain/premium/purchase';
import { forViewer, ownUnlessParent } from '../live/access';
import { oneTimeSource, type Query, type Source } from '../live/source';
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

export function chartsSource(viewer: Member): Source<Charts> {
  const { householdId } = viewer;
  return oneTimeSource(`charts ${householdId}`, forViewer(viewer), (backend) =>
    call(backend, 'getCharts', { householdId }),
  );
}

export function verifyPurchase(backend: Backend, claim: PurchaseClaim): Promise<void> {
  return call(backend, 'verifyPurchase', claim);
}
