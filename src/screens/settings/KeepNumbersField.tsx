import type { ReactNode } from 'react';
import { Choice } from '../../components/form/Choice';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { formatAmount } from '../../i18n/format';
import { t } from '../../i18n/translate';

const EXAMPLE_PRICE = '5.00';

interface Props extends Binding<boolean> {
  from: string;
  to: string;
}

/** Asks what a change from one currency to another does to prices. */
export function KeepNumbersField({ from, to, ...binding }: Props): ReactNode {
  const example = {
    before: formatAmount(EXAMPLE_PRICE, 'money', from),
    after: formatAmount(EXAMPLE_PRICE, 'money', to),
  };
  return (
    <Choice
      {...binding}
      label={t('settings.prices.label', { currency: from })}
      hint={binding.value ? t('settings.prices.keepHint', example) : t('settings.prices.clearHint')}
      options={[
        { value: false, label: t('settings.prices.clear') },
        { value: true, label: t('settings.prices.keep') },
      ]}
    />
  );
}
