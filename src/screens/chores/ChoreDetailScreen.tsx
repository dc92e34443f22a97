import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { asPlaced, mayEditChore, type Chore } from '../../../domain/chores/chore';
import { choreDraftOf } from '../../../domain/edits/drafts';
import { may } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { Avatar } from '../../components/Avatar';
import { Button, IconButton } from '../../components/Button';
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
import { useOccurrence, type ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { useLeaveWhenGone } from '../../hooks/ui/useLeaveWhenGone';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { Routes, ScreenProps } from '../routes';
import { ChoreSummary } from './ChoreSummary';
import { statusPills } from './choreWording';
import { ComingUp } from './ComingUp';
import { OccurrenceCard } from './OccurrenceCard';

type Params = Routes['ChoreDetail'];

function PickedOccurrence({
  occurrenceId,
  seenOn,
  chore,
}: {
  occurrenceId: string;
  seenOn: Day | undefined;
  chore: Chore | null;
}): ReactNode {
  const { today } = useFamily();
  const occurrence = useOccurrence(occurrenceId, seenOn ?? today);
  return occurrence && <OccurrenceCard key={occurrenceId} occurrence={occurrence} chore={chore} />;
}

function ChoreWithHistory({
  chore,
  params: { occurrenceId, seenOn },
}: {
  chore: Chore;
  params: Params;
}): ReactNode {
  const navigation = useNavigation<ScreenProps<'ChoreDetail'>['navigation']>();
  const family = useFamily();
  const now = useNow();
  const list = useRef<FlatList<ShownOccurrence>>(null);
  const history = useChoreHistory(chore, occurrenceId);

  function pick(pickedId: string): void {
    navigation.setParams({ occurrenceId: pickedId });
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <ScrollList
      ref={list}
      items={history.data}
      header={
        <>
          <ChoreSummary chore={asPlaced(chore)} showsSteps={!occurrenceId} />
          {occurrenceId && (
            <PickedOccurrence occurrenceId={occurrenceId} seenOn={seenOn} chore={chore} />
          )}
          {!chore.archived && chore.repeat !== 'none' && <ComingUp chore={chore} onPick={pick} />}
          {may(family.me, 'assignChores') && (
            <Button
              look="neutral"
              icon="content-copy"
              label={t('chores.duplicate')}
              onPress={() => navigation.navigate('ChoreEditor', { copyOf: choreDraftOf(chore) })}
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
          title={`${formatRelativeDay(occurrence.dueDate, family.today)} · ${family.nameOf(occurrence.assigneeId)}`}
          detail={
            occurrence.rejections.length > 0
              ? t('chores.sentBackCount', { count: occurrence.rejections.length })
              : undefined
          }
          pills={statusPills(occurrence, family, now)}
          leading={<Avatar member={family.memberOf(occurrence.assigneeId)} size={32} />}
          onPress={() => pick(occurrence.id)}
        />
      )}
    />
  );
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
        <ChoreWithHistory chore={chore} params={params} />
      ) : (
        <Scroll>
          {params.occurrenceId && live.status === 'offline' && (
            <PickedOccurrence
              occurrenceId={params.occurrenceId}
              seenOn={params.seenOn}
              chore={null}
            />
          )}
          <Pending live={live} />
        </Scroll>
      )}
    </Screen>
  );
}
