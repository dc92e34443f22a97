import type { ReactNode } from 'react';
import { range, without } from '../../../domain/collections';
import { addDays, laterDay } from '../../../domain/time/days';
import { Choice, optionsOf } from '../../components/form/Choice';
import { DayField } from '../../components/form/DateFields';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../context/FamilyContext';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function MoveChoreSheet({ route: { params } }: ScreenProps<'MoveChore'>): ReactNode {
  const { today } = useFamily();
  const form = useCommandForm('rescheduleOccurrence', {
    ...params,
    dueDate: laterDay(addDays(params.dueDate, 1), today),
  });
  const comingWeek = range(7).map((days) => addDays(today, days));

  return (
    <Sheet title={t('chores.moveTitle')} form={form} submitLabel={t('chores.moveAction')}>
      <Choice
        {...form.bind('dueDate')}
        error={undefined}
        label={t('chores.comingWeek')}
        options={optionsOf(without(comingWeek, params.dueDate), (day) =>
          formatRelativeDay(day, today),
        )}
      />
      <DayField
        {...form.bind('dueDate')}
        label={t('chores.dueDay')}
        hint={t('chores.justThisOne')}
      />
    </Sheet>
  );
}
