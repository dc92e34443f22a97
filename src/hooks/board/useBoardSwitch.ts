import { Refusal } from '../../../domain/refusal';
import { confirm } from '../../components/confirm';
import { useMemberData } from '../../context/MemberDataContext';
import { usePush } from '../../context/PushContext';
import { useServices } from '../../context/ServicesContext';
import { isUnsent } from '../../data/outbox/queued';
import type { AccountActions } from '../../data/resources/account';
import { t } from '../../i18n/translate';
import { useAccountActions } from '../account/useAccountActions';
import { useUnsentMessageCount } from '../chats/useOutgoingMessages';

/** Changes the sign-in, and leaves nothing of the earlier one on the device. */
function useCleanSwitch(): (change: () => Promise<void>) => Promise<void> {
  const { outbox, chats } = useMemberData();
  return async (change) => {
    await outbox.release();
    if (outbox.commands.some(isUnsent)) throw new Refusal('changesStillWaiting');
    await change();
    // The next sign-in clears the cache as it opens its own.
    await Promise.all([outbox.wipe(), chats.wipe()]);
  };
}

export function useOpenBoard(): AccountActions['openBoard'] {
  const { openBoard } = useAccountActions();
  const { push } = useServices();
  const { registerAgain } = usePush();
  const switchCleanly = useCleanSwitch();
  const count = useUnsentMessageCount();
  const question = {
    title: t('chats.discardUnsentTitle'),
    message: t('chats.unsentWarning', { count }),
    action: t('common.discard'),
  };
  return async (input) => {
    if (count > 0 && !(await confirm(question))) return;
    await switchCleanly(() => openBoard(input)).catch((error: unknown) => {
      // If only the reply was lost, the server has stopped this device's pushes already.
      registerAgain();
      throw error;
    });
    await push.clearShown();
  };
}

export function useLeaveBoard(): AccountActions['switchProfile'] {
  const { switchProfile } = useAccountActions();
  const switchCleanly = useCleanSwitch();
  return (input) => switchCleanly(() => switchProfile(input));
}
