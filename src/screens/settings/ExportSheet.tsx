import type { ReactNode } from 'react';
import { exportKinds } from '../../../domain/reports';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useShareHistory } from '../../hooks/family/useShareHistory';
import { t } from '../../i18n/translate';

export function ExportSheet(): ReactNode {
  const share = useShareHistory();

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
