import { range } from '../collections';
import { addDays, daysBetween, type Day } from '../time/days';

export const FORTNIGHT = 14;

export interface Trip {
  id: string;
  kind: 'trip';
  /** Null when everyone is away. */
  memberId: string | null;
  from: Day;
  through: Day;
}

/** A standing two-week pattern, for a child with two homes. */
export interface TwoHomes {
  id: string;
  kind: 'twoHomes';
  memberId: string;
  /** The first day of the first fortnight. */
  from: Day;
  /** Which days of each fortnight, from 0 to 13, are spent in the other home. */
  awayDays: number[];
}

export type Absence = Trip | TwoHomes;

function covers(absence: Absence, day: Day): boolean {
  if (day < absence.from) return false;
  if (absence.kind === 'trip') return day <= absence.through;
  return absence.awayDays.includes(daysBetween(absence.from, day) % FORTNIGHT);
}

export function isAway(absences: readonly Absence[], memberId: string, day: Day): boolean {
  return absences.some(
    (absence) => (absence.memberId ?? memberId) === memberId && covers(absence, day),
  );
}

export function twoHomesOf(absences: readonly Absence[], memberId: string): TwoHomes | undefined {
  return absences
    .filter((absence) => absence.kind === 'twoHomes')
    .find((pattern) => pattern.memberId === memberId);
}

/** The first day from this one on which any of them is home, looking a year ahead at most. */
export function firstDayHome(
  absences: readonly Absence[],
  memberIds: readonly string[],
  from: Day,
): Day {
  const wait = range(366).find((days) =>
    memberIds.some((id) => !isAway(absences, id, addDays(from, days))),
  );
  return addDays(from, wait ?? 0);
}
