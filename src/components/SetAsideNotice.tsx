import type { ReactNode } from 'react';
import { useSetAside } from '../hooks/sync/useOutbox';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { afterConfirming } from './confirm';
import { Notice } from './Notice';

const CHANGES_NAMED = 3;

/** Offers Retry and Discard for ticks and edits that the server keeps failing. */
export function SetAsideNotice(): ReactNode {
  const { commands, retry, discard } = useSetAside();
  const count = commands.length;
  if (count === 0) return null;

  const changes = commands
    .slice(0, CHANGES_NAMED)
    .map(({ name, subject }) => t(`common.queued.${name}`, { subject }))
    .join('\n');
  const question = {
    title: t('common.discardUnsentTitle', { count }),
    message: changes,
    action: t('common.discard'),
  };

  return (
    <Notice
      tone="warning"
      icon="sync-problem"
      text={`${t('common.setAside', { count })}\n${changes}`}
    >
      <Button
        look="quiet"
        label={t('common.discard')}
        onPress={afterConfirming(question, discard)}
      />
      <Button label={t('common.retry')} onPress={retry} />
    </Notice>
  );
}
