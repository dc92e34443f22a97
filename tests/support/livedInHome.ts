import { gunzipSync } from 'node:zlib';
import type { Stage } from '../../dev/stage/stage';
import { allDocumentsIn } from './emulatorProjects';
import { familyOfFour, givePhone } from './scenes';

function withFeedCopyUnpacked(record: string) {
  return record.replace(/(?<="packedContents":\{"stringValue":")[^"]+/, (packed) =>
    gunzipSync(Buffer.from(packed, 'base64')).toString(),
  );
}

/** Every document in the project, whatever its collection, and every sign-in. */
async function everythingStored(stage: Stage) {
  const { users } = await stage.server.auth.listUsers();
  return [...(await allDocumentsIn(stage.projectId)), ...users].map((record) =>
    withFeedCopyUnpacked(JSON.stringify(record)),
  );
}

export async function tracesOf(stage: Stage, ...needles: (string | null)[]) {
  return (await everythingStored(stage)).filter((record) =>
    needles.some((needle) => needle && record.includes(needle)),
  );
}

/** A family that has used every feature, and the family that it is linked with. */
export async function livedInHome(stage: Stage) {
  const sent = { send: async () => 'sent' as const };
  stage.server.gateways.pushSenders = { ios: sent, android: sent };
  const family = await familyOfFour(stage);
  const { jo, sam, alex } = family;
  const nana = await stage.createHome({ displayName: 'Nana' });
  const linkId = await jo.linkWith(nana);
  await nana.saveList({ sharedWithLinkId: linkId });
  await nana.send('saveChatGroup', { groupId: 'shared', name: 'Shared', memberIds: [], linkId });
  await jo.buyPremium();
  await jo.send('saveReward', { rewardId: 'film', title: 'Film', amount: '1', unit: 'money' });
  await jo.send('createPairingCode', { memberId: sam.id });
  await alex.send('createInvite', { role: 'child' });
  await stage.server.auth.createUser({ uid: sam.id });
  await nana.say('Hello', 'shared');
  await sam.saveGoal(null);
  await jo.send('saveDinner', { day: stage.today, title: 'Soup' });
  await jo.saveList({}, ['Milk']);

  for (const person of [jo, alex, sam]) {
    const memberId = person.id;
    await givePhone(person);
    await person.send('setPin', { memberId, pin: '2468' });
    await person.send('getCalendarFeed', { memberId });
    await jo.saveEvent([person], { dueDate: '2026-06-01' });
    await alex.saveEvent([person, jo], { repeat: 'weekly' });
    const wish = { listId: await person.saveList({ type: 'wish' }), itemId: 'kite' };
    await person.send('addListItem', { ...wish, text: 'A kite' });
    await (person === alex ? jo : alex).send('claimWish', wish);
    await jo.send('startChallenge', {
      memberId,
      targetCount: 1,
      lastDay: '2027-02-07',
      bonusAmount: '1',
      unit: 'money',
    });
    await jo.send('saveAllowance', {
      memberId,
      amount: '1',
      unit: 'money',
      period: 'weekly',
      weekday: 1,
      dayOfMonth: 1,
      nextPayday: stage.today,
    });
    await person.tick(await jo.saveChore([person], { repeat: 'monthly' }));
    await person.send('askForReward', { rewardId: 'film' });
    await person.say(`Words of ${memberId}`);
    if (person.email) await person.say(`Words of ${memberId}`, 'shared', nana.householdId);
  }
  return { ...family, nana };
}
