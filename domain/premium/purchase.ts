import * as v from 'valibot';
import { idSchema } from '../input';
import { platforms } from '../reminders/notification';

/** The product id of each plan, which is the same in both stores. */
export const planPeriods = {
  chorelark_premium_yearly: 'year',
  chorelark_premium_monthly: 'month',
} as const;

export type PlanId = keyof typeof planPeriods;

export const planIds = Object.keys(planPeriods) as PlanId[];

export function isPlanId(productId: string): productId is PlanId {
  return planIds.some((planId) => planId === productId);
}

export const purchaseClaimSchema = v.object({
  householdId: idSchema,
  platform: v.picklist(platforms),
  /** Apple's transaction id or Google's purchase token. It goes into a URL's path. */
  receipt: v.pipe(v.string(), v.regex(/^\w[\w.:-]{0,2000}$/)),
});

export type PurchaseClaim = v.InferOutput<typeof purchaseClaimSchema>;
