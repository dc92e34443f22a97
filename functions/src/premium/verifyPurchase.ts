import { logger } from 'firebase-functions/logger';
import * as v from 'valibot';
import { idSchema, parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { purchaseClaimSchema } from '../../../domain/premium/purchase';
import { Refusal } from '../../../domain/refusal';
import { loadCaller } from '../core/caller';
import { requireOwner } from '../core/members';
import { transactIn, type Run, type SignIn } from '../core/scope';
import { digestOf } from '../core/secrets';
import { ended, purchasesPath, recordPurchase } from './purchases';

function refuseAsUnavailable(error: unknown): never {
  logger.error('A store could not be reached', error);
  throw new Refusal('storeUnavailable');
}

/** The receipt only says which purchase is meant. All else comes from the store. */
export async function verifyPurchase(run: Run, data: unknown, signIn: SignIn): Promise<void> {
  const claim = parseInput(purchaseClaimSchema, data);
  const { householdId, platform } = claim;
  requireOwner(await loadCaller(run.database, signIn, householdId));

  const subscription = await run.gateways.stores[platform]
    .lookUp(claim.receipt)
    .catch(refuseAsUnavailable);
  if (!subscription) throw new Refusal('purchaseUnknown');
  const { receipt, paidUntil, willRenew, accountToken } = subscription;
  if (paidUntil === null || paidUntil <= run.now) throw new Refusal('purchaseEnded');

  await transactIn(run, householdId, async (scope) => {
    const id = digestOf(`${platform} ${receipt}`);
    const earlier = await scope.transaction.get(purchasesPath, id);
    const servedId = earlier?.householdId ?? accountToken;
    const other =
      servedId !== householdId &&
      v.is(idSchema, servedId) &&
      (await scope.transaction.get(paths.households, servedId));
    // A subscription moves once its household is gone, or when it is bought anew for this one.
    if (other && accountToken !== householdId) throw new Refusal('purchaseElsewhere');
    if (other && earlier)
      await recordPurchase({ ...scope, household: other }, ended(earlier, run.now));
    await recordPurchase(scope, { id, householdId, platform, receipt, paidUntil, willRenew });
  });
  // Should this fail, the daily recheck does it well within the three days that Google allows.
  await subscription
    .acknowledge?.()
    .catch((error: unknown) => logger.error('A purchase was not acknowledged', error));
}
