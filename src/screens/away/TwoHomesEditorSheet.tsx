import type { ReactNode } from 'react';
import { FORTNIGHT, isAway, twoHomesOf } from '../../../domain/chores/absence';
import { range } from '../../../domain/collections';
import { addDays, startOfWeek } from '../../../domain/time/days';
import { MultipleChoice, type Option } from '../../components/form/Choice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { formatDay, formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { DeleteAbsenceButton } from './DeleteAbsenceButton';

export function TwoHomesEditorSheet({
  route: { params },
}: ScreenProps<'TwoHomesEditor'>): ReactNode {
  const { household, today, nameOf } = useFamily();
  const { memberId } = params;
  const pattern = twoHomesOf(household.absences, memberId);
  // The pattern is always shown from this week on, whenever it began.
  const from = startOfWeek(today, household.weekStart);
  const awayDays = range(FORTNIGHT).filter(
    (offset) => pattern && isAway([pattern], memberId, addDays(from, offset + FORTNIGHT)),
  );
  const draft = { memberId, from, awayDays };
  const form = useEditForm('saveTwoHomes', pattern ? draft : null, draft);

  function weekOptions(firstOffset: number): Option<number>[] {
    return range(7).map((index) => {
      const day = addDays(from, firstOffset + index);
      return {
        value: firstOffset + index,
        label: formatDay(day, 'shortWeekday'),
        spokenLabel: formatRelativeDay(day, today),
        isRound: true,
      };
    });
  }

  return (
    <Sheet title={t('away.twoHomes')} form={form}>
      <Text>{t('away.twoHomesText', { name: nameOf(memberId) })}</Text>
      <MultipleChoice
        {...form.bind('awayDays')}
        error={undefined}
        label={t('away.thisWeek', { day: formatDay(from, 'dayAndMonth') })}
        options={weekOptions(0)}
      />
      <MultipleChoice
        {...form.bind('awayDays')}
        label={t('away.nextWeek')}
        options={weekOptions(7)}
      />
      {pattern && <DeleteAbsenceButton absenceId={pattern.id} />}
    </Sheet>
  );
}
