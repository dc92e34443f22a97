import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { sortBy } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import { listTypes, mayEditList, type List, type ListType } from '../../../domain/lists/list';
import { Avatar } from '../../components/Avatar';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { optionsOf } from '../../components/form/Choice';
import type { IconName } from '../../components/Icon';
import { Pending } from '../../components/Pending';
import type { PillProps } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { Segments } from '../../components/Segments';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { useSharedPills } from '../../hooks/family/useLinks';
import { useListItems, useLists } from '../../hooks/lists/useLists';
import { t } from '../../i18n/translate';

const icons: Record<ListType, IconName> = {
  shopping: 'shopping-cart',
  task: 'checklist',
  wish: 'star',
};

/** A shopping list up to this long loads with its row, so that it is there in a shop with no signal. */
const ITEMS_LOADED_AHEAD = 100;

function ListRow({ list }: { list: List }): ReactNode {
  const navigation = useNavigation();
  const { household, memberOf } = useFamily();
  const sharedPills = useSharedPills();
  const owner = list.householdId === household.id ? memberOf(list.ownerMemberId) : undefined;
  const items = useListItems(
    list,
    list.type === 'shopping' && list.itemCount <= ITEMS_LOADED_AHEAD,
  ).data;
  const count = items
    ? t('lists.toGet', { count: items.filter(({ done }) => !done).length })
    : t('lists.itemCount', { count: list.itemCount });
  const leftBehindPills: PillProps[] =
    owner?.active === false
      ? [{ tone: 'warning', icon: 'person-off', text: t('family.formerMember') }]
      : [];
  return (
    <Row
      title={list.name}
      detail={owner ? `${owner.displayName} · ${count}` : count}
      pills={[...leftBehindPills, ...sharedPills(list.sharedWithLinkId)]}
      leading={owner ? <Avatar member={owner} /> : <Tile icon={icons[list.type]} />}
      onPress={() =>
        navigation.navigate('List', { householdId: list.householdId, listId: list.id })
      }
    />
  );
}

export function ListsScreen(): ReactNode {
  const navigation = useNavigation();
  const { me } = useFamily();
  const lists = useLists();
  const [type, setType] = useState<ListType>(isParent(me) ? 'shopping' : 'wish');
  const canCreate = mayEditList(me, {
    householdId: me.householdId,
    type,
    ownerMemberId: type === 'wish' ? me.id : null,
  });
  const create = (): void => navigation.navigate('ListEditor', { type });

  return (
    <Screen
      title={t('common.tabs.Lists')}
      action={
        canCreate && (
          <IconButton look="primary" icon="add" label={t('lists.new')} onPress={create} />
        )
      }
    >
      <ScrollList
        items={
          lists.data &&
          sortBy(
            lists.data.filter((list) => list.type === type),
            ({ createdAt }) => createdAt,
          )
        }
        renderItem={(list) => <ListRow list={list} />}
        header={
          <Segments
            value={type}
            onChange={setType}
            options={optionsOf(listTypes, (one) => t(`lists.types.${one}`))}
          />
        }
        empty={
          lists.data ? (
            <EmptyState
              icon={icons[type]}
              title={t('lists.noneTitle')}
              text={t(`lists.purposes.${type}`)}
            >
              {canCreate && <Button icon="add" label={t('lists.start')} onPress={create} />}
            </EmptyState>
          ) : (
            <Pending live={lists} />
          )
        }
      />
    </Screen>
  );
}
