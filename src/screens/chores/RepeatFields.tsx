import type { ReactNode } from 'react';
import {
  repeats,
  simpleRepeats,
  weeksOfMonth,
  type Repeat,
} from '../../../domain/schedule/schedule';
import { addMonths, laterDay } from '../../../domain/time/days';
import { Choice, MultipleChoice, optionsOf, weekdayOptions } from '../../components/form/Choice';
import { DayField } from '../../components/form/DateFields';
import { TextField } from '../../components/form/TextField';
import { Toggle } from '../../components/form/Toggle';
import { useFamily } from '../../context/FamilyContext';
import type { Form } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import type { ChoreValues } from './choreValues';
import { weekOfMonthText } from './scheduleText';

const countLabels: Partial<Record<Repeat, string>> = {
  everyFewDays: t('chores.howManyDays'),
  everyFewWeeks: t('chores.howManyWeeks'),
  everyFewMonths: t('chores.howManyMonths'),
  afterDone: t('chores.howManyDaysAfter'),
};

const repeatsOnWeekdays: Repeat[] = ['chosenDays', 'everyFewWeeks', 'monthlyByWeekday'];

function LastDayFields({ form }: { form: Form<ChoreValues> }): ReactNode {
  const { today } = useFamily();
  const lastDay = form.bind('lastDay');
  const suggestion = addMonths(laterDay(today, form.values.dueDate), 1);
  return (
    <>
      <Toggle
        value={lastDay.value !== null}
        onChange={(ends) => lastDay.onChange(ends ? suggestion : null)}
        label={t('chores.hasAnEnd')}
      />
      {lastDay.value !== null && (
        <DayField {...lastDay} value={lastDay.value} label={t('common.lastDay')} />
      )}
    </>
  );
}

export function RepeatFields({
  form,
  showsAll,
}: {
  form: Form<ChoreValues>;
  showsAll: boolean;
}): ReactNode {
  const { household } = useFamily();
  const repeat = form.bind('repeat');
  const countLabel = countLabels[repeat.value];

  function pickRepeat(picked: Repeat): void {
    repeat.onChange(picked);
    if (picked === 'afterDone' && form.values.assigneeIds.length > 1)
      form.bind('sharing').onChange('turns');
  }

  return (
    <>
      <Choice
        {...repeat}
        onChange={pickRepeat}
        label={t('chores.repeat')}
        options={optionsOf<Repeat>(showsAll ? repeats : simpleRepeats, (one) =>
          t(`chores.repeats.${one}`),
        )}
      />
      {countLabel && (
        <TextField {...form.bind('repeatEvery')} kind="wholeNumber" label={countLabel} />
      )}
      {repeat.value === 'monthlyByWeekday' && (
        <MultipleChoice
          {...form.bind('repeatWeeks')}
          label={t('chores.whichWeeks')}
          options={optionsOf(weeksOfMonth, weekOfMonthText)}
        />
      )}
      {repeatsOnWeekdays.includes(repeat.value) && (
        <MultipleChoice
          {...form.bind('repeatDays')}
          label={t('chores.onDays')}
          options={weekdayOptions(household.weekStart)}
        />
      )}
      {showsAll && repeat.value !== 'none' && <LastDayFields form={form} />}
    </>
  );
}
