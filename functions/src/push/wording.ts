import type { ChatGroup, Message } from '../../../domain/chats/chat';
import type { Occurrence } from '../../../domain/chores/occurrence';
import type { Household } from '../../../domain/family/household';
import type { Member } from '../../../domain/family/member';
import type { Destination, Notification } from '../../../domain/reminders/notification';
import { daysBetween, type Day } from '../../../domain/time/days';
import { isZero, type Amount, type Unit } from '../../../domain/wallet/amount';
import { formatMoney } from '../../../domain/wallet/formatMoney';
import type { SpendRequest } from '../../../domain/wallet/spending';

// A push holds 4 kB in all.
const CHORES_LISTED = 5;
const MESSAGE_CHARACTERS = 200;

const relativeDays = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });

export interface Reminder {
  occurrence: Occurrence;
  assignee: Member;
}

function amountText(amount: Amount, unit: Unit, { currency }: Household): string {
  if (unit === 'money') return formatMoney(amount, currency, 'en');
  return amount === '1' ? '1 point' : `${amount} points`;
}

function toChore({ id, householdId }: Occurrence): Destination {
  return { screen: 'chore', householdId, occurrenceId: id };
}

function toWallet({ id }: Household): Destination {
  return { screen: 'wallet', householdId: id };
}

export function reminderNotice(reminders: Reminder[], recipient: Member, today: Day): Notification {
  const label = ({ occurrence, assignee }: Reminder): string =>
    assignee.id === recipient.id
      ? occurrence.title
      : `${assignee.displayName}: ${occurrence.title}`;

  const [only] = reminders;
  if (only && reminders.length === 1) {
    const { dueDate, dueTime } = only.occurrence;
    const day = relativeDays.format(daysBetween(today, dueDate), 'day');
    return {
      title: label(only),
      body: `Due ${day} at ${dueTime}`,
      destination: toChore(only.occurrence),
    };
  }
  const lines = reminders.slice(0, CHORES_LISTED).map(label);
  if (reminders.length > CHORES_LISTED) lines.push(`and ${reminders.length - CHORES_LISTED} more`);
  return {
    title: `${reminders.length} chores to do`,
    body: lines.join('\n'),
    destination: { screen: 'today', householdId: recipient.householdId },
  };
}

export function nudgeNotice(
  occurrence: Occurrence,
  parent: Member,
  assignee: Member,
): Notification {
  return {
    title: `${assignee.displayName}: ${occurrence.title}`,
    body: `A friendly nudge from ${parent.displayName}`,
    destination: toChore(occurrence),
  };
}

export function submissionNotice(occurrence: Occurrence, assignee: Member): Notification {
  return {
    title: `${assignee.displayName} finished a chore`,
    body: `${occurrence.title} is waiting for your approval`,
    destination: toChore(occurrence),
  };
}

export function reviewNotice(occurrence: Occurrence, household: Household): Notification {
  const { title, status, note, rewardAmount, rewardUnit } = occurrence;
  const destination = toChore(occurrence);
  if (status !== 'approved')
    return { title: `Try again: ${title}`, body: note ?? 'It needs one more go.', destination };
  const body = isZero(rewardAmount)
    ? 'Well done!'
    : `Well done! You earned ${amountText(rewardAmount, rewardUnit, household)}.`;
  return { title: `Approved: ${title}`, body, destination };
}

export function requestNotice(
  { title, amount, unit }: SpendRequest,
  asker: Member,
  household: Household,
): Notification {
  return {
    title: `${asker.displayName} would like to spend`,
    body: `${title}, ${amountText(amount, unit, household)}`,
    destination: toWallet(household),
  };
}

export function requestVerdictNotice(
  { title, status }: SpendRequest,
  household: Household,
): Notification {
  return {
    title,
    body: status === 'approved' ? 'Yes! It is yours.' : 'Not this time.',
    destination: toWallet(household),
  };
}

export function autoPayoutNotice(
  payouts: { child: Member; amount: Amount }[],
  household: Household,
): Notification {
  const lines = payouts.map(
    ({ child, amount }) => `${child.displayName}: ${amountText(amount, 'money', household)}`,
  );
  return {
    title: 'Pocket money to hand over',
    body: lines.join('\n'),
    destination: toWallet(household),
  };
}

export function messageNotice(
  group: ChatGroup,
  { text }: Message,
  author: Member,
  recipient: Member,
): Notification {
  const characters = [...text];
  return {
    title: `${author.displayName} in ${group.name}`,
    body:
      characters.length > MESSAGE_CHARACTERS
        ? `${characters.slice(0, MESSAGE_CHARACTERS).join('')}…`
        : text,
    destination: {
      screen: 'chat',
      householdId: recipient.householdId,
      chatHouseholdId: group.householdId,
      groupId: group.id,
    },
  };
}
