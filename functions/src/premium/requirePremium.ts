import { isPremium } from '../../../domain/family/household';
import { Refusal } from '../../../domain/refusal';
import type { HouseholdScope } from '../core/scope';

export function requirePremium({
  household,
  now,
}: Pick<HouseholdScope, 'household' | 'now'>): void {
  if (!isPremium(household, now)) throw new Refusal('premiumNeeded');
}
