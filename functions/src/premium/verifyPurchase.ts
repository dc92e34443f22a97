import { logger } from 'firebase-functions/logger';
import * as v from 'valibot';
import { idSchema, parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { purchaseClaimSchema } from '../../../domain/premium/purchase';
import { Refusal } from '../../../domain/refusal';
import { digestOf } from '../accounts/secrets';
import { loadCaller } from '../command/caller';
import { requireOwner } from '../family/members';
import { transactIn, type Run, type SignIn } from '../scope';
import { purchasesPath, recordPurchase } from './purchases';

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
    const servedId = (await scope.transaction.get(purchasesPath, id))?.householdId ?? accountToken;
    // A subscription moves only once the household that it served is gone.
    const servesAnother =
      servedId !== householdId &&
      v.is(idSchema, servedId) &&
      (await scope.transaction.get(paths.households, servedId));
    if (servesAnother) throw new Refusal('purchaseElsewhere');
    await recordPurchase(scope, { id, householdId, platform, receipt, paidUntil, willRenew });
  });
  // Should this fail, the daily recheck does it well within the three days that Google allows.
  await subscription
    .acknowledge?.()
    .catch((error: unknown) => logger.error('A purchase was not acknowledged', error));
}
