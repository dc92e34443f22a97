import { useState, type ReactNode } from 'react';
import { units, type Unit } from '../../../domain/wallet/amount';
import { unitsOf } from '../../../domain/wallet/wallet';
import { useFamily } from '../../context/FamilyContext';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { Choice, optionsOf } from './Choice';
import { TextField } from './TextField';

interface Props {
  label: string;
  amount: Binding<string>;
  unit: Binding<Unit>;
  /** The units to choose from, where they are not the household's. */
  offered?: Unit[];
  placeholder?: string;
  hint?: string;
}

/** Such as “Price (GBP)”. */
export function labelWithUnit(label: string, unit: Unit, currency: string): string {
  return t('wallet.amountIn', { label, unit: unit === 'money' ? currency : t('wallet.inPoints') });
}

export function AmountField({ label, amount, unit, offered, ...props }: Props): ReactNode {
  const { household } = useFamily();
  // Something that was priced before the reward mode changed keeps its unit.
  const [firstUnit] = useState(unit.value);
  const choices = units.filter(
    (one) => one === firstUnit || (offered ?? unitsOf(household.rewardMode)).includes(one),
  );
  return (
    <>
      <TextField
        {...props}
        {...amount}
        kind={unit.value === 'money' ? 'decimal' : 'wholeNumber'}
        label={labelWithUnit(label, unit.value, household.currency)}
      />
      {choices.length > 1 && (
        <Choice
          {...unit}
          label={t('wallet.unit')}
          options={optionsOf(choices, (one) => t(`wallet.units.${one}`))}
        />
      )}
    </>
  );
}
