import { isInChat, type ChatGroup } from '../chats/chat';
import type { Trip, TwoHomes } from '../chores/absence';
import { termsOf, type Chore } from '../chores/chore';
import type { CommandInput } from '../commands';
import { eventCommands } from '../events/commands';
import type { EventRule } from '../events/event';
import type { Household } from '../family/household';
import type { Member } from '../family/member';
import { parseInput } from '../input';
import type { List } from '../lists/list';
import { scheduleOf } from '../schedule/schedule';
import type { Allowance } from '../wallet/allowance';
import { isPayoutStopped } from '../wallet/autoPayout';
import type { Goal } from '../wallet/goal';
import type { Reward } from '../wallet/spending';

// Each stored thing as the input that would save it unchanged. A sheet opens on this, and the
// server lays a save's changes over it.

export function choreDraftOf(chore: Chore): CommandInput<'saveChore'> {
  const { id, notes, assigneeIds } = chore;
  return { ...termsOf(chore), ...scheduleOf(chore), choreId: id, notes, assigneeIds };
}

export function eventDraftOf(event: EventRule): CommandInput<'saveEvent'> {
  return parseInput(eventCommands.saveEvent, { ...event, eventId: event.id });
}

export function tripDraftOf({ id, memberId, from, through }: Trip): CommandInput<'saveTrip'> {
  return { absenceId: id, memberId, from, through };
}

export function twoHomesDraftOf({
  memberId,
  from,
  awayDays,
}: TwoHomes): CommandInput<'saveTwoHomes'> {
  return { memberId, from, awayDays };
}

export function allowanceDraftOf(allowance: Allowance): CommandInput<'saveAllowance'> {
  const { id, amount, unit, period, weekday, dayOfMonth } = allowance;
  return { memberId: id, amount, unit, period, weekday, dayOfMonth, nextPayday: null };
}

export function rewardDraftOf({
  id,
  title,
  picture = null,
  amount,
  unit,
}: Reward): CommandInput<'saveReward'> {
  return { rewardId: id, title, picture, amount, unit };
}

export function goalDraftOf(goal: Goal, memberId: string): CommandInput<'saveGoal'> {
  const { id, title, picture, amount, unit, sharePercent } = goal;
  return { goalId: id, memberId, title, picture, amount, unit, sharePercent };
}

export function listDraftOf(list: List): CommandInput<'saveList'> {
  const { id, type, name, ownerMemberId, sharedWithLinkId } = list;
  return { listId: id, type, name, ownerMemberId, sharedWithLinkId };
}

/** With this household's side alone. */
export function chatDraftOf(group: ChatGroup, members: Member[]): CommandInput<'saveChatGroup'> {
  const memberIds = members.filter((member) => isInChat(member, group)).map(({ id }) => id);
  return { groupId: group.id, name: group.name, linkId: group.linkId, memberIds };
}

export function profileDraftOf({
  id,
  displayName,
  avatarColor,
  face = null,
  showsPictures = false,
}: Member): CommandInput<'updateProfile'> {
  return { memberId: id, displayName, avatarColor, face, showsPictures };
}

export function householdDraftOf(household: Household): CommandInput<'updateHousehold'> {
  const { name, currency, rewardMode, weekStart, timeZone } = household;
  return { name, currency, rewardMode, weekStart, timeZone, keepNumbers: false };
}

export function preferencesDraftOf(household: Household): CommandInput<'savePreferences'> {
  const { approvalByDefault, quietStart, quietEnd } = household;
  const autoPayoutDay = isPayoutStopped(household) ? null : household.autoPayoutDay;
  return { approvalByDefault, quietStart, quietEnd, autoPayoutDay };
}
