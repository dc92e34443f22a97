import type { ReactNode } from 'react';
import { rewardDraftOf } from '../../../domain/edits/drafts';
import { mainUnit } from '../../../domain/wallet/wallet';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function RewardEditorSheet({ route: { params } }: ScreenProps<'RewardEditor'>): ReactNode {
  const { household } = useFamily();
  const deleteReward = useCommand('deleteReward');
  const stored = params ? rewardDraftOf(params.reward) : null;
  const blank = {
    rewardId: useNewId(),
    title: '',
    amount: '',
    unit: mainUnit(household.rewardMode),
  };
  const form = useEditForm('saveReward', stored, stored ?? blank);
  return (
    <Sheet title={t('chores.reward')} form={form}>
      <TextField
        {...form.bind('title')}
        autoFocus={!params}
        label={t('chores.title')}
        placeholder={t('wallet.rewardExample')}
      />
      <AmountField
        label={t('wallet.price')}
        amount={form.bind('amount')}
        unit={form.bind('unit')}
      />
      {stored && (
        <DeleteButton
          label={t('wallet.deleteReward')}
          question={t('common.deleteNamed', { name: stored.title })}
          consequence={t('wallet.deleteRewardText')}
          onDelete={() => deleteReward({ rewardId: stored.rewardId })}
        />
      )}
    </Sheet>
  );
}
