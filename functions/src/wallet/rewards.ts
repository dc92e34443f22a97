import type { CommandInput } from '../../../domain/commands';
import { may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, requireRoom } from '../../../domain/refusal';
import type { CommandScope } from '../core/scope';

export async function saveReward(
  { transaction, household, caller }: CommandScope,
  { rewardId, ...reward }: CommandInput<'saveReward'>,
): Promise<void> {
  permit(may(caller, 'editWallet'));
  const path = paths.rewards(household.id);
  const isNew = !(await transaction.get(path, rewardId));
  if (isNew) requireRoom(await transaction.count(path, {}), limits.rewards, 'rewardLimit');
  transaction.set(path, { ...reward, id: rewardId });
}

export function deleteReward(
  { transaction, household, caller }: CommandScope,
  { rewardId }: CommandInput<'deleteReward'>,
): void {
  permit(may(caller, 'editWallet'));
  transaction.delete(paths.rewards(household.id), rewardId);
}
