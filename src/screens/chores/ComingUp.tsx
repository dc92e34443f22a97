import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Chore } from '../../../domain/chores/chore';
import { isUndone, type Occurrence } from '../../../domain/chores/occurrence';
import { Avatar } from '../../components/Avatar';
import { ROW_FRAME } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useFamily } from '../../context/FamilyContext';
import { useNextDates } from '../../hooks/chores/useNextDates';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { nextDatesTitle } from './scheduleText';

interface Props {
  chore: Chore;
  onPick(occurrenceId: string): void;
}

/** A repeat's next dates and whose they are. A tap on a name opens that day. */
export function ComingUp({ chore, onPick }: Props): ReactNode {
  const { today, nameOf, memberOf } = useFamily();
  const { dates, storedIds } = useNextDates(chore, chore);
  if (dates.length === 0) return null;

  function renderPerson(occurrence: Occurrence): ReactNode {
    const { id, assigneeId, dueDate, status, takenBy } = occurrence;
    const isStored = storedIds.includes(id);
    const text = [
      nameOf(assigneeId),
      !isUndone(occurrence) && t(`chores.statuses.${status}`, { name: nameOf(takenBy) }),
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      <Touch
        key={id}
        label={`${formatRelativeDay(dueDate, today)}, ${text}`}
        disabled={!isStored}
        onPress={() => onPick(id)}
        className={`max-w-full flex-row items-center gap-1.5 rounded-bubble px-2.5 ${isStored ? 'bg-tint' : 'bg-card'}`}
      >
        <Avatar member={memberOf(assigneeId)} size={26} />
        <Text variant="label" className="shrink">
          {text}
        </Text>
      </Touch>
    );
  }

  return (
    <>
      <SectionLabel text={nextDatesTitle(chore)} />
      <View className={`${ROW_FRAME} gap-2 px-4 py-3`}>
        {dates.map(({ day, occurrences }) => (
          <View key={day} className="flex-row flex-wrap items-center gap-1.5">
            <Text variant="strong" className="grow">
              {formatRelativeDay(day, today)}
            </Text>
            {occurrences.map(renderPerson)}
          </View>
        ))}
      </View>
    </>
  );
}
