import type { ExportKind } from '../../../domain/reports';
import { useFamily } from '../../context/FamilyContext';
import { useServices } from '../../context/ServicesContext';
import { fetchExport } from '../../data/resources/history';
import { shareCsv } from '../../services/shareFile';

export function useShareHistory(): (kind: ExportKind) => Promise<void> {
  const { backend } = useServices();
  const { household, today } = useFamily();
  return async (kind) =>
    shareCsv(`chorelark-${kind}-${today}.csv`, await fetchExport(backend, household.id, kind));
}
