import { useEffect, useEffectEvent, useState } from 'react';
import { isOwner } from '../../../domain/family/member';
import type { PlanId } from '../../../domain/premium/purchase';
import { isRefusal, Refusal } from '../../../domain/refusal';
import { useFamily } from '../../context/FamilyContext';
import { useIsOffline, useMembership } from '../../context/MembershipContext';
import { useServices, type Services } from '../../context/ServicesContext';
import { useLive, type Live } from '../../context/useLive';
import { noHousehold } from '../../data/live/access';
import { oneTimeSource } from '../../data/live/source';
import { verifyPurchase } from '../../data/resources/premium';
import { problemText } from '../../i18n/problemText';
import { t } from '../../i18n/translate';
import type { Plan, StorePurchase } from '../../services/billing';
import { platform } from '../../services/platform';

/** The store keeps offering a purchase until it is finished, so the server has to have it first. */
async function deliver(
  { backend, billing, reportError }: Services,
  householdId: string,
  purchase: StorePurchase,
): Promise<void> {
  try {
    await verifyPurchase(backend, { householdId, platform, receipt: purchase.receipt });
    await billing.finish(purchase);
  } catch (error) {
    // Nothing is left to deliver, and the App Store would offer it again in place of a new purchase.
    if (isRefusal(error, 'purchaseEnded')) await billing.finish(purchase);
    else void reportError({ kind: 'purchaseUndelivered', error });
    throw error;
  }
}

/** Delivers purchases that were cut off, or that completed after the Paywall had closed. */
export function useUnfinishedPurchases(): void {
  const services = useServices();
  const { me, household } = useFamily();
  const { householdIds } = useMembership();
  // A purchase for a household that has since been left or deleted is offered to this one.
  const householdFor = useEffectEvent(({ accountToken }: StorePurchase) =>
    householdIds.includes(accountToken) ? accountToken : household.id,
  );
  const shouldDeliver = !useIsOffline() && isOwner(me);
  useEffect(() => {
    if (!shouldDeliver) return;
    return services.billing.onUnfinished((purchase) => {
      // One that fails stays unfinished, and comes again at the next start or reconnection.
      deliver(services, householdFor(purchase), purchase).catch(() => undefined);
    });
  }, [shouldDeliver, services]);
}

export function useStorePlans(): Live<Plan[]> {
  const { billing } = useServices();
  return useLive(oneTimeSource('store plans', noHousehold, () => billing.getPlans()));
}

interface Report {
  text: string;
  isProblem: boolean;
}

interface Checkout {
  /** How the last try ended, unless it ended in premium. */
  report: Report | null;
  buy(planId: PlanId): Promise<void>;
  restore(): Promise<void>;
}

export function useCheckout(): Checkout {
  const services = useServices();
  const { household } = useFamily();
  const [report, setReport] = useState<Report | null>(null);

  async function deliverAll(purchases: StorePurchase[]): Promise<Report | null> {
    const results = await Promise.allSettled(
      purchases.map((purchase) => deliver(services, household.id, purchase)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return null;
    const text =
      failure.reason instanceof Refusal ? problemText(failure.reason) : t('premium.undelivered');
    return { text, isProblem: true };
  }

  async function attempt(work: () => Promise<Report | null>): Promise<void> {
    setReport(null);
    const failed = { text: t('premium.failed'), isProblem: true };
    setReport(await work().catch(() => failed));
  }

  return {
    report,
    buy: (planId) =>
      attempt(async () => {
        const result = await services.billing.purchase(planId, household.id);
        if (result.outcome === 'bought') return deliverAll([result]);
        return { text: t(`premium.outcomes.${result.outcome}`), isProblem: false };
      }),
    restore: () =>
      attempt(async () => {
        const purchases = await services.billing.restore();
        if (purchases.length > 0) return deliverAll(purchases);
        return { text: t('premium.nothingToRestore'), isProblem: false };
      }),
  };
}
