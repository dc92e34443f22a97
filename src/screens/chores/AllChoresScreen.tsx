import type { ReactNode } from 'react';
import { asPlaced } from '../../../domain/chores/chore';
import { sortBy } from '../../../domain/collections';
import { isParent, may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { folded } from '../../../domain/typedText';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { useActiveChores } from '../../hooks/chores/useChores';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { chorePills } from './choreWording';

export function AllChoresScreen({ navigation }: ScreenProps<'AllChores'>): ReactNode {
  const family = useFamily();
  const { me, today, hasPremium, nameOf } = family;
  const chores = useActiveChores();
  const mine = chores.data
    ?.map(asPlaced)
    .filter(
      ({ assigneeIds, createdBy }) => isParent(me) || [...assigneeIds, createdBy].includes(me.id),
    );
  const showsLimit = chores.data && isParent(me) && !hasPremium;

  return (
    <Screen
      title={t('chores.all')}
      action={
        may(me, 'assignChores') && (
          <IconButton
            look="primary"
            icon="add"
            label={t('chores.add')}
            onPress={() => navigation.navigate('ChoreEditor', { day: today })}
          />
        )
      }
    >
      <ScrollList
        items={mine && sortBy(mine, ({ title }) => folded(title))}
        header={
          showsLimit && (
            <SectionLabel
              text={t('chores.freeCount', { used: chores.data?.length, limit: limits.freeChores })}
            />
          )
        }
        empty={
          mine ? (
            <EmptyState icon="task-alt" title={t('chores.noneTitle')} text={t('chores.noneText')} />
          ) : (
            <Pending live={chores} />
          )
        }
        renderItem={(chore) => (
          <Row
            title={chore.title}
            detail={formatList(chore.assigneeIds.map(nameOf))}
            pills={chorePills(chore, family)}
            leading={<Tile icon="task-alt" picture={chore.picture} />}
            onPress={() => navigation.navigate('ChoreDetail', { choreId: chore.id })}
          />
        )}
      />
    </Screen>
  );
}
