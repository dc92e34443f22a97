import type { ReactNode } from 'react';
import type { CommandInput } from '../../../domain/commands';
import { goalDraftOf } from '../../../domain/edits/drafts';
import { mainUnit } from '../../../domain/wallet/wallet';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { Choice, optionsOf } from '../../components/form/Choice';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { useWallet } from '../../hooks/wallet/useWallet';
import { formatPercent } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { treatPictures } from '../wallet/treats';

const SHARES = [0, 10, 25, 50, 100];

export function GoalEditorSheet({
  route: {
    params: { memberId, goal },
  },
}: ScreenProps<'GoalEditor'>): ReactNode {
  const { household } = useFamily();
  const deleteGoal = useCommand('deleteGoal');
  const stored = goal ? goalDraftOf(goal, memberId) : null;
  const blank: CommandInput<'saveGoal'> = {
    goalId: useNewId(),
    memberId,
    title: '',
    picture: null,
    amount: '',
    unit: mainUnit(household.rewardMode),
    sharePercent: 0,
  };
  const form = useEditForm('saveGoal', stored, stored ?? blank);
  const sharing = useWallet(memberId).data?.goals.find(
    ({ id, sharePercent }) => sharePercent > 0 && id !== goal?.id,
  );

  return (
    <Sheet title={t(goal ? 'saving.goal' : 'saving.newGoal')} form={form}>
      <TextField
        {...form.bind('title')}
        autoFocus={!goal}
        label={t('saving.savingFor')}
        placeholder={t('saving.goalExample')}
      />
      <AmountField
        label={t('wallet.price')}
        amount={form.bind('amount')}
        unit={form.bind('unit')}
      />
      <PictureField {...form.bind('picture')} offered={treatPictures} />
      <Choice
        {...form.bind('sharePercent')}
        label={t('saving.share')}
        hint={
          sharing ? t('saving.shareInsteadOf', { title: sharing.title }) : t('saving.shareHint')
        }
        options={optionsOf(SHARES, (share) =>
          share === 0 ? t('saving.noShare') : formatPercent(share),
        )}
      />
      {goal && (
        <DeleteButton
          label={t('saving.deleteGoal')}
          question={t('common.deleteNamed', { name: goal.title })}
          consequence={t('saving.deleteGoalText')}
          onDelete={() => deleteGoal({ goalId: goal.id })}
        />
      )}
    </Sheet>
  );
}
