import type { ReactNode } from 'react';
import { weeksOfMonth, type Repeat } from '../../../domain/schedule/schedule';
import { addMonths, laterDay } from '../../../domain/time/days';
import type { TextKey } from '../../../domain/words/catalogues';
import { Choice, MultipleChoice, optionsOf, weekdayOptions } from '../../components/form/Choice';
import { DayField } from '../../components/form/DateFields';
import { TextField } from '../../components/form/TextField';
import { Toggle } from '../../components/form/Toggle';
import { useFamily } from '../../context/FamilyContext';
import type { Form } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import { usualRepeatFields, type ScheduleValues } from './choreValues';
import { weekOfMonthText } from './scheduleText';

const countLabels: Partial<Record<Repeat, TextKey>> = {
  everyFewDays: 'chores.howManyDays',
  everyFewWeeks: 'chores.howManyWeeks',
  everyFewMonths: 'chores.howManyMonths',
  afterDone: 'chores.howManyDaysAfter',
};

const repeatsOnWeekdays: Repeat[] = ['chosenDays', 'everyFewWeeks', 'monthlyByWeekday'];

/** `yearly` is every 12 months, under a name of its own. */
export type RepeatChoice = Repeat | 'yearly';

interface Props {
  form: Pick<Form<ScheduleValues>, 'values' | 'bind'>;
  offered: readonly RepeatChoice[];
  offersAnEnd: boolean;
  onPick?(repeat: RepeatChoice): void;
}

function LastDayFields({ form }: Pick<Props, 'form'>): ReactNode {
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

export function RepeatFields({ form, offered, offersAnEnd, onPick }: Props): ReactNode {
  const { household } = useFamily();
  const repeat = form.bind('repeat');
  const isYearly =
    offered.includes('yearly') &&
    repeat.value === 'everyFewMonths' &&
    form.values.repeatEvery === '12';
  const countLabel = !isYearly && countLabels[repeat.value];

  function pickRepeat(picked: RepeatChoice): void {
    repeat.onChange(picked === 'yearly' ? 'everyFewMonths' : picked);
    if (picked === 'yearly') form.bind('repeatEvery').onChange('12');
    else if (isYearly) form.bind('repeatEvery').onChange(usualRepeatFields.repeatEvery);
    onPick?.(picked);
  }

  return (
    <>
      <Choice
        value={isYearly ? 'yearly' : repeat.value}
        onChange={pickRepeat}
        label={t('chores.repeat')}
        options={optionsOf(offered, (one) => t(`chores.repeats.${one}`))}
      />
      {countLabel && (
        <TextField {...form.bind('repeatEvery')} kind="wholeNumber" label={t(countLabel)} />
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
      {offersAnEnd && repeat.value !== 'none' && <LastDayFields form={form} />}
    </>
  );
}
