import type { Calendar } from '../schedule/calendar';
import type { Day, Weekday } from '../time/days';
import type { EventTerms } from './commands';

/** Stands in `audienceIds` for an event that is the whole family's. */
export const EVERYONE = 'everyone';

export interface EventRecord {
  id: string;
  householdId: string;
  createdBy: string;
  createdByChild: boolean;
  /** The household's when the event was made, for the same reason as a chore's. */
  weekStart: Weekday;
  /** The starts that were deleted from a series. */
  skippedDays: Day[];
}

/** Only the rule is stored. Its days are worked out on reading. */
export type EventRule = EventRecord & EventTerms & Calendar;

/** Worked out from the rule, so that no query has to read events that are over or far ahead. */
export interface EventLookups {
  audienceIds: string[];
  /** It has no day after this one. */
  endsOn: Day;
  /**
   * The first start that is not over yet. A job moves it on at `advanceAt`. For a weekly camp from
   * Friday 5 to Sunday 7 February, it is the 5th until Sunday ends, and then the 12th.
   */
  nextDay: Day | null;
  advanceAt: Date | null;
  isOver: boolean;
}

export type FamilyEvent = EventRule & EventLookups & { remindAt: Date | null };

export function isEventFor(
  { memberIds }: Pick<EventTerms, 'memberIds'>,
  memberId: string,
): boolean {
  return memberIds.length === 0 || memberIds.includes(memberId);
}
