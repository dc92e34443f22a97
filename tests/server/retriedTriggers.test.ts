import { FAMILY_CHAT_ID } from '../../domain/chats/chat';
import { paths } from '../../domain/paths';
import { deviceTokenId } from '../../domain/reminders/notification';
import { after, MINUTE } from '../../domain/time/durations';
import { announceMessage } from '../../functions/src/chats/announceMessage';
import { claimDeviceToken } from '../../functions/src/push/claimDeviceToken';
import { givePhone, parentAndChild, privateStage } from '../support/scenes';
import { pushesTo, storedIn } from '../support/stored';

const stage = privateStage();

async function unannouncedMessage() {
  const { jo, sam } = await parentAndChild(stage);
  await givePhone(sam);
  const address = { householdId: jo.householdId, groupId: FAMILY_CHAT_ID, messageId: 'dinner' };
  await stage.database.firestore
    .collection(paths.messages(jo.householdId, FAMILY_CHAT_ID))
    .doc(address.messageId)
    .set({ authorId: jo.id, text: 'Dinner!', sentAt: stage.now });
  return {
    jo,
    sam,
    announceAfter(minutes: number) {
      stage.setTime(after(stage.now, minutes * MINUTE));
      return announceMessage(stage.run, address);
    },
  };
}

test('a message that is announced twice is pushed once', async () => {
  const { sam, announceAfter } = await unannouncedMessage();
  await announceAfter(5);
  await announceAfter(5);
  expect(await pushesTo(sam)).toEqual(['Jo in Everyone / Dinner!']);
});

test('a message that is announced an hour late shows in the list of chats, without a push', async () => {
  const { jo, sam, announceAfter } = await unannouncedMessage();
  await announceAfter(60);
  expect(await storedIn(jo, paths.chatGroups)).toMatchObject([
    { lastMessage: { text: 'Dinner!' } },
  ]);
  expect(await pushesTo(sam)).toEqual([]);
});

test('a late repeat of a former holder’s claim leaves the token with the phone’s new holder', async () => {
  const [seller, buyer] = [await stage.createHome(), await stage.createHome()];
  await givePhone(seller, 'same');
  await givePhone(buyer, 'same');
  for (const { id, householdId } of [seller, buyer, seller])
    await claimDeviceToken(stage.run, { householdId, tokenId: deviceTokenId(id, 'same') });
  expect(await storedIn(seller, paths.deviceTokens)).toHaveLength(0);
  expect(await storedIn(buyer, paths.deviceTokens)).toHaveLength(1);
});
