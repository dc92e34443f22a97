import { dayAt } from '../../../domain/time/zones';
import type { Family } from '../../context/FamilyContext';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

export function premiumStatusText({
  household: { premiumUntil, timeZone },
  hasPremium,
}: Family): string {
  if (premiumUntil === null) return t('premium.freePlan');
  const day = formatDay(dayAt(premiumUntil, timeZone), 'withYear');
  return hasPremium ? t('premium.until', { day }) : t('premium.endedOn', { day });
}
