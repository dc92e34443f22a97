import type { ReactNode } from 'react';
import { accountCalls } from '../../../domain/accounts/calls';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { signInWithToken } from '../../data/server/auth';
import { callAccount } from '../../data/server/calls';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { AccountFrame } from './AccountFrame';

export function PairPhoneScreen(): ReactNode {
  const { backend } = useServices();
  const form = useCheckedForm({
    schema: accountCalls.pairPhone,
    initial: { code: '', pin: '' },
    showsFailure: true,
    onSubmit: async (typed) =>
      signInWithToken(backend, await callAccount(backend, 'pairPhone', typed)),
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
