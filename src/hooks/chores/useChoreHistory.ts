import { useState } from 'react';
import { kindOf, type Chore } from '../../../domain/chores/chore';
import { FOR_EVER } from '../../../domain/chores/lookups';
import { useFamily } from '../../context/FamilyContext';
import { useLiveEach } from '../../context/useLive';
import type { ShownOccurrence } from '../../data/outbox/withQueued';
import { historyQuery, occurrenceSource } from '../../data/resources/chores';
import { usePages, type Pages } from '../sync/usePages';
import { useQueuedTicks } from './useOccurrences';

/** Newest first. Older pages are read only once, so each row that is opened gets a listener. */
export function useChoreHistory(chore: Chore, openId: string | undefined): Pages<ShownOccurrence> {
  const { me, today } = useFamily();
  const show = useQueuedTicks();
  const pages = usePages(
    historyQuery(me, chore.id, kindOf(chore) === 'calendar' ? today : FOR_EVER),
  );

  const [openedIds, setOpenedIds] = useState<string[]>([]);
  if (openId && !openedIds.includes(openId)) setOpenedIds([...openedIds, openId]);
  const opened = useLiveEach(openedIds.map((id) => occurrenceSource(me, id))).states.flatMap(
    ({ data }) => data ?? [],
  );

  return {
    ...pages,
    data: pages.data?.map((paged) => show(opened.find(({ id }) => id === paged.id) ?? paged)),
  };
}
