import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { emailSchema, newPasswordSchema } from '../../../domain/accounts/calls';
import { because } from '../../../domain/input';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { LegalLinks } from '../../components/LegalLinks';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Hint, Text } from '../../components/Text';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useToaster } from '../../context/ToastContext';
import { useAccountActions, type Credentials } from '../../hooks/account/useAccountActions';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

const signUpSchema = v.object({ email: emailSchema, password: newPasswordSchema });
const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty(because('required'))),
});

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { signIn, signUp, requestCode } = useAccountActions();
  const { inviteCode } = usePhoneState();
  const { complain } = useToaster();
  const [isNew, setIsNew] = useState(false);

  async function enter(credentials: Credentials): Promise<void> {
    const { isEmailConfirmed } = await (isNew ? signUp : signIn)(credentials);
    if (isEmailConfirmed) return;
    // This screen has closed by now, so a failure needs a toast.
    await requestCode(credentials.email).catch(complain);
  }

  const form = useCheckedForm({
    schema: isNew ? signUpSchema : signInSchema,
    initial: { email: '', password: '' },
    onSubmit: enter,
    showsFailure: true,
  });
  const openCodeSignIn = (resetsPassword: boolean): void =>
    navigation.navigate('CodeSignIn', { email: form.values.email, resetsPassword });

  return (
    <Screen>
      <Scroll>
        <View className="items-center gap-1 pb-2 pt-4">
          <Logo />
          <Text role="heading" variant="hero">
            {t('common.appName')}
          </Text>
          <Hint className="text-center">{t('accounts.tagline')}</Hint>
        </View>
        {inviteCode !== null && <Notice icon="mail" text={t('accounts.invited')} />}
        <Card>
          <TextField {...form.bind('email')} kind="email" label={t('accounts.email')} />
          <TextField
            {...form.bind('password')}
            kind={isNew ? 'newPassword' : 'password'}
            label={t('accounts.password')}
            hint={isNew ? t('accounts.passwordHint') : undefined}
            onSubmit={form.submit}
          />
          {isNew && <Hint>{t('accounts.acceptsTerms')}</Hint>}
          <SubmitButton form={form} label={isNew ? t('accounts.signUp') : t('accounts.signIn')} />
          <Button
            look="secondary"
            label={isNew ? t('accounts.haveAccount') : t('accounts.newHere')}
            onPress={() => setIsNew(!isNew)}
          />
        </Card>
        <View>
          <Button
            look="plain"
            label={t('accounts.useCode')}
            onPress={() => openCodeSignIn(false)}
          />
          {!isNew && (
            <Button
              look="plain"
              label={t('accounts.forgot')}
              onPress={() => openCodeSignIn(true)}
            />
          )}
          <Button
            look="plain"
            label={t('accounts.childsPhone')}
            onPress={() => navigation.navigate('PairPhone')}
          />
          <Button
            look="plain"
            label={t('board.thisIsOne')}
            onPress={() => navigation.navigate('PairBoard')}
          />
          <LegalLinks />
        </View>
      </Scroll>
    </Screen>
  );
}
