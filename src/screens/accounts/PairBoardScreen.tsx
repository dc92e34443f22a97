import type { ReactNode } from 'react';
import { accountCalls } from '../../../domain/accounts/calls';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { AccountFrame } from './AccountFrame';

export function PairBoardScreen(): ReactNode {
  const { pairBoard } = useAccountActions();
  const form = useCheckedForm({
    schema: accountCalls.pairBoard,
    initial: { code: '' },
    showsFailure: true,
    onSubmit: pairBoard,
  });
  return (
    <AccountFrame title={t('board.title')}>
      <Text>{t('board.codeHelp')}</Text>
      <TextField
        {...form.bind('code')}
        kind="code"
        label={t('accounts.pairingCode')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('common.continue')} />
    </AccountFrame>
  );
}
