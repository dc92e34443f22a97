import type { ReactNode } from 'react';
import { afterConfirming } from '../../components/confirm';
import { Row } from '../../components/Row';
import { useToaster } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { t } from '../../i18n/translate';

export function SignOutElsewhereRow(): ReactNode {
  const { signOutElsewhere } = useAccountActions();
  const { tell } = useToaster();
  const question = {
    title: t('accounts.signOutElsewhereTitle'),
    message: t('accounts.signOutElsewhereText'),
    action: t('accounts.signOut'),
  };

  async function signOutAndTell(): Promise<void> {
    await signOutElsewhere();
    tell(t('accounts.signedOutElsewhere'));
  }

  return (
    <Row
      icon="phonelink-erase"
      title={t('accounts.signOutElsewhere')}
      detail={t('accounts.forLostPhone')}
      onPress={afterConfirming(question, signOutAndTell)}
    />
  );
}
