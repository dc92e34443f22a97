import { formatCode } from '../../domain/family/codes';
import { outcomeOf } from '../support/outcomes';
import { privateStage } from '../support/scenes';
import { itemsOf } from '../support/stored';

const stage = privateStage();

test('an item that ends in half an emoji is stored without it', async () => {
  const jo = await stage.createHome();
  const listId = await jo.saveList();
  await jo.send('addListItem', { listId, itemId: 'milk', text: 'milk \ud83d' });
  expect(await itemsOf(jo, listId)).toMatchObject([{ text: 'milk' }]);
});

test('a link code is found in the message around it', async () => {
  const [jo, neighbour] = await Promise.all([stage.createHome(), stage.createHome()]);
  const { code } = await jo.send('createLinkCode', {});
  const message = `Link your family with Mary-Anne. Enter \u200e${formatCode(code)}.`;
  expect(await outcomeOf(neighbour.send('requestLink', { code: message }))).toBe('done');
});
