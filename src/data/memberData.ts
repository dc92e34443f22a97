import { randomUUID } from 'expo-crypto';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Refusal } from '../../domain/refusal';
import type { ReportError } from '../services/errors';
import type { Network } from '../services/network';
import { LocalChats } from './chats/localChats';
import { ListenerPool } from './live/listenerPool';
import { catchUp } from './outbox/catchUp';
import { Outbox } from './outbox/outbox';
import { rewardNews } from './outbox/rewardNews';
import { householdSource } from './resources/family';
import type { Backend } from './server/backend';
import { sendCommand } from './server/calls';
import { Cache, wipeCaches } from './storage/cache';
import type { Storage } from './storage/storage';

/** Everything that the phone holds for the signed-in member. */
export interface MemberData {
  live: ListenerPool;
  outbox: Outbox;
  chats: LocalChats;
  close(): void;
  /** Closes, and removes it all from the phone. */
  wipe(): Promise<void>;
}

interface Surroundings {
  backend: Backend;
  storage: Storage;
  network: Network;
  reportError: ReportError;
}

interface Messenger {
  announce(news: string): void;
  complain(refusal: Refusal): void;
}

export async function openMemberData(
  { backend, storage, network, reportError }: Surroundings,
  uid: string,
  { announce, complain: report }: Messenger,
): Promise<MemberData> {
  const cache = await Cache.open(storage, uid);
  const live = new ListenerPool(backend, cache, () => report(new Refusal('notUpToDate')));
  const outbox = await Outbox.open(storage, uid, {
    newId: randomUUID,
    report,
    reportError,
    async send(command) {
      const { name, input, clientId, householdId } = command;
      // After a start or a reconnection, a change should not race the listeners that will show it.
      await Promise.all([backend.auth.authStateReady(), live.started()]);
      if (backend.auth.currentUser?.uid !== uid) throw new Error('Someone else is signed in');
      const answer = await sendCommand(backend, { name, input, clientId, householdId });
      const news = rewardNews(
        command,
        answer,
        live.read(householdSource(householdId)).data?.currency,
      );
      if (news) announce(news);
    },
    async catchUp(commands) {
      await catchUp(backend, live, uid, commands);
      await cache.saved();
    },
  });

  const chats = await LocalChats.open(backend, storage, uid, announce);

  let wasOnline = true;
  const stopWatchingNetwork = network.watch((isOnline) => {
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    if (isOnline) {
      // Off and on again, which cuts Firestore's own back-off short. It runs these in order.
      void disableNetwork(backend.firestore);
      void enableNetwork(backend.firestore);
    }
    live.setOnline(isOnline);
    if (isOnline) void outbox.resume();
  });
  void outbox.resume();

  function close(): void {
    stopWatchingNetwork();
    outbox.close();
    chats.close();
    live.close();
  }

  async function wipe(): Promise<void> {
    close();
    await cache.saved();
    await Promise.all([outbox.wipe(), chats.wipe(), wipeCaches(storage)]);
  }

  return { live, outbox, chats, close, wipe };
}
