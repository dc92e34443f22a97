import type { ExportKind, ExportPage } from '../../../domain/reports';
import type { Backend } from '../server/backend';
import { call } from '../server/calls';

export async function fetchExport(
  backend: Backend,
  householdId: string,
  kind: ExportKind,
): Promise<string> {
  let csv = '';
  let cursor: ExportPage['cursor'] = null;
  do {
    const page: ExportPage = await call(backend, 'exportHistory', { householdId, kind, cursor });
    csv += page.csv;
    cursor = page.cursor;
  } while (cursor !== null);
  return csv;
}
