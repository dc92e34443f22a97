import type { ReactNode } from 'react';
import { mainUnit } from '../../../domain/wallet/wallet';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function RewardEditorSheet({ route: { params } }: ScreenProps<'RewardEditor'>): ReactNode {
  const { household } = useFamily();
  const deleteReward = useCommand('deleteReward');
  const newReward = { id: useNewId(), title: '', amount: '', unit: mainUnit(household.rewardMode) };
  const { id: rewardId, ...reward } = params?.reward ?? newReward;
  const form = useCommandForm('saveReward', { rewardId, ...reward });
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
      {params && (
        <DeleteButton
          label={t('wallet.deleteReward')}
          question={t('common.deleteNamed', { name: reward.title })}
          consequence={t('wallet.deleteRewardText')}
          onDelete={() => deleteReward({ rewardId })}
        />
      )}
    </Sheet>
  );
}
