import { useState, type ReactNode } from 'react';
import { listDraftOf } from '../../../domain/edits/drafts';
import { mayEditList } from '../../../domain/lists/list';
import { IconButton } from '../../components/Button';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { useFamily } from '../../context/FamilyContext';
import { useLists } from '../../hooks/lists/useLists';
import { useLeaveWhenGone } from '../../hooks/ui/useLeaveWhenGone';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { ListItems } from './ListItems';

export function ListScreen({ navigation, route: { params } }: ScreenProps<'List'>): ReactNode {
  const { me } = useFamily();
  const lists = useLists();
  const list = lists.data?.find(
    ({ id, householdId }) => id === params.listId && householdId === params.householdId,
  );
  // The server's answer to a new list can come before the list itself.
  const [isAwaited, setIsAwaited] = useState(Boolean(params.isNew));
  if (isAwaited && list) setIsAwaited(false);
  useLeaveWhenGone(lists.isComplete && !list && !isAwaited, t('problems.listGone'));

  return (
    <Screen
      title={list?.name ?? ''}
      action={
        list &&
        mayEditList(me, list) && (
          <IconButton
            icon="edit"
            label={t('lists.edit')}
            onPress={() => navigation.navigate('ListEditor', { draft: listDraftOf(list) })}
          />
        )
      }
    >
      {list ? (
        <ListItems list={list} />
      ) : (
        <Scroll>
          <Pending live={lists} />
        </Scroll>
      )}
    </Screen>
  );
}
