import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isParent, type Member } from '../../../domain/family/member';
import type { ListItem } from '../../../domain/lists/list';
import { exceeds, type Amount, type Unit } from '../../../domain/wallet/amount';
import { mayEditGoalsOf } from '../../../domain/wallet/goal';
import { Button } from '../../components/Button';
import { Pills } from '../../components/Pill';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useFree, useWaitingRequests, useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';
import { GoalProgress } from '../saving/GoalProgress';
import { AskButton, askedForPill } from '../wallet/AskButton';

interface Props {
  item: ListItem;
  price: { amount: Amount; unit: Unit };
  saver: Member;
}

/** A wish has savings only through a goal, so the same money never counts towards two. */
export function WishSaving({ item: { id: itemId, listId, text }, price, saver }: Props): ReactNode {
  const { me } = useFamily();
  const saveForWish = useCommand('saveForWish');
  const askForWish = useCommand('askForWish');
  const goal = useWallet(saver.id).data?.goals.find(({ id }) => id === itemId);
  const isAskedFor = useWaitingRequests().some(({ wish }) => wish?.itemId === itemId);
  const isAffordable = !exceeds(price.amount, useFree(saver.id, price.unit));
  if (goal || isAskedFor) {
    return (
      <View className="w-full">
        {goal ? (
          <GoalProgress goal={goal} memberId={saver.id} />
        ) : (
          <Pills pills={[askedForPill()]} />
        )}
      </View>
    );
  }
  return (
    <>
      {!isParent(saver) && mayEditGoalsOf(me, saver.id) && (
        <Button
          look="secondary"
          label={t('saving.saveForIt')}
          spokenLabel={t('saving.saveForNamed', { title: text })}
          onPress={() => saveForWish({ listId, itemId })}
          className="grow"
        />
      )}
      {saver.id === me.id && isAffordable && (
        <AskButton title={text} onAsk={() => askForWish({ listId, itemId })} />
      )}
    </>
  );
}
