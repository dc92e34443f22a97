import { useState } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { without } from '../../../domain/collections';
import { nextScheduledDay } from '../../../domain/schedule/calendar';
import { laterDay, type Day } from '../../../domain/time/days';
import { useFamily } from '../../context/FamilyContext';
import { useLiveEach } from '../../context/useLive';
import type { ShownOccurrence } from '../../data/outbox/withQueued';
import { daySource, historyQuery } from '../../data/resources/chores';
import { usePages, type Pages } from '../sync/usePages';
import { useQueuedTicks } from './useOccurrences';

interface ChoreHistory extends Pages<ShownOccurrence> {
  /** Older pages are read only once, so a row that may be acted on needs a listener of its own. */
  keepFresh(occurrence: Occurrence): void;
}

/** Newest first. The next one is listed too, so that it can be ticked ahead of its day. */
export function useChoreHistory(chore: Chore): ChoreHistory {
  const { me, today } = useFamily();
  const show = useQueuedTicks();
  const pages = usePages(
    historyQuery(me, chore.id, laterDay(today, nextScheduledDay(chore, today))),
  );
  const [watchedDays, setWatchedDays] = useState<Day[]>([]);
  const { states } = useLiveEach(watchedDays.map((day) => daySource(me, day)));
  const freshByDay = new Map(watchedDays.map((day, index) => [day, states[index]?.data]));

  const current = pages.data?.flatMap(
    (paged) => freshByDay.get(paged.dueDate)?.filter(({ id }) => id === paged.id) ?? paged,
  );
  return {
    ...pages,
    data: current?.map(show),
    keepFresh: ({ dueDate }) => setWatchedDays([...without(watchedDays, dueDate), dueDate]),
  };
}
