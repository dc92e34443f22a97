import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { useAccount } from '../../context/AccountContext';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUnsentCount } from '../../hooks/sync/useOutbox';
import { t } from '../../i18n/translate';

export function SignOutButton(): ReactNode {
  const count = useUnsentCount();
  const { email } = useAccount();
  const signOut = useSignOut();

  function warning(): string {
    if (count > 0) return t('accounts.unsentWarning', { count });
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
