import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import type { ReactNode } from 'react';
import type { HouseholdSettings } from '../../../domain/family/commands';
import { rewardModes } from '../../../domain/family/household';
import { currencyCodes } from '../../../domain/wallet/currencies';
import { Choice, optionsOf, weekdayOptions } from '../../components/form/Choice';
import { SearchField } from '../../components/form/SearchField';
import { TextField } from '../../components/form/TextField';
import type { Form } from '../../hooks/forms/useCheckedForm';
import { formatCurrencyName } from '../../i18n/format';
import { t } from '../../i18n/translate';

const currencyLabel = (code: string): string => `${code} · ${formatCurrencyName(code)}`;
export const timeZoneLabel = (name: string): string => name.replace(/_/g, ' ');

interface Props extends Pick<Form<HouseholdSettings>, 'bind'> {
  belowRewardMode?: ReactNode;
  belowCurrency?: ReactNode;
}

export function HouseholdFields({ bind, belowRewardMode, belowCurrency }: Props): ReactNode {
  return (
    <>
      <TextField {...bind('name')} kind="name" label={t('family.householdName')} />
      <Choice
        {...bind('rewardMode')}
        label={t('family.rewardMode')}
        options={optionsOf(rewardModes, (mode) => t(`wallet.units.${mode}`))}
      />
      {belowRewardMode}
      <SearchField
        {...bind('currency')}
        icon="payments"
        label={t('family.currency')}
        values={currencyCodes}
        labelOf={currencyLabel}
      />
      {belowCurrency}
      <Choice {...bind('weekStart')} label={t('family.weekStart')} options={weekdayOptions(1)} />
      <SearchField
        {...bind('timeZone')}
        icon="public"
        label={t('family.timeZone')}
        hint={t('family.timeZoneHint')}
        values={timeZoneNames}
        labelOf={timeZoneLabel}
      />
    </>
  );
}
