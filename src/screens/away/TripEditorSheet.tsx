import type { ReactNode } from 'react';
import { tripDraftOf } from '../../../domain/edits/drafts';
import { addDays } from '../../../domain/time/days';
import { Choice, memberOptions } from '../../components/form/Choice';
import { DayField } from '../../components/form/DateFields';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { DeleteAbsenceButton } from './DeleteAbsenceButton';

export function TripEditorSheet({ route: { params } }: ScreenProps<'TripEditor'>): ReactNode {
  const { members, today } = useFamily();
  const stored = params ? tripDraftOf(params.trip) : null;
  const blank = { absenceId: useNewId(), memberId: null, from: today, through: addDays(today, 1) };
  const form = useEditForm('saveTrip', stored, stored ?? blank);

  return (
    <Sheet title={t('away.tripTitle')} form={form}>
      <Choice
        {...form.bind('memberId')}
        label={t('chores.who')}
        options={[{ value: null, label: t('away.everyone') }, ...memberOptions(members)]}
      />
      <DayField {...form.bind('from')} label={t('away.from')} hint={t('away.pastHint')} />
      <DayField {...form.bind('through')} label={t('common.lastDay')} />
      {params && <DeleteAbsenceButton absenceId={params.trip.id} />}
    </Sheet>
  );
}
