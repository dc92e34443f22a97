import { useEffect, useEffectEvent } from 'react';
import { keyOfOccurrence } from '../../domain/chores/occurrence';
import type { Destination } from '../../domain/reminders/notification';
import { useMembership } from '../context/MembershipContext';
import { usePhoneState } from '../context/PhoneStateContext';
import { usePush } from '../context/PushContext';
import { useToaster } from '../context/ToastContext';
import { t } from '../i18n/translate';
import type { ScreenProps } from '../screens/routes';
import type { PushMessage } from '../services/push';

type Navigation = ScreenProps<'Tabs'>['navigation'];

const tabs = { today: 'Today', wallet: 'Wallet', lists: 'Lists' } as const;

function goTo(navigation: Navigation, destination: Destination): void {
  if (destination.screen === 'chore') {
    const { occurrenceId } = destination;
    navigation.navigate('ChoreDetail', {
      choreId: keyOfOccurrence(occurrenceId).choreId,
      occurrenceId,
    });
  } else if (destination.screen === 'chat') {
    navigation.navigate('Chat', {
      householdId: destination.chatHouseholdId,
      groupId: destination.groupId,
    });
  } else {
    navigation.navigate('Tabs', { screen: tabs[destination.screen] }, { pop: true });
  }
}

function isOpenChat(
  navigation: Navigation,
  { chatHouseholdId, groupId }: Destination & { screen: 'chat' },
): boolean {
  const params = navigation.getState().routes.at(-1)?.params;
  return Boolean(
    params &&
    'groupId' in params &&
    params.groupId === groupId &&
    params.householdId === chatHouseholdId,
  );
}

/** Follows a tapped notification, and shows one that arrives in the open app as a toast. */
export function usePushMessages(navigation: Navigation): void {
  const { message, setMessage } = usePush();
  const { householdId, householdIds } = useMembership();
  const { remember } = usePhoneState();
  const { showPush } = useToaster();
  // It is not for whoever holds the phone next.
  useEffect(() => () => showPush(null), [showPush]);

  const handle = useEffectEvent((received: PushMessage) => {
    const { title, body, destination, wasTapped } = received;
    const isForOtherHousehold = destination.householdId !== householdId;
    // The message stays, and is handled again once that household is open.
    if (wasTapped && isForOtherHousehold && householdIds.includes(destination.householdId)) {
      return remember({ householdId: destination.householdId });
    }
    setMessage(null);
    if (destination.screen === 'chat' && isOpenChat(navigation, destination)) return;
    if (!wasTapped) {
      showPush({
        text: `${title}\n${body}`,
        action: {
          label: t('common.open'),
          onPress: () => setMessage({ ...received, wasTapped: true }),
        },
      });
    } else if (!isForOtherHousehold) {
      goTo(navigation, destination);
    }
  });

  useEffect(() => {
    if (message) handle(message);
  }, [message]);
}
