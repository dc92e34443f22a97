import { planPeriods } from '../../domain/premium/purchase';
import { DAY, after } from '../../domain/time/durations';
import { Database } from '../../functions/src/database/database';
import type { Gateways } from '../../functions/src/gateways/gateways';
import type { PushSender } from '../../functions/src/gateways/push';
import type { Store } from '../../functions/src/gateways/store';
import { functionUrl } from '../emulators';
import { readFakeReceipt } from '../fakeReceipt';
import type { Inbox } from '../inbox';

// Each emulated function is a process of its own, so the stand-ins meet in Firestore.
const collections = { mail: 'devMail', pushes: 'devPushes' };

const fakeStore: Store = {
  async lookUp(receipt) {
    const purchase = readFakeReceipt(receipt);
    if (!purchase) return null;
    const { planId, householdId, boughtAt } = purchase;
    const paidUntil = after(boughtAt, { month: 31, year: 365 }[planPeriods[planId]] * DAY);
    return { receipt, productId: planId, accountToken: householdId, paidUntil, willRenew: false };
  },
};

export function createStandIns({ firestore }: Database): Gateways {
  async function keep(box: keyof Inbox, item: object): Promise<void> {
    await firestore
      .collection(collections[box])
      .add({ item, order: performance.timeOrigin + performance.now() });
  }
  const pushSender: PushSender = {
    async send(token, notification) {
      await keep('pushes', { token, ...notification });
      return 'sent';
    },
  };
  return {
    mailer: { send: (mail) => keep('mail', mail) },
    pushSenders: { ios: pushSender, android: pushSender },
    stores: { ios: fakeStore, android: fakeStore },
    supportAddress: 'support@chorelark.example',
    calendarFeedUrl: functionUrl('calendarFeed'),
  };
}

export async function readInbox({ firestore }: Database): Promise<Inbox> {
  async function read<Item>(box: keyof Inbox): Promise<Item[]> {
    const { docs } = await firestore.collection(collections[box]).orderBy('order').get();
    return docs.map((snapshot): Item => snapshot.get('item'));
  }
  return { mail: await read('mail'), pushes: await read('pushes') };
}
