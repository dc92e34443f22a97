import type { CommandDraft, CommandInput, CommandName } from '../commands';
import type { Reason } from '../refusal';
import { scheduleFields } from '../schedule/schedule';
import { changesBetween } from './changes';

export interface EditRules<Field extends string = string> {
  /** The field that says which one is meant. None where it is the household itself. */
  id?: Field;
  /** Fields that mean nothing apart, such as an amount and its unit. */
  together?: Field[][];
  /** What an edit is told if someone has deleted its subject meanwhile. */
  gone: Reason;
}

/** A field of any member of a union. */
type FieldOf<Input> = Input extends unknown ? keyof Input & string : never;

/** The commands that take only the changes to something that is stored. */
export const editRules = {
  saveChore: {
    id: 'choreId',
    together: [['rewardAmount', 'rewardUnit'], [...scheduleFields]],
    gone: 'choreGone',
  },
  saveEvent: {
    id: 'eventId',
    together: [['startTime', 'endTime', 'extraDays'], [...scheduleFields]],
    gone: 'eventGone',
  },
  saveTrip: { id: 'absenceId', together: [['from', 'through']], gone: 'absenceGone' },
  saveTwoHomes: { id: 'memberId', together: [['from', 'awayDays']], gone: 'absenceGone' },
  saveAllowance: {
    id: 'memberId',
    together: [
      ['amount', 'unit'],
      ['period', 'weekday', 'dayOfMonth'],
    ],
    gone: 'allowanceGone',
  },
  saveReward: { id: 'rewardId', together: [['amount', 'unit']], gone: 'rewardGone' },
  saveGoal: { id: 'goalId', together: [['amount', 'unit']], gone: 'goalGone' },
  saveList: { id: 'listId', gone: 'listGone' },
  saveChatGroup: { id: 'groupId', gone: 'chatGone' },
  updateProfile: { id: 'memberId', gone: 'memberGone' },
  updateHousehold: { gone: 'notMember' },
  savePreferences: { together: [['quietStart', 'quietEnd']], gone: 'notMember' },
} satisfies { [Name in CommandName]?: EditRules<FieldOf<CommandInput<Name>>> };

export type EditName = keyof typeof editRules;

export function isEditName(name: CommandName): name is EditName {
  return name in editRules;
}

/** What an edit sheet sends: which one it is about, and what was changed since it opened. */
export function editBetween<Name extends EditName>(
  name: Name,
  before: Partial<CommandInput<Name>>,
  after: CommandInput<Name>,
): CommandDraft<Name> {
  const { id, together }: EditRules = editRules[name];
  const address = Object.entries(after).filter(([field]) => field === id);
  const edit: object = {
    ...Object.fromEntries(address),
    ...changesBetween(before, after, together),
    mustExist: true,
  };
  return edit as CommandDraft<Name>;
}
