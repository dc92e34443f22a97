import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { accountCalls } from '../../../domain/accounts/calls';
import type { HouseholdSettings } from '../../../domain/family/commands';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { t } from '../../i18n/translate';
import { HouseholdFields } from './HouseholdFields';
import { useOpenHousehold } from './useOpenHousehold';

function settingsOfPhone(): HouseholdSettings {
  const [{ firstWeekday, timeZone }] = getCalendars();
  return {
    name: '',
    rewardMode: 'money',
    currency: getLocales()[0].currencyCode ?? 'USD',
    // The phone counts from 1 for Sunday.
    weekStart: firstWeekday ? firstWeekday - 1 : 1,
    timeZone: timeZone ?? 'UTC',
  };
}

export function CreateHouseholdScreen(): ReactNode {
  const { createHousehold } = useAccountActions();
  const openHousehold = useOpenHousehold();
  const form = useCheckedForm({
    schema: accountCalls.createHousehold,
    initial: { ...settingsOfPhone(), householdId: useNewId(), displayName: '' },
    showsFailure: true,
    async onSubmit(input) {
      await createHousehold(input);
      openHousehold(input.householdId);
    },
  });
  useDiscardGuard(form.isDirty && !form.isSaved);

  return (
    <Screen title={t('family.newHousehold')}>
      <Scroll>
        <Card>
          <TextField
            {...form.bind('displayName')}
            kind="name"
            label={t('family.yourName')}
            hint={t('family.yourNameHint')}
          />
          <HouseholdFields bind={form.bind} />
          <SubmitButton form={form} label={t('family.create')} />
        </Card>
      </Scroll>
    </Screen>
  );
}
