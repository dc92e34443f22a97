import type { ReactNode } from 'react';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { t } from '../../i18n/translate';
import { HouseholdFields } from '../households/HouseholdFields';

export function HouseholdSettingsSheet(): ReactNode {
  const { name, currency, rewardMode, weekStart, timeZone } = useFamily().household;
  const form = useCommandForm('updateHousehold', {
    name,
    currency,
    rewardMode,
    weekStart,
    timeZone,
  });
  return (
    <Sheet title={t('settings.household')} form={form}>
      <HouseholdFields bind={form.bind} />
    </Sheet>
  );
}
