import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { useAccount } from '../../context/AccountContext';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUnsentMessageCount } from '../../hooks/chats/useOutgoingMessages';
import { useUnsentCount } from '../../hooks/sync/useOutbox';
import { t } from '../../i18n/translate';

export function SignOutButton(): ReactNode {
  const count = useUnsentCount();
  const messageCount = useUnsentMessageCount();
  const { email, boardOf } = useAccount();
  const signOut = useSignOut();

  function warning(): string {
    if (boardOf) return t('board.signOutText');
    const losses = [
      ...(count > 0 ? [t('accounts.unsentWarning', { count })] : []),
      ...(messageCount > 0 ? [t('chats.unsentWarning', { count: messageCount })] : []),
    ];
    if (losses.length > 0) return losses.join('\n');
    if (email === null) return t('accounts.childSignOut');
    return t('accounts.signOutText');
  }

  async function ask(): Promise<void> {
    const action = t('accounts.signOut');
    if (await confirm({ title: t('accounts.signOutTitle'), message: warning(), action }))
      await signOut();
  }

  return <Button look="neutral" icon="logout" label={t('accounts.signOut')} onPress={ask} />;
}
