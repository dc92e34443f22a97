import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { isDone, isUndone } from '../../../domain/chores/occurrence';
import { routineDueNext } from '../../../domain/chores/steps';
import { isParent, may } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { SetAsideNotice } from '../../components/SetAsideNotice';
import { WrongClockNotice } from '../../components/WrongClockNotice';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useOnForeground } from '../../context/useOnAppState';
import {
  inDueOrder,
  useDay,
  useStillToDo,
  useWaitingForApproval,
  type ShownOccurrence,
} from '../../hooks/chores/useOccurrences';
import { useJustLeft } from '../../hooks/ui/useJustLeft';
import { t } from '../../i18n/translate';
import { ChoreRow } from '../chores/ChoreRow';
import { PlanStrip } from '../events/PlanStrip';
import { useOpenEvent } from '../events/useOpenEvent';
import { AddChoreButton } from './AddChoreButton';
import { ApprovalRow } from './ApprovalRow';
import { ApprovalsHeading } from './ApprovalsHeading';
import { AssigneeHeading } from './AssigneeHeading';
import { ChallengeWins } from './ChallengeWins';
import { DayFooter } from './DayFooter';
import { DayStrip } from './DayStrip';
import { FlyingReward } from './FlyingReward';
import { GreetingCard } from './GreetingCard';
import { PictureDay } from './PictureDay';
import { PushBanner } from './PushBanner';
import { TodayHeader } from './TodayHeader';
import { approvalLines, dayLines, stillToDoLines, type Line } from './todayLines';
import { useCelebration } from './useCelebration';
import { useFolding } from './useFolding';

/** The chosen day, which goes back to today whenever the date changes. */
function useChosenDay(): [Day, (day: Day) => void] {
  const { today } = useFamily();
  const [choice, setChoice] = useState({ day: today, madeOn: today });
  const choose = useCallback((day: Day) => setChoice({ day, madeOn: today }), [today]);
  return [choice.madeOn === today ? choice.day : today, choose];
}

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const { me, members, everyone, today } = useFamily();
  const [day, chooseDay] = useChosenDay();
  const [pickedId, setPickedId] = useState<string | null>(null);
  useOnForeground(() => setPickedId(null));

  const onlyId = members.find(({ id }) => id === pickedId)?.id ?? null;
  const narrowed = (occurrences: ShownOccurrence[]): ShownOccurrence[] =>
    occurrences.filter(({ assigneeId }) => onlyId === null || assigneeId === onlyId);

  const live = useDay(day);
  const chores = narrowed(live.data ?? []);
  const { folded, unfold } = useFolding(day === today ? chores : []);
  const dueNext = routineDueNext(
    chores.filter((one) => one.assigneeId === me.id && day === today),
    useNow(),
  );
  const waiting = useWaitingForApproval();
  const justReviewed = useJustLeft(waiting);
  const stillToDo = useStillToDo();
  const justDone = useJustLeft(stillToDo).filter(isDone);

  const carried = day === today ? narrowed([...stillToDo, ...justDone]) : [];
  const [flight, celebrate] = useCelebration(day === today ? chores : []);
  const showsPictures = Boolean(me.showsPictures) && !isParent(me);

  const lines = [
    ...approvalLines(everyone, waiting, justReviewed),
    ...stillToDoLines(carried),
    ...dayLines(everyone, chores, folded),
  ];
  const openEditor = useCallback(
    () => navigation.navigate('ChoreEditor', { day }),
    [navigation, day],
  );
  const addChore = may(me, 'assignChores') ? openEditor : null;

  function renderLine(line: Line): ReactElement {
    switch (line.kind) {
      case 'label':
        return <SectionLabel text={line.text} />;
      case 'approvals':
        return <ApprovalsHeading member={line.member} waiting={line.waiting} />;
      case 'approval':
        return <ApprovalRow occurrence={line.occurrence} hasLeft={line.hasLeft} />;
      case 'assignee':
        return <AssigneeHeading member={line.member} occurrences={line.occurrences} />;
      case 'chore':
        return (
          <ChoreRow
            occurrence={line.occurrence}
            day={day}
            showsName={line.showsName}
            isDueNext={line.occurrence === dueNext}
            onTicked={celebrate}
          />
        );
    }
  }

  return (
    <Screen>
      <TodayHeader />
      <ScrollList
        isDense
        items={showsPictures ? [] : lines}
        renderItem={renderLine}
        header={
          <>
            <GreetingCard onlyId={onlyId} onPick={setPickedId} />
            <ChallengeWins />
            <SetAsideNotice />
            <WrongClockNotice />
            <PushBanner hasChores={Boolean(live.data?.length)} />
            {!showsPictures && (
              <DayStrip
                key={today}
                day={day}
                memberId={isParent(me) ? onlyId : me.id}
                onPick={chooseDay}
              />
            )}
            <PlanStrip
              day={day}
              onOpenEvent={openEvent}
              onOpenDinner={() => navigation.navigate('Week', { day })}
            />
          </>
        }
        footer={
          <>
            {showsPictures && <PictureDay todays={chores} stillToDo={inDueOrder(carried)} />}
            {!showsPictures && folded.length > 0 && (
              <Button
                look="plain"
                icon="expand-more"
                label={t('today.showFinished', { count: folded.length })}
                onPress={unfold}
              />
            )}
            <DayFooter
              day={day}
              live={live}
              count={live.data && chores.length}
              isBehind={narrowed(stillToDo).some(isUndone)}
              onAddChore={addChore}
            />
          </>
        }
      />
      {addChore && <AddChoreButton onPress={addChore} />}
      {flight && <FlyingReward key={flight.id} {...flight} />}
    </Screen>
  );
}
