import { weeksOfMonth, type Schedule, type WeekOfMonth } from '../../../domain/schedule/schedule';
import type { Weekday } from '../../../domain/time/days';
import type { Family } from '../../context/FamilyContext';
import { formatDay, formatRelativeDay, formatWeekday, weekdaysFrom } from '../../i18n/format';
import { t } from '../../i18n/translate';

export function weekOfMonthText(week: WeekOfMonth): string {
  return t(`chores.weeksOfMonth.${week}`);
}

export function scheduleText(schedule: Schedule, { today, household }: Family): string {
  const named = (days: Weekday[]): string =>
    weekdaysFrom(household.weekStart)
      .filter((weekday) => days.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'shortWeekday'))
      .join(', ');

  switch (schedule.repeat) {
    case 'none':
      return formatRelativeDay(schedule.dueDate, today);
    case 'daily':
    case 'weekdays':
    case 'monthly':
      return t(`chores.repeats.${schedule.repeat}`);
    case 'weekly':
      return t('chores.everyWeekday', { weekday: formatDay(schedule.dueDate, 'weekday') });
    case 'chosenDays':
      return named(schedule.repeatDays);
    case 'everyFewDays':
      return t('chores.everyDays', { count: schedule.repeatEvery });
    case 'everyFewWeeks':
      return t('chores.everyWeeks', {
        count: schedule.repeatEvery,
        days: named(schedule.repeatDays) || formatDay(schedule.dueDate, 'shortWeekday'),
      });
    case 'everyFewMonths':
      return schedule.repeatEvery === 12
        ? t('chores.everyYear')
        : t('chores.everyMonths', { count: schedule.repeatEvery });
    case 'monthlyByWeekday': {
      const weeks = weeksOfMonth
        .filter((week) => schedule.repeatWeeks.includes(week))
        .map(weekOfMonthText)
        .join(', ');
      return t('chores.weekdaysOfMonth', { weeks, days: named(schedule.repeatDays) });
    }
    case 'afterDone':
      return t('chores.daysAfterDone', { count: schedule.repeatEvery });
  }
}

export function nextDatesTitle({ repeat }: Schedule): string {
  return repeat === 'afterDone' ? t('chores.nextIfOnTime') : t('chores.comingUp');
}
