import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mayEditList, type List } from '../../../domain/lists/list';
import { Button } from '../../components/Button';
import { afterConfirming, deleteQuestion } from '../../components/confirm';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../context/FamilyContext';
import { useLists } from '../../hooks/lists/useLists';
import { useCommand } from '../../hooks/sync/useCommand';
import { useStillOpen } from '../../hooks/ui/useStillOpen';
import { t } from '../../i18n/translate';

/** Former members' wish lists count towards the free plan, so deleting one makes room. */
export function LeftBehindLists(): ReactNode {
  const navigation = useNavigation();
  const { me, memberOf, nameOf } = useFamily();
  const isStillOpen = useStillOpen();
  const deleteList = useCommand('deleteList');
  const lists = (useLists().data ?? []).filter(
    (list) => mayEditList(me, list) && memberOf(list.ownerMemberId)?.active === false,
  );

  function deleting({ id, name }: List): () => Promise<void> {
    return afterConfirming(deleteQuestion(name, t('lists.deleteText')), async () => {
      await deleteList({ listId: id });
      if (isStillOpen()) navigation.goBack();
    });
  }

  return lists.map((list) => (
    <Notice
      key={list.id}
      icon="person-off"
      text={t('premium.leftBehind', { name: nameOf(list.ownerMemberId) })}
    >
      <Button
        look="danger"
        icon="delete-outline"
        label={t('premium.deleteList', { name: list.name })}
        onPress={deleting(list)}
        className="shrink"
      />
    </Notice>
  ));
}
