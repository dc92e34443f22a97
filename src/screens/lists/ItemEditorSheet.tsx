import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { changesBetween } from '../../../domain/edits/changes';
import { aisles } from '../../../domain/lists/aisle';
import { itemTextSchema } from '../../../domain/lists/commands';
import { targetOf } from '../../../domain/lists/list';
import { webLinkSchema } from '../../../domain/lists/webLink';
import { isZero } from '../../../domain/wallet/amount';
import { blankAsZero, cleanAmount, unitSchema } from '../../../domain/wallet/typedAmount';
import { mainUnit } from '../../../domain/wallet/wallet';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { Choice, optionsOf } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useListEditor, useListLayout } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

/** A blank price means that the wish has none. */
const schema = v.pipe(
  v.object({
    text: itemTextSchema,
    amount: blankAsZero,
    unit: unitSchema,
    url: webLinkSchema,
    aisle: v.nullable(v.picklist(aisles)),
  }),
  cleanAmount('amount', 'unit', 'zeroOrMore'),
);

export function ItemEditorSheet({
  navigation,
  route: { params },
}: ScreenProps<'ItemEditor'>): ReactNode {
  const { item, list } = params;
  const { household } = useFamily();
  const editor = useListEditor(list);
  const layout = useListLayout(list);
  const stored = { text: item.text, aisle: item.aisle ?? null, url: item.url ?? null };

  const form = useCheckedForm({
    schema,
    initial: {
      ...stored,
      url: item.url ?? '',
      amount: item.targetCost ?? '',
      unit: item.targetUnit ?? mainUnit(household.rewardMode),
    },
    onSubmit({ amount, unit, ...fields }) {
      const target = isZero(amount) ? null : { amount, unit };
      editor.edit(
        item,
        changesBetween({ ...stored, target: targetOf(item) }, { ...fields, target }),
      );
    },
  });

  function remove(): void {
    editor.remove(item);
    navigation.goBack();
  }

  return (
    <Sheet title={t('lists.editItem')} form={form}>
      <TextField {...form.bind('text')} label={t('lists.item')} onSubmit={form.submit} />
      {list.type === 'shopping' && (
        <Choice
          {...form.bind('aisle')}
          label={t('lists.aisle')}
          hint={t('lists.aisleHint')}
          options={optionsOf([...aisles, null], (aisle) =>
            t(`lists.sections.${aisle ?? 'noAisle'}`),
          )}
        />
      )}
      {list.type === 'wish' && (
        <>
          <AmountField
            label={t('wallet.price')}
            amount={form.bind('amount')}
            unit={form.bind('unit')}
          />
          <TextField {...form.bind('url')} kind="webLink" label={t('lists.webLink')} />
        </>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="secondary"
          icon="arrow-upward"
          label={t('lists.moveUp')}
          onPress={() => editor.move(item.id, -1, layout)}
          className="grow"
        />
        <Button
          look="secondary"
          icon="arrow-downward"
          label={t('lists.moveDown')}
          onPress={() => editor.move(item.id, 1, layout)}
          className="grow"
        />
      </View>
      <Button look="danger" icon="delete-outline" label={t('lists.deleteItem')} onPress={remove} />
    </Sheet>
  );
}
