import type { Household } from '../../../domain/family/household';
import { dayAt, timeAt } from '../../../domain/time/zones';
import type { Unit } from '../../../domain/wallet/amount';
import type { LedgerEntry } from '../../../domain/wallet/wallet';
import type { Catalogue } from '../../../domain/words/catalogues';
import type { Locale } from '../../../domain/words/locale';
import type { Translate } from '../../../domain/words/translator';
import type { HistoryRow } from './choreRows';

export interface Lookup {
  household: Household;
  /** That of the parent who exports. */
  locale: Locale;
  t: Translate;
  nameOf(memberId: string | null): string;
}

interface Column<Row> {
  heading: keyof Catalogue['spreadsheet']['headings'];
  cellOf(row: Row, lookup: Lookup): string | number | null;
}

export type Table<Row> = Column<Row>[];

function localTime(instant: Date | null, { household: { timeZone } }: Lookup): string | null {
  return instant && `${dayAt(instant, timeZone)} ${timeAt(instant, timeZone)}`;
}

function unitName(unit: Unit, currency: string, t: Translate): string {
  return unit === 'money' ? currency : t('spreadsheet.points');
}

// Amounts go out as numbers: as text, a minus sign would be escaped like the start of a formula.

export const ledgerTable: Table<LedgerEntry> = [
  { heading: 'time', cellOf: (entry, lookup) => localTime(entry.createdAt, lookup) },
  { heading: 'member', cellOf: (entry, { nameOf }) => nameOf(entry.memberId) },
  { heading: 'kind', cellOf: (entry, { t }) => t(`spreadsheet.ledgerKinds.${entry.kind}`) },
  { heading: 'amount', cellOf: (entry) => Number(entry.amount) },
  { heading: 'unit', cellOf: (entry, { t }) => unitName(entry.unit, entry.currency, t) },
  { heading: 'reason', cellOf: (entry) => entry.reason },
  { heading: 'recordedBy', cellOf: (entry, { nameOf }) => nameOf(entry.createdBy) },
];

export const choreTable: Table<HistoryRow> = [
  { heading: 'due', cellOf: (row) => `${row.dueDate} ${row.dueTime}` },
  { heading: 'member', cellOf: (row, { nameOf }) => nameOf(row.assigneeId) },
  { heading: 'chore', cellOf: (row) => row.title },
  {
    heading: 'status',
    cellOf: (row, { t }) => t(`spreadsheet.statuses.${row.rejection ? 'rejected' : row.status}`),
  },
  { heading: 'reward', cellOf: (row) => (row.rejection ? null : Number(row.rewardAmount)) },
  {
    heading: 'unit',
    cellOf: (row, { household, t }) =>
      row.rejection ? null : unitName(row.rewardUnit, row.paidIn ?? household.currency, t),
  },
  { heading: 'completed', cellOf: (row, lookup) => localTime(row.completedAt, lookup) },
  { heading: 'reviewedBy', cellOf: (row, { nameOf }) => nameOf(row.reviewedBy) },
  { heading: 'note', cellOf: (row) => row.note },
  { heading: 'sentBack', cellOf: (row, lookup) => localTime(row.rejection?.at ?? null, lookup) },
];
