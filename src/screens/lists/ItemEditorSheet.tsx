import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { changesBetween } from '../../../domain/edits/changes';
import { itemTextSchema } from '../../../domain/lists/commands';
import { targetOf } from '../../../domain/lists/list';
import { isZero } from '../../../domain/wallet/amount';
import { blankAsZero, cleanAmount, unitSchema } from '../../../domain/wallet/typedAmount';
import { mainUnit } from '../../../domain/wallet/wallet';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useListEditor } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

/** A blank price means that the wish has none. */
const schema = v.pipe(
  v.object({ text: itemTextSchema, amount: blankAsZero, unit: unitSchema }),
  cleanAmount('amount', 'unit', 'zeroOrMore'),
);

export function ItemEditorSheet({
  navigation,
  route: { params },
}: ScreenProps<'ItemEditor'>): ReactNode {
  const { item, householdId, listId } = params;
  const { household } = useFamily();
  const editor = useListEditor(householdId, listId);
  // The other family may keep another currency, so prices are set at home.
  const hasPrice = params.isWish && householdId === household.id;

  const form = useCheckedForm({
    schema,
    initial: {
      text: item.text,
      amount: item.targetCost ?? '',
      unit: item.targetUnit ?? mainUnit(household.rewardMode),
    },
    onSubmit({ text, amount, unit }) {
      const target = isZero(amount) ? null : { amount, unit };
      editor.edit(
        item,
        changesBetween({ text: item.text, target: targetOf(item) }, { text, target }),
      );
    },
  });

  function remove(): void {
    editor.remove([item]);
    navigation.goBack();
  }

  return (
    <Sheet title={t('lists.editItem')} form={form}>
      <TextField {...form.bind('text')} label={t('lists.item')} onSubmit={form.submit} />
      {hasPrice && (
        <AmountField
          label={t('wallet.price')}
          amount={form.bind('amount')}
          unit={form.bind('unit')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="secondary"
          icon="arrow-upward"
          label={t('lists.moveUp')}
          onPress={() => editor.move(item.id, -1)}
          className="grow"
        />
        <Button
          look="secondary"
          icon="arrow-downward"
          label={t('lists.moveDown')}
          onPress={() => editor.move(item.id, 1)}
          className="grow"
        />
      </View>
      <Button look="danger" icon="delete-outline" label={t('lists.deleteItem')} onPress={remove} />
    </Sheet>
  );
}
