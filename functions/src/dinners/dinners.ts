import type { CommandInput } from '../../../domain/commands';
import { COOKBOOK_ID, dishNamed } from '../../../domain/dinners/dinner';
import { may } from '../../../domain/family/member';
import { limits } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { permit, Refusal } from '../../../domain/refusal';
import { daysBetween } from '../../../domain/time/days';
import { todayIn, type CommandScope } from '../core/scope';

export async function saveDinner(
  { transaction, household, caller, now }: CommandScope,
  { day, title, ingredients }: CommandInput<'saveDinner'>,
): Promise<void> {
  permit(may(caller, 'manageLists'));
  const limit = limits.dinnerDaysFromToday;
  if (Math.abs(daysBetween(todayIn({ household, now }), day)) > limit)
    throw new Refusal('dinnerTooFar', { limit });
  transaction.set(paths.dinners(household.id), { id: day, day, title });

  const cookbooks = paths.cookbooks(household.id);
  const dishes = (await transaction.get(cookbooks, COOKBOOK_ID))?.dishes ?? [];
  const known = dishNamed(dishes, title);
  const dish = { title, ingredients: ingredients ?? known?.ingredients ?? '' };
  transaction.set(cookbooks, {
    id: COOKBOOK_ID,
    dishes: [dish, ...dishes.filter((other) => other !== known)].slice(0, limits.dishes),
  });
}

export function deleteDinner(
  { transaction, household, caller }: CommandScope,
  { day }: CommandInput<'deleteDinner'>,
): void {
  permit(may(caller, 'manageLists'));
  transaction.delete(paths.dinners(household.id), day);
}
