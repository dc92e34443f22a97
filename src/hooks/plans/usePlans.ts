import type { Dinner, Dish } from '../../../domain/dinners/dinner';
import type { FamilyEvent } from '../../../domain/events/event';
import { isParent } from '../../../domain/family/member';
import { addDays, type Day } from '../../../domain/time/days';
import { useViewer } from '../../context/FamilyContext';
import { useHome } from '../../context/HomeContext';
import { useLive, type Live } from '../../context/useLive';
import { BOARD_DAYS } from '../../data/resources/board';
import {
  comingDinnersSource,
  comingEventsSource,
  cookbookSource,
  dinnersSource,
  eventsSource,
  type EventAudience,
} from '../../data/resources/plans';

export interface Plans {
  events: FamilyEvent[];
  dinners: Dinner[];
}

function useEventAudience(): EventAudience {
  const viewer = useViewer();
  const { members } = useHome();
  if (!viewer) return members.map(({ id }) => id);
  return isParent(viewer) ? null : [viewer.id];
}

/** From today on, for as far ahead as this device works offline. */
export function useComingPlans(): Plans {
  const { household, today } = useHome();
  const through = addDays(today, useViewer() ? 1 : BOARD_DAYS - 1);
  const { data: events = [] } = useLive(
    comingEventsSource(household.id, useEventAudience(), through),
  );
  const { data: dinners = [] } = useLive(comingDinnersSource(household.id, today, through));
  return { events, dinners };
}

export function usePlansBetween(from: Day, through: Day, isWanted = true): Live<Plans> {
  const { household } = useHome();
  const audience = useEventAudience();
  const events = useLive(isWanted ? eventsSource(household.id, audience, from, through) : null);
  const dinners = useLive(isWanted ? dinnersSource(household.id, from, through) : null);
  if (!events.data) return { ...events, data: undefined };
  return { ...dinners, data: dinners.data && { events: events.data, dinners: dinners.data } };
}

export function useDishes(): Dish[] {
  return useLive(cookbookSource(useHome().household.id)).data?.dishes ?? [];
}
