import type { ReactNode } from 'react';
import { householdDraftOf } from '../../../domain/edits/drafts';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { t } from '../../i18n/translate';
import { HouseholdFields } from '../households/HouseholdFields';

export function HouseholdSettingsSheet(): ReactNode {
  const stored = householdDraftOf(useFamily().household);
  const form = useEditForm('updateHousehold', stored, stored);
  return (
    <Sheet title={t('settings.household')} form={form}>
      <HouseholdFields bind={form.bind} />
    </Sheet>
  );
}
