import { fetchInbox } from '../../dev/inbox';
import { storeForTrigger } from '../../functions/src/core/followUps';
import { givePhone, parentAndChild, sharedStage } from '../support/scenes';

const stage = sharedStage();

test('straight after a tick, the dev inbox holds the push that the trigger sends', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const token = await givePhone(jo);
  stage.server.handToTrigger = storeForTrigger;
  await sam.tick(await jo.saveChore([sam], { requiresApproval: true }));
  const { pushes } = await fetchInbox();
  expect(pushes.filter((push) => push.token === token)).toHaveLength(1);
});
