import type { ReactNode } from 'react';
import { preferencesDraftOf } from '../../../domain/edits/drafts';
import { may } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { TimeField } from '../../components/form/DateFields';
import { Toggle } from '../../components/form/Toggle';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { AutoPayoutField } from './AutoPayoutField';

export function PreferencesSheet({ navigation }: ScreenProps<'Preferences'>): ReactNode {
  const { me, household, hasPremium } = useFamily();
  const stored = preferencesDraftOf(household);
  const form = useEditForm('savePreferences', stored, stored);
  const start = form.bind('quietStart');
  const end = form.bind('quietEnd');

  function setQuiet(isOn: boolean): void {
    start.onChange(isOn ? (stored.quietStart ?? '20:00') : null);
    end.onChange(isOn ? (stored.quietEnd ?? '07:00') : null);
  }

  return (
    <Sheet title={t('settings.advanced')} form={form}>
      {!hasPremium && (
        <Notice icon="lock" text={t('settings.advancedLocked')}>
          <Button
            look="secondary"
            label={t('premium.see')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </Notice>
      )}
      <Toggle
        {...form.bind('approvalByDefault')}
        label={t('settings.approvalByDefault')}
        hint={t('settings.approvalHint')}
      />
      <Toggle
        value={start.value !== null}
        onChange={setQuiet}
        label={t('settings.quietHours')}
        hint={t('settings.quietHint')}
      />
      {start.value !== null && (
        <TimeField {...start} value={start.value} label={t('settings.quietFrom')} />
      )}
      {end.value !== null && (
        <TimeField {...end} value={end.value} label={t('settings.quietUntil')} />
      )}
      {may(me, 'editWallet') && <AutoPayoutField {...form.bind('autoPayoutDay')} />}
    </Sheet>
  );
}
