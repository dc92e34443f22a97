import type { ReactNode } from 'react';
import { isParent, may } from '../../../domain/family/member';
import { notificationKinds, type NotificationKind } from '../../../domain/reminders/notification';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/form/Toggle';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';

function KindToggle({ kind }: { kind: NotificationKind }): ReactNode {
  const { me } = useFamily();
  const setNotification = useCommand('setNotification');
  return (
    <Toggle
      label={t(`reminders.kinds.${kind}`)}
      value={!me.mutedNotifications.includes(kind)}
      onChange={(isOn) => setNotification({ kind, isOn })}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { me } = useFamily();
  const kinds = notificationKinds
    .filter((kind) => kind !== 'submissions' || may(me, 'approve'))
    .filter((kind) => kind !== 'gifts' || isParent(me));
  return (
    <Screen title={t('reminders.title')}>
      <Scroll>
        <PermissionNotice />
        <Card>
          {kinds.map((kind) => (
            <KindToggle key={kind} kind={kind} />
          ))}
        </Card>
        {isParent(me) && <Hint className="px-1">{t('reminders.forChildren')}</Hint>}
      </Scroll>
    </Screen>
  );
}
