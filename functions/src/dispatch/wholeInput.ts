import * as v from 'valibot';
import { twoHomesOf } from '../../../domain/chores/absence';
import { atPresentPrice } from '../../../domain/chores/chore';
import type { CommandInput, CommandName } from '../../../domain/commands';
import { withChanges } from '../../../domain/edits/changes';
import {
  allowanceDraftOf,
  chatDraftOf,
  choreDraftOf,
  eventDraftOf,
  goalDraftOf,
  householdDraftOf,
  listDraftOf,
  preferencesDraftOf,
  profileDraftOf,
  rewardDraftOf,
  tripDraftOf,
  twoHomesDraftOf,
} from '../../../domain/edits/drafts';
import {
  editRules,
  isEditName,
  type EditName,
  type EditRules,
} from '../../../domain/edits/editRules';
import { idSchema, parseInput } from '../../../domain/input';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusal';
import { requireMember } from '../core/members';
import type { HouseholdScope } from '../core/scope';
import { findGoal } from '../wallet/goalStore';

type Loader<Name extends EditName> = (
  scope: HouseholdScope,
  id: string,
) => Promise<CommandInput<Name> | null | undefined>;

const storedDrafts: { [Name in EditName]: Loader<Name> } = {
  async saveChore({ transaction, household }, id) {
    const chore = await transaction.get(paths.chores(household.id), id);
    return chore && choreDraftOf(atPresentPrice(chore, household));
  },
  async saveEvent({ transaction, household }, id) {
    const event = await transaction.get(paths.events(household.id), id);
    return event && eventDraftOf(event);
  },
  async saveTrip({ household }, id) {
    const absence = household.absences.find((one) => one.id === id);
    return absence?.kind === 'trip' ? tripDraftOf(absence) : null;
  },
  async saveTwoHomes({ household }, memberId) {
    const pattern = twoHomesOf(household.absences, memberId);
    return pattern && twoHomesDraftOf(pattern);
  },
  async saveAllowance({ transaction, household }, memberId) {
    const allowance = await transaction.get(paths.allowances(household.id), memberId);
    return allowance?.nextPayday ? allowanceDraftOf(allowance) : null;
  },
  async saveReward({ transaction, household }, id) {
    const reward = await transaction.get(paths.rewards(household.id), id);
    return reward && rewardDraftOf(reward);
  },
  async saveGoal(scope, id) {
    const found = await findGoal(scope, id);
    return found && goalDraftOf(found.goal, found.memberId);
  },
  async saveList({ transaction, household }, id) {
    const list = await transaction.get(paths.lists(household.id), id);
    return list && listDraftOf(list);
  },
  async saveChatGroup({ transaction, household }, id) {
    const group = await transaction.get(paths.chatGroups(household.id), id);
    return (
      group &&
      chatDraftOf(group, await transaction.getAll(paths.members(household.id), group.memberIds))
    );
  },
  updateProfile: async (scope, memberId) => profileDraftOf(await requireMember(scope, memberId)),
  updateHousehold: async ({ household }) => householdDraftOf(household),
  savePreferences: async ({ household }) => preferencesDraftOf(household),
};

const changesSchema = v.record(v.string(), v.unknown());

/** Fills an edit in from what is stored now, so that its handler gets the whole thing. */
export async function wholeInput(
  scope: HouseholdScope,
  name: CommandName,
  sent: unknown,
): Promise<unknown> {
  if (!isEditName(name)) return sent;
  const rules: EditRules = editRules[name];
  const changes = parseInput(changesSchema, sent);
  const id = rules.id ? parseInput(idSchema, changes[rules.id]) : scope.household.id;

  const stored = await storedDrafts[name](scope, id);
  if (stored) return withChanges(stored, changes);
  if (changes.mustExist) throw new Refusal(rules.gone);
  return changes;
}
