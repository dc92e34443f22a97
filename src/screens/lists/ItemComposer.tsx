import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import * as v from 'valibot';
import { parseInput } from '../../../domain/input';
import { targetOf, type List } from '../../../domain/lists/list';
import { isZero, type Unit } from '../../../domain/wallet/amount';
import { blankAsZero, cleanAmount, unitSchema } from '../../../domain/wallet/typedAmount';
import { mainUnit } from '../../../domain/wallet/wallet';
import { Composer } from '../../components/Composer';
import { labelWithUnit } from '../../components/form/AmountField';
import { ItemSuggestions } from '../../components/ItemSuggestions';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { usePalette } from '../../context/ThemeContext';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { useRememberedItems } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import { bodyFont } from '../../theme/fonts';

interface Props {
  list: List;
  onAdd(text: string, price: ReturnType<typeof targetOf>): void;
}

const typedPriceSchema = v.pipe(
  v.object({ amount: blankAsZero, unit: unitSchema }),
  cleanAmount('amount', 'unit', 'zeroOrMore'),
);

function PriceInput({ unit, value, onChange }: Binding<string> & { unit: Unit }): ReactNode {
  const { household } = useFamily();
  const { ink, soft } = usePalette();
  const label = labelWithUnit(t('wallet.price'), unit, household.currency);
  return (
    <View className="flex-row items-center gap-3 rounded-bubble border border-shade bg-tint pl-4">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        inputMode={unit === 'money' ? 'decimal' : 'numeric'}
        placeholder={t('lists.ifKnown')}
        placeholderTextColor={soft}
        value={value}
        onChangeText={onChange}
        style={{ ...bodyFont, color: ink, flex: 1, minWidth: 0, minHeight: 44 }}
      />
    </View>
  );
}

/** While something is typed, a shopping list suggests earlier items, and a wish asks for its price. */
export function ItemComposer({ list, onAdd }: Props): ReactNode {
  const unit = mainUnit(useFamily().household.rewardMode);
  const remembered = useRememberedItems(list.type === 'shopping');
  const [amount, setAmount] = useState('');

  function add(text: string): void {
    const price = parseInput(typedPriceSchema, { amount, unit });
    onAdd(text, isZero(price.amount) ? null : price);
    setAmount('');
  }

  return (
    <Composer
      label={t('lists.addItem')}
      button={{ icon: 'add', label: t('common.add') }}
      returnKey="submit"
      onSubmit={add}
      renderAbove={(typed, submit) =>
        list.type === 'wish' ? (
          <PriceInput unit={unit} value={amount} onChange={setAmount} />
        ) : (
          <ItemSuggestions earlier={remembered} typed={typed} onPick={submit} />
        )
      }
    />
  );
}
