import type { ReactNode } from 'react';
import { afterConfirming } from '../../components/confirm';
import { Row } from '../../components/Row';
import { useToaster } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { t } from '../../i18n/translate';

const question = {
  title: t('accounts.signOutElsewhereTitle'),
  message: t('accounts.signOutElsewhereText'),
  action: t('accounts.signOut'),
};

export function SignOutElsewhereRow(): ReactNode {
  const { signOutElsewhere } = useAccountActions();
  const { tell } = useToaster();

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
