import { functionUrl } from '../../dev/emulators';
import { fetchInbox } from '../../dev/inbox';
import { timeAt } from '../../domain/time/zones';
import { storeForTrigger } from '../../functions/src/core/followUps';
import { givePhone, parentAndChild, sharedStage } from '../support/scenes';
import { occurrenceOf } from '../support/stored';

const stage = sharedStage();
stage.server.handToTrigger = storeForTrigger;

test('straight after a tick, the dev inbox holds the push that the trigger sends', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const token = await givePhone(jo);
  await sam.tick(await jo.saveChore([sam], { requiresApproval: true }));
  const { pushes } = await fetchInbox();
  expect(pushes.filter((push) => push.token === token)).toHaveLength(1);
});

test('straight after a new time zone, a job finds the chores replanned', async () => {
  const jo = await stage.createHome();
  const choreId = await jo.saveChore([jo]);
  await jo.send('updateHousehold', { timeZone: 'Europe/Paris' });
  // Long ago, so that it touches no other test's family.
  await fetch(`${functionUrl('runJob')}?name=sendReminders&now=2000-01-01`);
  expect(timeAt((await occurrenceOf(jo, choreId)).dueAt, 'Europe/Paris')).toBe('18:00');
});
