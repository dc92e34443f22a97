import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Household } from '../../../domain/family/household';
import { dayAt, timeAt } from '../../../domain/time/zones';
import type { Unit } from '../../../domain/wallet/amount';
import type { LedgerEntry } from '../../../domain/wallet/wallet';

export interface Lookup {
  household: Household;
  nameOf(memberId: string | null): string;
}

/** Each column's heading, and how a row fills it. */
export type Table<Row> = Record<string, (row: Row, lookup: Lookup) => string | number | null>;

function localTime(instant: Date | null, { household: { timeZone } }: Lookup): string | null {
  return instant && `${dayAt(instant, timeZone)} ${timeAt(instant, timeZone)}`;
}

function unitName(unit: Unit, currency: string): string {
  return unit === 'money' ? currency : unit;
}

// Amounts go out as numbers: as text, a minus sign would be escaped like the start of a formula.

export const ledgerTable: Table<LedgerEntry> = {
  Time: (entry, lookup) => localTime(entry.createdAt, lookup),
  Member: (entry, { nameOf }) => nameOf(entry.memberId),
  Kind: (entry) => entry.kind,
  Amount: (entry) => Number(entry.amount),
  Unit: (entry) => unitName(entry.unit, entry.currency),
  Reason: (entry) => entry.reason,
  'Recorded by': (entry, { nameOf }) => nameOf(entry.createdBy),
};

export const choreTable: Table<Occurrence> = {
  Due: (occurrence) => `${occurrence.dueDate} ${occurrence.dueTime}`,
  Member: (occurrence, { nameOf }) => nameOf(occurrence.assigneeId),
  Chore: (occurrence) => occurrence.title,
  Status: (occurrence) => occurrence.status,
  Reward: (occurrence) => Number(occurrence.rewardAmount),
  Unit: (occurrence, { household }) => unitName(occurrence.rewardUnit, household.currency),
  Completed: (occurrence, lookup) => localTime(occurrence.completedAt, lookup),
  'Reviewed by': (occurrence, { nameOf }) => nameOf(occurrence.reviewedBy),
  Note: (occurrence) => occurrence.note,
};
