import { range } from '../../domain/collections';
import { paths } from '../../domain/paths';
import { followUpsPath } from '../../functions/src/core/followUps';
import { payInterest } from '../../functions/src/wallet/interest';
import { crowdDueAtSix } from '../support/crowd';
import { eventually } from '../support/eventually';
import { parentAndChild, privateStage, writeAll } from '../support/scenes';
import { storedIn } from '../support/stored';
import { withLateTriggers } from '../support/triggers';

const stage = privateStage();

async function crowdAtSix(size: number) {
  await crowdDueAtSix(stage, size);
  stage.setTime('2027-02-01T18:00Z');
  const reached: string[] = [];
  const sender = {
    async send(token: string) {
      reached.push(token);
      return 'sent' as const;
    },
  };
  stage.server.gateways.pushSenders = { ios: sender, android: sender };
  return reached;
}

test('of 203 households, the job reminds three and the trigger the others', async () => {
  const reached = await crowdAtSix(203);
  const fire = await withLateTriggers(stage, () => stage.runJob('sendReminders'));
  expect(reached).toHaveLength(3);
  await fire();
  expect(reached.sort()).toEqual(
    range(203)
      .map((index) => `home-${index}`)
      .sort(),
  );
});

test('a job with 50 unfinished shares waits for room before it hands out another', async () => {
  await crowdAtSix(200);
  const shares = range(50).map((index) => ({ id: `share-${index}`, name: 'sendReminders' }));
  await writeAll(stage, followUpsPath, shares);
  const looks = jest.spyOn(stage.database, 'where');
  const running = withLateTriggers(stage, () => stage.runJob('sendReminders'));
  await eventually(() => expect(looks.mock.calls.length).toBeGreaterThan(1));
  looks.mockRestore();
  expect(await stage.database.list(followUpsPath)).toHaveLength(50);

  await stage.database.deleteAll(stage.database.collection(followUpsPath));
  await running;
  expect(await stage.database.list(followUpsPath)).toHaveLength(1);
});

test('fifteen iPhones whose service hangs keep no Android phone waiting', async () => {
  const reached = await crowdAtSix(30);
  let answer = (_delivery: 'sent') => {};
  const hanging = new Promise<'sent'>((resolve) => (answer = resolve));
  stage.server.gateways.pushSenders.ios = { send: () => hanging };

  const running = stage.runJob('sendReminders');
  await eventually(() => expect(reached).toHaveLength(15));
  answer('sent');
  await running;
});

test('a share of interest that runs after a child was erased brings no wallet back', async () => {
  const { jo, sam } = await parentAndChild(stage);
  await jo.send('removeMember', { memberId: sam.id, eraseHistory: true });
  await payInterest.followUp.finish(stage.run, [{ householdId: jo.householdId, id: sam.id }]);
  expect(await storedIn(jo, paths.wallets, { id: sam.id })).toEqual([]);
});
