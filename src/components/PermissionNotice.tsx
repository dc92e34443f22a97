import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { usePush } from '../context/PushContext';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { Notice } from './Notice';
import { Touch } from './Touch';

/** The way to turn notifications on. Nothing, if they are on. */
export function PermissionNotice({ onDecline }: { onDecline?(): void }): ReactNode {
  const { permission, askPermission } = usePush();
  if (permission === 'denied') {
    const text = t('reminders.denied');
    return (
      <Touch label={text} onPress={() => void Linking.openSettings()}>
        <Notice tone="warning" icon="notifications-off" text={text} />
      </Touch>
    );
  }
  return (
    permission === 'undetermined' && (
      <Notice icon="notifications-active" text={t('reminders.offer')}>
        {onDecline && <Button look="quiet" label={t('common.notNow')} onPress={onDecline} />}
        <Button label={t('reminders.turnOn')} onPress={askPermission} />
      </Notice>
    )
  );
}
