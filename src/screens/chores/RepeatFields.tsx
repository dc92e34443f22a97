import type { ReactNode } from 'react';
import { repeats, simpleRepeats, type Repeat } from '../../../domain/schedule/schedule';
import { Choice, MultipleChoice, optionsOf, weekdayOptions } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { useFamily } from '../../context/FamilyContext';
import type { Form } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import type { ChoreValues } from './choreValues';

export function RepeatFields({
  form,
  showsAll,
}: {
  form: Form<ChoreValues>;
  showsAll: boolean;
}): ReactNode {
  const { household } = useFamily();
  const repeat = form.bind('repeat');
  const repeatEvery = form.bind('repeatEvery');

  function pickRepeat(picked: Repeat): void {
    repeat.onChange(picked);
    // A mistake left in a field that is now hidden would block saving.
    repeatEvery.onChange('2');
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
      {repeat.value === 'chosenDays' && (
        <MultipleChoice
          {...form.bind('repeatDays')}
          label={t('chores.onDays')}
          options={weekdayOptions(household.weekStart)}
        />
      )}
      {repeat.value === 'everyFewDays' && (
        <TextField {...repeatEvery} kind="wholeNumber" label={t('chores.howManyDays')} />
      )}
      {repeat.value === 'everyFewWeeks' && (
        <TextField {...repeatEvery} kind="wholeNumber" label={t('chores.howManyWeeks')} />
      )}
    </>
  );
}
