import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useToaster } from '../../context/ToastContext';
import { callAccount } from '../../data/server/calls';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { AccountFrame } from './AccountFrame';
import { CodeForm } from './CodeForm';

/** By a mailed code, which also serves an account that has never had a password. */
export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { backend } = useServices();
  const { tell } = useToaster();
  const email = useAccount().email ?? '';
  const [isSent, setIsSent] = useState(false);

  async function sendCode(): Promise<void> {
    await callAccount(backend, 'requestSignInCode', { email });
    setIsSent(true);
  }

  function finish(): void {
    tell(t('accounts.passwordChanged'));
    navigation.goBack();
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
