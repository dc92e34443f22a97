import { stringify } from 'csv-stringify/sync';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { isParent } from '../../../domain/family/member';
import { parseInput } from '../../../domain/input';
import { paths, type Identified } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import { exportRequestSchema, type ExportPage } from '../../../domain/reports';
import { translatorFor } from '../../../domain/words/translator';
import { loadCaller } from '../core/caller';
import { localeOf } from '../core/locale';
import type { Run, SignIn } from '../core/scope';
import { choreRowsOf } from './choreRows';
import { csvDialectOf } from './csvDialect';
import { choreTable, ledgerTable, type Lookup, type Table } from './tables';

const DOCUMENTS_PER_PAGE = 1000;

interface Listing<Document, TimeField, Row> {
  query: Query<Document>;
  timeField: TimeField;
  rowsOf(document: Document): Row[];
  table: Table<Row>;
}

async function exportPage<
  TimeField extends string,
  Document extends Identified & Record<TimeField, Date>,
  Row,
>(
  { query, timeField, rowsOf, table }: Listing<Document, TimeField, Row>,
  lookup: Lookup,
  cursor: ExportPage['cursor'],
): Promise<ExportPage> {
  const ordered = query
    .orderBy(timeField)
    .orderBy(FieldPath.documentId())
    .limit(DOCUMENTS_PER_PAGE);
  const { docs } = await (
    cursor ? ordered.startAfter(new Date(cursor.time), cursor.id) : ordered
  ).get();
  const documents = docs.map((snapshot) => snapshot.data());
  const isFirstPage = cursor === null;
  const records = documents
    .flatMap(rowsOf)
    .map((row) => table.map(({ cellOf }) => cellOf(row, lookup)));
  const headings = table.map(({ heading }) => lookup.t(`spreadsheet.headings.${heading}`));
  const csv = stringify(isFirstPage ? [headings, ...records] : records, {
    ...csvDialectOf(lookup.locale),
    // Without the mark, Excel misreads every letter outside ASCII.
    bom: isFirstPage,
    record_delimiter: 'windows',
    // Where a spreadsheet splits on another mark, bare text could start a cell of its own.
    quoted_string: true,
    escape_formulas: true,
  });
  const last = documents[DOCUMENTS_PER_PAGE - 1];
  return { csv, cursor: last ? { time: last[timeField].toISOString(), id: last.id } : null };
}

/** One page of a CSV file, so that no reply grows with a family's history. */
export async function exportHistory(
  { database }: Run,
  data: unknown,
  signIn: SignIn,
): Promise<ExportPage> {
  const { householdId, kind, cursor } = parseInput(exportRequestSchema, data);
  const { household, caller } = await loadCaller(database, signIn, householdId);
  permit(isParent(caller));

  const members = await database.list(paths.members(householdId));
  const locale = localeOf(caller);
  const lookup: Lookup = {
    household,
    locale,
    t: translatorFor(locale.language),
    nameOf: (memberId) => members.find(({ id }) => id === memberId)?.displayName ?? '',
  };
  if (kind === 'ledger') {
    const query = database.collection(paths.ledger(householdId));
    return exportPage(
      { query, timeField: 'createdAt', rowsOf: (entry) => [entry], table: ledgerTable },
      lookup,
      cursor,
    );
  }
  // Work of any status may have been sent back before.
  const query = database.collection(paths.occurrences(householdId));
  return exportPage(
    { query, timeField: 'dueAt', rowsOf: choreRowsOf, table: choreTable },
    lookup,
    cursor,
  );
}
