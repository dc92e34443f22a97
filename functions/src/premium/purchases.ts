import { isPremium } from '../../../domain/family/household';
import { paths, type Path } from '../../../domain/paths';
import type { Platform } from '../../../domain/reminders/notification';
import { after, before, DAY, HOUR, MINUTE } from '../../../domain/time/durations';
import type { HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { scheduleAutoPayout } from '../wallet/autoPayout';

/** A store charges at about the moment of expiry, so it is asked often from shortly before. */
const RENEWAL_WATCH = HOUR;
const WATCH_INTERVAL = 15 * MINUTE;
/** Premium is held this far ahead while an expected renewal is unconfirmed, up to the longest hold. */
const HOLD_AHEAD = 2 * HOUR;
const LONGEST_HOLD = 3 * DAY;
/** Both stores keep retrying a failed payment for up to 60 days. */
const RECOVERY_WINDOW = 60 * DAY;

/** Ties one store subscription to one household. */
export interface Purchase {
  id: string;
  householdId: string;
  platform: Platform;
  receipt: string;
  /** The store's last word on when the paid time ends, or when it was found to have ended. */
  paidUntil: Date;
  willRenew: boolean;
  /** The paid time, and any hold on top of it. */
  grantedUntil: Date;
  recheckAt: Date | null;
}

export const purchasesPath: Path<Purchase> = 'purchases';

type StoreWord = Omit<Purchase, 'grantedUntil' | 'recheckAt'>;

const earliest = (...dates: Date[]): Date => new Date(Math.min(...dates.map(Number)));
const latest = (...dates: Date[]): Date => new Date(Math.max(...dates.map(Number)));

function scheduled(word: StoreWord, now: Date): Purchase {
  const { paidUntil, willRenew } = word;
  const watchFrom = before(paidUntil, RENEWAL_WATCH);
  const holdEnds = after(paidUntil, LONGEST_HOLD);
  if (now < watchFrom)
    return { ...word, grantedUntil: paidUntil, recheckAt: earliest(after(now, DAY), watchFrom) };
  if (willRenew && now < holdEnds) {
    return {
      ...word,
      grantedUntil: earliest(after(now, HOLD_AHEAD), holdEnds),
      recheckAt: after(now, WATCH_INTERVAL),
    };
  }
  const mayRecover = now < after(paidUntil, RECOVERY_WINDOW);
  return { ...word, grantedUntil: paidUntil, recheckAt: mayRecover ? after(now, DAY) : null };
}

/** For a subscription that the store says gives nothing any more. */
export function ended(purchase: Purchase, now: Date): StoreWord {
  return { ...purchase, paidUntil: earliest(purchase.paidUntil, now), willRenew: false };
}

/** The only code that writes `premiumUntil`. */
export async function recordPurchase(scope: HouseholdScope, word: StoreWord): Promise<void> {
  const { transaction, household, now } = scope;
  const purchase = scheduled(word, now);
  transaction.set(purchasesPath, purchase);
  const purchases = await transaction.list(purchasesPath, matching({ householdId: household.id }));
  const premiumUntil = latest(
    purchase.grantedUntil,
    ...purchases.map(({ grantedUntil }) => grantedUntil),
  );
  // Every open app listens to the household, so it is written only for news.
  if (premiumUntil.getTime() !== household.premiumUntil?.getTime()) {
    transaction.update(paths.households, household.id, { premiumUntil });
    // After a lapse, automatic payout waits for a parent to turn it on again.
    if (!isPremium(household, now)) scheduleAutoPayout(scope, null);
  }
}
