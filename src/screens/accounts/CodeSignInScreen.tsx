import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { accountCalls } from '../../../domain/accounts/calls';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { LegalLinks } from '../../components/LegalLinks';
import { Hint } from '../../components/Text';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { AccountFrame } from './AccountFrame';
import { CodeForm } from './CodeForm';

export function CodeSignInScreen({ route: { params } }: ScreenProps<'CodeSignIn'>): ReactNode {
  const { requestCode } = useAccountActions();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useCheckedForm({
    schema: accountCalls.requestSignInCode,
    initial: { email: params.email },
    showsFailure: true,
    async onSubmit({ email }) {
      await requestCode(email);
      setSentTo(email);
    },
  });

  return (
    <AccountFrame
      title={params.resetsPassword ? t('accounts.resetTitle') : t('accounts.codeTitle')}
    >
      {sentTo === null ? (
        <>
          <TextField
            {...form.bind('email')}
            autoFocus
            kind="email"
            label={t('accounts.email')}
            onSubmit={form.submit}
          />
          <SubmitButton form={form} label={t('accounts.sendCode')} />
        </>
      ) : (
        <CodeForm email={sentTo} resetsPassword={params.resetsPassword} />
      )}
      {/* A code makes an account for an address that has none. */}
      <View>
        <Hint className="text-center">{t('accounts.acceptsTerms')}</Hint>
        <LegalLinks />
      </View>
    </AccountFrame>
  );
}
