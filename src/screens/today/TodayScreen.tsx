import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isAway } from '../../../domain/chores/absence';
import { isParent, may } from '../../../domain/family/member';
import { addDays, type Day } from '../../../domain/time/days';
import { isZero } from '../../../domain/wallet/amount';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { SetAsideNotice } from '../../components/SetAsideNotice';
import { useFamily } from '../../context/FamilyContext';
import { useDay, useWaitingForApproval } from '../../hooks/chores/useOccurrences';
import { t } from '../../i18n/translate';
import { ChoreRow, type OnTicked } from '../chores/ChoreRow';
import { AddChoreButton } from './AddChoreButton';
import { ApprovalRow } from './ApprovalRow';
import { AssigneeHeading } from './AssigneeHeading';
import { DayStrip } from './DayStrip';
import { FlyingReward, type Flight } from './FlyingReward';
import { GreetingCard } from './GreetingCard';
import { PushBanner } from './PushBanner';
import { Shortcuts } from './Shortcuts';
import { TodayHeader } from './TodayHeader';
import { approvalLines, dayLines, type Line } from './todayLines';

/** The chosen day, which goes back to today whenever the date changes. */
function useChosenDay(): [Day, (day: Day) => void] {
  const { today } = useFamily();
  const [choice, setChoice] = useState({ day: today, madeOn: today });
  return [choice.madeOn === today ? choice.day : today, (day) => setChoice({ day, madeOn: today })];
}

function useCelebration(): [Flight | null, OnTicked] {
  const { me, amountText } = useFamily();
  const [flight, setFlight] = useState<Flight | null>(null);
  const celebrate = useCallback<OnTicked>(
    ({ id, assigneeId, status, rewardAmount, rewardUnit }, { pageX, pageY }) => {
      if (assigneeId !== me.id) return;
      // Work that waits for approval has not been paid, so a star flies in the reward's place.
      const isPaid = status === 'approved' && !isZero(rewardAmount);
      setFlight({
        id,
        text: isPaid ? `+${amountText(rewardAmount, rewardUnit)}` : '⭐',
        x: pageX,
        y: pageY,
      });
    },
    [me.id, amountText],
  );
  return [flight, celebrate];
}

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const { me, household, members, everyone, today } = useFamily();
  const [day, chooseDay] = useChosenDay();
  const [flight, celebrate] = useCelebration();
  const chores = useDay(day);
  const waiting = useWaitingForApproval();
  // Loaded ahead, so that tomorrow morning works without a connection.
  useDay(addDays(today, 1));

  const addChore = may(me, 'assignChores')
    ? () => navigation.navigate('ChoreEditor', { day })
    : null;
  const away = (isParent(me) ? members : [me]).filter(({ id }) =>
    isAway(household.absences, id, day),
  );

  function renderLine(line: Line): ReactElement {
    switch (line.kind) {
      case 'label':
        return <SectionLabel text={line.text} />;
      case 'approval':
        return <ApprovalRow occurrence={line.occurrence} />;
      case 'assignee':
        return <AssigneeHeading member={line.member} occurrences={line.occurrences} />;
      case 'chore':
        return <ChoreRow occurrence={line.occurrence} onTicked={celebrate} />;
    }
  }

  return (
    <Screen>
      <TodayHeader />
      <ScrollList
        items={[...approvalLines(waiting), ...dayLines(everyone, chores.data ?? [])]}
        renderItem={renderLine}
        header={
          <>
            <GreetingCard />
            <SetAsideNotice />
            <PushBanner hasChores={Boolean(chores.data?.length)} />
            <DayStrip key={today} day={day} onPick={chooseDay} />
          </>
        }
        footer={
          <>
            {!chores.data && <Pending live={chores} />}
            {chores.data?.length === 0 && (
              <EmptyState icon="wb-sunny" title={t('today.emptyTitle')} text={t('today.emptyText')}>
                {addChore && <Button icon="add" label={t('today.addOne')} onPress={addChore} />}
              </EmptyState>
            )}
            {away.length > 0 && (
              <Notice
                icon="luggage"
                text={t('today.away', {
                  names: away.map(({ displayName }) => displayName).join(', '),
                })}
              />
            )}
            {members.length === 1 && (
              <Row
                icon="child-care"
                title={t('today.firstChild')}
                detail={t('today.firstChildText')}
                onPress={() => navigation.navigate('AddChild')}
              />
            )}
            <Shortcuts />
            {addChore && <View className="h-12" />}
          </>
        }
      />
      {addChore && <AddChoreButton onPress={addChore} />}
      {flight && <FlyingReward key={flight.id} {...flight} />}
    </Screen>
  );
}
