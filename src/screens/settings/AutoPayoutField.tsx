import type { ReactNode } from 'react';
import type { Weekday } from '../../../domain/time/days';
import { firstPayoutDay, nextPayoutDay } from '../../../domain/wallet/autoPayout';
import { Choice, weekdayOptions } from '../../components/form/Choice';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../context/FamilyContext';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

/** Picks the day of the automatic payout, and says when that will next empty the wallets. */
export function AutoPayoutField({ value, ...binding }: Binding<Weekday | null>): ReactNode {
  const { household, today } = useFamily();
  const scheduled = nextPayoutDay(household);
  if (household.rewardMode === 'points' && scheduled === null) return null;

  function outlookFor(weekday: Weekday): string {
    return scheduled !== null && weekday === household.autoPayoutDay
      ? t('wallet.nextPayout', { day: formatDay(scheduled, 'long') })
      : t('wallet.firstPayout', { day: formatDay(firstPayoutDay(today, weekday), 'long') });
  }

  return (
    <>
      <Choice
        {...binding}
        value={value}
        label={t('settings.autoPayout')}
        hint={t('settings.autoPayoutHint')}
        options={[
          { value: null, label: t('settings.never') },
          ...weekdayOptions(household.weekStart),
        ]}
      />
      {value !== null && <Notice icon="payments" text={outlookFor(value)} />}
    </>
  );
}
