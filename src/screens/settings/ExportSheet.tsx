import type { ReactNode } from 'react';
import { exportKinds, type ExportKind } from '../../../domain/reports';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useServices } from '../../context/ServicesContext';
import { fetchExport } from '../../data/server/calls';
import { t } from '../../i18n/translate';
import { shareCsv } from '../../services/shareFile';

export function ExportSheet(): ReactNode {
  const { backend } = useServices();
  const { household, today } = useFamily();

  async function share(kind: ExportKind): Promise<void> {
    await shareCsv(
      `chorelark-${kind}-${today}.csv`,
      await fetchExport(backend, household.id, kind),
    );
  }

  return (
    <Sheet title={t('settings.export')}>
      <Text>{t('settings.exportHelp')}</Text>
      {exportKinds.map((kind) => (
        <Button
          key={kind}
          look="secondary"
          icon="ios-share"
          label={t(`settings.exports.${kind}`)}
          onPress={() => share(kind)}
        />
      ))}
    </Sheet>
  );
}
