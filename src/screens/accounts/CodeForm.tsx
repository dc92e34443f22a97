import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { newPasswordSchema } from '../../../domain/accounts/calls';
import { signInCodeSchema } from '../../../domain/family/codes';
import { isRefusal } from '../../../domain/refusal';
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
  const [question, setQuestion] = useState<'passwordNeeded' | 'noAccount' | null>(null);
  const needsPassword = resetsPassword || question === 'passwordNeeded';
  const wantsNewAccount = question === 'noAccount';

  async function signIn(typed: { code: string; newPassword: string | null }): Promise<void> {
    try {
      await signInWithCode({ email, ...typed, canAskForPassword: true, wantsNewAccount });
      onConfirmed?.();
    } catch (error) {
      if (isRefusal(error, 'passwordNeeded')) setQuestion('passwordNeeded');
      if (isRefusal(error, 'noAccount')) setQuestion('noAccount');
      throw error;
    }
  }

  const form = useCheckedForm({
    schema: needsPassword ? withPasswordSchema : codeOnlySchema,
    initial: { code: '', newPassword: '' },
    showsFailure: true,
    onSubmit: signIn,
  });

  async function sendAgain(): Promise<void> {
    await requestCode(email);
    tell(t('accounts.codeSent'));
  }

  return (
    <>
      <Text>{t('accounts.enterCode', { email })}</Text>
      <TextField {...form.bind('code')} autoFocus kind="signInCode" label={t('accounts.code')} />
      {needsPassword && (
        <TextField
          {...form.bind('newPassword')}
          kind="newPassword"
          label={t('accounts.newPassword')}
          hint={t('accounts.passwordHint')}
          onSubmit={form.submit}
        />
      )}
      <SubmitButton
        form={form}
        label={t('common.continue')}
        labelAfterFailure={wantsNewAccount ? t('accounts.signUp') : undefined}
      />
      <Button look="plain" label={t('accounts.sendAgain')} onPress={sendAgain} />
    </>
  );
}
