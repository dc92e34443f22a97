import { Stage } from '../../dev/stage/stage';
import { linkedFamilies } from './scenes';

/** Sam wishes for a kite, on a list that is shared with Nana. */
export async function sharedWish(stage: Stage) {
  const families = await linkedFamilies(stage);
  const { jo, sam, linkId } = families;
  const listId = await jo.saveList({
    type: 'wish',
    name: 'Birthday',
    ownerMemberId: sam.id,
    sharedWithLinkId: linkId,
  });
  const kite = { listId, listHouseholdId: jo.householdId, itemId: 'kite' };
  await sam.send('addListItem', {
    ...kite,
    text: 'Kite',
    target: { amount: '12.50', unit: 'money' },
  });
  return { ...families, listId, kite };
}
