import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useAccount } from '../../context/AccountContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { t } from '../../i18n/translate';
import { AccountFrame } from './AccountFrame';
import { CodeForm } from './CodeForm';

export function ConfirmEmailScreen(): ReactNode {
  const { cancelSignIn } = useAccountActions();
  const { email } = useAccount();
  return (
    <AccountFrame title={t('accounts.confirmTitle')}>
      <CodeForm email={email ?? ''} resetsPassword={false} />
      <Button look="quiet" label={t('accounts.otherAddress')} onPress={cancelSignIn} />
    </AccountFrame>
  );
}
