import { doc, getDocFromServer } from 'firebase/firestore';
import { paths } from '../../../domain/paths';
import type { ListenerPool } from '../live/listenerPool';
import { isDenial, type Source } from '../live/source';
import { daySource } from '../resources/chores';
import { membersSource } from '../resources/family';
import { itemsSource } from '../resources/lists';
import type { Backend } from '../server/backend';
import { withTimeout } from '../server/timing';
import type { QueuedCommand } from './queued';

/** A document that a command changed. */
interface Effect {
  path: string;
  id: string;
  /** What has to cache it, even if its screen is closed by now. A board closes no day. */
  source: Source<unknown> | undefined;
}

function effectOf(live: ListenerPool, uid: string, command: QueuedCommand): Effect | null {
  const { name, input, householdId } = command;
  switch (name) {
    case 'tickChore':
    case 'tickStep':
    case 'takeBackTick': {
      const me = live.read(membersSource(householdId)).data?.find(({ id }) => id === uid);
      const source = me && daySource(me, command.shownOn);
      return { path: paths.occurrences(householdId), id: input.occurrenceId, source };
    }
    case 'addListItem':
    case 'editListItem':
    case 'deleteListItems': {
      const list = [input.listHouseholdId ?? householdId, input.listId] as const;
      const id = name === 'deleteListItems' ? input.itemIds[0] : input.itemId;
      return id ? { path: paths.items(...list), id, source: itemsSource(...list) } : null;
    }
  }
}

async function readAfresh(
  backend: Backend,
  live: ListenerPool,
  { path, id, source }: Effect,
): Promise<void> {
  try {
    // The listeners that are confirmed move forward together, so none is older than this read.
    await withTimeout(getDocFromServer(doc(backend.firestore, path, id)));
    const onShow = live.watchedSources().filter(({ livePath }) => livePath === path);
    // One that has failed is waited for only if it is the command's own. On a board, any may be.
    const working = onShow.filter((one) => live.read(one).status !== 'failed');
    await Promise.all((source ? [source, ...working] : onShow).map((one) => live.confirm(one)));
  } catch (error) {
    if (!isDenial(error)) throw error;
  }
}

/** Waits until the sources that show these answered commands include what they did. */
export async function catchUp(
  backend: Backend,
  live: ListenerPool,
  uid: string,
  commands: QueuedCommand[],
): Promise<void> {
  const effects = commands.flatMap((command) => effectOf(live, uid, command) ?? []);
  const latestBySource = new Map(effects.map((effect) => [effect.source?.key, effect]));
  await Promise.all(
    [...latestBySource.values()].map((effect) => readAfresh(backend, live, effect)),
  );
}
