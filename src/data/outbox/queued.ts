import type { ChoreReward } from '../../../domain/chores/chore';
import { groupBy } from '../../../domain/collections';
import type { CommandInput, CommandName } from '../../../domain/commands';
import { paths } from '../../../domain/paths';
import type { Day } from '../../../domain/time/days';

interface Command<Name extends CommandName> {
  name: Name;
  input: CommandInput<Name>;
  /** The chore's title or the item's text, for messages about the command. */
  subject: string;
  /** It waits a few seconds, in which it can be undone. */
  isHeld?: boolean;
}

interface TickCommand<Name extends CommandName> extends Command<Name> {
  shownOn: Day;
  shownReward?: ChoreReward;
  shownCurrency?: string;
}

export type Queueable =
  | TickCommand<'tickChore'>
  | TickCommand<'tickStep'>
  | TickCommand<'takeBackTick'>
  | Command<'addListItem'>
  | Command<'editListItem'>
  | Command<'deleteListItems'>;

export type QueuedCommand = Queueable & {
  clientId: string;
  householdId: string;
  queuedAt: Date;
  /** The server has carried it out, but the phone's data may not show that yet. */
  isAnswered: boolean;
  /** How often the server itself has failed it. */
  faults: number;
};

export function isUnsent({ isAnswered }: QueuedCommand): boolean {
  return !isAnswered;
}

export const FAULTS_ALLOWED = 5;

export function isSetAside({ faults }: QueuedCommand): boolean {
  return faults >= FAULTS_ALLOWED;
}

/** The occurrence or the list that a command is about. Order holds only within one lane. */
function laneOf({ name, input, householdId }: QueuedCommand): string {
  switch (name) {
    case 'tickChore':
    case 'tickStep':
    case 'takeBackTick':
      return `${paths.occurrences(householdId)}/${input.occurrenceId}`;
    case 'addListItem':
    case 'editListItem':
    case 'deleteListItems':
      return paths.items(input.listHouseholdId ?? householdId, input.listId);
  }
}

/** The first unsent command of each lane, oldest first. */
export function laneLeaders(commands: readonly QueuedCommand[]): QueuedCommand[] {
  const unsent = commands.filter(isUnsent);
  return [...groupBy(unsent, laneOf).values()].flatMap((lane) => lane.slice(0, 1));
}
