import type { CommandInput } from '../../../domain/commands';
import { isParent } from '../../../domain/family/member';
import { laterDay, type Day } from '../../../domain/time/days';
import { timeAt, type Time } from '../../../domain/time/zones';
import { mainUnit } from '../../../domain/wallet/wallet';
import type { Family } from '../../context/FamilyContext';

/** The chore editor's fields, with text where text is typed. */
export type ChoreValues = Omit<CommandInput<'saveChore'>, 'notes' | 'repeatEvery'> & {
  notes: string;
  repeatEvery: string;
};

const USUAL_TIMES: Time[] = ['18:00', '20:00', '22:00'];
const USUAL_REMINDER_MINUTES = 30;

export function valuesOfDraft(draft: CommandInput<'saveChore'>): ChoreValues {
  return { ...draft, notes: draft.notes ?? '', repeatEvery: String(draft.repeatEvery) };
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
  return {
    choreId,
    title: '',
    notes: '',
    picture: null,
    assigneeIds: obviousAssignees(family),
    sharing: 'each',
    dueDate: laterDay(day, today),
    dueTime: USUAL_TIMES.find((time) => time > earliest) ?? '23:59',
    repeat: 'none',
    repeatDays: [],
    repeatEvery: '2',
    rewardAmount: '',
    rewardUnit: mainUnit(household.rewardMode),
    requiresApproval: household.approvalByDefault,
    reminderOffsetsMin: [USUAL_REMINDER_MINUTES],
  };
}
