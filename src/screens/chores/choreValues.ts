import { kindOf, type ChoreTerms } from '../../../domain/chores/chore';
import type { CommandInput } from '../../../domain/commands';
import { isParent } from '../../../domain/family/member';
import type { Repeat, WeekOfMonth } from '../../../domain/schedule/schedule';
import { laterDay, type Day, type Weekday } from '../../../domain/time/days';
import { timeAt, type Time } from '../../../domain/time/zones';
import { mainUnit } from '../../../domain/wallet/wallet';
import type { Family } from '../../context/FamilyContext';

/** The fields of every kind of repeat, with text where text is typed. */
export interface ScheduleValues {
  dueDate: Day;
  lastDay: Day | null;
  repeat: Repeat;
  repeatEvery: string;
  repeatDays: Weekday[];
  repeatWeeks: WeekOfMonth[];
}

export interface ChoreValues extends Omit<ChoreTerms, 'priceVersion'>, ScheduleValues {
  choreId: string;
  notes: string;
  assigneeIds: string[];
}

const USUAL_TIMES: Time[] = ['18:00', '20:00', '22:00'];
const USUAL_REMINDER_MINUTES = 30;

export const usualRepeatFields = { repeatEvery: '2', repeatDays: [], repeatWeeks: [] };

export function valuesOfDraft(draft: CommandInput<'saveChore'>): ChoreValues {
  const values = { ...usualRepeatFields, ...draft };
  return { ...values, notes: draft.notes ?? '', repeatEvery: String(values.repeatEvery) };
}

/** A calendar repeat keeps its first date, which its weekday or day of the month comes from. */
export function valuesOfCopy(
  choreId: string,
  draft: CommandInput<'saveChore'>,
  { today, memberOf }: Family,
): ChoreValues {
  const { dueDate, lastDay, assigneeIds } = draft;
  return {
    ...valuesOfDraft(draft),
    choreId,
    assigneeIds: assigneeIds.filter((id) => memberOf(id)?.active),
    dueDate: kindOf(draft) === 'calendar' ? dueDate : laterDay(dueDate, today),
    lastDay: lastDay !== null && lastDay >= today ? lastDay : null,
  };
}

/** Parents do not check each other's work, unless they ask to. */
export function usuallyNeedsApproval(
  assigneeIds: string[],
  { household, members }: Family,
): boolean {
  const isForParentsAlone =
    assigneeIds.length > 0 && members.filter(({ id }) => assigneeIds.includes(id)).every(isParent);
  return household.approvalByDefault && !isForParentsAlone;
}

/** An only child is picked already, as is someone who is alone or is a child themselves. */
function obviousAssignees({ me, members }: Family): string[] {
  const children = members.filter((member) => !isParent(member));
  if (!isParent(me) || members.length === 1) return [me.id];
  return children.length === 1 ? children.map(({ id }) => id) : [];
}

export function valuesOfNewChore(
  choreId: string,
  day: Day,
  family: Family,
  now: Date,
): ChoreValues {
  const { household, today } = family;
  // A chore added in the evening should not start out overdue.
  const earliest = day > today ? '00:00' : timeAt(now, household.timeZone);
  const assigneeIds = obviousAssignees(family);
  return {
    ...usualRepeatFields,
    choreId,
    title: '',
    notes: '',
    picture: null,
    steps: [],
    assigneeIds,
    sharing: 'each',
    isOptional: false,
    dueDate: laterDay(day, today),
    dueTime: USUAL_TIMES.find((time) => time > earliest) ?? '23:59',
    repeat: 'none',
    lastDay: null,
    rewardAmount: '',
    rewardUnit: mainUnit(household.rewardMode),
    requiresApproval: usuallyNeedsApproval(assigneeIds, family),
    reminderOffsetsMin: [USUAL_REMINDER_MINUTES],
  };
}
