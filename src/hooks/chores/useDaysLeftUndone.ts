import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { Day } from '../../../domain/time/days';
import { useFamily } from '../../context/FamilyContext';
import { useLiveEach } from '../../context/useLive';
import { lastUndoneSource } from '../../data/resources/chores';

/**
 * The days from `firstDay` to yesterday on which work is undone, for one member or with null for
 * anyone. Each answer says where to look next, so it takes at most one read for each day.
 */
export function useDaysLeftUndone(memberId: string | null, firstDay: Day): Day[] {
  const { household, today } = useFamily();
  const [days, setDays] = useState<Day[]>([]);
  const asked = [today, ...days].filter((day) => day > firstDay);
  const { states } = useLiveEach(asked.map((day) => lastUndoneSource(household.id, memberId, day)));

  const answers = new Map(asked.map((day, index) => [day, states[index]?.data?.[0]?.dueDate]));
  const found: Day[] = [];
  for (let day = answers.get(today); day && day >= firstDay; day = answers.get(day))
    found.push(day);

  if (!isEqual(found, days)) setDays(found);
  return found;
}
