import type { Household } from '../../../domain/family/household';
import type { Challenge } from '../../../domain/premium/challenge';
import { formatAmount } from '../../i18n/format';

export function bonusText(
  { bonusAmount, unit, currency }: Challenge,
  household: Household,
): string {
  return formatAmount(bonusAmount, unit, currency ?? household.currency);
}
