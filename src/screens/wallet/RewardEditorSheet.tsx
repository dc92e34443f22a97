import type { ReactNode } from 'react';
import type { CommandInput } from '../../../domain/commands';
import { rewardDraftOf } from '../../../domain/edits/drafts';
import { mainUnit } from '../../../domain/wallet/wallet';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { RewardIdeas } from './RewardIdeas';
import { treatPictures } from './treats';

export function RewardEditorSheet({ route: { params } }: ScreenProps<'RewardEditor'>): ReactNode {
  const { household } = useFamily();
  const deleteReward = useCommand('deleteReward');
  const stored = params ? rewardDraftOf(params.reward) : null;
  const blank = {
    rewardId: useNewId(),
    title: '',
    picture: null,
    amount: '',
    unit: mainUnit(household.rewardMode),
  };
  const form = useEditForm<'saveReward', CommandInput<'saveReward'>>(
    'saveReward',
    stored,
    stored ?? blank,
  );
  return (
    <Sheet title={t('chores.reward')} form={form}>
      <TextField
        {...form.bind('title')}
        label={t('chores.title')}
        placeholder={t('wallet.rewardExample')}
      />
      <AmountField
        label={t('wallet.price')}
        amount={form.bind('amount')}
        unit={form.bind('unit')}
      />
      {!stored && (
        <RewardIdeas
          title={form.values.title}
          onPick={({ title, picture, points }) => {
            form.bind('title').onChange(title);
            form.bind('picture').onChange(picture);
            if (household.rewardMode === 'money') return;
            form.bind('unit').onChange('points');
            form.bind('amount').onChange(points);
          }}
        />
      )}
      <PictureField {...form.bind('picture')} offered={treatPictures} />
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
