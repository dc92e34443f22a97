import { atPresentPrice, type Chore, type Priced } from '../../../domain/chores/chore';
import {
  isOverdue,
  isSentBack,
  type Occurrence,
  type Status,
} from '../../../domain/chores/occurrence';
import { stepsLeft } from '../../../domain/chores/steps';
import { groupBy } from '../../../domain/collections';
import { isZero } from '../../../domain/wallet/amount';
import type { PillProps } from '../../components/Pill';
import type { Home } from '../../context/HomeContext';
import type { ShownOccurrence } from '../../hooks/chores/useOccurrences';
import { formatAmount, formatRelativeDay, formatTime } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { scheduleText } from './scheduleText';

const statusLooks: Record<Status | 'overdue' | 'sentBack', Omit<PillProps, 'text'>> = {
  open: { tone: 'soft' },
  overdue: { tone: 'warning', icon: 'alarm' },
  sentBack: { tone: 'warning', icon: 'replay' },
  submitted: { tone: 'accent', icon: 'hourglass-top' },
  approved: { tone: 'success', icon: 'check-circle' },
  missed: { tone: 'danger', icon: 'event-busy' },
  taken: { tone: 'soft', icon: 'handshake' },
  skipped: { tone: 'soft', icon: 'redo' },
  withdrawn: { tone: 'soft', icon: 'block' },
  ended: { tone: 'soft', icon: 'block' },
};

function shownStatus(occurrence: Occurrence, now: Date): keyof typeof statusLooks {
  if (occurrence.status === 'open' && isSentBack(occurrence)) return 'sentBack';
  return isOverdue(occurrence, now) ? 'overdue' : occurrence.status;
}

export function statusPills(occurrence: ShownOccurrence, { nameOf }: Home, now: Date): PillProps[] {
  const status = shownStatus(occurrence, now);
  const pill = {
    ...statusLooks[status],
    text: t(`chores.statuses.${status}`, { name: nameOf(occurrence.takenBy) }),
  };
  if (!occurrence.isUnsent || occurrence.heldTickId) return [pill];
  return [pill, { icon: 'cloud-upload', text: t('chores.unsent') }];
}

/** Empty for work that pays nothing, as when someone else did it. */
export function rewardText(work: Priced, { household }: Home): string {
  const { rewardAmount, rewardUnit, paidIn, status } = atPresentPrice(work, household);
  if (isZero(rewardAmount) || status === 'taken') return '';
  return `+${formatAmount(rewardAmount, rewardUnit, paidIn ?? household.currency)}`;
}

function rewardPills(work: Priced, family: Home): PillProps[] {
  const text = rewardText(work, family);
  return text ? [{ tone: 'accent', text }] : [];
}

export function occurrencePills(occurrence: ShownOccurrence, family: Home, now: Date): PillProps[] {
  return [
    { text: formatTime(occurrence.dueTime) },
    ...rewardPills(occurrence, family),
    ...statusPills(occurrence, family, now),
  ];
}

/** What was changed by hand. */
export function changePills(
  { movedTo, assigneeId, plannedFor }: Occurrence,
  { nameOf }: Home,
): PillProps[] {
  const moved: PillProps = { icon: 'event', text: t('chores.moved') };
  const given: PillProps = {
    icon: 'swap-horiz',
    text: t('chores.inPlaceOf', { name: nameOf(plannedFor) }),
  };
  return [...(movedTo === null ? [] : [moved]), ...(assigneeId === plannedFor ? [] : [given])];
}

/** Who does the chore, when, and for what. */
export function chorePills(chore: Chore, family: Home): PillProps[] {
  const isShared = chore.assigneeIds.length > 1 && chore.sharing !== 'each';
  return [
    { icon: chore.repeat === 'none' ? 'event' : 'repeat', text: scheduleText(chore, family) },
    { text: formatTime(chore.dueTime) },
    ...rewardPills(chore, family),
    ...(isShared ? [{ text: t(`chores.sharings.${chore.sharing}`) }] : []),
    ...(chore.isOptional ? [{ text: t('today.earnExtra') }] : []),
    ...(chore.repeat !== 'none' && chore.lastDay
      ? [{ text: t('chores.until', { day: formatRelativeDay(chore.lastDay, family.today) }) }]
      : []),
  ];
}

export function reminderText(minutes: number): string {
  if (minutes === 0) return t('chores.whenDue');
  if (minutes % (24 * 60) === 0) return t('chores.daysBefore', { count: minutes / (24 * 60) });
  if (minutes % 60 === 0) return t('chores.hoursBefore', { count: minutes / 60 });
  return t('chores.minutesBefore', { count: minutes });
}

export function stepCounts(occurrence: Occurrence): { done: number; total: number } {
  const total = occurrence.steps.length;
  return { done: total - stepsLeft(occurrence).length, total };
}

/** One for each title, with how often it comes. */
export function countedPills(
  occurrences: readonly Occurrence[],
  look: Omit<PillProps, 'text'>,
): PillProps[] {
  return [...groupBy(occurrences, ({ title }) => title)].map(([title, { length: count }]) => ({
    ...look,
    text: t('chores.counted', { title, count }),
  }));
}
