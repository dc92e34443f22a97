import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isAway } from '../../../domain/chores/absence';
import { isDone, isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { wasLeftUndone } from '../../../domain/chores/tally';
import { eventDaysIn, type EventDay } from '../../../domain/events/eventDays';
import { isParent, may, type Member } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { IconButton } from '../../components/Button';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import type { Plans } from '../../hooks/plans/usePlans';
import { formatDay, formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { namesOn, timeOn, USUAL_EVENT_PICTURE } from '../events/eventWording';
import { useOpenEvent } from '../events/useOpenEvent';
import { DinnerLine } from './DinnerLine';
import { MemberLine } from './MemberLine';
import { PlanLine } from './PlanLine';

function ChoresOf({
  member,
  day,
  occurrences,
}: {
  member: Member;
  day: Day;
  occurrences: Occurrence[];
}): ReactNode {
  const { household, today } = useFamily();
  const theirs = occurrences.filter(({ assigneeId }) => assigneeId === member.id);
  const titles = (some: Occurrence[]): string => some.map(({ title }) => title).join(', ');
  const groups = [
    ['done', 'success', titles(theirs.filter(isDone))],
    ['missed', 'warning', titles(theirs.filter((one) => wasLeftUndone(one, today)))],
    ['toDo', 'soft', titles(theirs.filter((one) => isUndone(one) && day >= today))],
  ] as const;
  const pills = groups
    .filter(([, , chores]) => chores !== '')
    .map(([group, tone, chores]): PillProps => ({ tone, text: t(`week.${group}`, { chores }) }));
  if (member.active && isAway(household.absences, member.id, day))
    pills.unshift({ tone: 'accent', icon: 'luggage', text: t('week.away') });
  return <MemberLine member={member} pills={pills} />;
}

interface Props extends Plans {
  day: Day;
  occurrences: Occurrence[];
}

export function DayCard({ day, events, dinners, occurrences }: Props): ReactNode {
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const family = useFamily();
  const { me, everyone, today } = family;
  const dinner = dinners.find((one) => one.day === day);
  const weekday = { day: formatDay(day, 'weekday') };

  function renderEvent(one: EventDay): ReactNode {
    const { id, title, picture, place } = one.event;
    const names = namesOn(one.event, family);
    return (
      <PlanLine
        key={`${id} ${one.day}`}
        picture={picture ?? USUAL_EVENT_PICTURE}
        title={title}
        detail={[timeOn(day, one), formatList(names), place].filter(Boolean).join(' · ')}
        onPress={() => openEvent(one)}
      />
    );
  }

  return (
    <View
      className={`gap-2 rounded-row border bg-card px-4 pb-3 pt-1.5 ${day === today ? 'border-accent' : 'border-edge'}`}
    >
      <View className="min-h-11 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="strong">
            {formatDay(day, 'short')}
          </Text>
          {day === today && <Pill tone="accent" text={t('common.today')} />}
        </View>
        {!dinner && may(me, 'manageLists') && (
          <IconButton
            look="plain"
            icon="restaurant"
            label={t('week.dinnerOn', weekday)}
            onPress={() => navigation.navigate('Dinner', { day })}
          />
        )}
        {may(me, 'assignChores') && (
          <IconButton
            look="plain"
            icon="add"
            label={t('events.add', weekday)}
            onPress={() => navigation.navigate('ChoreEditor', { day, isEvent: true })}
          />
        )}
      </View>
      {eventDaysIn(events, day, day).map(renderEvent)}
      {dinner && <DinnerLine {...dinner} />}
      {(isParent(me) ? everyone : [me]).map((member) => (
        <ChoresOf key={member.id} member={member} day={day} occurrences={occurrences} />
      ))}
    </View>
  );
}
