import type { CommandInput } from '../../../domain/commands';
import { withCurrencyEnded } from '../../../domain/family/currency';
import { may } from '../../../domain/family/member';
import { wishAtPresentPrice } from '../../../domain/lists/list';
import { paths } from '../../../domain/paths';
import { permit } from '../../../domain/refusal';
import { earlierDay, type Day } from '../../../domain/time/days';
import { dayAt } from '../../../domain/time/zones';
import { priceClearance } from '../chores/priceClearance';
import { startFollowUp } from '../core/followUps';
import { inInstalments } from '../core/instalments';
import { todayIn, type CommandScope, type HouseholdScope } from '../core/scope';
import { matching } from '../database/documents';
import { endAllowance } from '../wallet/allowances';
import { changeWallet } from '../wallet/ledger';
import { requireMoneySettled } from './requireMoneySettled';

export const wishPriceClearance = inInstalments('wishPriceClearance', async (scope) => {
  const { transaction, household } = scope;
  const lists = await transaction.list(paths.lists(household.id), matching({ type: 'wish' }));
  for (const list of transaction.whileThereIsRoom(lists)) {
    const items = paths.items(household.id, list.id);
    const priced = await transaction.list(items, matching({ targetUnit: 'money' }));
    for (const wish of transaction.whileThereIsRoom(priced)) {
      const cleared = wishAtPresentPrice(wish, household);
      if (cleared !== wish) transaction.set(items, cleared);
    }
  }
});

async function clearRewardPrices({ transaction, household }: HouseholdScope): Promise<void> {
  const rewards = paths.rewards(household.id);
  for (const { id, unit } of await transaction.list(rewards))
    if (unit === 'money') transaction.update(rewards, id, { amount: '0.00' });
}

async function clearGoalPrices(scope: HouseholdScope): Promise<void> {
  for (const { id } of await scope.transaction.list(paths.wallets(scope.household.id)))
    await changeWallet(scope, id, ({ goals }) => ({
      goals: goals.map((goal) => (goal.unit === 'money' ? { ...goal, amount: '0.00' } : goal)),
    }));
}

async function stopMoneyAllowances(scope: HouseholdScope): Promise<void> {
  const allowances = await scope.transaction.list(paths.allowances(scope.household.id));
  for (const { id } of allowances.filter(({ unit }) => unit === 'money'))
    await endAllowance(scope, id);
}

/** There are too many for one transaction, so they are made void now and rewritten afterwards. */
async function clearChoreAndWishPrices(scope: HouseholdScope): Promise<void> {
  const { transaction, household } = scope;
  const priceVersion = (household.priceVersion ?? 0) + 1;
  transaction.update(paths.households, household.id, { priceVersion });
  startFollowUp(scope, priceClearance, { householdId: household.id });
  await wishPriceClearance.start({ ...scope, household: { ...household, priceVersion } }, null);
}

/** Everything that has a price in money belongs here. */
async function clearMoneyPrices(scope: CommandScope): Promise<void> {
  await clearRewardPrices(scope);
  await clearGoalPrices(scope);
  await stopMoneyAllowances(scope);
  await clearChoreAndWishPrices(scope);
}

/** A tally holds one currency, so what was earned earlier on the day stays in the ledger alone. */
async function endTalliesOn({ transaction, household }: HouseholdScope, day: Day): Promise<void> {
  transaction.update(paths.households, household.id, {
    formerCurrencies: withCurrencyEnded(household, day),
  });
  const tallies = paths.tallies(household.id);
  for (const { id } of await transaction.list(tallies, (query) => query.where('day', '>=', day)))
    transaction.update(tallies, id, { money: 0 });
}

/** Closes the books on the currency of the scope's household, which is about to get another. */
export async function leaveCurrency(
  scope: CommandScope,
  { keepNumbers, timeZone }: CommandInput<'updateHousehold'>,
): Promise<void> {
  permit(may(scope.caller, 'editWallet'));
  await requireMoneySettled(scope);
  if (!keepNumbers) await clearMoneyPrices(scope);
  // A family that moves abroad changes its zone too, which can turn today back.
  await endTalliesOn(scope, earlierDay(todayIn(scope), dayAt(scope.now, timeZone)));
}
