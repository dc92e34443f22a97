import type { Chore } from '../chores/chore';
import type { Occurrence } from '../chores/occurrence';
import type { Household } from '../family/household';

export interface Surroundings {
  household: Pick<Household, 'timeZone' | 'absences' | 'weekStart' | 'currency'>;
  /** Those who are still members. */
  activeIds: readonly string[];
  now: Date;
}

/** A chore and all of its occurrences, each converted by itself. */
export interface Upgrading extends Surroundings {
  chore: Chore;
  occurrences: readonly Occurrence[];
}
