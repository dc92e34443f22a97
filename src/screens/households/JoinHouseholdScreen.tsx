import type { ReactNode } from 'react';
import { accountCalls } from '../../../domain/accounts/calls';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { useOpenHousehold } from './useOpenHousehold';

export function JoinHouseholdScreen({
  route: { params },
}: ScreenProps<'JoinHousehold'>): ReactNode {
  const { joinHousehold } = useAccountActions();
  const openHousehold = useOpenHousehold();
  const form = useCheckedForm({
    schema: accountCalls.joinHousehold,
    initial: { code: params?.code ?? '', displayName: '' },
    showsFailure: true,
    onSubmit: async (input) => openHousehold((await joinHousehold(input)).householdId),
  });
  return (
    <Screen title={t('family.joinTitle')}>
      <Scroll>
        <Card>
          <TextField
            {...form.bind('code')}
            kind="code"
            label={t('family.inviteCode')}
            hint={t('family.inviteCodeHint')}
          />
          <TextField
            {...form.bind('displayName')}
            kind="name"
            label={t('family.yourName')}
            hint={t('family.yourNameHint')}
            onSubmit={form.submit}
          />
          <SubmitButton form={form} label={t('family.join')} />
        </Card>
      </Scroll>
    </Screen>
  );
}
