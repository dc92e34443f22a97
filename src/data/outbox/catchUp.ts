import { doc, getDocFromServer } from 'firebase/firestore';
import { paths } from '../../../domain/paths';
import type { ListenerPool } from '../live/listenerPool';
import { isDenial, type Source } from '../live/source';
import { daySource } from '../resources/chores';
import { membersSource } from '../resources/family';
import { itemsSource } from '../resources/lists';
import type { Backend } from '../server/backend';
import type { QueuedCommand } from './queued';

/** A document that a command changed, and the source in which the member sees it. */
interface Effect {
  documentPath: string;
  /** Null on a board, which always watches all that it shows. */
  source: Source<unknown> | null;
}

function effectOnItem(
  householdId: string,
  listId: string,
  itemId: string | undefined,
): Effect | null {
  if (itemId === undefined) return null;
  return {
    documentPath: `${paths.items(householdId, listId)}/${itemId}`,
    source: itemsSource(householdId, listId),
  };
}

function effectOf(live: ListenerPool, uid: string, command: QueuedCommand): Effect | null {
  const { name, input, householdId } = command;
  switch (name) {
    case 'tickChore':
    case 'tickStep':
    case 'takeBackTick': {
      const me = live.read(membersSource(householdId)).data?.find(({ id }) => id === uid);
      const source = me ? daySource(me, command.shownOn) : null;
      return { documentPath: `${paths.occurrences(householdId)}/${input.occurrenceId}`, source };
    }
    case 'addListItem':
    case 'editListItem':
      return effectOnItem(input.listHouseholdId ?? householdId, input.listId, input.itemId);
    case 'deleteListItems':
      return effectOnItem(input.listHouseholdId ?? householdId, input.listId, input.itemIds[0]);
  }
}

async function readAfresh(
  backend: Backend,
  live: ListenerPool,
  { documentPath, source }: Effect,
): Promise<void> {
  try {
    // All of a client's listeners move forward together, so none is older than this read.
    await getDocFromServer(doc(backend.firestore, documentPath));
    // This starts the listener if its screen is closed, or the cache would lack the change.
    for (const shown of source ? [source] : live.watchedSources())
      await live.waitFor(shown, (status) => status === 'fresh');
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
