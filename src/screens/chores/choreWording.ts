import type { Chore, ChoreTerms } from '../../../domain/chores/chore';
import { isOverdue, type Occurrence, type Status } from '../../../domain/chores/occurrence';
import type { Schedule } from '../../../domain/schedule/schedule';
import { isZero } from '../../../domain/wallet/amount';
import type { PillProps } from '../../components/Pill';
import type { Family } from '../../context/FamilyContext';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import {
  formatDay,
  formatRelativeDay,
  formatTime,
  formatWeekday,
  weekdaysFrom,
} from '../../i18n/format';
import { t } from '../../i18n/translate';

const statusLooks: Record<Status | 'overdue' | 'sentBack', Omit<PillProps, 'text'>> = {
  open: { tone: 'soft' },
  overdue: { tone: 'warning', icon: 'alarm' },
  sentBack: { tone: 'warning', icon: 'replay' },
  submitted: { tone: 'accent', icon: 'hourglass-top' },
  approved: { tone: 'success', icon: 'check-circle' },
  missed: { tone: 'danger', icon: 'event-busy' },
  taken: { tone: 'soft', icon: 'handshake' },
};

function shownStatus(occurrence: Occurrence, now: Date): keyof typeof statusLooks {
  if (occurrence.status === 'open' && occurrence.rejections.length > 0) return 'sentBack';
  return isOverdue(occurrence, now) ? 'overdue' : occurrence.status;
}

export function statusPills(
  occurrence: ShownOccurrence,
  { nameOf }: Family,
  now: Date,
): PillProps[] {
  const status = shownStatus(occurrence, now);
  const pill = {
    ...statusLooks[status],
    text: t(`chores.statuses.${status}`, { name: nameOf(occurrence.takenBy) }),
  };
  if (!occurrence.isUnsent) return [pill];
  return [pill, { icon: 'cloud-upload', text: t('chores.unsent') }];
}

function rewardPills(
  { rewardAmount, rewardUnit }: ChoreTerms,
  { amountText }: Family,
): PillProps[] {
  return isZero(rewardAmount)
    ? []
    : [{ tone: 'accent', text: `+${amountText(rewardAmount, rewardUnit)}` }];
}

export function occurrencePills(
  occurrence: ShownOccurrence,
  family: Family,
  now: Date,
): PillProps[] {
  return [
    { text: formatTime(occurrence.dueTime) },
    ...rewardPills(occurrence, family),
    ...statusPills(occurrence, family, now),
  ];
}

function scheduleText(
  { repeat, repeatDays, repeatEvery, dueDate }: Schedule,
  { today, household }: Family,
): string {
  switch (repeat) {
    case 'none':
      return formatRelativeDay(dueDate, today);
    case 'weekly':
      return t('chores.everyWeekday', { weekday: formatDay(dueDate, 'weekday') });
    case 'chosenDays':
      return weekdaysFrom(household.weekStart)
        .filter((weekday) => repeatDays.includes(weekday))
        .map((weekday) => formatWeekday(weekday, 'shortWeekday'))
        .join(', ');
    case 'everyFewDays':
      return t('chores.everyDays', { count: repeatEvery });
    case 'everyFewWeeks':
      return t('chores.everyWeeks', { count: repeatEvery });
    default:
      return t(`chores.repeats.${repeat}`);
  }
}

/** Who does the chore, when, and for what. */
export function chorePills(chore: Chore, family: Family): PillProps[] {
  const isShared = chore.assigneeIds.length > 1 && chore.sharing !== 'each';
  return [
    { icon: chore.repeat === 'none' ? 'event' : 'repeat', text: scheduleText(chore, family) },
    { text: formatTime(chore.dueTime) },
    ...rewardPills(chore, family),
    ...(isShared ? [{ text: t(`chores.sharings.${chore.sharing}`) }] : []),
  ];
}

export function reminderText(minutes: number): string {
  if (minutes === 0) return t('chores.whenDue');
  if (minutes % (24 * 60) === 0) return t('chores.daysBefore', { count: minutes / (24 * 60) });
  if (minutes % 60 === 0) return t('chores.hoursBefore', { count: minutes / 60 });
  return t('chores.minutesBefore', { count: minutes });
}
