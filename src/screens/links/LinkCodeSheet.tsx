import type { ReactNode } from 'react';
import { formatCode } from '../../../domain/family/codes';
import { CodeMaker } from '../../components/CodeMaker';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

export function LinkCodeSheet(): ReactNode {
  const { household } = useFamily();
  const createLinkCode = useCommand('createLinkCode');
  return (
    <Sheet title={t('links.code')}>
      <Text>{t('links.codeText')}</Text>
      <CodeMaker
        create={() => createLinkCode({})}
        hint={t('common.worksOnce')}
        messageFor={(code) =>
          t('links.shareMessage', { name: household.name, code: formatCode(code) })
        }
      />
    </Sheet>
  );
}
