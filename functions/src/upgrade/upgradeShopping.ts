import { SHOPPING_MEMORY_ID, withRemembered } from '../../../domain/lists/shoppingMemory';
import { paths } from '../../../domain/paths';
import { folded } from '../../../domain/typedText';
import { transactIn, type Run } from '../core/scope';
import { matching } from '../database/documents';
import { rememberedItems } from '../lists/shopping';

/** Format 1's items have no key to be found by, and nothing remembered them. */
export async function upgradeShopping(run: Run, householdId: string): Promise<void> {
  const lists = await run.database.list(paths.lists(householdId), matching({ type: 'shopping' }));
  for (const list of lists) {
    await transactIn(run, householdId, async ({ transaction }) => {
      const path = paths.items(householdId, list.id);
      const items = (await transaction.list(path)).filter(({ textKey }) => textKey === undefined);
      for (const { id, text } of items) transaction.update(path, id, { textKey: folded(text) });
      transaction.set(paths.shoppingMemory(householdId), {
        id: SHOPPING_MEMORY_ID,
        items: items.reduce(
          (remembered, item) => withRemembered(remembered, item),
          await rememberedItems(transaction, list),
        ),
      });
    });
  }
}
