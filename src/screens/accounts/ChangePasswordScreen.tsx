import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useToaster } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useStillOpen } from '../../hooks/ui/useStillOpen';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { AccountFrame } from './AccountFrame';
import { CodeForm } from './CodeForm';

/** By a mailed code, which also serves an account that has never had a password. */
export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { requestCode } = useAccountActions();
  const { tell } = useToaster();
  const isStillOpen = useStillOpen();
  const email = useAccount().email ?? '';
  const [isSent, setIsSent] = useState(false);

  async function sendCode(): Promise<void> {
    await requestCode(email);
    setIsSent(true);
  }

  function finish(): void {
    tell(t('accounts.passwordChanged'));
    if (isStillOpen()) navigation.goBack();
  }

  return (
    <AccountFrame title={t('accounts.changePassword')}>
      {isSent ? (
        <CodeForm email={email} resetsPassword onConfirmed={finish} />
      ) : (
        <>
          <Text>{t('accounts.changeByCode', { email })}</Text>
          <Button label={t('accounts.sendCode')} onPress={sendCode} />
        </>
      )}
    </AccountFrame>
  );
}
