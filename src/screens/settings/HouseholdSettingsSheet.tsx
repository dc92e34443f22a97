import { useState, type ReactNode } from 'react';
import { householdDraftOf } from '../../../domain/edits/drafts';
import { unitsOf } from '../../../domain/wallet/wallet';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { t } from '../../i18n/translate';
import { HouseholdFields } from '../households/HouseholdFields';
import { KeepNumbersField } from './KeepNumbersField';
import { KeptUnitNotice } from './KeptUnitNotice';

export function HouseholdSettingsSheet(): ReactNode {
  // As it was when the sheet opened, since only this parent's own changes are sent.
  const [stored] = useState(householdDraftOf(useFamily().household));
  const form = useEditForm('updateHousehold', stored, stored);
  const { currency, rewardMode } = form.values;
  const droppedUnit = unitsOf(stored.rewardMode).find(
    (unit) => !unitsOf(rewardMode).includes(unit),
  );
  return (
    <Sheet title={t('settings.household')} form={form}>
      <HouseholdFields
        bind={form.bind}
        belowRewardMode={droppedUnit && <KeptUnitNotice unit={droppedUnit} />}
        belowCurrency={
          currency !== stored.currency && (
            <KeepNumbersField {...form.bind('keepNumbers')} from={stored.currency} to={currency} />
          )
        }
      />
    </Sheet>
  );
}
