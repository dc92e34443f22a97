import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { afterConfirming } from '../../components/confirm';
import { useAccount } from '../../context/AccountContext';
import { useToaster } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { t } from '../../i18n/translate';
import { AccountFrame } from './AccountFrame';
import { CodeForm } from './CodeForm';

export function ConfirmEmailScreen(): ReactNode {
  const { cancelSignIn, deleteAccount } = useAccountActions();
  const { email } = useAccount();
  const { tell } = useToaster();
  const question = {
    title: t('accounts.deleteQuestion'),
    message: t('common.cannotUndo'),
    action: t('common.delete'),
  };

  async function deleteAndLeave(): Promise<void> {
    await deleteAccount({ householdIdsToDelete: [] });
    await cancelSignIn();
    tell(t('accounts.deleted'));
  }

  return (
    <AccountFrame title={t('accounts.confirmTitle')}>
      <CodeForm email={email ?? ''} resetsPassword={false} />
      <Button look="quiet" label={t('accounts.otherAddress')} onPress={cancelSignIn} />
      <Button
        look="quiet"
        label={t('accounts.deleteTitle')}
        onPress={afterConfirming(question, deleteAndLeave)}
      />
    </AccountFrame>
  );
}
