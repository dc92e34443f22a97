import type { ExportKind } from '../../../domain/reports';
import { useFamily } from '../../context/FamilyContext';
import { useServices } from '../../context/ServicesContext';
import { fetchExport } from '../../data/resources/history';
import { t } from '../../i18n/translate';
import { shareCsv } from '../../services/shareFile';

export function useShareHistory(): (kind: ExportKind) => Promise<void> {
  const { backend } = useServices();
  const { household, today } = useFamily();
  return async (kind) =>
    shareCsv(
      t(`spreadsheet.fileNames.${kind}`, { day: today }),
      await fetchExport(backend, household.id, kind),
    );
}
