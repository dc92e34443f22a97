import { groupBy, sortBy } from '../../../domain/collections';
import type { CommandName } from '../../../domain/commands';
import type { Reason } from '../../../domain/refusal';

/** The server's first answer to a command. */
export interface Answer {
  at: Date;
  name: CommandName;
  input: any;
  outcome: 'done' | Reason;
  /** It was accepted, and wrote more than its receipt. A second tick of the same work does not. */
  isAction: boolean;
}

export interface Fault {
  what: string;
  at: Date;
  /** The chore or occurrence that it first showed on. */
  subjectId?: string;
}

/** What happened in a simulation, and what went wrong. */
export class Journal {
  /** By `clientId`, oldest first. */
  readonly answers = new Map<string, Answer>();
  /** One entry each time, for mishaps and for the cases that a run ought to meet. */
  readonly circumstances: string[] = [];
  readonly faults: Fault[] = [];

  constructor(private readonly clock: { now: Date }) {}

  note(circumstance: string) {
    this.circumstances.push(circumstance);
  }

  fault(what: string, subjectId?: string) {
    if (!this.faults.some((fault) => fault.what === what))
      this.faults.push({ what, at: this.clock.now, subjectId });
  }

  /** The commands for a fault's chore, and the trips, that came before it. */
  storyOf({ at, subjectId }: Fault) {
    const choreId = subjectId?.split('_')[0];
    return [...this.answers.values()]
      .filter((answer) => answer.at <= at)
      .map(
        (one) => `${one.at.toISOString()} ${one.name} ${JSON.stringify(one.input)} ${one.outcome}`,
      )
      .filter((line) => choreId && new RegExp(`"${choreId}["_]|absenceId`).test(line));
  }
}

/** A row for each kind of command. */
export function countByKind(answers: Answer[]) {
  const rows = [...groupBy(answers, ({ name }) => name)].map(([command, ofKind]) => {
    const actions = ofKind.filter(({ isAction }) => isAction).length;
    const refused = ofKind.filter(({ outcome }) => outcome !== 'done').length;
    return { command, actions, refused, changedNothing: ofKind.length - actions - refused };
  });
  return sortBy(rows, ({ actions }) => -actions);
}
