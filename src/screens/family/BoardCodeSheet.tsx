import type { ReactNode } from 'react';
import { CodeMaker } from '../../components/CodeMaker';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function BoardCodeSheet({ route: { params } }: ScreenProps<'BoardCode'>): ReactNode {
  const createBoardCode = useCommand('createBoardCode');
  return (
    <Sheet title={t('board.pairAnother')}>
      <Text>{t('board.codeText')}</Text>
      <CodeMaker create={() => createBoardCode(params)} hint={t('board.codeHint')} />
    </Sheet>
  );
}
