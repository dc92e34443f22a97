import { weeksOfMonth, type Schedule, type WeekOfMonth } from '../../../domain/schedule/schedule';
import type { Weekday } from '../../../domain/time/days';
import type { Home } from '../../context/HomeContext';
import {
  formatDay,
  formatList,
  formatRelativeDay,
  formatWeekday,
  weekdaysFrom,
} from '../../i18n/format';
import { t } from '../../i18n/translate';

export function weekOfMonthText(week: WeekOfMonth): string {
  return t(`chores.weeksOfMonth.${week}`);
}

export function scheduleText(schedule: Schedule, { today, household }: Home): string {
  const named = (days: Weekday[], style: 'weekday' | 'shortWeekday' = 'shortWeekday'): string =>
    formatList(
      weekdaysFrom(household.weekStart)
        .filter((weekday) => days.includes(weekday))
        .map((weekday) => formatWeekday(weekday, style)),
    );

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
      const weekday = named(schedule.repeatDays, 'weekday');
      const days = weeksOfMonth
        .filter((week) => schedule.repeatWeeks.includes(week))
        .map((week) => t(`chores.nthWeekday.${week}`, { weekday }));
      return t('chores.weekdaysOfMonth', { days: formatList(days) });
    }
    case 'afterDone':
      return t('chores.daysAfterDone', { count: schedule.repeatEvery });
  }
}

export function nextDatesTitle({ repeat }: Schedule): string {
  return repeat === 'afterDone' ? t('chores.nextIfOnTime') : t('chores.comingUp');
}
