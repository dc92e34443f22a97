import type { ReactNode } from 'react';
import * as v from 'valibot';
import { newPasswordSchema } from '../../../domain/accounts/calls';
import { signInCodeSchema } from '../../../domain/family/codes';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useToaster } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';

const codeOnlySchema = v.object({
  code: signInCodeSchema,
  newPassword: v.pipe(
    v.string(),
    v.transform(() => null),
  ),
});
const withPasswordSchema = v.object({ code: signInCodeSchema, newPassword: newPasswordSchema });

interface Props {
  email: string;
  resetsPassword: boolean;
  onConfirmed?(): void;
}

/** Takes the code that was mailed, and signs in with it. */
export function CodeForm({ email, resetsPassword, onConfirmed }: Props): ReactNode {
  const { requestCode, signInWithCode } = useAccountActions();
  const { tell } = useToaster();
  const form = useCheckedForm({
    schema: resetsPassword ? withPasswordSchema : codeOnlySchema,
    initial: { code: '', newPassword: '' },
    showsFailure: true,
    async onSubmit(typed: { code: string; newPassword: string | null }) {
      await signInWithCode({ email, ...typed });
      onConfirmed?.();
    },
  });

  async function sendAgain(): Promise<void> {
    await requestCode(email);
    tell(t('accounts.codeSent'));
  }

  return (
    <>
      <Text>{t('accounts.enterCode', { email })}</Text>
      <TextField {...form.bind('code')} autoFocus kind="signInCode" label={t('accounts.code')} />
      {resetsPassword && (
        <TextField
          {...form.bind('newPassword')}
          kind="newPassword"
          label={t('accounts.newPassword')}
          hint={t('accounts.passwordHint')}
          onSubmit={form.submit}
        />
      )}
      <SubmitButton form={form} label={t('common.continue')} />
      <Button look="plain" label={t('accounts.sendAgain')} onPress={sendAgain} />
    </>
  );
}
