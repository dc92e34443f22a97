import type { ReactNode } from 'react';
import type { Pages } from '../hooks/sync/usePages';
import { t } from '../i18n/translate';
import { Button } from './Button';

export function ShowOlder({ pages }: { pages: Pages<unknown> }): ReactNode {
  return (
    pages.hasOlder && (
      <Button look="plain" label={t('common.showOlder')} onPress={pages.loadOlder} />
    )
  );
}
