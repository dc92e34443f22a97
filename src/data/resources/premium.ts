import type { Member } from '../../../domain/family/member';
import { paths } from '../../../domain/paths';
import type { Challenge } from '../../../domain/premium/challenge';
import type { Charts } from '../../../domain/premium/charts';
import type { PurchaseClaim } from '../../../domain/premium/purchase';
import { oneTimeSource, type Query, type Source } from '../live/source';
import type { Backend } from '../server/backend';
import { call } from '../server/calls';
import { ownUnlessParent } from './ownUnlessParent';

export function challengesQuery(viewer: Member): Query<Challenge> {
  return {
    path: paths.challenges(viewer.householdId),
    where: ownUnlessParent(viewer, 'memberId'),
    newestFirstBy: 'endsAt',
  };
}

export function chartsSource(householdId: string): Source<Charts> {
  return oneTimeSource(`charts ${householdId}`, (backend) =>
    call(backend, 'getCharts', { householdId }),
  );
}

export function verifyPurchase(backend: Backend, claim: PurchaseClaim): Promise<void> {
  return call(backend, 'verifyPurchase', claim);
}
