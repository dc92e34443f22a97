import type { ReactNode } from 'react';
import { accountCalls } from '../../../domain/accounts/calls';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { AccountFrame } from './AccountFrame';

export function PairPhoneScreen(): ReactNode {
  const { pairPhone } = useAccountActions();
  const form = useCheckedForm({
    schema: accountCalls.pairPhone,
    initial: { code: '', pin: '' },
    showsFailure: true,
    onSubmit: pairPhone,
  });
  return (
    <AccountFrame title={t('accounts.pairTitle')}>
      <Text>{t('accounts.pairHelp')}</Text>
      <TextField {...form.bind('code')} kind="code" label={t('accounts.pairingCode')} />
      <TextField
        {...form.bind('pin')}
        kind="pin"
        label={t('accounts.childsPin')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('common.continue')} />
    </AccountFrame>
  );
}
