import { isPlanId, type PlanId } from '../domain/premium/purchase';

/** All that the fake store needs to know is in the receipt, so it keeps no records. */
export interface FakePurchase {
  planId: PlanId;
  householdId: string;
  boughtAt: Date;
}

export function fakeReceipt({ planId, householdId, boughtAt }: FakePurchase): string {
  return ['fake', planId, householdId, boughtAt.getTime()].join(':');
}

export function readFakeReceipt(receipt: string): FakePurchase | null {
  const [mark, planId = '', householdId = '', time] = receipt.split(':');
  return mark === 'fake' && isPlanId(planId)
    ? { planId, householdId, boughtAt: new Date(Number(time)) }
    : null;
}
