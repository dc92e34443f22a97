import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { mayEditChore, type Chore } from '../../../domain/chores/chore';
import { keyOfOccurrence, type Occurrence } from '../../../domain/chores/occurrence';
import { choreDraftOf } from '../../../domain/edits/drafts';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll, ScrollList } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { ShowOlder } from '../../components/ShowOlder';
import { Hint } from '../../components/Text';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useChoreHistory } from '../../hooks/chores/useChoreHistory';
import { useChore } from '../../hooks/chores/useChores';
import { useDay, type ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { useCommand } from '../../hooks/sync/useCommand';
import { useLeaveWhenGone } from '../../hooks/ui/useLeaveWhenGone';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { ChoreSummary } from './ChoreSummary';
import { statusPills } from './choreWording';
import { OccurrenceCard } from './OccurrenceCard';

interface Props {
  chore: Chore;
  occurrenceId: string | undefined;
  onPick(occurrenceId: string): void;
}

function ChoreWithHistory({ chore, occurrenceId, onPick }: Props): ReactNode {
  const family = useFamily();
  const { me, today } = family;
  const now = useNow();
  const deleteChore = useCommand('deleteChore');
  const list = useRef<FlatList<ShownOccurrence>>(null);
  const history = useChoreHistory(chore);

  function pick(occurrence: Occurrence): void {
    history.keepFresh(occurrence);
    onPick(occurrence.id);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <ScrollList
      ref={list}
      items={history.data}
      header={
        <>
          <ChoreSummary chore={chore} />
          {occurrenceId && (
            <PickedOccurrence key={occurrenceId} occurrenceId={occurrenceId} chore={chore} />
          )}
          {!chore.archived && mayEditChore(me, chore) && (
            <DeleteButton
              label={chore.repeat === 'none' ? t('chores.deleteChore') : t('chores.deleteSeries')}
              question={t('common.deleteNamed', { name: chore.title })}
              consequence={t('chores.deleteSeriesText')}
              onDelete={() => deleteChore({ choreId: chore.id })}
            />
          )}
          <SectionLabel text={t('common.history')} />
        </>
      }
      empty={
        history.data ? (
          <Hint className="px-1">{t('chores.noHistory')}</Hint>
        ) : (
          <Pending live={history} />
        )
      }
      footer={<ShowOlder pages={history} />}
      renderItem={(occurrence) => (
        <Row
          title={`${formatRelativeDay(occurrence.dueDate, today)} · ${family.nameOf(occurrence.assigneeId)}`}
          detail={
            occurrence.rejections.length > 0
              ? t('chores.sentBackCount', { count: occurrence.rejections.length })
              : undefined
          }
          pills={statusPills(occurrence, family, now)}
          leading={<Avatar member={family.memberOf(occurrence.assigneeId)} size={32} />}
          onPress={() => pick(occurrence)}
        />
      )}
    />
  );
}

/** Read through its day, which Today has usually loaded and cached already. */
function PickedOccurrence({
  occurrenceId,
  chore,
}: {
  occurrenceId: string;
  chore: Chore | null;
}): ReactNode {
  const day = useDay(keyOfOccurrence(occurrenceId).dueDate);
  const occurrence = day.data?.find(({ id }) => id === occurrenceId);
  return occurrence && <OccurrenceCard occurrence={occurrence} chore={chore} />;
}

export function ChoreDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'ChoreDetail'>): ReactNode {
  const { me } = useFamily();
  const live = useChore(params.choreId);
  const chore = live.data;
  useLeaveWhenGone(chore === null, t('problems.choreGone'));

  const editButton = chore && !chore.archived && mayEditChore(me, chore) && (
    <IconButton
      icon="edit"
      label={t('chores.edit')}
      onPress={() =>
        navigation.navigate('ChoreEditor', {
          draft: choreDraftOf(chore),
          alwaysNeedsApproval: chore.createdByChild,
        })
      }
    />
  );

  return (
    <Screen title={t('chores.detailTitle')} action={editButton}>
      {chore ? (
        <ChoreWithHistory
          chore={chore}
          occurrenceId={params.occurrenceId}
          onPick={(occurrenceId) => navigation.setParams({ occurrenceId })}
        />
      ) : (
        <Scroll>
          {params.occurrenceId && live.status === 'offline' && (
            <PickedOccurrence occurrenceId={params.occurrenceId} chore={null} />
          )}
          <Pending live={live} />
        </Scroll>
      )}
    </Screen>
  );
}
