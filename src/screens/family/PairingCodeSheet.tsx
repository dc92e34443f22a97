import type { ReactNode } from 'react';
import { CodeMaker } from '../../components/CodeMaker';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function PairingCodeSheet({ route: { params } }: ScreenProps<'PairingCode'>): ReactNode {
  const { nameOf } = useFamily();
  const createPairingCode = useCommand('createPairingCode');
  return (
    <Sheet title={t('family.pair')}>
      <Text>{t('family.pairText', { name: nameOf(params.memberId) })}</Text>
      <CodeMaker create={() => createPairingCode(params)} hint={t('family.pairHint')} />
    </Sheet>
  );
}
